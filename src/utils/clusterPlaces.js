import Supercluster from 'supercluster';
import { getLngDegreesPerPoint } from './mapCamera.js';

// `extent` is the side of a tile, so that `radius` is in screen points.
const CLUSTER_OPTIONS = { extent: 256, radius: 52, maxZoom: 16 };
const VISIBLE_RADIUS_POINTS = 600;

function keepHottestPlace(cluster, { place }) {
  cluster.place = place.score > cluster.place.score ? place : cluster.place;
}

/**
 * Groups the `places` around `camera` that would overlap. Returns `{ place, placeCount, expansionZoom }` for each
 * group, where `place` is its hottest and `expansionZoom` the level at which it splits.
 */
export function clusterPlaces(places, { lat, lng, zoom }) {
  const index = new Supercluster({ ...CLUSTER_OPTIONS, reduce: keepHottestPlace }).load(
    places.map((place) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [place.lng, place.lat] },
      properties: { place },
    })),
  );
  const extent = VISIBLE_RADIUS_POINTS * getLngDegreesPerPoint(zoom);

  return index
    .getClusters([lng - extent, lat - extent, lng + extent, lat + extent], Math.round(zoom))
    .map(({ id, properties }) => ({
      place: properties.place,
      placeCount: properties.point_count ?? 1,
      expansionZoom: properties.cluster ? index.getClusterExpansionZoom(id) : null,
    }));
}
