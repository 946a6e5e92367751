import { DomainError } from '@rambla/domain';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import * as AppleAuthentication from 'expo-apple-authentication';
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

/** `providerIds` lists the configured providers. `requestIdToken` resolves to null if the user cancels. */
export function createSocialSignIn(settings) {
  const isIos = Platform.OS === 'ios';
  const hasGoogle = settings.googleWebClientId && (!isIos || settings.googleIosClientId);
  const hasApple = isIos && settings.isAppleSignInEnabled;

  return {
    providerIds: [hasGoogle && 'google.com', hasApple && 'apple.com'].filter(Boolean),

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
