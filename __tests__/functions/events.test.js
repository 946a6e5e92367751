import { range } from 'es-toolkit/math/range';
import { syncEventTickets } from '../../functions/src/events/syncEventTickets.js';
import * as ticketRefunds from '../../functions/src/events/ticketRefunds.js';
import { createUser, suspendUser } from '../support/factories/account.js';
import { buyTickets, createEvent } from '../support/factories/events.js';
import { createOrder, createProduct } from '../support/factories/market.js';
import { blockUser } from '../support/factories/social.js';
import { getNetChargedCents, listCharges, runPaymentJobs } from '../support/payments.js';
import { buildContext, countOutcomes, listRecords, readRecord, runAction } from '../support/server.js';
import { getTimeInHours } from '../support/time.js';

jest.mock('firebase-functions/logger');

let organiser;
let buyer;
let event;

beforeEach(async () => {
  [organiser, buyer] = await Promise.all([createUser(), createUser()]);
  event = await createEvent(organiser, { quantity: 3 });
});

const readSold = async () => (await readRecord(`events/${event.eventId}/ticketTypes/general`)).sold;

describe('buying', () => {
  test('gives each ticket 16 characters of Crockford base32', async () => {
    expect(await buyTickets(buyer, event)).toMatchObject([
      { code: expect.stringMatching(/^[0-9A-HJKMNP-TV-Z]{16}$/) },
    ]);
  });

  test('never sells more than the quantity', async () => {
    expect(await countOutcomes(range(8).map(() => buyTickets(buyer, event)))).toEqual({
      fulfilled: 3,
      sold_out: 5,
    });
  });

  test('11 tickets at once are refused', async () => {
    await expect(buyTickets(buyer, await createEvent(organiser), 11)).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });

  test('a draft is not on sale', async () => {
    await expect(buyTickets(buyer, await createEvent(organiser, { isDraft: true }))).rejects.toMatchObject({
      code: 'event_not_on_sale',
    });
  });

  test('a decline issues no ticket and frees the seats', async () => {
    expect(await buyTickets(buyer, event, 2, { paymentToken: 'declined' })).toEqual([]);
    expect(await readSold()).toBe(0);
  });
});

describe('editing', () => {
  test('cannot take the quantity below what is sold', async () => {
    await buyTickets(buyer, event, 2);

    const edit = runAction(organiser, 'saveEvent', {
      ...event,
      ticketTypes: [{ ...event.ticketTypes[0], quantity: 1 }],
    });

    await expect(edit).rejects.toMatchObject({ code: 'quantity_below_sold' });
  });

  test('a new date reaches the tickets and notifies their holder once', async () => {
    const startsAt = getTimeInHours(49);
    await buyTickets(buyer, event, 2);

    await runAction(organiser, 'saveEvent', { ...event, startsAt: Number(startsAt) });
    await syncEventTickets(buildContext());

    expect(await listRecords('tickets', { holderId: buyer.id })).toMatchObject([
      { event: { startsAt } },
      { event: { startsAt } },
    ]);
    expect(await listRecords(`users/${buyer.id}/notifications`)).toMatchObject([
      { type: 'event_rescheduled' },
    ]);
  });
});

test('refunding a ticket twice frees one seat', async () => {
  const [ticket] = await buyTickets(buyer, event, 2);

  await countOutcomes(range(2).map(() => runAction(organiser, 'refundTicket', { ticketId: ticket.id })));

  expect(await readSold()).toBe(1);
  expect(await getNetChargedCents(organiser.id)).toBe(65_000);
});

test('a payment that is confirmed after its organiser was suspended is refunded', async () => {
  await buyTickets(buyer, event, 1, { paymentToken: 'timeoutAfterCharge' });
  await suspendUser(organiser);

  await runPaymentJobs(1);

  expect(await getNetChargedCents(organiser.id)).toBe(0);
});

describe('cancelling', () => {
  test('refunds a payment that is confirmed afterwards', async () => {
    await buyTickets(buyer, event, 1, { paymentToken: 'timeoutAfterCharge' });
    await runAction(organiser, 'cancelEvent', event);

    await runPaymentJobs(1);

    expect(await getNetChargedCents(organiser.id)).toBe(0);
  });

  test('800 tickets refunds each payment once, also when the job is interrupted', async () => {
    event = await createEvent(organiser, { quantity: 800, priceCents: 100 });
    await Promise.all(range(80).map(async () => buyTickets(await createUser(), event, 10)));
    await runAction(organiser, 'cancelEvent', event);
    const { writeTicketRefunds } = ticketRefunds;
    const refundSpy = jest.spyOn(ticketRefunds, 'writeTicketRefunds');
    range(30).forEach(() => refundSpy.mockImplementationOnce(writeTicketRefunds));
    refundSpy.mockRejectedValueOnce(new Error('Injected failure'));

    await syncEventTickets(buildContext());
    expect(await readSold()).toBe(500);
    await syncEventTickets(buildContext({ now: getTimeInHours(0.1) }));

    const refundsByCharge = (await listCharges(organiser.id)).map(({ refunds }) => Object.values(refunds));
    expect(refundsByCharge).toEqual(range(80).map(() => [1000]));
  }, 240_000);
});

test('an event that has ended cannot be cancelled', async () => {
  await expect(runAction(organiser, 'cancelEvent', event, { now: getTimeInHours(53) })).rejects.toMatchObject(
    { code: 'event_ended' },
  );
});

test('someone who has blocked the organiser cannot be made door staff', async () => {
  await blockUser(buyer, organiser);

  await expect(
    runAction(organiser, 'setDoorStaff', { ...event, staffIds: [buyer.id] }),
  ).rejects.toMatchObject({ code: 'user_unavailable' });
});

describe("a cancelled event's product", () => {
  let lines;

  beforeEach(async () => {
    lines = [
      {
        product: await createProduct({
          seller: organiser,
          place: { id: event.placeId },
          eventId: event.eventId,
        }),
        qty: 1,
      },
    ];
    await createOrder(buyer, lines);
    await runAction(organiser, 'cancelEvent', event);
  });

  test('is no longer sold', async () => {
    await expect(createOrder(buyer, lines)).rejects.toMatchObject({ code: 'product_unavailable' });
  });

  test('has its open orders refunded', async () => {
    await syncEventTickets(buildContext());

    expect(await getNetChargedCents(organiser.id)).toBe(0);
  });
});
