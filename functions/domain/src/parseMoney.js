import { DomainError } from './DomainError.js';
import { getMinorUnitDigits, MAX_AMOUNT_CENTS } from './money.js';

// The zero of the Arabic, Persian, Devanagari, Bengali and Thai digits.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];
const NON_LATIN_DIGIT = /[٠-٩۰-۹०-९০-৯๐-๙]/g;

const CURRENCY_WORD =
  /^(euros?|pesos?|dollars?|reais|yen|kr|zł|kč|ft|lei|rs|rp|rm|r|s?fr|tl|ksh|s\/|q|bs|gs|đ|円|元|원|руб|р|грн|лв|บาท|د[.]?[اكبتإمجع]|ر[.]?[سقع])$/;
const CURRENCIES_BY_SYMBOL = {
  '€': /EUR/,
  '£': /GBP|EGP|FKP|GIP|SHP|SYP|LBP|SSP/,
  '¥': /JPY|CNY/,
  '₹': /INR/,
  $: /^(?!EUR|GBP|JPY|CNY|INR)/,
};

// Groups of three digits, or of two as in India, with one kind of separator.
const GROUPED_INTEGER = /^[1-9]\d{0,2}([., '])(?:\d{2,3}\1)*\d{3}$/;
// A prefix, the number and a suffix. A dot after a letter ends an abbreviation, as in "Rs.500".
const AMOUNT = /^([^\d.,]*\p{L}\.\s*|[^\d.,]*)([.,]?\d(?:[\d., ']*\d)?)[.,]?(\D*)$/u;

function convertToLatinDigit(digit) {
  const codePoint = digit.codePointAt(0);
  return codePoint - ZERO_CODE_POINTS.findLast((zero) => zero <= codePoint);
}

function normalizeAmountText(text) {
  return text
    .normalize('NFKC')
    .replace(NON_LATIN_DIGIT, convertToLatinDigit)
    .replace(/[\u200e\u200f\u061c]/g, '')
    .replace(/٫/g, '.')
    .replace(/[’‘٬]/g, "'")
    .replace(/(\d)[.,:/][-–—=]+/, '$1') // "12,-" and "500/-" are whole amounts.
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** Returns true if `affix`, the text before or after the number, is empty or can name `currency`. */
function isCurrencyAffix(affix, currency) {
  const text = affix.replace(currency.toLowerCase(), '').trim().replace(/\.$/, '');
  const [, symbol] = text.match(/^[a-z]{0,3}(\p{Sc})[a-z]?$/u) ?? [];
  if (symbol) {
    const isOtherDollar = text.startsWith('us') && currency !== 'USD';
    return !isOtherDollar && (CURRENCIES_BY_SYMBOL[symbol]?.test(currency) ?? true);
  }
  return text === '' || CURRENCY_WORD.test(text);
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
