import { DomainError, GLOBAL_REGION_KEY } from '@rambla/domain';
import {
  addEntry,
  deleteGiveaway,
  drawDueGiveaways,
  getEntriesRef,
  getGiveawayRef,
  loadChangeableGiveaway,
} from './giveaways.js';
import { countDocuments } from '../core/documents.js';
import { getOperatedPlace } from '../displays/operators.js';
import { replacePhotos } from '../photos/attachments.js';

const SWEEPSTAKE = {
  name: 'sweepstake',
  collectionName: 'sweepstakes',
  drawnStatus: 'drawn',
  getDrawTime: ({ drawAt }) => drawAt,
  getInterimStatus: ({ entryDeadline }, now) => (now < entryDeadline ? 'open' : 'closed'),
  buildResult: (_context, winningEntry) => ({ winnerId: winningEntry?.userId ?? null }),
};

/** Returns `{ regionKey, timeZone }` if the caller runs the giveaways of `placeId`: its operator, or an admin for null. */
export async function getManagedScope(context, placeId) {
  if (placeId) {
    const { regionKey, timeZone } = await getOperatedPlace(context, placeId);
    return { regionKey, timeZone };
  }
  if (!context.user.roles.includes('admin')) {
    throw new DomainError('forbidden');
  }
  return { regionKey: GLOBAL_REGION_KEY, timeZone: null };
}

export async function saveSweepstake(context, { sweepstakeId, ...terms }) {
  const { db, userId, now } = context;
  const scope = await getManagedScope(context, terms.placeId);
  const [entryDeadline, drawAt] = [new Date(terms.entryDeadline), new Date(terms.drawAt)];
  if (entryDeadline <= now) {
    throw new DomainError('time_in_past');
  }
  const sweepstakeRef = getGiveawayRef(db, SWEEPSTAKE, sweepstakeId);

  await db.runTransaction(async (transaction) => {
    const sweepstake = await loadChangeableGiveaway(context, transaction, {
      kind: SWEEPSTAKE,
      giveawayId: sweepstakeId,
    });
    await replacePhotos(context, transaction, {
      previousUrls: [sweepstake?.photoUrl],
      nextUrls: [terms.photoUrl],
    });
    transaction.set(sweepstakeRef, {
      ...terms,
      ...scope,
      entryDeadline,
      drawAt,
      creatorId: userId,
      status: 'open',
      winnerId: null,
      dueAt: entryDeadline,
    });
  });
}

export function deleteSweepstake(context, { sweepstakeId }) {
  return deleteGiveaway(context, SWEEPSTAKE, sweepstakeId);
}

export function enterSweepstake(context, { sweepstakeId }) {
  return addEntry(context, SWEEPSTAKE, {
    giveawayId: sweepstakeId,
    isOpen: ({ entryDeadline }) => context.now < entryDeadline,
  });
}

export function countSweepstakeEntries({ db }, { sweepstakeId }) {
  return countDocuments(getEntriesRef(db, SWEEPSTAKE, sweepstakeId));
}

export function drawDueSweepstakes(context) {
  return drawDueGiveaways(context, SWEEPSTAKE);
}
