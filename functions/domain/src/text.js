import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

export { countGraphemes };

// Latin letters that Unicode does not decompose into a base letter and an accent.
const LETTER_REPLACEMENTS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ı: 'i' };

/** Returns `text` in lower case, without accents or punctuation, and with single spaces between words. */
export function normalizeSearchText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\ufe0f]|['’‘`]/g, '')
    .replace(/[ßæœøłđðþı]/g, (letter) => LETTER_REPLACEMENTS[letter])
    .replace(/[\p{P}\s]+/gu, ' ')
    .normalize('NFC')
    .trim();
}

/** Returns the first `count` user-perceived characters of `text`. */
export function sliceGraphemes(text, count) {
  return [...splitGraphemes(text)].slice(0, count).join('');
}

// The zero of the Arabic, Persian, Devanagari, Bengali and Thai digits.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];
const NON_LATIN_DIGIT = /[٠-٩۰-۹०-९০-৯๐-๙]/g;

/** Returns `text` in NFKC, with the digits of other scripts' keypads as 0-9. */
export function normalizeDigits(text) {
  return text.normalize('NFKC').replace(NON_LATIN_DIGIT, (digit) => {
    const codePoint = digit.codePointAt(0);
    return codePoint - ZERO_CODE_POINTS.findLast((zero) => zero <= codePoint);
  });
}
