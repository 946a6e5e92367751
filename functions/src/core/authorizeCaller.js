import { DomainError } from '@rambla/domain';
import { getDocument } from './documents.js';
import { getUserRef } from '../account/references.js';

/**
 * Checks the verified `requestAuth` against an action's `callers` and returns the context fields
 * that identify the caller.
 *
 * - `public`: anyone; adds nothing.
 * - `display`: a venue display, paired or not; adds `displayId`.
 * - `authenticated`: a user with a verified e-mail address, with or without a profile; adds `userId`.
 * - `member`: a user with an active profile, and with `role` if that is given; adds `userId` and `user`.
 * - `suspended`: beside one of the last two, also admits a suspended user.
 */
export async function authorizeCaller(db, requestAuth, { callers, role }) {
  if (callers.includes('public')) {
    return {};
  }
  if (!requestAuth) {
    throw new DomainError('unauthenticated');
  }
  const { displayId } = requestAuth.token;
  if (displayId && callers.includes('display')) {
    return { displayId };
  }
  if (displayId || callers.every((caller) => caller === 'display')) {
    throw new DomainError('forbidden');
  }
  if (!requestAuth.token.email_verified) {
    throw new DomainError('email_not_verified');
  }

  const user = await getDocument(db, getUserRef(db, requestAuth.uid));
  const allowedStatuses = callers.includes('suspended') ? ['active', 'suspended'] : ['active'];
  if (user && !allowedStatuses.includes(user.status)) {
    throw new DomainError('account_inactive', { status: user.status });
  }
  if (!user && !callers.includes('authenticated')) {
    throw new DomainError('profile_required');
  }
  if (role && !user.roles.includes(role)) {
    throw new DomainError('forbidden');
  }
  return { userId: requestAuth.uid, user };
}
