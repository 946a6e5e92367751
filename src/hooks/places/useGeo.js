import { useQuery } from '@tanstack/react-query';
import { usePlatform } from '../usePlatform.js';

const NO_LAYERS = [];

export function useReverseGeocode({ lat, lng }) {
  const { geo } = usePlatform();
  return useQuery({
    queryKey: ['reverseGeocode', lat, lng],
    queryFn: () => geo.reverse({ lat, lng }),
    staleTime: Infinity,
  });
}

/** Returns the bundled tile layers of `themeName`. It is empty until they are unpacked; the base map shows meanwhile. */
export function useTileLayers(themeName) {
  const { geo } = usePlatform();
  const { data = NO_LAYERS } = useQuery({
    queryKey: ['tileLayers', themeName],
    queryFn: () => geo.tiles(themeName),
    staleTime: Infinity,
    networkMode: 'always',
  });
  return data;
}
