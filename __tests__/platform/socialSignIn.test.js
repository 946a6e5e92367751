import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';
import { createSocialSignIn } from '../../src/platform/socialSignIn.js';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: { configure: jest.fn(), hasPlayServices: jest.fn(), signOut: jest.fn(), signIn: jest.fn() },
}));
jest.mock('expo-apple-authentication', () => ({ signInAsync: jest.fn(), AppleAuthenticationScope: {} }));
jest.mock('expo-constants', () => ({ expoConfig: { ios: { bundleIdentifier: 'app.rambla' } } }));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: {},
  randomUUID: () => 'nonce',
  digestStringAsync: async (_algorithm, text) => `hashed ${text}`,
}));

const socialSignIn = createSocialSignIn({
  googleWebClientId: 'web',
  googleIosClientId: 'ios',
  isAppleSignInEnabled: true,
});

test('a provider without settings is not offered', () => {
  expect(createSocialSignIn({}).providerIds).toEqual([]);
});

test('Apple is offered on iOS only', () => {
  expect(socialSignIn.providerIds).toEqual(
    Platform.select({ ios: ['google.com', 'apple.com'], android: ['google.com'] }),
  );
});

test('Google gives its ID token', async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'token' } });

  expect(await socialSignIn.requestIdToken('google.com')).toEqual({ idToken: 'token' });
});

test('a native failure of Google is a refusal', async () => {
  GoogleSignin.signIn.mockRejectedValue({ code: 'PLAY_SERVICES_NOT_AVAILABLE' });

  await expect(socialSignIn.requestIdToken('google.com')).rejects.toMatchObject({ code: 'sign_in_refused' });
});

test('Apple gets the hash of the nonce that Firebase gets raw', async () => {
  signInAsync.mockResolvedValue({ identityToken: 'token' });

  expect(await socialSignIn.requestIdToken('apple.com')).toEqual({ idToken: 'token', rawNonce: 'nonce' });
  expect(signInAsync).toHaveBeenCalledWith(expect.objectContaining({ nonce: 'hashed nonce' }));
});

test("cancelling Apple's dialog is not an error", async () => {
  signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });

  expect(await socialSignIn.requestIdToken('apple.com')).toBeNull();
});

test("an Apple user's access is revoked with a new authorization code, on iOS only", async () => {
  signInAsync.mockResolvedValue({ authorizationCode: 'code' });
  const sendRequest = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ ok: true });
  const currentUser = { providerData: [{ providerId: 'apple.com' }], getIdToken: async () => 'token' };

  await socialSignIn.revokeAccess({ config: { apiKey: 'key' }, currentUser });

  expect(sendRequest.mock.calls.map(([, { body }]) => JSON.parse(body))).toEqual(
    Platform.select({
      ios: [{ providerId: 'apple.com', tokenType: 'CODE', token: 'code', idToken: 'token' }],
      android: [],
    }),
  );
});
