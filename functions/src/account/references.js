/** The profile that every member can read. */
export function getUserRef(db, userId) {
  return db.collection('users').doc(userId);
}

/** Birth year, settings and last check-in, which only their owner can read. */
export function getAccountRef(db, userId) {
  return getUserRef(db, userId).collection('private').doc('account');
}
