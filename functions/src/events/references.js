export function getEventRef(db, eventId) {
  return db.collection('events').doc(eventId);
}

export function getTicketTypesRef(db, eventId) {
  return getEventRef(db, eventId).collection('ticketTypes');
}

export function getTicketRef(db, ticketId) {
  return db.collection('tickets').doc(ticketId);
}

export function getEventTicketsQuery(db, eventId) {
  return db.collection('tickets').where('eventId', '==', eventId);
}

/** The tickets of an event that are not refunded. */
export function getHeldTicketsQuery(db, eventId) {
  return getEventTicketsQuery(db, eventId).where('status', 'in', ['valid', 'used']);
}

/** The events of organiser `userId` that end after `now`. */
export function getFutureEventsQuery({ db, userId, now }) {
  return db
    .collection('events')
    .where('organiserId', '==', userId)
    .where('endsAt', '>', now)
    .orderBy('endsAt', 'desc');
}
