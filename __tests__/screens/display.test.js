import { act, screen } from '@testing-library/react-native';
import { pairAppAsDisplay } from '../support/app/display.js';
import { waitForTextRemoval } from '../support/app/interactions.js';
import { launchApp, restartApp, setNetworkConnected } from '../support/app/launchApp.js';
import { createUser } from '../support/factories/account.js';
import { createAd, createChest, createVenue } from '../support/factories/displays.js';
import { createCheckIn } from '../support/factories/places.js';
import { runAction } from '../support/server.js';
import { getTimeInHours } from '../support/time.js';

let venue;
let displayId;
let setIntervalSpy;

beforeEach(async () => {
  setIntervalSpy = jest.spyOn(globalThis, 'setInterval');
  venue = await createVenue();
  await launchApp();
  displayId = await pairAppAsDisplay(venue);
});

afterEach(() => setIntervalSpy.mockRestore());

async function checkInGuest(options) {
  const guest = await createUser({ displayName: 'Lucía Pereira' });
  await runAction(guest, 'setShowOnDisplay', { showOnDisplay: true });
  await createCheckIn(guest, venue.place, options);
  return guest;
}

test('an ad appears at its start without a write', async () => {
  const { startsAt } = await createAd(venue.operator, displayId, {
    caption: 'Happy hour',
    startsAt: Date.now() + 3000,
  });

  await screen.findByText('Happy hour');

  expect(Date.now()).toBeGreaterThanOrEqual(startsAt);
});

test('a guest leaves the screen 4 hours after checking in, without a write', async () => {
  await checkInGuest({ now: getTimeInHours(-4 + 6 / 3600) });
  await screen.findByText('Lucía');

  await waitForTextRemoval('Lucía');

  expect(screen.getByText(/to show up here/)).toBeOnTheScreen();
});

describe('without a connection', () => {
  beforeEach(async () => {
    await createAd(venue.operator, displayId, { caption: 'First ad' });
    await createAd(venue.operator, displayId, { caption: 'Second ad' });
    await checkInGuest();
    await screen.findByText('Lucía');
    await setNetworkConnected(false);
    await screen.findByText('Offline · reconnecting');
  });

  test('the display rotates its ads for 10 minutes', () => {
    const [showNextAd] = setIntervalSpy.mock.calls.findLast(([, intervalMs]) => intervalMs === 10_000);

    const captions = Array.from({ length: 60 }, () => {
      act(() => showNextAd());
      return screen.getByText(/ ad$/).props.children;
    });

    expect(captions.filter((caption) => caption === 'First ad')).toHaveLength(30);
  });

  test('the display resumes by itself when the connection returns', async () => {
    await createChest(venue.operator, displayId);

    await setNetworkConnected(true);

    expect(await screen.findByText('The treasure chest is open')).toBeOnTheScreen();
  });
});

test('the display has a closed chest drawn, and shows its winner', async () => {
  const guest = await checkInGuest();
  const opensAt = Date.now() - 55_000;
  const { chestId } = await createChest(venue.operator, displayId, { opensAt, durationMinutes: 1 });

  await runAction(guest, 'tapChest', { chestId }, { now: new Date(opensAt) });

  expect(await screen.findByText('Lucía Pereira wins')).toBeOnTheScreen();
});

test('the display stays paired across a restart', async () => {
  await restartApp();

  expect(await screen.findByText('Welcome to')).toBeOnTheScreen();
});

test('an unpaired display shows a new pair code', async () => {
  await runAction(venue.operator, 'unpairDisplay', { displayId });

  expect(await screen.findByRole('img', { name: /^Pair code \d{6}$/ })).toBeOnTheScreen();
});
