import { and, collection, doc, limit, or, orderBy, query, where } from 'firebase/firestore';
import { defineAction } from './actions.js';
import { watchDocument, watchDocuments } from './documents.js';

export const saveEvent = defineAction('events', 'saveEvent');
export const publishEvent = defineAction('events', 'publishEvent');
export const cancelEvent = defineAction('events', 'cancelEvent');
export const setDoorStaff = defineAction('events', 'setDoorStaff');

export function watchEvent({ db }, { eventId }, observer) {
  return watchDocument(doc(db, 'events', eventId), observer);
}

export function watchTicketTypes({ db }, { eventId }, observer) {
  return watchDocuments(query(collection(db, 'events', eventId, 'ticketTypes'), orderBy('index')), observer);
}

/** Watches the events on sale whose `scopeField`, placeId or regionKey, equals `scopeValue`, soonest end first. */
export function watchUpcomingEvents({ db }, { scopeField, scopeValue, rowLimit }, observer) {
  const filters = [
    where(scopeField, '==', scopeValue),
    where('published', '==', true),
    where('isCancelled', '==', false),
    where('endsAt', '>', new Date()),
  ];
  return watchDocuments(
    query(collection(db, 'events'), ...filters, orderBy('endsAt'), limit(rowLimit)),
    observer,
  );
}

/** Watches the events that `userId` organises, drafts included, or staffs the door of. */
export function watchOwnEvents({ db }, { userId, rowLimit }, observer) {
  const isOwn = or(
    where('organiserId', '==', userId),
    and(where('staffIds', 'array-contains', userId), where('published', '==', true)),
  );
  return watchDocuments(
    query(collection(db, 'events'), isOwn, orderBy('endsAt', 'desc'), limit(rowLimit)),
    observer,
  );
}
