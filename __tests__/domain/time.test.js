import { formatInTimeZone, getZonedTime, MINUTE_MS } from '@rambla/domain';
import fc from 'fast-check';

afterEach(() => jest.restoreAllMocks());

test("wall-clock times agree with Node's own, in every zone", () => {
  const minuteIndexes = fc.integer({
    min: Date.UTC(2020, 0) / MINUTE_MS,
    max: Date.UTC(2035, 0) / MINUTE_MS,
  });
  const property = fc.property(
    minuteIndexes,
    fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
    (minuteIndex, timeZone) => {
      const time = new Date(minuteIndex * MINUTE_MS);
      expect(formatInTimeZone(time, timeZone, 'YYYY-MM-DD HH:mm:ss')).toBe(
        time.toLocaleString('sv', { timeZone }),
      );
    },
  );

  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test.each([
  ['midnight', '2027-01-09', '00:00', '2027-01-09T06:00Z'],
  ['a skipped time', '2027-03-14', '02:30', '2027-03-14T08:30Z'],
  ['a repeated time', '2027-11-07', '01:30', '2027-11-07T06:30Z'],
])('%s in Chicago, %s %s, is %s', (_name, localDate, clockTime, expected) => {
  expect(getZonedTime(localDate, clockTime, 'America/Chicago')).toBe(Date.parse(expected));
});

test('no conversion uses formatToParts, which is wrong on iOS', () => {
  const formatToParts = jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts');

  formatInTimeZone(getZonedTime('2027-01-09', '10:30', 'America/Montevideo'), 'Asia/Tokyo', 'HH:mm');

  expect(formatToParts).not.toHaveBeenCalled();
});
