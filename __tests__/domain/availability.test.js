import { createCalendarSchema, listSlots } from '@rambla/domain';
import { buildCalendarInput } from '../support/factories/bookings.js';

const SUNDAY = 6;

function listChicagoSlots(localDate, start, end) {
  return listSlots(
    { timeZone: 'America/Chicago', slotMinutes: 60, openHours: [{ weekday: SUNDAY, start, end }] },
    localDate,
  );
}

const getClockTimes = (slots) => slots.map(({ clockTime }) => clockTime);

test.each([
  ['2027-03-07', '2027-03-07T21:00:00Z'],
  ['2027-03-14', '2027-03-14T20:00:00Z'],
])('Sunday 15:00 in Chicago on %s is %s', (localDate, expected) => {
  expect(listChicagoSlots(localDate, '15:00', '16:00')).toMatchObject([{ start: Date.parse(expected) }]);
});

test('a local time that daylight saving skips is not offered', () => {
  expect(getClockTimes(listChicagoSlots('2027-03-14', '01:00', '04:00'))).toEqual(['01:00', '03:00']);
});

test('slots align to the start of their interval and end within it', () => {
  expect(getClockTimes(listChicagoSlots('2027-03-07', '09:20', '11:50'))).toEqual(['09:20', '10:20']);
});

test('an interval can end at midnight', () => {
  expect(getClockTimes(listChicagoSlots('2027-03-07', '22:00', '00:00'))).toEqual(['22:00', '23:00']);
});

test('overlapping opening periods are refused', () => {
  const openHours = [
    { weekday: 0, start: '09:00', end: '13:00' },
    { weekday: 0, start: '12:00', end: '18:00' },
  ];

  const { error } = createCalendarSchema().safeParse(buildCalendarInput({ placeId: 'lua', openHours }));

  expect(error.issues).toMatchObject([{ message: 'The periods of one day cannot overlap.' }]);
});
