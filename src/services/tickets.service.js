import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import { defineAction } from './actions.js';
import { watchDocuments } from './documents.js';

export const buyTickets = defineAction('events', 'buyTickets');
export const refundTicket = defineAction('events', 'refundTicket');
export const scanTicket = defineAction('events', 'scanTicket');
export const listAttendees = defineAction('events', 'listAttendees');
export const getAdmissions = defineAction('events', 'getAdmissions');

export function watchTicketsEndingAfter({ db }, { userId, time, rowLimit }, observer) {
  const tickets = query(
    collection(db, 'tickets'),
    where('holderId', '==', userId),
    where('event.endsAt', '>', new Date(time)),
    orderBy('event.endsAt'),
    limit(rowLimit),
  );
  return watchDocuments(tickets, observer);
}
