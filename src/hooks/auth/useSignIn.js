import {
  requestSignInCode,
  signInAsDisplay,
  signInWithCode,
  signInWithIdToken,
  signOutUser,
} from '../../services/auth.service.js';
import { usePlatform } from '../usePlatform.js';
import { useServiceMutation } from '../useServiceMutation.js';

export function useRequestSignInCode() {
  return useServiceMutation(requestSignInCode, { hasInlineError: true });
}

export function useResendSignInCode() {
  return useServiceMutation(requestSignInCode, { successMessage: 'We sent you a new code.' });
}

export function useSignInWithCode() {
  return useServiceMutation(signInWithCode, { hasInlineError: true });
}

/** The mutation takes a provider id. It succeeds without signing in if the user cancels the provider's dialog. */
export function useSocialSignIn() {
  const { socialSignIn } = usePlatform();

  async function signInWithProvider(backend, providerId) {
    const token = await socialSignIn.requestIdToken(providerId);
    if (token) {
      await signInWithIdToken(backend, { providerId, ...token });
    }
  }
  return useServiceMutation(signInWithProvider, { hasInlineError: true });
}

export function useSignInAsDisplay() {
  return useServiceMutation(signInAsDisplay);
}

export function useSignOut() {
  return useServiceMutation(signOutUser);
}
