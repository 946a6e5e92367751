import { addToLocalDate, getLocalDate, getZonedTime } from '@rambla/domain';
import { range } from 'es-toolkit/math/range';
import { randomUUID } from 'node:crypto';
import { buildPaymentFields } from './support/buildPaymentFields.js';
import { TIME_ZONE } from './support/time.js';

const HAIRCUT = {
  kind: 'hourly',
  title: 'Haircut with Gonzalo',
  priceCents: 65_000,
  slotMinutes: 30,
  noticeHours: 1,
  openHours: range(7).flatMap((weekday) => [
    { weekday, start: '09:00', end: '13:00' },
    { weekday, start: '14:00', end: '19:00' },
  ]),
};
const ROOM = {
  kind: 'daily',
  title: 'River view room',
  priceCents: 320_000,
  arrivalTime: '15:00',
  departureTime: '11:00',
  minNights: 2,
};

// Customer, days from today, time and mode.
const HAIRCUTS = [
  ['emilio', 1, '09:00', 'payment'],
  ['mateo', 1, '11:00', 'payment'],
  ['diego', 1, '11:30', 'payment'],
  ['nicolas', 1, '14:30', 'request'],
  ['rafael', 2, '17:00', 'request'],
  ['ana', 4, '10:00', 'payment'],
];

export async function seedBookings(server, { users, places }) {
  const getDate = (dayCount) => addToLocalDate(getLocalDate(Date.now(), TIME_ZONE), dayCount);

  async function createCalendar(provider, place, details) {
    const calendarId = randomUUID();
    await server.runAction(provider, 'saveCalendar', {
      ...details,
      calendarId,
      placeId: place.id,
      bookingModes: ['payment', 'request'],
      active: true,
    });
    return calendarId;
  }
  const haircutId = await createCalendar(users.gonzalo, places.barberia, HAIRCUT);
  const roomId = await createCalendar(users.elena, places.posada, ROOM);

  await server.runAction(users.gonzalo, 'setDateBlocked', {
    calendarId: haircutId,
    date: getDate(3),
    isBlocked: true,
  });
  for (const [handle, dayCount, clockTime, mode] of HAIRCUTS) {
    const selection = { start: getZonedTime(getDate(dayCount), clockTime, TIME_ZONE) };
    await server.runAction(users[handle], 'createBooking', {
      ...buildPaymentFields(HAIRCUT.priceCents),
      calendarId: haircutId,
      mode,
      selection,
    });
  }
  const selection = { arrivalDate: getDate(7), departureDate: getDate(9) };
  await server.runAction(users.ana, 'createBooking', {
    ...buildPaymentFields(2 * ROOM.priceCents),
    calendarId: roomId,
    mode: 'request',
    selection,
  });
}
