import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useReducer, useState } from 'react';
import { usePlatform } from './usePlatform.js';
import { subscribeWithRetry } from '../utils/subscribeWithRetry.js';

const DEFAULT_PAGE_SIZE = 20;

/**
 * Listens to `watchData(backend, params, observer)` while the screen has focus, and returns
 * `{ data, error, refetch }`. The last result is cached, so a screen that is opened again shows it at once.
 */
export function useLiveQuery(queryName, watchData, params, { isEnabled = true, rowLimit } = {}) {
  const { backend } = usePlatform();
  const queryClient = useQueryClient();
  const isActive = useIsFocused() && isEnabled;
  const [refetchCount, refetch] = useReducer((count) => count + 1, 0);
  const serializedParams = JSON.stringify(params);

  const { data: result } = useQuery({
    queryKey: ['live', queryName, serializedParams],
    queryFn: skipToken,
    structuralSharing: false,
  });

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const setResult = (updater) => queryClient.setQueryData(['live', queryName, serializedParams], updater);
    const subscribe = (observer) =>
      watchData(backend, { ...JSON.parse(serializedParams), rowLimit }, observer);

    return subscribeWithRetry(subscribe, {
      onData: (data) => setResult({ data, rowLimit }),
      onError: (error) =>
        setResult((previous) => (error.code === 'forbidden' ? { error } : { ...previous, error })),
    });
  }, [backend, isActive, queryClient, queryName, refetchCount, rowLimit, serializedParams, watchData]);

  return { ...result, refetch };
}

/**
 * A live query of a list, with `hasMore` and `loadMore`. One listener covers all loaded rows, so edits and
 * deletions stay live on every page. Its limit doubles, which keeps the total reads linear in the row count.
 */
export function useLiveList(queryName, watchData, params, { isEnabled, pageSize = DEFAULT_PAGE_SIZE } = {}) {
  const [requestedLimit, setRequestedLimit] = useState(pageSize);
  const { rowLimit: loadedLimit, ...query } = useLiveQuery(queryName, watchData, params, {
    isEnabled,
    rowLimit: requestedLimit,
  });
  const hasMore = query.data !== undefined && query.data.length >= loadedLimit;

  function loadMore() {
    if (hasMore) {
      setRequestedLimit(loadedLimit * 2);
    }
  }
  return { ...query, hasMore, loadMore, isLoadingMore: hasMore && requestedLimit > loadedLimit };
}
