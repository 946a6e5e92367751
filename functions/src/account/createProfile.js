import { DomainError, hasReachedAge, MIN_AGE_YEARS } from '@rambla/domain';
import { getAccountRef, getUserRef } from './references.js';
import { getDocument } from '../core/documents.js';
import { replacePhotos } from '../photos/attachments.js';

export async function createProfile(
  context,
  { displayName, photoUrl, interests, birthYear, hasConfirmedAge },
) {
  const { db, userId, now } = context;
  if (!hasReachedAge({ birthYear, hasConfirmedAge }, MIN_AGE_YEARS, now)) {
    throw new DomainError('below_minimum_age', { minAgeYears: MIN_AGE_YEARS });
  }
  const userRef = getUserRef(db, userId);

  await db.runTransaction(async (transaction) => {
    if (await getDocument(transaction, userRef)) {
      throw new DomainError('profile_exists');
    }
    await replacePhotos(context, transaction, { previousUrls: [], nextUrls: [photoUrl] });
    transaction.create(userRef, {
      displayName,
      photoUrl,
      interests,
      roles: [],
      status: 'active',
      createdAt: now,
    });
    transaction.create(getAccountRef(db, userId), {
      birthYear,
      gameEnabled: false,
      showOnDisplay: false,
      termsAcceptedAt: now,
      lastCheckIn: null,
      blockedUserIds: [],
      blockedByUserIds: [],
      salesCurrencies: [],
      earnedFeeCents: {},
    });
  });
}
