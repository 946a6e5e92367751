import { randomUUID } from 'node:crypto';
import { buildPaymentFields } from '../../../dev/seed/support/buildPaymentFields.js';
import { listRecords, runAction } from '../server.js';
import { getTimeInHours } from '../time.js';
import { createPlace } from './places.js';

export function buildEventInput(place, { quantity = 100, priceCents = 65_000, ...overrides }) {
  return {
    eventId: randomUUID(),
    placeId: place.id,
    title: 'Candombe Night',
    description: '',
    photoUrl: null,
    startsAt: Number(getTimeInHours(48)),
    endsAt: Number(getTimeInHours(52)),
    ticketTypes: [{ ticketTypeId: 'general', name: 'General', priceCents, quantity }],
    attractions: [],
    ...overrides,
  };
}

/** Creates an event with one ticket type, and returns the input that saved it. */
export async function createEvent(organiser, { place, isDraft = false, ...inputOverrides } = {}) {
  const input = buildEventInput(place ?? (await createPlace({ creator: organiser })), inputOverrides);
  await runAction(organiser, 'saveEvent', input);
  if (!isDraft) {
    await runAction(organiser, 'publishEvent', input);
  }
  return input;
}

/** Buys `qty` tickets and returns the records of all that `buyer` holds. */
export async function buyTickets(buyer, event, qty = 1, paymentOverrides = {}) {
  const payment = buildPaymentFields(event.ticketTypes[0].priceCents * qty, paymentOverrides);
  await runAction(buyer, 'buyTickets', {
    ...payment,
    eventId: event.eventId,
    lines: [{ ticketTypeId: 'general', qty }],
  });
  return listRecords('tickets', { holderId: buyer.id, eventId: event.eventId });
}
