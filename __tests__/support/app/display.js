import { screen } from '@testing-library/react-native';
import { pressButton } from './interactions.js';
import { pairDisplay } from '../factories/displays.js';

/** Turns the signed-out app into a display, pairs it to `venue` with the code on its screen, and returns its id. */
export async function pairAppAsDisplay(venue) {
  await pressButton('Use this device as a venue display');
  const codeElement = await screen.findByRole('img', { name: /^Pair code \d{6}$/ });
  const { displayId } = await pairDisplay(venue, codeElement.props['aria-label'].slice(-6));
  await screen.findByText('Welcome to');
  return displayId;
}
