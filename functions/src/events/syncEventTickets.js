import { canSellerChange, listSearchPrefixes, MINUTE_MS } from '@rambla/domain';
import { pick } from 'es-toolkit/object/pick';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { addEventNotification } from './organiserTools.js';
import { getEventRef, getHeldTicketsQuery, getTicketRef } from './references.js';
import { writeTicketRefunds } from './ticketRefunds.js';
import { forEachDocument, getRequiredDocument, listDocuments, writeInBatches } from '../core/documents.js';
import { processDueRecords } from '../core/jobs.js';
import { formatMailTime } from '../mail/formatMailTime.js';
import { addMail } from '../mail/outbox.js';
import { refundOrder } from '../market/orderChanges.js';
import { getPaymentRef } from '../payments/references.js';
import { runRefundingTransaction } from '../payments/refunds.js';

/** What a ticket keeps of its event, so that the phone can show it offline from the ticket alone. */
export function buildEventCopy(event) {
  return pick(event, ['title', 'photoUrl', 'startsAt', 'endsAt', 'timeZone', 'placeName', 'address']);
}

/** Applies edits and cancellations of events to their tickets. An interrupted event is resumed by a later run. */
export function syncEventTickets(context) {
  return processDueRecords(context, { collectionName: 'events', retryDelayMs: 5 * MINUTE_MS }, syncEvent);
}

async function syncEvent(context, event) {
  const { db } = context;
  const outdatedPaymentIds = new Set();
  await forEachDocument(getHeldTicketsQuery(db, event.id), (ticket) => {
    if (event.isCancelled || !isEqual(ticket.event, buildEventCopy(event))) {
      outdatedPaymentIds.add(ticket.paymentId);
    }
  });
  for (const paymentId of outdatedPaymentIds) {
    await syncPurchase(context, { eventId: event.id, paymentId });
  }
  if (event.isCancelled) {
    await refundEventOrders(context, event);
  }

  await db.runTransaction(async (transaction) => {
    const { revision } = await getRequiredDocument(transaction, getEventRef(db, event.id));
    if (revision === event.revision) {
      transaction.update(getEventRef(db, event.id), { dueAt: null });
    }
  });
}

function refundEventOrders(context, { id: eventId, organiserId }) {
  return forEachDocument(
    context.db.collection('orders').where('eventIds', 'array-contains', eventId),
    (order) =>
      canSellerChange(order) && refundOrder({ ...context, userId: organiserId }, { orderId: order.id }),
  );
}

function syncPurchase(context, { eventId, paymentId }) {
  const { db } = context;

  return runRefundingTransaction(context, async (transaction) => {
    const [event, payment, tickets] = await Promise.all([
      getRequiredDocument(transaction, getEventRef(db, eventId)),
      getRequiredDocument(transaction, getPaymentRef(db, paymentId)),
      listDocuments(getHeldTicketsQuery(db, eventId).where('paymentId', '==', paymentId), transaction),
    ]);
    const { title, startsAt, endsAt, timeZone } = event;
    const recipientId = payment.userId;
    if (tickets.length === 0) {
      return null;
    }
    if (event.isCancelled) {
      addMail(context, transaction, {
        recipientId,
        subject: `${title} is cancelled`,
        paragraphs: ['Whatever you paid for your tickets is refunded.'],
      });
      return writeTicketRefunds(context, transaction, { event, payment, tickets });
    }

    tickets.forEach(({ id }) => transaction.update(getTicketRef(db, id), { event: buildEventCopy(event) }));
    if (!isEqual(pick(tickets[0].event, ['startsAt', 'endsAt']), { startsAt, endsAt })) {
      addEventNotification(context, transaction, { event, recipientId, type: 'event_rescheduled' });
      addMail(context, transaction, {
        recipientId,
        subject: `${title} has a new time`,
        paragraphs: [
          `From ${formatMailTime(startsAt, timeZone)}\nTo ${formatMailTime(endsAt, timeZone)}`,
          'Your tickets stay valid.',
        ],
      });
    }
    return null;
  });
}

/** Rewrites the name under which the door finds the tickets of `user`. */
export function renameTicketHolder(db, user) {
  const changes = { holderPrefixes: listSearchPrefixes(user.displayName) };
  return writeInBatches(db.collection('tickets').where('holderId', '==', user.id), (batch, snapshot) =>
    batch.update(snapshot.ref, changes),
  );
}
