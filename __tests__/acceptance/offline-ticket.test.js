import { screen } from '@testing-library/react-native';
import { pressButton, selectTab, waitForStoredText } from '../support/app/interactions.js';
import { launchApp, restartApp } from '../support/app/launchApp.js';
import { createUser } from '../support/factories/account.js';
import { buyTickets, createEvent } from '../support/factories/events.js';

test('a ticket that was never opened shows its QR code after a restart without a network', async () => {
  const buyer = await createUser();
  await launchApp({ user: buyer });
  await screen.findByText('No check-ins yet');
  const [ticket] = await buyTickets(buyer, await createEvent(await createUser()));
  await waitForStoredText(ticket.code);

  await restartApp({ isOffline: true });
  await selectTab('Wallet');
  await pressButton('Show QR');

  expect(await screen.findByRole('img', { name: 'Ticket QR code' })).toBeOnTheScreen();
  expect(screen.getByText(ticket.code.match(/.{4}/g).join(' '))).toBeOnTheScreen();
  expect(screen.getByText('You are offline')).toBeOnTheScreen();
});
