import { DomainError } from '@rambla/domain';
import { getUserRef } from '../account/references.js';
import { getRequiredDocument } from '../core/documents.js';

/** Refuses a purchase from a suspended or deleted account, which could not fulfil it. */
export async function assertPayeeActive(db, payeeId) {
  const { status } = await getRequiredDocument(db, getUserRef(db, payeeId));
  if (status !== 'active') {
    throw new DomainError('user_unavailable');
  }
}
