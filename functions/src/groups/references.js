export function getGroupRef(db, groupId) {
  return db.collection('groups').doc(groupId);
}

export function getMembershipsRef(db, groupId) {
  return getGroupRef(db, groupId).collection('memberships');
}
