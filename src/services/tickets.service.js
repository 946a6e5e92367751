import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import { defineAction } from './actions.js';
import { watchDocuments } from './documents.js';

export const buyTickets = defineAction('events', 'buyTickets');
export const refundTicket = defineAction('events', 'refundTicket');
export const scanTicket = defineAction('events', 'scanTicket');
export const listAttendees = defineAction('events', 'listAttendees');
export const getAdmissions = defineAction('events', 'getAdmissions');

function watchOwnTickets(db, { userId, rowLimit, constraints }, observer) {
  return watchDocuments(
    query(collection(db, 'tickets'), where('holderId', '==', userId), ...constraints, limit(rowLimit)),
    observer,
  );
}

export function watchTicketsEndingAfter({ db }, { time, ...params }, observer) {
  const constraints = [where('event.endsAt', '>', new Date(time)), orderBy('event.endsAt')];
  return watchOwnTickets(db, { ...params, constraints }, observer);
}

export function watchPastTickets({ db }, params, observer) {
  const constraints = [where('event.endsAt', '<=', new Date()), orderBy('event.endsAt', 'desc')];
  return watchOwnTickets(db, { ...params, constraints }, observer);
}

export function watchEventTickets({ db }, { eventId, ...params }, observer) {
  return watchOwnTickets(db, { ...params, constraints: [where('eventId', '==', eventId)] }, observer);
}
