import { ACTIVE_BOOKING_STATUSES } from '@rambla/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { writeInBatches } from '../core/documents.js';

/**
 * Writes `name` to the current records of `placeId` that store another one, so a second call completes an
 * interrupted rename. syncEventTickets passes it on to the tickets.
 */
export function copyPlaceName({ db, now }, placeId, name) {
  const queryByPlace = (collectionName) => db.collection(collectionName).where('placeId', '==', placeId);

  function updateName(query, nameField, otherChanges) {
    return writeInBatches(query, (batch, snapshot) => {
      if (snapshot.get(nameField) !== name) {
        batch.update(snapshot.ref, { [nameField]: name, ...otherChanges });
      }
    });
  }

  return Promise.all([
    updateName(queryByPlace('displays'), 'placeName'),
    updateName(queryByPlace('chests').where('status', 'in', ['scheduled', 'open']), 'sponsor'),
    updateName(queryByPlace('bookings').where('status', 'in', ACTIVE_BOOKING_STATUSES), 'placeName'),
    updateName(queryByPlace('events').where('endsAt', '>', now), 'placeName', {
      revision: FieldValue.increment(1),
      dueAt: now,
    }),
  ]);
}
