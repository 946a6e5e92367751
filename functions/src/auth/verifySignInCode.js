import { DomainError, SIGN_IN_CODE_MAX_ATTEMPTS } from '@rambla/domain';
import { getSignInCodeRef, hashSignInCode } from './signInCodes.js';
import { getDocument } from '../core/documents.js';

/** Exchanges a correct code for a custom token of the account of `email`, which is created on first use. */
export async function verifySignInCode(context, { email, code }) {
  await consumeSignInCode(context, { email, code });
  const authUser = await getOrCreateAuthUser(context.auth, email);
  return { customToken: await context.auth.createCustomToken(authUser.uid) };
}

async function consumeSignInCode(context, { email, code }) {
  const codeRef = getSignInCodeRef(context, email);

  // A wrong code is returned, not thrown: a throw would roll back its attempt count.
  const { isCorrect, remainingAttemptCount } = await context.db.runTransaction(async (transaction) => {
    const storedCode = await getDocument(transaction, codeRef);
    if (!storedCode || storedCode.expiresAt <= context.now) {
      throw new DomainError('sign_in_code_expired');
    }
    if (storedCode.failedAttemptCount >= SIGN_IN_CODE_MAX_ATTEMPTS) {
      throw new DomainError('sign_in_code_locked');
    }
    if (storedCode.codeHash === hashSignInCode(context, { email, code })) {
      transaction.delete(codeRef);
      return { isCorrect: true };
    }
    const failedAttemptCount = storedCode.failedAttemptCount + 1;
    transaction.update(codeRef, { failedAttemptCount });
    return { isCorrect: false, remainingAttemptCount: SIGN_IN_CODE_MAX_ATTEMPTS - failedAttemptCount };
  });

  if (!isCorrect) {
    throw new DomainError('sign_in_code_incorrect', { remainingAttemptCount });
  }
}

async function getOrCreateAuthUser(auth, email) {
  const { users } = await auth.getUsers([{ email }]);
  const [authUser] = users;
  if (authUser?.emailVerified) {
    return authUser;
  }
  if (authUser) {
    // Its creator never proved ownership of the address and must not keep a credential for the account.
    // It has no data, since every action requires a verified address.
    await auth.deleteUser(authUser.uid);
  }
  return auth.createUser({ email, emailVerified: true });
}
