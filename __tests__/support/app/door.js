import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, selectTab } from './interactions.js';
import { launchApp } from './launchApp.js';
import { createUser } from '../factories/account.js';
import { buyTickets, createEvent } from '../factories/events.js';

/** Sells one ticket, opens the door scan as its organiser, and returns the ticket. */
export async function openDoorWithTicket(adapters) {
  const organiser = await createUser();
  const [ticket] = await buyTickets(
    await createUser({ displayName: 'Lucía Pereira' }),
    await createEvent(organiser),
  );
  await launchApp({ user: organiser, adapters });
  await selectTab('Profile');
  await pressButton('Events');
  await pressButton('Candombe Night');
  await pressButton('Open the door scan');
  return ticket;
}

export async function scanQrCode(code) {
  fireEvent(await screen.findByTestId('qrScanner'), 'code', code);
}
