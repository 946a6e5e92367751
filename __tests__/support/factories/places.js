import { METERS_PER_DEGREE } from '@rambla/domain';
import { createFixedGeocoderLoader } from '../fixedGeocoder.js';
import { readRecord, runAction } from '../server.js';
import { createUser } from './account.js';

/** Tests share a database, so each works around a random point that has no other test's places near it. */
export function generatePoint() {
  return { lat: Math.random() * 120 - 60, lng: Math.random() * 340 - 170 };
}

export function movePointNorth({ lat, lng }, distanceMeters) {
  return { lat: lat + distanceMeters / METERS_PER_DEGREE, lng };
}

export function buildPlaceInput(overrides) {
  return { name: 'Café Lua', category: 'cafe', photoUrl: null, ...generatePoint(), ...overrides };
}

/** Creates a place and returns its record. `location` overrides what the geocoder says of its point. */
export async function createPlace({ creator, location, ...inputOverrides } = {}) {
  const { placeId } = await runAction(
    creator ?? (await createUser()),
    'createPlace',
    buildPlaceInput(inputOverrides),
    {
      loadGeocoder: createFixedGeocoderLoader(location),
    },
  );
  return readRecord(`places/${placeId}`);
}

export function createCheckIn(user, place, { now = new Date(), isPrivate = false, position = null } = {}) {
  return runAction(user, 'createCheckIn', { placeId: place.id, isPrivate, position }, { now });
}
