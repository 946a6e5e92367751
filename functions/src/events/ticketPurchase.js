import {
  DomainError,
  formatMoney,
  isEventOnSale,
  listSearchPrefixes,
  TICKET_CODE_LENGTH,
} from '@rambla/domain';
import { range } from 'es-toolkit/math/range';
import { sumBy } from 'es-toolkit/math/sumBy';
import { FieldValue } from 'firebase-admin/firestore';
import { addEventNotification } from './organiserTools.js';
import { getEventRef, getTicketTypesRef } from './references.js';
import { buildEventCopy } from './syncEventTickets.js';
import { getUserRef } from '../account/references.js';
import { generateBase32Code } from '../core/crypto.js';
import { formatMailTime } from '../mail/formatMailTime.js';
import { addMail } from '../mail/outbox.js';
import { runPurchase } from '../payments/purchaseFlow.js';
import { recordRefund } from '../payments/refunds.js';

function listReservationRefs(db, { eventId, lines }) {
  return [
    getEventRef(db, eventId),
    ...lines.map(({ ticketTypeId }) => getTicketTypesRef(db, eventId).doc(ticketTypeId)),
  ];
}

function listSettlementRefs(db, { purchaseId, userId, payees: [organiser] }) {
  return [getEventRef(db, purchaseId), getUserRef(db, userId), getUserRef(db, organiser.userId)];
}

function reserveTickets({ db, now }, transaction, { input: { eventId, lines }, records }) {
  const [event, ...ticketTypes] = records;
  if (!isEventOnSale(event, now) || ticketTypes.includes(null)) {
    throw new DomainError('event_not_on_sale');
  }

  const soldLines = lines.map(({ ticketTypeId, qty }, index) => {
    const { name, priceCents, quantity, sold } = ticketTypes[index];
    if (sold + qty > quantity) {
      throw new DomainError('sold_out', { ticketTypeName: name, remainingCount: quantity - sold });
    }
    transaction.update(getTicketTypesRef(db, eventId).doc(ticketTypeId), { sold: sold + qty });
    return { ticketTypeId, ticketTypeName: name, priceCents, qty };
  });

  const payee = {
    role: 'organiser',
    userId: event.organiserId,
    amountCents: sumBy(soldLines, ({ priceCents, qty }) => priceCents * qty),
  };
  return { purchaseId: eventId, currency: event.currency, payees: [payee], details: { lines: soldLines } };
}

function releaseTickets({ db }, transaction, { payment: { purchaseId: eventId, details } }) {
  for (const { ticketTypeId, qty } of details.lines) {
    transaction.update(getTicketTypesRef(db, eventId).doc(ticketTypeId), {
      sold: FieldValue.increment(-qty),
    });
  }
}

/** Tickets exist only once they are paid, so no code is ever valid without its payment. */
function issueTickets(context, transaction, { payment, records: [event, holder, organiser] }) {
  const { db } = context;
  // The next minute job cancels the events of a suspended or deleted organiser.
  if (event.isCancelled || organiser.status !== 'active') {
    releaseTickets(context, transaction, { payment });
    recordRefund(context, transaction, { payment, payees: payment.payees });
    addEventNotification(context, transaction, { event, recipientId: holder.id, type: 'event_cancelled' });
    return;
  }

  const commonFields = {
    eventId: event.id,
    event: buildEventCopy(event),
    holderId: holder.id,
    holderPrefixes: listSearchPrefixes(holder.displayName),
    paymentId: payment.id,
    status: 'valid',
    usedAt: null,
  };
  for (const { qty, ...line } of payment.details.lines) {
    range(qty).forEach(() =>
      transaction.create(db.collection('tickets').doc(), {
        ...commonFields,
        ...line,
        code: generateBase32Code(TICKET_CODE_LENGTH),
      }),
    );
  }
  addMail(context, transaction, buildReceipt(event, payment));
}

function buildReceipt({ title, placeName, startsAt, timeZone }, { userId, details, amountCents, currency }) {
  const lines = details.lines.map(
    ({ qty, ticketTypeName, priceCents }) =>
      `${qty} × ${ticketTypeName}: ${formatMoney(qty * priceCents, currency)}`,
  );
  return {
    recipientId: userId,
    subject: `Your tickets for ${title}`,
    paragraphs: [
      `${title} at ${placeName}, ${formatMailTime(startsAt, timeZone)}`,
      lines.join('\n'),
      `Total: ${formatMoney(amountCents, currency)}`,
      'Your QR codes are in Rambla, under Wallet. They also work offline.',
    ],
  };
}

export const ticketPurchase = {
  name: 'tickets',
  getLockKey: ({ eventId }) => eventId,
  listReservationRefs,
  reserveInventory: reserveTickets,
  listSettlementRefs,
  confirmPurchase: issueTickets,
  releaseInventory: releaseTickets,
};

export function buyTickets(context, input) {
  return runPurchase(context, ticketPurchase, input);
}
