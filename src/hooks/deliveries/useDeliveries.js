import { DELIVERY_RADIUS_METERS, filterWithinRadius } from '@rambla/domain';
import {
  acceptDelivery,
  completeDelivery,
  failDelivery,
  pickUpDelivery,
  releaseDelivery,
  reopenDelivery,
  watchCourierDeliveries,
  watchOpenDeliveries,
} from '../../services/deliveries.service.js';
import { useUserId } from '../auth/useSession.js';
import { useLiveList } from '../useLiveQuery.js';
import { useServiceMutation } from '../useServiceMutation.js';

/** The open jobs within the delivery radius of `origin`, nearest first. Without an `origin` the list is empty. */
export function useOpenDeliveries(origin) {
  const center = origin && { lat: origin.lat, lng: origin.lng };
  const query = useLiveList(
    'openDeliveries',
    watchOpenDeliveries,
    { center },
    { isEnabled: Boolean(center) },
  );
  return center
    ? { ...query, data: query.data && filterWithinRadius(query.data, center, DELIVERY_RADIUS_METERS) }
    : { data: [] };
}

export function useActiveDeliveries() {
  return useLiveList('courierDeliveries', watchCourierDeliveries, {
    userId: useUserId(),
    statuses: ['accepted', 'picked_up'],
  });
}

export function usePastDeliveries() {
  return useLiveList('courierDeliveries', watchCourierDeliveries, {
    userId: useUserId(),
    statuses: ['delivered', 'failed'],
  });
}

export function useAcceptDelivery() {
  return useServiceMutation(acceptDelivery);
}

export function useReleaseDelivery() {
  return useServiceMutation(releaseDelivery);
}

export function usePickUpDelivery() {
  return useServiceMutation(pickUpDelivery);
}

export function useFailDelivery() {
  return useServiceMutation(failDelivery, {
    successMessage: 'The seller is told. Please bring the order back.',
  });
}

export function useCompleteDelivery() {
  return useServiceMutation(completeDelivery, {
    hasInlineError: true,
    successMessage: 'Delivered. The fee is yours.',
  });
}

export function useReopenDelivery() {
  return useServiceMutation(reopenDelivery);
}
