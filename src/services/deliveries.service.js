import { DELIVERY_RADIUS_METERS, listCoveringCellIds } from '@rambla/domain';
import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import { defineAction } from './actions.js';
import { watchDocuments } from './documents.js';

export const acceptDelivery = defineAction('market', 'acceptDelivery');
export const releaseDelivery = defineAction('market', 'releaseDelivery');
export const pickUpDelivery = defineAction('market', 'pickUpDelivery');
export const completeDelivery = defineAction('market', 'completeDelivery');
export const failDelivery = defineAction('market', 'failDelivery');
export const reopenDelivery = defineAction('market', 'reopenDelivery');

/** Watches the open jobs in the grid cells around `center`, oldest first. Some lie outside the radius. */
export function watchOpenDeliveries({ db }, { center, rowLimit }, observer) {
  const cellFilter = where('gridCellId', 'in', listCoveringCellIds(center, DELIVERY_RADIUS_METERS));
  return watchDocuments(
    query(
      collection(db, 'deliveries'),
      where('status', '==', 'open'),
      cellFilter,
      orderBy('updatedAt'),
      limit(rowLimit),
    ),
    observer,
  );
}

export function watchCourierDeliveries({ db }, { userId, statuses, rowLimit }, observer) {
  const deliveries = query(
    collection(db, 'deliveries'),
    where('courierId', '==', userId),
    where('status', 'in', statuses),
    orderBy('updatedAt', 'desc'),
    limit(rowLimit),
  );
  return watchDocuments(deliveries, observer);
}
