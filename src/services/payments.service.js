import { doc } from 'firebase/firestore';
import { watchDocument } from './documents.js';

export function watchPayment({ db }, { paymentId }, observer) {
  return watchDocument(doc(db, 'payments', paymentId), observer);
}
