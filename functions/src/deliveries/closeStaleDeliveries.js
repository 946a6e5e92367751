import { addMilliseconds, HOUR_MS } from '@rambla/domain';
import { failDelivery, releaseDelivery } from './deliverySteps.js';
import { processEachRecord } from '../core/jobs.js';

const STEP_TIMEOUT_MS = 3 * HOUR_MS;

/** Releases or fails the jobs whose courier has stopped responding, which returns the order to its seller. */
export function closeStaleDeliveries(context) {
  const staleQuery = context.db
    .collection('deliveries')
    .where('status', 'in', ['accepted', 'picked_up'])
    .where('updatedAt', '<=', addMilliseconds(context.now, -STEP_TIMEOUT_MS));
  return processEachRecord(context, staleQuery, closeStaleDelivery);
}

function closeStaleDelivery(context, { orderId, status, courierId }) {
  const closeDelivery = status === 'accepted' ? releaseDelivery : failDelivery;
  return closeDelivery({ ...context, userId: courierId }, { orderId, reason: 'other' });
}
