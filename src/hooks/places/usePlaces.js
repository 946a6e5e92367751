import { useEffect } from 'react';
import {
  createPlace,
  getPlace,
  listPlacesAtPoint,
  updatePlace,
  watchPlace,
} from '../../services/places.service.js';
import { getStoredPlace, storePlace, useStoredPlacesStore } from '../../store/storedPlacesStore.js';
import { useLiveQuery } from '../useLiveQuery.js';
import { useServiceMutation } from '../useServiceMutation.js';
import { useServiceQuery } from '../useServiceQuery.js';

const PLACE_QUERY_NAMES = ['place', 'placesAtPoint', 'mapPlaces', 'placeSearch', 'hotPlaces'];

/** Starts from the offline copy, if there is one, and refreshes it. `data` is null for an unknown place. */
export function usePlace(placeId) {
  return useServiceQuery(
    'place',
    getPlace,
    { placeId },
    { enabled: Boolean(placeId), initialData: () => getStoredPlace(placeId), initialDataUpdatedAt: 0 },
  );
}

/** Like usePlace, but follows the place's changes and keeps it in the offline copy. */
export function useOpenedPlace(placeId) {
  const placeQuery = usePlace(placeId);
  const place = useLivePlace(placeId).data ?? placeQuery.data;

  useEffect(() => {
    if (place) {
      storePlace(place);
    }
  }, [place]);

  return { data: place, error: placeQuery.error, refetch: placeQuery.refetch };
}

export function useLivePlace(placeId) {
  return useLiveQuery('place', watchPlace, { placeId });
}

export function useStoredPlaces() {
  return useStoredPlacesStore((state) => state.places);
}

export function usePlacesAtPoint(point) {
  return useServiceQuery('placesAtPoint', listPlacesAtPoint, { point });
}

export function useCreatePlace() {
  return useServiceMutation(createPlace, { invalidates: PLACE_QUERY_NAMES, hasInlineError: true });
}

export function useUpdatePlace() {
  return useServiceMutation(updatePlace, {
    invalidates: PLACE_QUERY_NAMES,
    hasInlineError: true,
    successMessage: 'Place saved.',
  });
}
