import { DomainError } from '@rambla/domain';
import {
  OAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';
import { defineAction } from './actions.js';

const ERROR_CODES_BY_AUTH_CODE = {
  'auth/network-request-failed': 'server_unreachable',
  'auth/user-disabled': 'account_inactive',
};

function throwDomainError({ code }) {
  throw new DomainError(ERROR_CODES_BY_AUTH_CODE[code] ?? 'sign_in_refused', { cause: code });
}

const verifySignInCode = defineAction('auth', 'verifySignInCode');

const registerDisplay = defineAction('venues', 'registerDisplay');

export const requestSignInCode = defineAction('auth', 'requestSignInCode');

export async function signInWithCode(backend, { email, code }) {
  const { customToken } = await verifySignInCode(backend, { email, code });
  await signInWithCustomToken(backend.auth, customToken).catch(throwDomainError);
}

export async function signInAsDisplay(backend) {
  const { customToken } = await registerDisplay(backend);
  await signInWithCustomToken(backend.auth, customToken).catch(throwDomainError);
}

export async function signInWithIdToken({ auth }, { providerId, idToken, rawNonce }) {
  const credential = new OAuthProvider(providerId).credential({ idToken, rawNonce });
  await signInWithCredential(auth, credential).catch(throwDomainError);
}

export function signOutUser({ auth }) {
  return signOut(auth);
}

/** Calls `onChange({ userId, email })` for each change of user; both are null when signed out. */
export function watchAuthUser({ auth }, onChange) {
  return onAuthStateChanged(auth, (user) =>
    onChange({ userId: user?.uid ?? null, email: user?.email ?? null }),
  );
}
