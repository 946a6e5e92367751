import { range } from 'es-toolkit/math/range';
import { randomUUID } from 'node:crypto';
import { createUser } from '../support/factories/account.js';
import { buyTickets, createEvent } from '../support/factories/events.js';
import { db, runAction } from '../support/server.js';

jest.mock('firebase-functions/logger');

let organiser;
let staff;
let event;
let ticket;

beforeEach(async () => {
  [organiser, staff] = await Promise.all([createUser(), createUser()]);
  event = await createEvent(organiser);
  await runAction(organiser, 'setDoorStaff', { eventId: event.eventId, staffIds: [staff.id] });
  [ticket] = await buyTickets(await createUser({ displayName: 'Lucía Pereira' }), event, 1, {
    paymentToken: 'refundFailure',
  });
});

async function scanCode(code, { scanner = staff, scanId = randomUUID() } = {}) {
  return (await runAction(scanner, 'scanTicket', { eventId: event.eventId, scanId, target: { code } }))
    .result;
}

const searchAttendees = (text) =>
  runAction(staff, 'listAttendees', { eventId: event.eventId, text, afterTicketId: null });

test('three doors that scan one ticket at once admit it once', async () => {
  const results = await Promise.all(range(3).map(() => scanCode(ticket.code)));

  expect(results.sort()).toEqual(['admit', 'already_used', 'already_used']);
});

test('a repeated scanId returns its first result', async () => {
  const scanId = randomUUID();
  await scanCode(ticket.code, { scanId });

  expect(await scanCode(ticket.code, { scanId })).toBe('admit');
});

test('a refunded ticket is rejected while its refund is still pending', async () => {
  await runAction(organiser, 'refundTicket', { ticketId: ticket.id });

  expect(await scanCode(ticket.code)).toBe('refunded');
});

test('a code typed in lower case with spaces, and O for 0, is accepted', async () => {
  const suffix = ticket.code.slice(8);
  await db.doc(`tickets/${ticket.id}`).update({ code: `K70M4X19${suffix}` });

  expect(await scanCode(` k7om 4xl9-${suffix.toLowerCase()} `)).toBe('admit');
});

test("another event's ticket is the wrong event", async () => {
  const [otherTicket] = await buyTickets(staff, await createEvent(organiser));

  expect(await scanCode(otherTicket.code)).toBe('wrong_event');
});

test('any other QR code is unknown', async () => {
  expect(await scanCode('https://example.com/menu')).toBe('unknown');
});

test('a stranger cannot scan', async () => {
  await expect(scanCode(ticket.code, { scanner: await createUser() })).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test('name search finds a ticket without revealing its code', async () => {
  const { tickets } = await searchAttendees('LUCIA p');

  expect(tickets).toEqual([
    { id: ticket.id, holderId: ticket.holderId, ticketTypeName: 'General', status: 'valid', usedAt: null },
  ]);
});

test('door staff cannot list all attendees', async () => {
  await expect(searchAttendees('')).rejects.toMatchObject({ code: 'forbidden' });
});

test('door staff cannot refund', async () => {
  await expect(runAction(staff, 'refundTicket', { ticketId: ticket.id })).rejects.toMatchObject({
    code: 'forbidden',
  });
});
