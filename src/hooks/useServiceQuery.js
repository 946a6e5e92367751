import { useQuery } from '@tanstack/react-query';
import { usePlatform } from './usePlatform.js';

/** Reads `fetchData(backend, params)` once and caches it under `queryName`. `options` go to useQuery. */
export function useServiceQuery(queryName, fetchData, params, options) {
  const { backend } = usePlatform();
  return useQuery({ queryKey: [queryName, params], queryFn: () => fetchData(backend, params), ...options });
}
