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
