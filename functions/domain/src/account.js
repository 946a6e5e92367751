import { z } from 'zod';
import { photoUrlSchema } from './photos.js';
import { createIntegerSchema, createTextSchema } from './schemas.js';

export const MIN_AGE_YEARS = 13;
export const MAX_INTEREST_COUNT = 10;
export const ADULT_AGE_YEARS = 18;
const MIN_BIRTH_YEAR = 1900;

/** The profile that a deleted account leaves. Anonymised messages have its `id` as their sender. */
export const DELETED_USER = {
  id: 'deleted',
  displayName: 'Deleted user',
  photoUrl: null,
  interests: [],
  roles: [],
  status: 'deleted',
};

/** Interest labels by the id that is stored in `User.interests`. */
export const INTEREST_LABELS = {
  coffee: 'Coffee',
  live_music: 'Live music',
  football: 'Football',
  cycling: 'Cycling',
  cinema: 'Cinema',
  vinyl: 'Vinyl',
  tango: 'Tango',
  cooking: 'Cooking',
  chess: 'Chess',
  beach: 'Beach',
  art: 'Art',
  books: 'Books',
  running: 'Running',
  photography: 'Photography',
  travel: 'Travel',
  languages: 'Languages',
  dancing: 'Dancing',
  hiking: 'Hiking',
  yoga: 'Yoga',
  wine: 'Wine',
  theatre: 'Theatre',
  gaming: 'Gaming',
  technology: 'Technology',
  pets: 'Pets',
};

export function listSharedInterests(firstUser, secondUser) {
  return firstUser.interests.filter((interest) => secondUser.interests.includes(interest));
}

/** Returns `eligible`, `underage`, or `needsConfirmation` in the year in which the user turns `minAgeYears`. */
export function getAgeEligibility(birthYear, minAgeYears, now) {
  const ageThisYear = new Date(now).getUTCFullYear() - birthYear;
  if (ageThisYear === minAgeYears) {
    return 'needsConfirmation';
  }
  return ageThisYear > minAgeYears ? 'eligible' : 'underage';
}

/** Returns true if `birthYear`, or in the year of that birthday `hasConfirmedAge`, shows an age of `minAgeYears`. */
export function hasReachedAge({ birthYear, hasConfirmedAge = false }, minAgeYears, now) {
  const eligibility = getAgeEligibility(birthYear, minAgeYears, now);
  return eligibility === 'eligible' || (eligibility === 'needsConfirmation' && hasConfirmedAge);
}

export const updateProfileSchema = z.object({
  displayName: createTextSchema({ maxLength: 40, requiredMessage: 'Enter the name that people will see.' }),
  photoUrl: photoUrlSchema.nullable(),
  interests: z
    .array(z.enum(Object.keys(INTEREST_LABELS)))
    .max(MAX_INTEREST_COUNT, `Choose at most ${MAX_INTEREST_COUNT} interests.`)
    .overwrite((interests) => [...new Set(interests)]),
});

export const createProfileSchema = updateProfileSchema.extend({
  birthYear: createIntegerSchema(MIN_BIRTH_YEAR, 9999, 'Enter your birth year with four digits, like 1996.'),
  hasConfirmedAge: z.boolean().default(false),
  hasAcceptedTerms: z.literal(true, 'Accept the terms of use to continue.'),
});
