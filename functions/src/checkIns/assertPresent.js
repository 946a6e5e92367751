import { DomainError, isPresentAt } from '@rambla/domain';

/** Throws `not_present` unless the owner of `account` is checked in at `placeId`, visibly or privately. */
export function assertPresent(account, placeId, now) {
  if (!isPresentAt(account.lastCheckIn, placeId, now)) {
    throw new DomainError('not_present');
  }
}
