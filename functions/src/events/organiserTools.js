import { DomainError, hasBlockBetween } from '@rambla/domain';
import { uniq } from 'es-toolkit/array/uniq';
import { getEventRef } from './references.js';
import { getAccountRef, getUserRef } from '../account/references.js';
import { grantRole } from '../account/roles.js';
import { assertOwner } from '../core/assertOwner.js';
import { getRequiredDocument, getRequiredDocuments } from '../core/documents.js';
import { addNotification } from '../notifications/addNotification.js';

export function assertEventEditable(userId, event) {
  assertOwner(userId, event.organiserId);
  if (event.isCancelled) {
    throw new DomainError('state_changed');
  }
}

export function addEventNotification(context, transaction, { event, recipientId, type }) {
  addNotification(context, transaction, {
    recipientId,
    type,
    values: { eventId: event.id, title: event.title },
  });
}

async function changeOwnEvent({ db, userId }, eventId, getChanges) {
  const eventRef = getEventRef(db, eventId);

  await db.runTransaction(async (transaction) => {
    const event = await getRequiredDocument(transaction, eventRef);
    assertEventEditable(userId, event);
    transaction.update(eventRef, getChanges(transaction, event));
  });
}

export function publishEvent(context, { eventId }) {
  return changeOwnEvent(context, eventId, () => ({ published: true }));
}

/** Stops sales and admission at once. syncEventTickets then refunds the tickets. */
export function cancelEvent(context, { eventId }) {
  return changeOwnEvent(context, eventId, (_transaction, event) => {
    if (event.endsAt <= context.now) {
      throw new DomainError('event_ended');
    }
    return { isCancelled: true, revision: event.revision + 1, dueAt: context.now };
  });
}

export async function setDoorStaff(context, { eventId, staffIds }) {
  const { db, userId } = context;
  const [account, ...staff] = await getRequiredDocuments(db, [
    getAccountRef(db, userId),
    ...uniq(staffIds).map((staffId) => getUserRef(db, staffId)),
  ]);

  return changeOwnEvent(context, eventId, (transaction, event) => {
    for (const { id: staffId, status } of staff.filter(({ id }) => !event.staffIds.includes(id))) {
      if (status !== 'active' || hasBlockBetween(account, staffId)) {
        throw new DomainError('user_unavailable');
      }
      grantRole(db, transaction, { userId: staffId, role: 'door_staff' });
      addEventNotification(context, transaction, { event, recipientId: staffId, type: 'door_staff_added' });
    }
    return { staffIds: uniq(staffIds) };
  });
}
