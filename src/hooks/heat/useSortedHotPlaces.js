import { sortBy } from 'es-toolkit/array/sortBy';
import { useEffect } from 'react';
import { useHotRegions } from './useHotRegions.js';

// Enough to fill a screen, after which scrolling loads more.
const MIN_PLACE_COUNT = 10;

/**
 * A paged query of the hot places of all regions, ascending by `getSortKey`. For a region, `getSortKey` must
 * return at most the key of any of its places.
 */
export function useSortedHotPlaces(getSortKey, regionPageSize) {
  const { data: regions, unloadedRegions, ...query } = useHotRegions(getSortKey, regionPageSize);
  const { loadMore, isLoadingMore } = query;
  const [nextRegion] = unloadedRegions;

  // A place past this key is withheld, since an unloaded region could have one that sorts before it.
  const maxSortKey = nextRegion ? getSortKey(nextRegion) : Infinity;
  const loadedPlaces = regions?.flatMap((region) => region.places) ?? [];
  const places = sortBy(loadedPlaces, [getSortKey])
    .filter((place) => getSortKey(place) <= maxSortKey)
    .map((place, index) => ({ ...place, rank: index + 1 }));
  const isIncomplete = nextRegion !== undefined && places.length < MIN_PLACE_COUNT;

  useEffect(() => {
    if (isIncomplete && !isLoadingMore) {
      loadMore();
    }
  }, [isIncomplete, isLoadingMore, loadMore]);

  const isLoading = !regions || (isIncomplete && places.length === 0);
  return { ...query, data: isLoading ? undefined : places };
}
