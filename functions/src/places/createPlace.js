import { getGridCellId, LOCAL_SEARCH_RADIUS_METERS, PLACE_QUERY_RADII_METERS } from '@rambla/domain';
import { buildNameFields, listSameNamePlaces } from './placeNames.js';
import { replacePhotos } from '../photos/attachments.js';

/** Creates a place, or returns the one that already has `name` near the point, with `isExisting` true. */
export async function createPlace(context, { name, category, photoUrl, lat, lng }) {
  const { db, userId, now, loadGeocoder } = context;
  const point = { lat, lng };
  const geocoder = await loadGeocoder();
  const location = geocoder.reverseGeocode(point);
  const placeRef = db.collection('places').doc();

  return db.runTransaction(async (transaction) => {
    const [existingPlace] = await listSameNamePlaces(db, transaction, { name, point });
    if (existingPlace) {
      return { placeId: existingPlace.id, isExisting: true };
    }
    await replacePhotos(context, transaction, { previousUrls: [], nextUrls: [photoUrl] });
    transaction.create(placeRef, {
      ...buildNameFields(name),
      ...point,
      ...location,
      regionName: geocoder.getRegionName(location.regionKey),
      gridCellIds: PLACE_QUERY_RADII_METERS.map((radiusMeters) => getGridCellId(point, radiusMeters)),
      searchCellId: getGridCellId(point, LOCAL_SEARCH_RADIUS_METERS),
      category,
      photoUrl,
      operatorIds: [],
      createdBy: userId,
      createdAt: now,
    });
    return { placeId: placeRef.id, isExisting: false };
  });
}
