import { useNavigation } from '@react-navigation/native';
import { PickedPointMarker } from './PickedPointMarker.js';
import { PlaceMarker } from './PlaceMarker.js';
import { ThemedMap } from './ThemedMap.js';
import { useActiveCheckIn } from '../../hooks/checkIns/useCheckIns.js';
import { useMapPlaces } from '../../hooks/places/useMapPlaces.js';
import { usePlace } from '../../hooks/places/usePlaces.js';
import { removeOverlappingPoints } from '../../utils/mapCamera.js';

const PIN_SPACING_POINTS = 88;

/** The map with the pins for `visibleCamera`, or with only `pickedPoint` while there is one. */
export function HomeMap({ visibleCamera, pickedPoint, ...mapProps }) {
  const navigation = useNavigation();
  const { data: activePlace } = usePlace(useActiveCheckIn()?.placeId);
  const mapPlaces = useMapPlaces(visibleCamera);
  const pinnedPlaces = removeOverlappingPoints(
    [activePlace, ...mapPlaces].filter(Boolean),
    visibleCamera,
    PIN_SPACING_POINTS,
  );

  return (
    <ThemedMap {...mapProps}>
      {pickedPoint ? (
        <PickedPointMarker point={pickedPoint} />
      ) : (
        pinnedPlaces.map((place) => (
          <PlaceMarker
            key={place.id}
            place={place}
            isActive={place.id === activePlace?.id}
            onPress={() => navigation.navigate('Place', { placeId: place.id })}
          />
        ))
      )}
    </ThemedMap>
  );
}
