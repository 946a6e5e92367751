import { DISPLAY_HEARTBEAT_MINUTES, MINUTE_MS } from '@rambla/domain';
import { sortBy } from 'es-toolkit/array/sortBy';
import {
  recordHeartbeat,
  renewPairCode,
  watchAds,
  watchDisplayGuests,
  watchOrderProgress,
} from '../../services/displays.service.js';
import { useSessionStore } from '../../store/sessionStore.js';
import { useLiveQuery } from '../useLiveQuery.js';
import { useNowAtDeadlines } from '../useNow.js';
import { useServiceQuery } from '../useServiceQuery.js';

// The hooks of a device that runs as a venue display. Offline, each keeps its last result.

export function useOwnDisplay() {
  return useSessionStore((state) => state.display);
}

/** Asks for a pair code once the listener that will deliver it is attached, and for a new one whenever that has expired. */
export function usePairCodeRenewal() {
  const isDisplayLoaded = useOwnDisplay() !== undefined;
  const getInterval = ({ state }) => (state.status === 'success' ? state.data.lifetimeMs : MINUTE_MS);
  useServiceQuery(
    'pairCode',
    renewPairCode,
    {},
    {
      enabled: isDisplayLoaded,
      refetchOnMount: 'always',
      refetchOnWindowFocus: false,
      refetchInterval: getInterval,
    },
  );
}

export function useHeartbeat() {
  useServiceQuery(
    'heartbeat',
    recordHeartbeat,
    {},
    { refetchInterval: DISPLAY_HEARTBEAT_MINUTES * MINUTE_MS },
  );
}

function useUnexpiredRecords(queryName, watchRecords, placeId) {
  const { data: records = [] } = useLiveQuery(queryName, watchRecords, { placeId });
  const now = useNowAtDeadlines(records.map(({ expiresAt }) => expiresAt));
  return records.filter(({ expiresAt }) => expiresAt > now);
}

export function useDisplayGuests(placeId) {
  return useUnexpiredRecords('displayGuests', watchDisplayGuests, placeId);
}

export function useOrderProgress(placeId) {
  return sortBy(useUnexpiredRecords('orderProgress', watchOrderProgress, placeId), ['createdAt']);
}

export function useAds({ id: displayId, placeId }) {
  return useLiveQuery('ads', watchAds, { placeId, displayId });
}

export function useRunningAds(display) {
  const { data: ads = [] } = useAds(display);
  const now = useNowAtDeadlines(ads.flatMap(({ startsAt, endsAt }) => [startsAt, endsAt]));
  return ads.filter(({ startsAt, endsAt }) => startsAt <= now && now < endsAt);
}
