export function getPaymentRef(db, paymentId) {
  return db.collection('payments').doc(paymentId);
}
