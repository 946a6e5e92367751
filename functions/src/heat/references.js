/** `{ computedUntil }`: the end of the windows of the last complete run. */
export function getHeatStateRef(db) {
  return db.doc('heat/state');
}

/** `{ regions }`: each active region with its name and its hottest place. */
export function getRegionIndexRef(db) {
  return db.doc('heat/regionIndex');
}

/** `{ places }`: the hottest places of one region, highest score first. */
export function getRegionSummaryRef(db, regionKey) {
  return db.collection('heatRegions').doc(regionKey);
}
