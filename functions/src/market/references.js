export function getProductRef(db, productId) {
  return db.collection('products').doc(productId);
}

export function getOrderRef(db, orderId) {
  return db.collection('orders').doc(orderId);
}

/** `{ point, address, phone }`, for the buyer, the seller and the courier of an active job. */
export function getDestinationRef(db, orderId) {
  return getOrderRef(db, orderId).collection('private').doc('destination');
}

/** `{ code }`, for the buyer alone. */
export function getHandoverRef(db, orderId) {
  return getOrderRef(db, orderId).collection('private').doc('handover');
}

/** The couriers' view of an order. It has the order's id. */
export function getDeliveryRef(db, orderId) {
  return db.collection('deliveries').doc(orderId);
}
