import { screen } from '@testing-library/react-native';
import { openDoorWithTicket, showCodeToCamera } from '../support/app/door.js';
import { fillField, pressButton, pressControl, selectTab } from '../support/app/interactions.js';
import { launchApp } from '../support/app/launchApp.js';
import { loseNextReply } from '../support/app/network.js';
import { createUser } from '../support/factories/account.js';
import { createEvent } from '../support/factories/events.js';
import { createPlace } from '../support/factories/places.js';
import { listRecords } from '../support/server.js';

const findAdmit = () => screen.findByRole('heading', { name: 'Admit' });

test('five camera callbacks for one code make one request, and "Admit" stays', async () => {
  const ticket = await openDoorWithTicket();
  const fetchSpy = jest.spyOn(globalThis, 'fetch');

  await Promise.all([1, 2, 3, 4, 5].map(() => showCodeToCamera(ticket.code)));

  expect(await findAdmit()).toBeOnTheScreen();
  expect(fetchSpy.mock.calls.filter(([, request]) => request?.body?.includes('scanTicket'))).toHaveLength(1);
});

test('a scan whose reply is lost is "Not checked", and its retry admits', async () => {
  const ticket = await openDoorWithTicket();
  loseNextReply('scanTicket');
  await showCodeToCamera(ticket.code);
  await screen.findByRole('heading', { name: 'Not checked' });

  await pressButton('Check again');

  expect(await findAdmit()).toBeOnTheScreen();
});

test('with the camera denied, the door offers typed entry', async () => {
  const ticket = await openDoorWithTicket({
    cameraPermission: { getPermissionStatus: async () => 'denied' },
  });

  await pressButton('Type a code');
  await fillField('Ticket code', ticket.code.toLowerCase());
  await pressButton('Check ticket');

  expect(await findAdmit()).toBeOnTheScreen();
});

test('a guest can be admitted by name', async () => {
  await openDoorWithTicket();
  await pressControl('radio', 'Name');

  await fillField('Search by name', 'pereira');
  await pressButton('Let in');

  expect(await findAdmit()).toBeOnTheScreen();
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

test("the editor reads times in the place's zone, and the event can be published", async () => {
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
  await pressButton('Publish');
  await screen.findByText('The event is published.');

  expect(await listRecords('events', { placeId: place.id })).toMatchObject([
    { published: true, startsAt: new Date('2099-05-01T20:00:00+09:00') },
  ]);
});
