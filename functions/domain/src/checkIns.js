import { z } from 'zod';
import { getDistanceMeters } from './geometry.js';
import { PLACE_RADIUS_METERS, placeIdSchema } from './places.js';
import { pointSchema } from './schemas.js';

export const PRESENCE_DURATION_HOURS = 4;
export const NEARBY_RADIUS_METERS = 2000;

const MAX_ACCURACY_ALLOWANCE_METERS = 100;

export const createCheckInSchema = placeIdSchema.extend({
  isPrivate: z.boolean(),
  position: pointSchema.extend({ accuracyMeters: z.number().min(0) }).nullable(),
});

/** Returns false only if the phone's `position` is within the radius of `place`, plus its accuracy. */
export function isVirtualCheckIn(place, position) {
  if (!position) {
    return true;
  }
  const allowanceMeters = Math.min(position.accuracyMeters, MAX_ACCURACY_ALLOWANCE_METERS);
  return getDistanceMeters(place, position) > PLACE_RADIUS_METERS + allowanceMeters;
}

/** Returns true if `presence`, a presence record or an account's `lastCheckIn`, has not expired at `now`. */
export function isPresenceActive(presence, now) {
  return Boolean(presence?.expiresAt) && presence.expiresAt > now;
}

export function isPresentAt(lastCheckIn, placeId, now) {
  return isPresenceActive(lastCheckIn, now) && lastCheckIn.placeId === placeId;
}
