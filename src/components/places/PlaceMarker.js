import { useRef } from 'react';
import { View } from 'react-native';
import { PlacePhoto } from './PlacePhoto.js';
import { usePresentCount } from '../../hooks/places/usePeople.js';
import { usePlatform } from '../../hooks/usePlatform.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { CountBadge } from '../ui/Badge.js';
import { Text } from '../ui/Text.js';

// Android draws a marker into a bitmap of its own size, so nothing may overflow these bounds.
const MARKER_WIDTH = 128;
const MARKER_HEIGHT = 104;
const NAME_HEIGHT = 22;
const POINTER_SIDE = 10;

/** The pin of `place`, with its photo, name and number of people. `isActive` marks where the user is. */
export function PlaceMarker({ place, isActive, onPress }) {
  const styles = useStyles(createStyles);
  const { MapMarker } = usePlatform();
  const presentCount = usePresentCount(place.id);
  const markerRef = useRef(null);

  return (
    <MapMarker
      ref={markerRef}
      point={place}
      height={MARKER_HEIGHT}
      anchorY={1 - NAME_HEIGHT / MARKER_HEIGHT}
      zIndex={isActive ? 2 : 1}
      label={presentCount ? `${place.name}, ${presentCount} here` : place.name}
      onPress={onPress}
    >
      <View collapsable={false} style={styles.marker}>
        <View style={[styles.head, isActive && styles.activeHead]}>
          <View style={[styles.pointer, isActive && styles.activePointer]} />
          <PlacePhoto
            place={place}
            onDisplay={() => markerRef.current?.redraw()}
            style={[styles.photo, isActive && styles.activePhoto]}
          />
          <CountBadge count={presentCount} isNeutral={!isActive} style={styles.count} />
        </View>
        <View style={styles.name}>
          <Text variant="footnoteStrong" numberOfLines={1} allowFontScaling={false}>
            {place.name}
          </Text>
        </View>
      </View>
    </MapMarker>
  );
}

const createStyles = ({ colors, tones, radii, sizes, spacing }) => ({
  marker: { width: MARKER_WIDTH, height: MARKER_HEIGHT, alignItems: 'center', justifyContent: 'flex-end' },
  head: { padding: spacing.sm, alignItems: 'center', borderRadius: radii.full },
  activeHead: { backgroundColor: tones.accent.border },
  photo: {
    width: sizes.avatar,
    height: sizes.avatar,
    borderRadius: radii.full,
    borderWidth: sizes.stroke,
    borderColor: colors.textPrimary,
  },
  activePhoto: { width: sizes.thumbnail, height: sizes.thumbnail, borderColor: colors.accent },
  pointer: {
    position: 'absolute',
    bottom: spacing.xs,
    width: POINTER_SIDE,
    height: POINTER_SIDE,
    backgroundColor: colors.textPrimary,
    transform: [{ rotate: '45deg' }],
  },
  activePointer: { backgroundColor: colors.accent },
  count: { position: 'absolute', top: spacing.xxs, right: 0 },
  name: {
    maxWidth: MARKER_WIDTH,
    height: NAME_HEIGHT,
    paddingHorizontal: spacing.sm,
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
