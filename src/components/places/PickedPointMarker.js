import { PLACE_RADIUS_METERS } from '@rambla/domain';
import { usePlatform } from '../../hooks/usePlatform.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { Icon } from '../ui/Icon.js';

/** The pin on a picked `point`, in the circle within which places are offered. */
export function PickedPointMarker({ point }) {
  const { MapCircle, MapMarker } = usePlatform();
  const { colors, sizes, tones } = useTheme();

  return (
    <>
      <MapCircle
        center={point}
        radiusMeters={PLACE_RADIUS_METERS}
        fillColor={tones.accent.fill}
        strokeColor={colors.accent}
      />
      <MapMarker point={point} height={sizes.iconLarge} anchorY={1} zIndex={3} label="Picked point">
        <Icon name="location" size="iconLarge" color="accent" />
      </MapMarker>
    </>
  );
}
