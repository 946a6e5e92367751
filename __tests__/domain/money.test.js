import { formatAmount, formatMoney, parseMoney } from '@rambla/domain';
import fc from 'fast-check';

test.each([
  ['6,95', 'EUR', 695],
  ['6.95', 'EUR', 695],
  ['€ 6.95', 'EUR', 695],
  ['1.234,50', 'EUR', 123_450],
  ['1,234.50', 'EUR', 123_450],
  ['500', 'JPY', 500],
  ['20', 'JOD', 20_000],
  ['1\u202f234,5 €', 'EUR', 123_450],
  ['12,- eur', 'EUR', 1200],
  ['$.99', 'USD', 99],
  ['R$ 1.234,56', 'BRL', 123_456],
  ['Fr. 1’234.50', 'CHF', 123_450],
  ['Rs.500/-', 'INR', 50_000],
  ['₹1,23,456', 'INR', 12_345_600],
  ['１，５００円', 'JPY', 1500],
  ['$ 15.000', 'CLP', 15_000],
  ['$U 160', 'UYU', 16_000],
  ['49,90 zł', 'PLN', 4990],
  ['1.250', 'JOD', 1250],
  ['١٢٫٥', 'JOD', 12_500],
  ['0', 'EUR', 0],
])('%j in %s is %d', (text, currency, expected) => {
  expect(parseMoney(text, currency)).toBe(expected);
});

test.each([
  ['1,234', 'EUR', 'money_ambiguous'],
  ['1.234', 'EUR', 'money_ambiguous'],
  ['1,250', 'JOD', 'money_ambiguous'],
  ['0.125', 'EUR', 'money_too_precise'],
  ['5.5', 'JPY', 'money_too_precise'],
  ['', 'EUR', 'money_invalid'],
  ['-5', 'EUR', 'money_invalid'],
  ['5k', 'EUR', 'money_invalid'],
  ['1e3', 'EUR', 'money_invalid'],
  ['6 95', 'EUR', 'money_invalid'],
  ['1.2.3', 'EUR', 'money_invalid'],
  ['$5', 'EUR', 'money_invalid'],
  ['US$ 5', 'UYU', 'money_invalid'],
  ['U$S 5', 'UYU', 'money_invalid'],
  ['R$ 5', 'UYU', 'money_invalid'],
  ['5 euros', 'UYU', 'money_invalid'],
  ['99999999999999', 'EUR', 'money_too_large'],
])('%j in %s is refused as %s', (text, currency, code) => {
  expect(() => parseMoney(text, currency)).toThrow(code);
});

test('an amount that fills a form parses back to itself', () => {
  const property = fc.property(fc.nat(), fc.constantFrom('EUR', 'JPY', 'JOD'), (amountCents, currency) => {
    expect(parseMoney(formatAmount(amountCents, currency), currency)).toBe(amountCents);
  });

  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test.each([
  [123_450, 'EUR', 'EUR 1,234.50'],
  [16_000, 'UYU', 'UYU 160'],
  [1250, 'JOD', 'JOD 1.250'],
])('%d in %s is shown as %s', (amountCents, currency, expected) => {
  expect(formatMoney(amountCents, currency)).toBe(expected);
});
