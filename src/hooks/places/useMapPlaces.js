import { getDistanceMeters, METERS_PER_DEGREE, PLACE_QUERY_RADII_METERS } from '@rambla/domain';
import { keepPreviousData } from '@tanstack/react-query';
import { listMapPlaces } from '../../services/places.service.js';
import { getMetersPerPoint } from '../../utils/mapCamera.js';
import { useHotRegions } from '../heat/useHotRegions.js';
import { useIsOffline } from '../useConnection.js';
import { useServiceQuery } from '../useServiceQuery.js';
import { useStoredPlaces } from './usePlaces.js';

const VISIBLE_RADIUS_POINTS = 260;
const HOT_REGION_COUNT = 2;

/** The centre is rounded to a quarter of the radius, so that a small pan reuses the cached result. */
function getQueryArea(camera) {
  const visibleRadiusMeters = VISIBLE_RADIUS_POINTS * getMetersPerPoint(camera);
  const radiusMeters =
    PLACE_QUERY_RADII_METERS.find((radius) => radius >= visibleRadiusMeters) ??
    PLACE_QUERY_RADII_METERS.at(-1);
  const stepDegrees = radiusMeters / METERS_PER_DEGREE / 4;
  const roundDegrees = (degrees) => Math.round(degrees / stepDegrees) * stepDegrees;
  return { center: { lat: roundDegrees(camera.lat), lng: roundDegrees(camera.lng) }, radiusMeters };
}

/** Returns the places to pin for `camera`, most important first. Offline, the stored places are added. */
export function useMapPlaces(camera) {
  const isOffline = useIsOffline();
  const storedPlaces = useStoredPlaces();
  const { data: nearestPlaces = [] } = useServiceQuery('mapPlaces', listMapPlaces, getQueryArea(camera), {
    placeholderData: keepPreviousData,
  });

  const regionsQuery = useHotRegions((region) => getDistanceMeters(camera, region), HOT_REGION_COUNT);
  const hotPlaces = regionsQuery.data?.flatMap(({ places }) => places) ?? [];
  // Each pin costs a count query, so those far outside the screen are left out.
  const isNearScreen = (place) =>
    getDistanceMeters(camera, place) <= 2 * VISIBLE_RADIUS_POINTS * getMetersPerPoint(camera);

  return [...hotPlaces, ...nearestPlaces, ...(isOffline ? storedPlaces : [])].filter(isNearScreen);
}
