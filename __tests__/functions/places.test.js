import { createUser } from '../support/factories/account.js';
import { buildPlaceInput, createPlace, movePointNorth } from '../support/factories/places.js';
import { readRecord, runAction } from '../support/server.js';

function renamePlace(user, place, name) {
  return runAction(user, 'updatePlace', { placeId: place.id, name, category: 'cafe', photoUrl: null });
}

test('a place takes its region, time zone and currency from the geocoder, not from the client', async () => {
  const location = { regionKey: 'JP.40', timeZone: 'Asia/Tokyo', currency: 'JPY' };

  const place = await createPlace({ location, regionKey: 'XX.01', currency: 'EUR' });

  expect(place).toMatchObject(location);
});

test('the same name within 150 m returns the existing place', async () => {
  const place = await createPlace({ name: 'Café Lua' });

  const result = await runAction(
    await createUser(),
    'createPlace',
    buildPlaceInput({ name: ' cafe  LUA', ...movePointNorth(place, 149) }),
  );

  expect(result).toEqual({ placeId: place.id, isExisting: true });
});

test('the same name beyond 150 m creates another place', async () => {
  const place = await createPlace({ name: 'Café Lua' });

  const otherPlace = await createPlace({ name: 'Café Lua', ...movePointNorth(place, 151) });

  expect(otherPlace.id).not.toBe(place.id);
});

test('two users who create the same place at once get one place', async () => {
  const users = await Promise.all([createUser(), createUser()]);
  const input = buildPlaceInput();

  const [first, second] = await Promise.all(users.map((user) => runAction(user, 'createPlace', input)));

  expect(first.placeId).toBe(second.placeId);
});

test('a renamed place is found by its new name only', async () => {
  const creator = await createUser();
  const place = await createPlace({ creator });

  await renamePlace(creator, place, 'Sol');

  expect(await readRecord(`places/${place.id}`)).toMatchObject({
    name: 'Sol',
    searchPrefixes: ['s', 'so', 'sol'],
  });
});

test('only its creator edits a place', async () => {
  const renaming = renamePlace(await createUser(), await createPlace(), 'Sol');

  await expect(renaming).rejects.toMatchObject({ code: 'forbidden' });
});

test("a place cannot take its neighbour's name", async () => {
  const creator = await createUser();
  const place = await createPlace({ creator });
  await createPlace({ name: 'Sol', ...movePointNorth(place, 50) });

  await expect(renamePlace(creator, place, 'sol')).rejects.toMatchObject({ code: 'place_name_taken' });
});
