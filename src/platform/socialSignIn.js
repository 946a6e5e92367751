import { DomainError } from '@rambla/domain';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import * as AppleAuthentication from 'expo-apple-authentication';
import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

async function requestGoogleIdToken({ googleWebClientId, googleIosClientId }) {
  GoogleSignin.configure({ webClientId: googleWebClientId, iosClientId: googleIosClientId });
  await GoogleSignin.hasPlayServices();
  // Otherwise Android reuses the last account without offering a choice.
  await GoogleSignin.signOut();
  const { type, data } = await GoogleSignin.signIn();
  return type === 'success' ? { idToken: data.idToken } : null;
}

async function requestAppleIdToken() {
  // Apple signs the hash of the nonce, and Firebase checks it against the raw one.
  const rawNonce = randomUUID();
  const { identityToken } = await AppleAuthentication.signInAsync({
    requestedScopes: [AppleAuthentication.AppleAuthenticationScope.EMAIL],
    nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
  });
  return { idToken: identityToken, rawNonce };
}

/** The JavaScript SDK revokes only access tokens, and iOS issues authorization codes, so this calls the REST API. */
async function revokeAppleAccess({ config, currentUser }) {
  const { authorizationCode } = await AppleAuthentication.signInAsync();
  const response = await fetch(
    `https://identitytoolkit.googleapis.com/v2/accounts:revokeToken?key=${config.apiKey}`,
    {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        'X-Ios-Bundle-Identifier': Constants.expoConfig.ios.bundleIdentifier,
      },
      body: JSON.stringify({
        providerId: 'apple.com',
        tokenType: 'CODE',
        token: authorizationCode,
        idToken: await currentUser.getIdToken(),
      }),
    },
  );
  if (!response.ok) {
    throw new Error(`Revoking Sign in with Apple failed with HTTP ${response.status}`);
  }
}

/** `providerIds` lists the configured providers. `requestIdToken` resolves to null if the user cancels. */
export function createSocialSignIn(settings) {
  const isIos = Platform.OS === 'ios';
  const hasGoogle = settings.googleWebClientId && (!isIos || settings.googleIosClientId);
  const hasApple = isIos && settings.isAppleSignInEnabled;

  return {
    providerIds: [hasGoogle && 'google.com', hasApple && 'apple.com'].filter(Boolean),

    /** Apple requires this of an app when one of its users deletes their account. */
    async revokeAccess(auth) {
      if (hasApple && auth.currentUser.providerData.some(({ providerId }) => providerId === 'apple.com')) {
        await revokeAppleAccess(auth);
      }
    },

    async requestIdToken(providerId) {
      try {
        return await (providerId === 'google.com' ? requestGoogleIdToken(settings) : requestAppleIdToken());
      } catch ({ code }) {
        if (code === 'ERR_REQUEST_CANCELED') {
          return null;
        }
        throw new DomainError('sign_in_refused', { cause: code });
      }
    },
  };
}
