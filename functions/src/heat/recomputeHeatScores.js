import {
  addMilliseconds,
  computeHeatScore,
  MINUTE_MS,
  RECENT_HEAT_WINDOW_MS,
  TOTAL_HEAT_WINDOW_MS,
} from '@rambla/domain';
import { chunk } from 'es-toolkit/array/chunk';
import { getHeatStateRef } from './references.js';
import { updateRegions } from './regionSummaries.js';
import { countDocuments, forEachDocument, getDocument } from '../core/documents.js';

// A check-in gets its time before it commits, so the last minute can still be incomplete.
const COMMIT_ALLOWANCE_MS = MINUTE_MS;
const PLACE_CONCURRENCY = 25;

/** Recomputes the places at which a check-in has entered or left a window since the last complete run. */
export async function recomputeHeatScores(context) {
  const { db, now } = context;
  const windowEnd = addMilliseconds(now, -COMMIT_ALLOWANCE_MS);
  const state = await getDocument(db, getHeatStateRef(db));
  const previousEnd = state?.computedUntil ?? addMilliseconds(windowEnd, -TOTAL_HEAT_WINDOW_MS);
  if (previousEnd >= windowEnd) {
    return;
  }

  const placesById = new Map();
  for (const shiftMs of [0, RECENT_HEAT_WINDOW_MS, TOTAL_HEAT_WINDOW_MS]) {
    const checkIns = buildIntervalQuery(
      db,
      addMilliseconds(previousEnd, -shiftMs),
      addMilliseconds(windowEnd, -shiftMs),
    );
    await forEachDocument(checkIns, ({ placeId, regionKey }) =>
      placesById.set(placeId, { placeId, regionKey }),
    );
  }
  await updateScores(context, [...placesById.values()], windowEnd);
  await getHeatStateRef(db).set({ computedUntil: windowEnd });
}

/** Recomputes one `place` for the windows of the last run, after some of its check-ins were deleted. */
export async function recomputePlaceHeat(context, place) {
  const state = await getDocument(context.db, getHeatStateRef(context.db));
  if (state) {
    await updateScores(context, [{ placeId: place.id, regionKey: place.regionKey }], state.computedUntil);
  }
}

function buildIntervalQuery(db, start, end) {
  return db.collection('checkins').where('createdAt', '>=', start).where('createdAt', '<', end);
}

/** Of a user's check-ins in an interval, only the first has its previous one before the interval. */
function countDistinctUsers(db, placeId, start, end) {
  return countDocuments(
    buildIntervalQuery(db, start, end).where('placeId', '==', placeId).where('previousCheckInAt', '<', start),
  );
}

async function updateScore({ db, now }, { placeId, regionKey }, windowEnd) {
  const recentStart = addMilliseconds(windowEnd, -RECENT_HEAT_WINDOW_MS);
  const [recentUserCount, priorUserCount] = await Promise.all([
    countDistinctUsers(db, placeId, recentStart, windowEnd),
    countDistinctUsers(db, placeId, addMilliseconds(windowEnd, -TOTAL_HEAT_WINDOW_MS), recentStart),
  ]);
  const heatScore = {
    placeId,
    regionKey,
    score: computeHeatScore({ recentUserCount, priorUserCount }),
    computedAt: now,
  };
  const heatScoreRef = db.collection('heatScores').doc(placeId);
  await (heatScore.score > 0 ? heatScoreRef.set(heatScore) : heatScoreRef.delete());
  return heatScore;
}

async function updateScores(context, places, windowEnd) {
  const heatScores = [];
  for (const concurrentPlaces of chunk(places, PLACE_CONCURRENCY)) {
    heatScores.push(
      ...(await Promise.all(concurrentPlaces.map((place) => updateScore(context, place, windowEnd)))),
    );
  }
  await updateRegions(context.db, heatScores);
}
