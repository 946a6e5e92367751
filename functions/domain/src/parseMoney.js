import { isCurrencyAffix } from './currencyAffixes.js';
import { DomainError } from './DomainError.js';
import { getMinorUnitDigits, MAX_AMOUNT_CENTS } from './money.js';
import { normalizeDigits } from './text.js';

// Groups of three digits, or of two as in India, with one kind of separator.
const GROUPED_INTEGER = /^[1-9]\d{0,2}([., '])(?:\d{2,3}\1)*\d{3}$/;
// A prefix, the number and a suffix. A dot after a letter ends an abbreviation, as in "Rs.500".
const AMOUNT = /^([^\d.,]*\p{L}\.\s*|[^\d.,]*)([.,]?\d(?:[\d., ']*\d)?)[.,]?(\D*)$/u;

function normalizeAmountText(text) {
  return normalizeDigits(text)
    .replace(/[\u200e\u200f\u061c]/g, '')
    .replace(/٫/g, '.')
    .replace(/[’‘٬]/g, "'")
    .replace(/(\d)[.,:/][-–—=]+/, '$1') // "12,-" and "500/-" are whole amounts.
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** Splits `numberText` at its decimal separator, if it has one. */
function splitAtDecimalSeparator(numberText, digitCount) {
  const [, integerPart, separator, fractionPart] = numberText.match(/^(.*)([.,])(\d+)$/) ?? [];
  if (!separator || integerPart.includes(separator)) {
    return [numberText, ''];
  }
  if (!GROUPED_INTEGER.test(numberText) || (digitCount === 3 && separator === '.')) {
    return [integerPart, fractionPart];
  }
  if (digitCount === 0) {
    return [numberText, ''];
  }
  throw new DomainError('money_ambiguous', { text: numberText, wholeAmount: integerPart + fractionPart });
}

/** Returns a typed amount in the minor unit of `currency`, or throws a DomainError that names the fault. */
export function parseMoney(text, currency) {
  const [, prefix, numberText, suffix] = (text.length <= 40 && normalizeAmountText(text).match(AMOUNT)) || [];
  if (!numberText || !isCurrencyAffix(prefix, currency) || !isCurrencyAffix(suffix, currency)) {
    throw new DomainError('money_invalid', { currency });
  }

  const digitCount = getMinorUnitDigits(currency);
  const [integerPart, fractionPart] = splitAtDecimalSeparator(numberText, digitCount);
  if (!/^\d*$/.test(integerPart) && !GROUPED_INTEGER.test(integerPart)) {
    throw new DomainError('money_invalid', { currency });
  }
  if (/[1-9]/.test(fractionPart.slice(digitCount))) {
    throw new DomainError('money_too_precise', { currency, digitCount });
  }

  const amountCents = Number(
    integerPart.replace(/\D/g, '') + fractionPart.padEnd(digitCount, '0').slice(0, digitCount),
  );
  if (amountCents > MAX_AMOUNT_CENTS) {
    throw new DomainError('money_too_large');
  }
  return amountCents;
}
