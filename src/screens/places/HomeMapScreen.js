import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CheckInSheet } from '../../components/checkIns/CheckInSheet.js';
import { LastCheckInCard } from '../../components/checkIns/LastCheckInCard.js';
import { HomeHeader } from '../../components/places/HomeHeader.js';
import { HomeMap } from '../../components/places/HomeMap.js';
import { LocationNotice } from '../../components/places/LocationNotice.js';
import { PlacePickerSheet } from '../../components/places/PlacePickerSheet.js';
import { MapAttribution, MapFooter } from '../../components/places/ThemedMap.js';
import { Fade } from '../../components/ui/Fade.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { Column } from '../../components/ui/Stack.js';
import { useHomeCamera } from '../../hooks/places/useHomeCamera.js';
import { usePosition } from '../../hooks/places/usePosition.js';
import {
  clearSelection,
  moveCamera,
  pickPoint,
  selectCheckInPlace,
  useHomeMapStore,
} from '../../store/homeMapStore.js';
import { createCameraAt } from '../../utils/mapCamera.js';

export function HomeMapScreen({ navigation }) {
  const { top } = useSafeAreaInsets();
  const { position, permissionStatus, isLocating, requestPosition } = usePosition();
  const { pickedPoint, checkInPlaceId } = useHomeMapStore();
  const camera = useHomeCamera(position);
  const [visibleCamera, setVisibleCamera] = useState(camera);
  const [hasLocationNotice, setHasLocationNotice] = useState(false);

  async function locateUser(onLocated) {
    const currentPosition = await requestPosition();
    setHasLocationNotice(!currentPosition);
    if (currentPosition) {
      onLocated(currentPosition);
    }
  }

  function openCheckedInPlace() {
    clearSelection();
    navigation.navigate('Place', { placeId: checkInPlaceId, tab: 'people' });
  }

  return (
    <Column isFlexible>
      <HomeMap
        camera={camera}
        visibleCamera={visibleCamera}
        pickedPoint={pickedPoint}
        onCameraChange={setVisibleCamera}
        onPress={pickPoint}
      />
      <Fade edge="top" height={top * 2} opacity={0.9} />
      {pickedPoint && <MapAttribution style={{ marginTop: top, alignSelf: 'center' }} />}
      {!pickedPoint && (
        <>
          <HomeHeader camera={visibleCamera} />
          <MapFooter
            control={
              <IconButton
                icon="locate-outline"
                label="Show my position"
                variant="floating"
                onPress={() => locateUser((point) => moveCamera(createCameraAt(point)))}
              />
            }
          >
            {hasLocationNotice && !position && (
              <LocationNotice
                permissionStatus={permissionStatus}
                onClose={() => setHasLocationNotice(false)}
              />
            )}
            <LastCheckInCard isLocating={isLocating} onCheckIn={() => locateUser(pickPoint)} />
          </MapFooter>
        </>
      )}
      {pickedPoint && !checkInPlaceId && (
        <PlacePickerSheet
          point={pickedPoint}
          onSelectPlace={selectCheckInPlace}
          onCreatePlace={() => navigation.navigate('CreatePlace', pickedPoint)}
          onClose={clearSelection}
        />
      )}
      {checkInPlaceId && (
        <CheckInSheet
          placeId={checkInPlaceId}
          onCheckedIn={openCheckedInPlace}
          onClose={() => selectCheckInPlace(null)}
        />
      )}
    </Column>
  );
}
