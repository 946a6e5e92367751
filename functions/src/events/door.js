import { getSearchPrefix, TICKET_CODE_LENGTH } from '@rambla/domain';
import { AggregateField, FieldPath } from 'firebase-admin/firestore';
import { getEventRef, getEventTicketsQuery, getHeldTicketsQuery, getTicketRef } from './references.js';
import { assertOwner } from '../core/assertOwner.js';
import { countDocuments, getDocument, getRequiredDocument, listDocuments } from '../core/documents.js';

const ATTENDEE_PAGE_SIZE = 30;

/** Returns the event if the caller is its organiser or door staff. */
async function getStaffedEvent({ db, userId }, eventId) {
  const event = await getRequiredDocument(db, getEventRef(db, eventId));
  assertOwner(userId, event.organiserId, ...event.staffIds);
  return event;
}

/** What the door may see of a ticket: never its code. */
function describeTicket({ id, holderId, ticketTypeName, status, usedAt }) {
  return { id, holderId, ticketTypeName, status, usedAt: usedAt && usedAt.getTime() };
}

async function findTicketId(db, { code, ticketId }) {
  if (ticketId || code.length !== TICKET_CODE_LENGTH) {
    return ticketId;
  }
  const [ticket] = await listDocuments(db.collection('tickets').where('code', '==', code).limit(1));
  return ticket?.id;
}

/** Returns `{ result, ticket }`, where `result` is admit, already_used, refunded, wrong_event or unknown. */
export async function scanTicket(context, { eventId, scanId, target }) {
  const { db, now } = context;
  const [event, ticketId] = await Promise.all([getStaffedEvent(context, eventId), findTicketId(db, target)]);

  return db.runTransaction(async (transaction) => {
    const ticket = ticketId && (await getDocument(transaction, getTicketRef(db, ticketId)));
    if (ticket?.eventId !== eventId) {
      return { result: ticket ? 'wrong_event' : 'unknown', ticket: null };
    }
    if (ticket.status === 'refunded' || event.isCancelled) {
      return { result: 'refunded', ticket: describeTicket(ticket) };
    }
    if (ticket.status === 'used' && ticket.scanId !== scanId) {
      return { result: 'already_used', ticket: describeTicket(ticket) };
    }
    if (ticket.status === 'valid') {
      transaction.update(getTicketRef(db, ticketId), { status: 'used', usedAt: now, scanId });
    }
    return { result: 'admit', ticket: describeTicket(ticket) };
  });
}

/** Returns a page of the tickets whose holder's name matches `text`. Only the organiser can list without a name. */
export async function listAttendees(context, { eventId, text, afterTicketId }) {
  const event = await getStaffedEvent(context, eventId);
  const prefix = getSearchPrefix(text);
  if (prefix === '') {
    assertOwner(context.userId, event.organiserId);
  }

  const allQuery = getEventTicketsQuery(context.db, eventId)
    .orderBy(FieldPath.documentId())
    .limit(ATTENDEE_PAGE_SIZE);
  const query = prefix === '' ? allQuery : allQuery.where('holderPrefixes', 'array-contains', prefix);
  const tickets = await listDocuments(afterTicketId ? query.startAfter(afterTicketId) : query);
  return { tickets: tickets.map(describeTicket), nextCursor: tickets[ATTENDEE_PAGE_SIZE - 1]?.id ?? null };
}

/** Returns `{ admittedCount, ticketCount, salesCents }`. Door staff get null as `salesCents`. */
export async function getAdmissions(context, { eventId }) {
  const { db, userId } = context;
  const event = await getStaffedEvent(context, eventId);
  const [admittedCount, totals] = await Promise.all([
    countDocuments(getEventTicketsQuery(db, eventId).where('status', '==', 'used')),
    getHeldTicketsQuery(db, eventId)
      .aggregate({ ticketCount: AggregateField.count(), salesCents: AggregateField.sum('priceCents') })
      .get(),
  ]);
  const { ticketCount, salesCents } = totals.data();
  return { admittedCount, ticketCount, salesCents: userId === event.organiserId ? salesCents : null };
}
