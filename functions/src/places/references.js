export function getPlaceRef(db, placeId) {
  return db.collection('places').doc(placeId);
}
