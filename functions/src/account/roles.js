import { FieldValue } from 'firebase-admin/firestore';
import { getUserRef } from './references.js';

/** Adds the grant of `role` to `writer`, a Transaction or WriteBatch. */
export function grantRole(db, writer, { userId, role }) {
  writer.update(getUserRef(db, userId), { roles: FieldValue.arrayUnion(role) });
}
