import { DomainError } from '@rambla/domain';

/** Throws `forbidden` unless `userId` is one of `ownerIds`. */
export function assertOwner(userId, ...ownerIds) {
  if (!ownerIds.includes(userId)) {
    throw new DomainError('forbidden');
  }
}
