import { z } from 'zod';
import { photoUrlSchema } from './photos.js';
import { createTextSchema, idSchema, pointSchema } from './schemas.js';
import { normalizeSearchText } from './text.js';

/** Places within this distance of a picked point are offered for it. */
export const PLACE_RADIUS_METERS = 150;
/** The radii at which places can be queried. `Place.gridCellIds` has one cell id for each. */
export const PLACE_QUERY_RADII_METERS = [PLACE_RADIUS_METERS, 600, 2_500, 10_000, 50_000, 250_000];
/** A name search prefers places within this distance. `Place.searchCellId` is in the grid of this radius. */
export const LOCAL_SEARCH_RADIUS_METERS = 25_000;
export const MAX_SEARCH_QUERY_LENGTH = 100;

const MAX_SEARCH_PREFIX_LENGTH = 20;

const PLACE_CATEGORIES = [
  'cafe',
  'restaurant',
  'bar',
  'music',
  'culture',
  'shop',
  'service',
  'stay',
  'park',
  'beach',
  'sport',
  'other',
];

/** Returns the value to look up in `Place.searchPrefixes` for a typed `query`. */
export function getSearchPrefix(query) {
  return [...normalizeSearchText(query)].slice(0, MAX_SEARCH_PREFIX_LENGTH).join('').trim();
}

/** Returns the prefixes of `placeName` from each word on: "Café Lua" has "caf", "cafe l" and "lu". */
export function listSearchPrefixes(placeName) {
  const words = normalizeSearchText(placeName).split(' ');
  const prefixes = words.flatMap((_word, wordIndex) => {
    const characters = [...getSearchPrefix(words.slice(wordIndex).join(' '))];
    return characters.map((_character, index) =>
      characters
        .slice(0, index + 1)
        .join('')
        .trim(),
    );
  });
  return [...new Set(prefixes)];
}

const placeDetailsSchema = z.object({
  name: createTextSchema({ maxLength: 60, requiredMessage: 'Enter the name of the place.' }),
  category: z.enum(PLACE_CATEGORIES, 'Choose a category.'),
  photoUrl: photoUrlSchema.nullable(),
});

export const placeIdSchema = z.object({ placeId: idSchema });

export const createPlaceSchema = placeDetailsSchema.extend(pointSchema.shape);

export const updatePlaceSchema = placeDetailsSchema.extend(placeIdSchema.shape);

export const searchLocationsSchema = z.object({
  query: createTextSchema({ maxLength: MAX_SEARCH_QUERY_LENGTH }),
  origin: pointSchema.nullish(),
});

export function canEditPlace(place, userId) {
  return place.createdBy === userId || place.operatorIds.includes(userId);
}
