import { doc } from 'firebase/firestore';
import { getDocument } from './documents.js';

/**
 * Returns each active region as `{ regionKey, regionName }` with the `id`, position and `score` of its hottest
 * place. Its other hot places lie within `radiusMeters` of that one.
 */
export async function listActiveRegions({ db }) {
  return (await getDocument(doc(db, 'heat', 'regionIndex')))?.regions ?? [];
}

export async function listHotPlaces({ db }, { regionKey }) {
  const { places } = await getDocument(doc(db, 'heatRegions', regionKey));
  return places.map((place, index) => ({ ...place, rank: index + 1 }));
}
