import { MINUTE_MS } from '@rambla/domain';
import { useIsFocused } from '@react-navigation/native';
import { useQueries } from '@tanstack/react-query';
import { sortBy } from 'es-toolkit/array/sortBy';
import { takeWhile } from 'es-toolkit/array/takeWhile';
import { useState } from 'react';
import { listActiveRegions, listHotPlaces } from '../../services/heat.service.js';
import { usePlatform } from '../usePlatform.js';
import { useServiceQuery } from '../useServiceQuery.js';

const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

/**
 * A paged query of active regions, each with its hottest `places`, ascending by `getSortKey(region)`.
 * `unloadedRegions` are the remaining entries of the index.
 */
export function useHotRegions(getSortKey, pageSize) {
  const { backend } = usePlatform();
  const [regionLimit, setRegionLimit] = useState(pageSize);
  const options = {
    enabled: useIsFocused(),
    staleTime: REFRESH_INTERVAL_MS,
    refetchInterval: REFRESH_INTERVAL_MS,
  };

  const indexQuery = useServiceQuery('activeRegions', listActiveRegions, {}, options);
  const regions = sortBy(indexQuery.data ?? [], [getSortKey]);
  const placeQueries = useQueries({
    queries: regions.slice(0, regionLimit).map(({ regionKey }) => ({
      queryKey: ['hotPlaces', regionKey],
      queryFn: () => listHotPlaces(backend, { regionKey }),
      ...options,
    })),
  });

  const loadedRegions = takeWhile(placeQueries, ({ data }) => data !== undefined).map(({ data }, index) => ({
    ...regions[index],
    places: data,
  }));
  const isLoadingMore = loadedRegions.length < placeQueries.length;
  const hasFirstPage =
    indexQuery.data !== undefined && loadedRegions.length >= Math.min(pageSize, regions.length);
  const queries = [indexQuery, ...placeQueries];

  return {
    data: hasFirstPage ? loadedRegions : undefined,
    error: queries.find(({ error }) => error)?.error,
    refetch: () => queries.forEach(({ refetch }) => refetch()),
    loadMore: () => setRegionLimit(loadedRegions.length + pageSize),
    isLoadingMore,
    unloadedRegions: regions.slice(hasFirstPage ? loadedRegions.length : 0),
  };
}
