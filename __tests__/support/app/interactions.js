import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { readSignInCode } from '../mail.js';

/** Waits for an enabled control of `role` whose name matches `name`, and presses it. */
export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function selectTab(name) {
  return pressControl('tab', name);
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function tapMap(point) {
  fireEvent(await screen.findByTestId('map'), 'press', point);
}

export function waitForTextRemoval(text) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

export function waitForStoredText(text) {
  return waitFor(async () => expect(await AsyncStorage.getItem('rambla.wallet')).toContain(text));
}

export async function signInWithCode(email) {
  await fillField('E-mail', email);
  await pressButton('Send me a code');
  await screen.findByLabelText('Sign-in code');
  await fillField('Sign-in code', await readSignInCode(email));
}
