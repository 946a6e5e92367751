import { screen } from '@testing-library/react-native';
import { selectTab, waitForTextRemoval } from '../support/app/interactions.js';
import { launchApp } from '../support/app/launchApp.js';
import { createUser } from '../support/factories/account.js';
import { createCheckIn, createPlace, movePointNorth } from '../support/factories/places.js';
import { getTimeInHours } from '../support/time.js';

let place;

beforeEach(async () => {
  place = await createPlace();
});

async function checkInAs(displayName, targetPlace, options) {
  await createCheckIn(await createUser({ displayName }), targetPlace, options);
}

async function openPeople() {
  await launchApp({ user: await createUser(), link: `rambla://places/${place.id}` });
  await selectTab('People');
}

test('a second user appears without a reload', async () => {
  await openPeople();
  await screen.findByText('Nobody here yet');

  await checkInAs('Mateo Silva', place);

  expect(await screen.findByRole('button', { name: 'Mateo Silva, here virtually' })).toBeOnTheScreen();
});

test('a person becomes a past visitor 4 hours after checking in, without a write', async () => {
  await openPeople();
  await screen.findByText('Nobody here yet');
  await checkInAs('Mateo Silva', place, { now: getTimeInHours(-4 + 5 / 3600) });
  await screen.findByText('Here now');

  await waitForTextRemoval('Here now');

  expect(screen.getByText('Been here')).toBeOnTheScreen();
});

test('nearby lists people within 2 km and nobody beyond', async () => {
  await checkInAs('Near Person', await createPlace(movePointNorth(place, 1990)));
  await checkInAs('Far Person', await createPlace(movePointNorth(place, -2010)));

  await openPeople();

  expect(await screen.findByText('Near Person')).toBeOnTheScreen();
  expect(screen.getByText('1')).toBeOnTheScreen();
});

test('past visitors are ordered by name, not by date', async () => {
  await checkInAs('Álvaro Visitor', place, { now: getTimeInHours(-20) });
  await checkInAs('Zoe Visitor', place, { now: getTimeInHours(-10) });
  await checkInAs('bruno Visitor', place, { now: getTimeInHours(-5) });

  await openPeople();
  await Promise.all(
    ['Álvaro Visitor', 'bruno Visitor', 'Zoe Visitor'].map((name) => screen.findByText(name)),
  );

  const names = screen.getAllByText(/Visitor$/).map((element) => element.props.children);
  expect(names).toEqual(['Álvaro Visitor', 'bruno Visitor', 'Zoe Visitor']);
});
