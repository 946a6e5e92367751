import { z } from 'zod';
import { countGraphemes, normalizeDigits } from './text.js';

// The longest standard emoji sequence has 15 UTF-16 code units.
const MAX_CODE_UNITS_PER_GRAPHEME = 16;
// Control characters other than tab and line feed, bidirectional overrides, and unpaired surrogates.
const UNSAFE_CHARACTERS = /[\u0000-\u0008\u000b-\u001f\u007f\u202a-\u202e\ud800-\udfff]/gu;
const BLANK_TEXT = /^[\s\p{Default_Ignorable_Code_Point}]*$/u;

/** Returns `text` trimmed, in NFC and without control characters; '' if nothing in it is visible. */
function sanitizeText(text) {
  const sanitizedText = text.replace(UNSAFE_CHARACTERS, '').normalize('NFC').trim();
  return BLANK_TEXT.test(sanitizedText) ? '' : sanitizedText;
}

/** A Firestore document id. Ids that start with two underscores are reserved. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/);

export const emptySchema = z.object({});

/** Epoch milliseconds, up to the year 2200. */
export const timeSchema = z.int().min(0).max(Date.UTC(2200, 0));

export const localDateSchema = z.iso.date();

export const periodFields = { startsAt: timeSchema, endsAt: timeSchema };

/** For `.check()` on an object schema that has periodFields. */
export const PERIOD_CHECK = z.refine(({ startsAt, endsAt }) => startsAt < endsAt, {
  path: ['endsAt'],
  error: 'The end must be after the start.',
});

export function hasUniqueValues(items, fieldName) {
  return new Set(items.map((item) => item[fieldName])).size === items.length;
}

export const pointSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

/**
 * Creates the schema of user-typed text of at most `maxLength` graphemes.
 * Empty text is refused with `requiredMessage` if that is given.
 */
export function createTextSchema({ maxLength, requiredMessage, isMultiline = false }) {
  const lengthMessage = `Use at most ${maxLength.toLocaleString('en')} characters.`;

  return z
    .string()
    .max(maxLength * MAX_CODE_UNITS_PER_GRAPHEME, { error: lengthMessage, abort: true })
    .overwrite((text) => sanitizeText(isMultiline ? text : text.replace(/\s+/g, ' ')))
    .refine((text) => text !== '' || !requiredMessage, requiredMessage)
    .refine((text) => countGraphemes(text) <= maxLength, lengthMessage);
}

/** Creates the schema of a whole number from `min` to `max`, given as a number or as typed text such as "1,000". */
export function createIntegerSchema(
  min,
  max,
  message = `Enter a whole number from ${min} to ${max.toLocaleString('en')}.`,
) {
  function parseText(text) {
    const digits = normalizeDigits(text)
      .trim()
      .replace(/[., ](?=\d{3}(?!\d))/g, '');
    return /^\d+$/.test(digits) ? Number(digits) : NaN;
  }
  return z.preprocess(
    (value) => (typeof value === 'string' ? parseText(value) : value),
    z.int(message).min(min, message).max(max, message),
  );
}

/** Creates the schema of a typed numeric code. Spaces and dashes are ignored, full-width digits accepted. */
export function createDigitCodeSchema(digitCount) {
  const formatMessage = `Enter the ${digitCount}-digit code.`;

  return z
    .string()
    .max(64, { error: formatMessage, abort: true })
    .overwrite((text) => normalizeDigits(text).replace(/[\s\p{Pd}]/gu, ''))
    .regex(new RegExp(`^\\d{${digitCount}}$`), formatMessage);
}
