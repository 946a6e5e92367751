import { getDistanceMeters, isPresenceActive, MINUTE_MS, NEARBY_RADIUS_METERS } from '@rambla/domain';
import { useIsFocused } from '@react-navigation/native';
import {
  countPresences,
  countVisitors,
  listLatestPresences,
  watchNearbyPresences,
  watchPresences,
  watchVisitors,
} from '../../services/people.service.js';
import { useWithoutBlocked } from '../moderation/useBlocks.js';
import { useLiveList } from '../useLiveQuery.js';
import { useNowAtDeadlines } from '../useNow.js';
import { useServiceQuery } from '../useServiceQuery.js';

const NEARBY_PAGE_SIZE = 8;
const PREVIEW_SIZE = 4;
const COUNT_REFRESH_INTERVAL_MS = 2 * MINUTE_MS;

/** Returns the presences of `query` without blocked users and expired ones, and renders again at the next expiry. */
function useActivePresences(query) {
  const presences = useWithoutBlocked(query).data;
  const now = useNowAtDeadlines(presences?.map(({ expiresAt }) => expiresAt) ?? []);
  return presences?.filter((presence) => isPresenceActive(presence, now));
}

/** Returns the number of people who are visibly at `placeId`, or undefined while it loads. */
export function usePresentCount(placeId, { isEnabled = true } = {}) {
  const options = { enabled: useIsFocused() && isEnabled, refetchInterval: COUNT_REFRESH_INTERVAL_MS };
  return useServiceQuery('presentCount', countPresences, { placeId }, options).data;
}

export function useLatestPresences(placeId) {
  const query = useServiceQuery('latestPresences', listLatestPresences, {
    placeId,
    rowLimit: PREVIEW_SIZE,
  });
  return useActivePresences(query);
}

/** The live list of who is at `placeId`, latest first, with its `totalCount`. */
export function usePresences(placeId) {
  const query = useLiveList('presences', watchPresences, { placeId });
  const data = useActivePresences(query);
  const serverCount = usePresentCount(placeId, { isEnabled: query.hasMore });
  return { ...query, data, totalCount: query.hasMore ? serverCount : data?.length };
}

export function useNearbyPresences({ id: placeId, lat, lng }) {
  const center = { lat, lng };
  const query = useLiveList(
    'nearbyPresences',
    watchNearbyPresences,
    { placeId, center },
    { pageSize: NEARBY_PAGE_SIZE },
  );
  const isNearby = (presence) => getDistanceMeters(center, presence) <= NEARBY_RADIUS_METERS;
  const data = useActivePresences(query)?.filter(isNearby);
  return { ...query, data, totalCount: query.hasMore ? undefined : data?.length };
}

/** The visitors of `placeId` who are not in `presenceQuery`, by name. */
export function usePastVisitors(placeId, presenceQuery) {
  const query = useWithoutBlocked(useLiveList('visitors', watchVisitors, { placeId }));
  const { data: visitorCount = 0 } = useServiceQuery(
    'visitorCount',
    countVisitors,
    { placeId },
    { enabled: query.hasMore },
  );

  const presentUserIds = new Set(presenceQuery.data?.map(({ userId }) => userId));
  const data = query.data?.filter(({ userId }) => !presentUserIds.has(userId));
  const totalCount = query.hasMore
    ? Math.max(visitorCount - (presenceQuery.totalCount ?? 0), data.length)
    : data?.length;
  return { ...query, data, totalCount };
}
