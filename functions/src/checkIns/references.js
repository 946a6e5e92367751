/** The check-ins of `userId` at `placeId`, newest first. */
export function getVisitsQuery(db, userId, placeId) {
  return db
    .collection('checkins')
    .where('userId', '==', userId)
    .where('placeId', '==', placeId)
    .orderBy('createdAt', 'desc');
}
