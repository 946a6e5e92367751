import { fireEvent, screen } from '@testing-library/react-native';
import { syncEventTickets } from '../../functions/src/events/syncEventTickets.js';
import { openDoorWithTicket, scanQrCode } from '../support/app/door.js';
import { fillField, pressButton, pressControl, selectTab } from '../support/app/interactions.js';
import { launchApp } from '../support/app/launchApp.js';
import { dropNextResponse } from '../support/app/network.js';
import { createUser } from '../support/factories/account.js';
import { buyTickets, createEvent } from '../support/factories/events.js';
import { createPlace } from '../support/factories/places.js';
import { buildContext, db, listRecords, readRecord, runAction } from '../support/server.js';

const findAdmitHeading = () => screen.findByRole('heading', { name: 'Admit' });

test('five camera callbacks for one code make one request, and "Admit" stays', async () => {
  const ticket = await openDoorWithTicket();
  const fetchSpy = jest.spyOn(globalThis, 'fetch');

  await Promise.all([1, 2, 3, 4, 5].map(() => scanQrCode(ticket.code)));

  expect(await findAdmitHeading()).toBeOnTheScreen();
  expect(fetchSpy.mock.calls.filter(([, request]) => request?.body?.includes('scanTicket'))).toHaveLength(1);
});

test("the guest's name at the door does not lead away from the scanner", async () => {
  await scanQrCode((await openDoorWithTicket()).code);

  await screen.findByText('Lucía Pereira');

  expect(screen.queryByRole('button', { name: /Lucía/ })).toBeNull();
});

test('a scan whose reply is lost is "Not checked", and its retry admits', async () => {
  const ticket = await openDoorWithTicket();
  dropNextResponse('scanTicket');
  await scanQrCode(ticket.code);
  await screen.findByRole('heading', { name: 'Not checked' });

  await pressButton('Check again');

  expect(await findAdmitHeading()).toBeOnTheScreen();
});

test('with the camera denied, the door offers typed entry', async () => {
  const ticket = await openDoorWithTicket({
    cameraPermission: { getPermissionStatus: async () => 'denied' },
  });

  await pressButton('Type a code');
  await fillField('Ticket code', ticket.code.toLowerCase());
  await pressButton('Check ticket');

  expect(await findAdmitHeading()).toBeOnTheScreen();
});

test("with the camera denied, the door leads to the phone's settings", async () => {
  const cameraPermission = { getPermissionStatus: async () => 'denied', openSettings: jest.fn() };
  await openDoorWithTicket({ cameraPermission });

  await pressButton('Open settings');

  expect(cameraPermission.openSettings).toHaveBeenCalled();
});

test('a guest can be admitted by name', async () => {
  await openDoorWithTicket();
  await pressControl('radio', 'Name');

  await fillField('Search by name', 'pereira');
  await pressButton('Let in');

  expect(await findAdmitHeading()).toBeOnTheScreen();
});

test('a free ticket needs no payment provider', async () => {
  const event = await createEvent(await createUser(), { priceCents: 0 });
  await launchApp({
    user: await createUser(),
    link: `rambla://events/${event.eventId}`,
    adapters: { paymentSheet: null },
  });

  await pressButton('One more: General');
  await pressButton('Get tickets');

  expect(await screen.findByRole('img', { name: 'Ticket QR code' })).toBeOnTheScreen();
});

test("the editor reads times in the place's zone", async () => {
  const [organiser, place] = await Promise.all([
    createUser(),
    createPlace({ location: { timeZone: 'Asia/Tokyo' } }),
  ]);
  await launchApp({ user: organiser, link: `rambla://places/${place.id}` });
  await selectTab('Events');
  await pressButton('Organise');
  await fillField('Title', 'Moon Session');
  await fillField('Starts, date', '2099-05-01');
  await fillField('Ends, date', '2099-05-01');
  await fillField('Price (UYU)', '650');

  await pressButton('Save as draft');

  await screen.findByText('Event saved.');

  expect(await listRecords('events', { placeId: place.id })).toMatchObject([
    { startsAt: new Date('2099-05-01T20:00:00+09:00') },
  ]);
});

test('an organiser publishes a draft', async () => {
  const organiser = await createUser();
  const { eventId } = await createEvent(organiser, { isDraft: true });
  await launchApp({ user: organiser, link: `rambla://events/${eventId}` });
  await pressButton('Event options');
  await pressButton('Manage event');

  await pressButton('Publish');

  await screen.findByText('The event is published.');
  expect(await readRecord(`events/${eventId}`)).toMatchObject({ published: true });
});

describe('with the first of two tickets refunded', () => {
  let organiser;
  let firstTicket;
  let event;

  beforeEach(async () => {
    organiser = await createUser();
    event = await createEvent(organiser);
    const buyer = await createUser();
    [firstTicket] = await buyTickets(buyer, event, 2);
    await runAction(organiser, 'refundTicket', { ticketId: firstTicket.id });
    await launchApp({ user: buyer });
    await selectTab('Wallet');
  });

  test('"Show QR" opens the valid one', async () => {
    await pressButton('Show QR');

    expect(await screen.findByText('Valid')).toBeOnTheScreen();
  });

  test('the valid one stays open when the other leaves the wallet', async () => {
    await pressButton('Show QR');
    await screen.findByText('Ticket 2 of 2');

    await db.doc(`tickets/${firstTicket.id}`).delete();

    await screen.findByText('Show this code at the door');
    expect(screen.getByText('Valid')).toBeOnTheScreen();
  });

  test('the wallet follows an edit of the event', async () => {
    await runAction(organiser, 'saveEvent', { ...event, title: 'Drum Night' });
    await syncEventTickets(buildContext());

    expect(await screen.findByText('Drum Night')).toBeOnTheScreen();
  });
});

describe('editing an event with a sold ticket', () => {
  let event;

  beforeEach(async () => {
    const organiser = await createUser();
    const period = { startsAt: Date.parse('2099-05-01T20:00Z'), endsAt: Date.parse('2099-05-01T23:00Z') };
    event = await createEvent(organiser, { ...period, attractions: [{ ...period, name: 'DJ Marea' }] });
    await buyTickets(await createUser(), event);
    await launchApp({ user: organiser, link: `rambla://events/${event.eventId}` });
    await pressButton('Event options');
    await pressButton('Manage event');
    await pressButton('Edit event');
  });

  test('its ticket type cannot be removed', async () => {
    expect(await screen.findByRole('button', { name: 'Remove ticket type 1' })).toBeDisabled();
  });

  test('a new start date moves its end and attractions', async () => {
    fireEvent.changeText((await screen.findAllByLabelText('Starts, date'))[0], '2099-05-08');
    await pressButton('Save event');

    await screen.findByText('Event saved.');
    const period = { startsAt: new Date('2099-05-08T20:00Z'), endsAt: new Date('2099-05-08T23:00Z') };
    expect(await readRecord(`events/${event.eventId}`)).toMatchObject({ ...period, attractions: [period] });
  });
});
