import { DomainError } from '@rambla/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { grantRole } from './roles.js';
import { getRequiredDocument } from '../core/documents.js';
import { addNotification } from '../notifications/addNotification.js';
import { getPlaceRef } from '../places/references.js';

/** Applies to be a courier, or an operator of `placeId`. It replaces the caller's earlier application for the same. */
export async function applyForRole({ db, userId, now }, { role, placeId, message }) {
  if (placeId) {
    await getRequiredDocument(db, getPlaceRef(db, placeId));
  }
  const applicationRef = db.collection('applications').doc(`${userId}_${placeId ?? role}`);
  await applicationRef.set({ userId, role, placeId, message, status: 'pending', createdAt: now });
}

export async function decideApplication(context, { applicationId, isApproved }) {
  const { db } = context;
  const applicationRef = db.collection('applications').doc(applicationId);

  await db.runTransaction(async (transaction) => {
    const { userId, role, placeId, status } = await getRequiredDocument(transaction, applicationRef);
    if (status !== 'pending') {
      throw new DomainError('state_changed');
    }
    transaction.update(applicationRef, { status: isApproved ? 'approved' : 'declined' });
    addNotification(context, transaction, {
      recipientId: userId,
      type: 'application_decided',
      values: { role, placeId, isApproved },
    });
    if (isApproved) {
      grantRole(db, transaction, { userId, role });
    }
    if (isApproved && placeId) {
      transaction.update(getPlaceRef(db, placeId), { operatorIds: FieldValue.arrayUnion(userId) });
    }
  });
}
