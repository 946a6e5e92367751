import { formatInTimeZone } from '@rambla/domain';
import { screen } from '@testing-library/react-native';
import { pressButton, pressControl, selectTab } from '../support/app/interactions.js';
import { launchApp } from '../support/app/launchApp.js';
import { createUser } from '../support/factories/account.js';
import { bookSlot, createCalendar, getSlotStartInDays } from '../support/factories/bookings.js';
import { listRecords } from '../support/server.js';

test('of two users who book 10:00, one is confirmed and the other sees "Slot just taken"', async () => {
  const [calendar, firstUser, secondUser] = await Promise.all([
    createCalendar({ slotMinutes: 30 }),
    createUser(),
    createUser(),
  ]);
  const startTime = getSlotStartInDays(3);
  await launchApp({ user: secondUser, link: `rambla://places/${calendar.placeId}` });
  await selectTab('Calendars');
  await pressButton('Haircut');
  await pressControl('radio', formatInTimeZone(startTime, 'UTC', 'dddd D MMMM'));
  await pressButton('10:00');
  await pressButton('Book and pay');

  await bookSlot(firstUser, calendar, startTime);
  await pressButton('Approve');

  expect(await screen.findByText(/^Slot just taken/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: '10:00', disabled: true })).toBeOnTheScreen();
  expect(await listRecords('bookings', { calendarId: calendar.id })).toMatchObject([
    { customerId: firstUser.id, status: 'confirmed' },
  ]);
});
