import { DomainError } from '@rambla/domain';
import { sumBy } from 'es-toolkit/math/sumBy';
import { FieldValue } from 'firebase-admin/firestore';
import { addEventNotification } from './organiserTools.js';
import { getEventRef, getTicketRef, getTicketTypesRef } from './references.js';
import { assertOwner } from '../core/assertOwner.js';
import { getDocuments, getRequiredDocument } from '../core/documents.js';
import { getPaymentRef } from '../payments/references.js';
import { recordRefund, runRefundingTransaction } from '../payments/refunds.js';

/** Invalidates `tickets` of one `payment`, frees their seats, and returns their refund. */
export function writeTicketRefunds(context, transaction, { event, payment, tickets }) {
  const { db } = context;
  for (const { id, ticketTypeId } of tickets) {
    transaction.update(getTicketRef(db, id), { status: 'refunded' });
    transaction.update(getTicketTypesRef(db, event.id).doc(ticketTypeId), { sold: FieldValue.increment(-1) });
  }
  addEventNotification(context, transaction, {
    event,
    recipientId: payment.userId,
    type: event.isCancelled ? 'event_cancelled' : 'ticket_refunded',
  });
  const payees = [{ ...payment.payees[0], amountCents: sumBy(tickets, ({ priceCents }) => priceCents) }];
  return recordRefund(context, transaction, { payment, payees });
}

export function refundTicket(context, { ticketId }) {
  const { db, userId } = context;

  return runRefundingTransaction(context, async (transaction) => {
    const ticket = await getRequiredDocument(transaction, getTicketRef(db, ticketId));
    const [event, payment] = await getDocuments(transaction, [
      getEventRef(db, ticket.eventId),
      getPaymentRef(db, ticket.paymentId),
    ]);
    assertOwner(userId, event.organiserId);
    if (ticket.status !== 'valid') {
      throw new DomainError('state_changed');
    }
    return writeTicketRefunds(context, transaction, { event, payment, tickets: [ticket] });
  });
}
