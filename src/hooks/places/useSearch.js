import { getSearchPrefix, listSearchPrefixes, sortByDistance } from '@rambla/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { searchPlaces } from '../../services/places.service.js';
import { useIsOffline } from '../useConnection.js';
import { usePlatform } from '../usePlatform.js';
import { useServiceQuery } from '../useServiceQuery.js';
import { useStoredPlaces } from './usePlaces.js';

/**
 * Searches Rambla's places and the geocoder's locations. `data` is `{ places, locations, isStored }`.
 * Without `text` or without a connection, it holds the matching places of the offline copy.
 */
export function useSearch(text, origin) {
  const { geo } = usePlatform();
  const storedPlaces = useStoredPlaces();
  const prefix = getSearchPrefix(text);
  const isStored = useIsOffline() || prefix === '';

  const options = { enabled: !isStored, placeholderData: keepPreviousData };
  const placesQuery = useServiceQuery('placeSearch', searchPlaces, { text, origin }, options);
  const locationsQuery = useQuery({
    queryKey: ['locationSearch', text, origin],
    queryFn: () => geo.search({ query: text, origin }),
    ...options,
  });

  if (isStored) {
    const matchesPrefix = (place) => listSearchPrefixes(place.name).includes(prefix);
    const places = prefix === '' ? storedPlaces : sortByDistance(storedPlaces.filter(matchesPrefix), origin);
    return { data: { places, locations: [], isStored } };
  }

  const places = placesQuery.data ?? [];
  const locations = locationsQuery.data ?? [];
  // Either source's results are shown as they arrive, but "nothing found" needs both.
  const hasAnswer =
    places.length + locations.length > 0 || (placesQuery.isSuccess && locationsQuery.isSuccess);
  return {
    data: hasAnswer ? { places, locations, isStored } : undefined,
    error: placesQuery.error ?? locationsQuery.error,
    refetch: () => Promise.all([placesQuery.refetch(), locationsQuery.refetch()]),
  };
}
