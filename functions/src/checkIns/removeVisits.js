import { deletePresence } from './presences.js';
import { getVisitsQuery } from './references.js';
import { getVisitorRef } from './visitors.js';
import { getAccountRef } from '../account/references.js';
import { deleteDocuments, getRequiredDocuments } from '../core/documents.js';
import { recomputePlaceHeat } from '../heat/recomputeHeatScores.js';
import { syncPlayer } from '../matching/players.js';
import { getPlaceRef } from '../places/references.js';

/** Deletes the caller's check-ins at `placeId`, with their presence and visitor entry there. */
export async function removeVisits(context, { placeId }) {
  const { db, userId } = context;
  const accountRef = getAccountRef(db, userId);

  const [place, { gameEnabled }] = await db.runTransaction(async (transaction) => {
    const records = await getRequiredDocuments(transaction, [getPlaceRef(db, placeId), accountRef]);
    const [, { lastCheckIn }] = records;
    transaction.delete(getVisitorRef(db, placeId, userId));
    if (lastCheckIn?.placeId === placeId) {
      deletePresence(db, transaction, lastCheckIn);
      transaction.update(accountRef, { lastCheckIn: null });
    }
    return records;
  });
  // The history goes last: after an interruption, its remaining rows let the user repeat the action.
  await deleteDocuments(getVisitsQuery(db, userId, placeId));
  await Promise.all([recomputePlaceHeat(context, place), gameEnabled && syncPlayer(context)]);
}
