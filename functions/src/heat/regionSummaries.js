import { getDistanceMeters } from '@rambla/domain';
import { groupBy } from 'es-toolkit/array/groupBy';
import { orderBy } from 'es-toolkit/array/orderBy';
import { pick } from 'es-toolkit/object/pick';
import { getRegionIndexRef, getRegionSummaryRef } from './references.js';
import { getDocument, getRequiredDocument, listDocuments } from '../core/documents.js';
import { getPlaceRef } from '../places/references.js';

const SUMMARY_PLACE_COUNT = 20;
// Keeps the index within the size limit of a document.
const MAX_INDEXED_REGION_COUNT = 5000;
const SUMMARY_FIELDS = ['id', 'name', 'address', 'category', 'photoUrl', 'lat', 'lng', 'regionName'];

function sortByScore(entries) {
  return orderBy(entries, ['score'], ['desc']);
}

/** Returns the top `{ placeId, score }` of a region from its `previousPlaces` and `changedScores`. */
async function listTopScores(db, { regionKey, previousPlaces, changedScores }) {
  // A place that is in neither list scores at most `cutoff`, so only the ranks below it need a query.
  const cutoff = previousPlaces[SUMMARY_PLACE_COUNT - 1]?.score ?? 0;
  const unchangedScores = previousPlaces
    .filter(({ id }) => !changedScores.some(({ placeId }) => placeId === id))
    .map(({ id, score }) => ({ placeId: id, score }));
  const topScores = sortByScore([...unchangedScores, ...changedScores].filter(({ score }) => score > cutoff));

  const missingCount = SUMMARY_PLACE_COUNT - topScores.length;
  if (missingCount <= 0 || cutoff === 0) {
    return topScores.slice(0, SUMMARY_PLACE_COUNT);
  }
  const lowerScoresQuery = db
    .collection('heatScores')
    .where('regionKey', '==', regionKey)
    .where('score', '<=', cutoff);
  return topScores.concat(await listDocuments(lowerScoresQuery.orderBy('score', 'desc').limit(missingCount)));
}

function buildIndexEntry(regionKey, places) {
  const [hottestPlace] = places;
  const radiusMeters = Math.ceil(Math.max(...places.map((place) => getDistanceMeters(hottestPlace, place))));
  return { regionKey, radiusMeters, ...pick(hottestPlace, ['regionName', 'id', 'lat', 'lng', 'score']) };
}

/** Returns the region's entry for the index, or null if it has no active place. */
function updateRegionSummary(db, regionKey, changedScores) {
  const summaryRef = getRegionSummaryRef(db, regionKey);

  return db.runTransaction(async (transaction) => {
    const previousPlaces = (await getDocument(transaction, summaryRef))?.places ?? [];
    const topScores = await listTopScores(db, { regionKey, previousPlaces, changedScores });
    const places = await Promise.all(
      topScores.map(async ({ placeId, score }) => {
        const place =
          previousPlaces.find(({ id }) => id === placeId) ??
          (await getRequiredDocument(transaction, getPlaceRef(db, placeId)));
        return { ...pick(place, SUMMARY_FIELDS), score };
      }),
    );
    transaction.set(summaryRef, { places });
    return places.length > 0 ? buildIndexEntry(regionKey, places) : null;
  });
}

/** Applies changed `heatScores` to their regions' summaries and to the index of regions. */
export async function updateRegions(db, heatScores) {
  const scoresByRegionKey = groupBy(heatScores, ({ regionKey }) => regionKey);
  const changedRegions = [];
  for (const [regionKey, changedScores] of Object.entries(scoresByRegionKey)) {
    changedRegions.push(await updateRegionSummary(db, regionKey, changedScores));
  }

  await db.runTransaction(async (transaction) => {
    const previousRegions = (await getDocument(transaction, getRegionIndexRef(db)))?.regions ?? [];
    const unchangedRegions = previousRegions.filter(({ regionKey }) => !scoresByRegionKey[regionKey]);
    const regions = sortByScore([...unchangedRegions, ...changedRegions.filter(Boolean)]);
    transaction.set(getRegionIndexRef(db), { regions: regions.slice(0, MAX_INDEXED_REGION_COUNT) });
  });
}

/** Copies the edited details of `place` into its region's summary, if it is listed there. */
export function updateSummaryPlace(db, place) {
  const summaryRef = getRegionSummaryRef(db, place.regionKey);

  return db.runTransaction(async (transaction) => {
    const summary = await getDocument(transaction, summaryRef);
    if (summary) {
      const places = summary.places.map((entry) =>
        entry.id === place.id ? { ...entry, ...pick(place, SUMMARY_FIELDS) } : entry,
      );
      transaction.set(summaryRef, { places });
    }
  });
}
