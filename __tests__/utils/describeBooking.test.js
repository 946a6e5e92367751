import { execFileSync } from 'node:child_process';

/** The time zone of a process is fixed at its start, so this describes `booking` in a new one. */
function describeInLosAngeles(booking) {
  const script = `import { describeBookingTime } from './src/utils/describeBooking.js';
    process.stdout.write(describeBookingTime(${JSON.stringify({ timeZone: 'Europe/Lisbon', ...booking })}));`;
  return execFileSync(process.execPath, ['--input-type=module', '--eval', script], {
    env: { TZ: 'America/Los_Angeles' },
    encoding: 'utf8',
  });
}

test('a Lisbon stay keeps its dates on a phone in Los Angeles', () => {
  expect(
    describeInLosAngeles({ kind: 'daily', dates: ['2027-04-11', '2027-04-12', '2027-04-13'], unitCount: 2 }),
  ).toBe('11 Apr – 13 Apr · 2 nights');
});

test('a Lisbon slot keeps its time and names its zone on a phone in Los Angeles', () => {
  const booking = {
    kind: 'hourly',
    start: Date.parse('2027-04-12T07:00+01:00'),
    end: Date.parse('2027-04-12T07:30+01:00'),
  };

  expect(describeInLosAngeles(booking)).toBe('Mon 12 Apr, 07:00–07:30 Lisbon time');
});
