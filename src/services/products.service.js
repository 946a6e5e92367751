import { and, collection, doc, documentId, limit, or, orderBy, query, where } from 'firebase/firestore';
import { defineAction } from './actions.js';
import { watchDocument, watchDocuments } from './documents.js';

export const saveProduct = defineAction('market', 'saveProduct');
export const setProductActive = defineAction('market', 'setProductActive');

/** Watches the products for sale at a place, or at its event `eventId`, and those that `userId` has paused. */
export function watchProducts({ db }, { placeId, eventId, userId, rowLimit }, observer) {
  const isListed = or(
    where('active', '==', true),
    and(where('sellerId', '==', userId), where('isRemoved', '==', false)),
  );
  const products = query(
    collection(db, 'products'),
    and(where('placeId', '==', placeId), where('eventId', '==', eventId), isListed),
    orderBy('createdAt', 'desc'),
    limit(rowLimit),
  );
  return watchDocuments(products, observer);
}

export function watchProduct({ db }, { productId }, observer) {
  return watchDocument(doc(db, 'products', productId), observer);
}

export function watchProductsById({ db }, { productIds }, observer) {
  return watchDocuments(query(collection(db, 'products'), where(documentId(), 'in', productIds)), observer);
}
