import currencies from 'currency-codes/data.js';
import { z } from 'zod';

export const MAX_AMOUNT_CENTS = 1e11;

export const amountCentsSchema = z.int().min(0).max(MAX_AMOUNT_CENTS);

/** Returns the number of decimals of `currency` in ISO 4217. Codes newer than the bundled list have two. */
export function getMinorUnitDigits(currency) {
  return currencies.find(({ code }) => code === currency)?.digits ?? 2;
}

/** Returns an amount as it is typed in a form: "1234.50", or "160" for a whole amount. */
export function formatAmount(amountCents, currency) {
  const digitCount = getMinorUnitDigits(currency);
  const amount = amountCents / 10 ** digitCount;
  return amount.toFixed(Number.isInteger(amount) ? 0 : digitCount);
}

/** Returns "EUR 1,234.50" or "UYU 160". */
export function formatMoney(amountCents, currency) {
  const [integerPart, ...fractionParts] = formatAmount(amountCents, currency).split('.');
  return `${currency} ${[Number(integerPart).toLocaleString('en'), ...fractionParts].join('.')}`;
}
