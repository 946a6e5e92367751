import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CheckInSheet } from '../../components/checkIns/CheckInSheet.js';
import { LastCheckInCard } from '../../components/checkIns/LastCheckInCard.js';
import { HomeMap } from '../../components/places/HomeMap.js';
import { LocationNotice } from '../../components/places/LocationNotice.js';
import { PlacePickerSheet } from '../../components/places/PlacePickerSheet.js';
import { SEARCH_PROMPT, SearchBox } from '../../components/places/SearchBox.js';
import { MapAttribution } from '../../components/places/ThemedMap.js';
import { Fade } from '../../components/ui/Fade.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { Text } from '../../components/ui/Text.js';
import { Touchable } from '../../components/ui/Touchable.js';
import { useHomeCamera } from '../../hooks/places/useHomeCamera.js';
import { usePosition } from '../../hooks/places/usePosition.js';
import {
  clearSelection,
  moveCamera,
  pickPoint,
  selectCheckInPlace,
  useHomeMapStore,
} from '../../store/homeMapStore.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { createCameraAt } from '../../utils/mapCamera.js';

export function HomeMapScreen({ navigation }) {
  const styles = useStyles(createStyles);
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
    <View style={styles.screen}>
      <HomeMap
        camera={camera}
        visibleCamera={visibleCamera}
        pickedPoint={pickedPoint}
        onCameraChange={setVisibleCamera}
        onPress={pickPoint}
      />
      <Fade edge="top" height={top * 2} opacity={0.9} />
      {!pickedPoint && (
        <View style={[styles.overlay, { marginTop: top }]}>
          <Touchable
            onPress={() => navigation.navigate('Search', { lat: visibleCamera.lat, lng: visibleCamera.lng })}
          >
            <SearchBox isFloating>
              <Text variant="input" color="textTertiary" numberOfLines={1}>
                {SEARCH_PROMPT}
              </Text>
            </SearchBox>
          </Touchable>
          <View style={styles.mapControls}>
            <IconButton
              icon="locate-outline"
              label="Show my position"
              variant="floating"
              onPress={() => locateUser((point) => moveCamera(createCameraAt(point)))}
            />
          </View>
          <MapAttribution />
          {hasLocationNotice && !position && (
            <LocationNotice permissionStatus={permissionStatus} onClose={() => setHasLocationNotice(false)} />
          )}
          <LastCheckInCard isLocating={isLocating} onCheckIn={() => locateUser(pickPoint)} />
        </View>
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
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  screen: { flex: 1 },
  // The bottom padding leaves the base map's logo and legal link uncovered.
  overlay: {
    flex: 1,
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xl,
    pointerEvents: 'box-none',
  },
  mapControls: { flex: 1, alignItems: 'flex-end', pointerEvents: 'box-none' },
});
