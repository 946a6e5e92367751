/** `{ regionKey, regionName, interests, activeAt }`. It exists only while the user can appear in the game. */
export function getPlayerRef(db, userId) {
  return db.collection('players').doc(userId);
}

/** The last like or pass from one user to another. `expiresAt` is null while the two are matched. */
export function getGameActionRef(db, fromUserId, toUserId) {
  return db.collection('gameActions').doc(`${fromUserId}_${toUserId}`);
}

export function isGameActionCurrent(gameAction, now) {
  return gameAction !== null && (gameAction.expiresAt === null || gameAction.expiresAt > now);
}
