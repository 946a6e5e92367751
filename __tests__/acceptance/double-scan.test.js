import { screen } from '@testing-library/react-native';
import { openDoorWithTicket, scanQrCode } from '../support/app/door.js';

afterEach(() => jest.restoreAllMocks());

test('a ticket is admitted once, and is "Already used" when it is shown again', async () => {
  const ticket = await openDoorWithTicket();
  await scanQrCode(ticket.code);
  expect(await screen.findByRole('heading', { name: 'Admit' })).toBeOnTheScreen();

  const getRealNow = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getRealNow() + 5000);
  await scanQrCode(ticket.code);

  expect(await screen.findByRole('heading', { name: /^Already used at \d\d:\d\d/ })).toBeOnTheScreen();
});
