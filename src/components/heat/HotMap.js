import { getDistanceMeters } from '@rambla/domain';
import { maxBy } from 'es-toolkit/array/maxBy';
import { useState } from 'react';
import { HeatMarker } from './HeatMarker.js';
import { HotPlaceCard } from './HotPlaceCard.js';
import { useAccount } from '../../hooks/auth/useSession.js';
import { useHotRegions } from '../../hooks/heat/useHotRegions.js';
import { SPACING } from '../../theme/themes.js';
import { clusterPlaces } from '../../utils/clusterPlaces.js';
import { createCameraAt, DEFAULT_CAMERA, getMetersPerPoint } from '../../utils/mapCamera.js';
import { MapFooter, ThemedMap } from '../places/ThemedMap.js';
import { Card } from '../ui/Card.js';
import { Fade } from '../ui/Fade.js';
import { IconButton } from '../ui/IconButton.js';
import { IconText } from '../ui/IconText.js';
import { QueryView } from '../ui/QueryView.js';
import { ListSkeleton } from '../ui/Skeleton.js';
import { Column } from '../ui/Stack.js';

// The regions nearest to the viewport show all their hot places; the others only their hottest.
const DETAILED_REGION_COUNT = 5;

export function HotMap() {
  const homePoint = useAccount().lastCheckIn ?? DEFAULT_CAMERA;
  const [camera, setCamera] = useState(() => createCameraAt(homePoint));
  const [visibleCamera, setVisibleCamera] = useState(camera);
  const [selectedPlaceId, setSelectedPlaceId] = useState(null);
  const regionsQuery = useHotRegions(
    (region) => getDistanceMeters(visibleCamera, region),
    DETAILED_REGION_COUNT,
  );

  const detailedPlaces = regionsQuery.data?.flatMap(({ places }) => places) ?? [];
  const clusters = clusterPlaces([...detailedPlaces, ...regionsQuery.unloadedRegions], visibleCamera);
  const maxScore = Math.max(...clusters.map(({ place }) => place.score));
  const selectablePlaces = clusters
    .map(({ place }) => place)
    .filter((place) => detailedPlaces.includes(place));
  const selectedPlace =
    selectablePlaces.find(({ id }) => id === selectedPlaceId) ??
    maxBy(selectablePlaces, ({ score }) => score);

  function selectCluster({ place: { id, lat, lng }, expansionZoom }) {
    setSelectedPlaceId(id);
    if (expansionZoom) {
      setCamera({ lat, lng, zoom: expansionZoom });
    }
  }

  return (
    <Column isFlexible>
      <ThemedMap camera={camera} onCameraChange={setVisibleCamera}>
        {clusters.map((cluster) => (
          <HeatMarker
            key={cluster.place.id}
            cluster={cluster}
            relativeHeat={cluster.place.score / maxScore}
            metersPerPoint={getMetersPerPoint({ lat: cluster.place.lat, zoom: visibleCamera.zoom })}
            isSelected={cluster.place === selectedPlace}
            onPress={() => selectCluster(cluster)}
          />
        ))}
      </ThemedMap>
      <Fade edge="top" height={SPACING.xxl} />
      <MapFooter
        control={
          <IconButton
            icon="locate-outline"
            label="Recentre the map"
            variant="floating"
            onPress={() => setCamera(createCameraAt(homePoint))}
          />
        }
      >
        {selectedPlace ? (
          <HotPlaceCard place={selectedPlace} />
        ) : (
          <Card isFloating>
            <QueryView
              query={regionsQuery}
              skeleton={<ListSkeleton leadingSize="thumbnail" rowCount={1} />}
              isCompact
            >
              {() => (
                <IconText icon="flame-outline" text="No hot places in this area. Zoom out to find some." />
              )}
            </QueryView>
          </Card>
        )}
      </MapFooter>
    </Column>
  );
}
