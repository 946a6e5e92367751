import { View } from 'react-native';
import { usePlatform } from '../../hooks/usePlatform.js';
import { applyOpacity } from '../../theme/colors.js';
import { useStyles, useTheme } from '../../theme/ThemeProvider.js';
import { CountBadge } from '../ui/Badge.js';
import { Text } from '../ui/Text.js';

const MIN_GLOW_RADIUS_POINTS = 24;
const GLOW_RADIUS_RANGE_POINTS = 36;
const RING_SCALES = [1, 0.7];
const HIGH_HEAT_THRESHOLD = 0.5;

/** The score of a cluster's hottest place, in a glow that grows with `relativeHeat`, from 0 to 1. */
export function HeatMarker({
  cluster: { place, placeCount },
  relativeHeat,
  metersPerPoint,
  isSelected,
  onPress,
}) {
  const styles = useStyles(createStyles);
  const { MapCircle, MapMarker } = usePlatform();
  const { colors, sizes } = useTheme();
  const hue = relativeHeat >= HIGH_HEAT_THRESHOLD ? colors.accent : colors.highlight;
  const glowRadiusMeters =
    (MIN_GLOW_RADIUS_POINTS + GLOW_RADIUS_RANGE_POINTS * relativeHeat) * metersPerPoint;
  const label =
    placeCount > 1 ? `${placeCount} hot places` : `${place.name ?? place.regionName}, heat ${place.score}`;

  return (
    <>
      {RING_SCALES.map((scale) => (
        <MapCircle
          key={scale}
          center={place}
          radiusMeters={glowRadiusMeters * scale}
          fillColor={applyOpacity(hue, 0.2)}
          strokeColor={applyOpacity(hue, 0.3)}
        />
      ))}
      <MapMarker
        point={place}
        height={sizes.thumbnail}
        anchorY={0.5}
        zIndex={isSelected ? 2 : 1}
        label={label}
        onPress={onPress}
      >
        <View collapsable={false} style={styles.marker}>
          <View style={[styles.disc, { backgroundColor: isSelected ? colors.textPrimary : hue }]}>
            <Text
              variant="captionStrong"
              color={isSelected ? 'background' : 'onAccent'}
              isTabular
              allowFontScaling={false}
            >
              {place.score}
            </Text>
          </View>
          {placeCount > 1 && <CountBadge count={placeCount} isNeutral={!isSelected} style={styles.count} />}
        </View>
      </MapMarker>
    </>
  );
}

const createStyles = ({ radii, sizes, spacing }) => ({
  marker: { width: sizes.thumbnail, height: sizes.thumbnail, alignItems: 'center', justifyContent: 'center' },
  disc: {
    minWidth: sizes.chip,
    height: sizes.chip,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  count: { position: 'absolute', top: 0, right: 0 },
});
