import {
  createPlaceSchema,
  DAY_MS,
  pointSchema,
  searchLocationsSchema,
  updatePlaceSchema,
} from '@rambla/domain';
import { createPlace } from './createPlace.js';
import { reverseGeocode, searchLocations } from './geocoding.js';
import { updatePlace } from './updatePlace.js';

// Every action that needs the geocoder is in this callable, so that no other function loads its data.
export const actions = {
  reverseGeocode: { callers: ['member'], schema: pointSchema, handler: reverseGeocode },
  searchLocations: { callers: ['member'], schema: searchLocationsSchema, handler: searchLocations },
  createPlace: {
    callers: ['member'],
    schema: createPlaceSchema,
    rateLimit: { maxCount: 20, windowMs: DAY_MS },
    handler: createPlace,
  },
  updatePlace: { callers: ['member'], schema: updatePlaceSchema, handler: updatePlace },
};
