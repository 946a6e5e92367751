import { DomainError } from '@rambla/domain';
import { getManagedScope } from './sweepstakes.js';
import { listDocuments } from '../core/documents.js';

/** Uses up a claim code of `placeId`, or of a global sweepstake for null, and returns what to hand over. */
export async function redeemPrize(context, { placeId, claimCode }) {
  const { db, now } = context;
  await getManagedScope(context, placeId);
  const prizeQuery = db
    .collection('prizes')
    .where('placeId', '==', placeId)
    .where('claimCode', '==', claimCode)
    .limit(1);

  return db.runTransaction(async (transaction) => {
    const [claim] = await listDocuments(prizeQuery, transaction);
    if (!claim) {
      throw new DomainError('claim_code_unknown');
    }
    if (claim.redeemedAt) {
      throw new DomainError('claim_code_used', {
        prize: claim.prize,
        redeemedAt: claim.redeemedAt.getTime(),
      });
    }
    transaction.update(db.collection('prizes').doc(claim.id), { redeemedAt: now });
    return { prize: claim.prize };
  });
}
