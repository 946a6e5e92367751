import { getDistanceMeters } from '@rambla/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { usePlatform } from '../../hooks/usePlatform.js';
import { useStyles, useTheme } from '../../theme/ThemeProvider.js';
import { createCameraAt, getMetersPerPoint } from '../../utils/mapCamera.js';
import { MapAttribution, ThemedMap } from '../places/ThemedMap.js';
import { Icon } from '../ui/Icon.js';

const MAP_HEIGHT = 180;
const TRIP_SPAN_POINTS = 130;

function createTripCamera(origin, destination) {
  const camera = createCameraAt({
    lat: (origin.lat + destination.lat) / 2,
    lng: (origin.lng + destination.lng) / 2,
  });
  const spanPoints = getDistanceMeters(origin, destination) / getMetersPerPoint(camera);
  return { ...camera, zoom: camera.zoom - Math.max(0, Math.ceil(Math.log2(spanPoints / TRIP_SPAN_POINTS))) };
}

/** A small map of the pickup point `origin` and, if it is set, the `destination`. */
export function TripMap({ origin, destination, onPress }) {
  const styles = useStyles(createStyles);
  const [camera] = useState(() => createTripCamera(origin, destination ?? origin));

  return (
    <View style={styles.frame}>
      <ThemedMap camera={camera} onPress={onPress}>
        <TripMarker
          point={origin}
          label="Pickup"
          icon="storefront-outline"
          fillColor="textPrimary"
          iconColor="background"
        />
        {destination && (
          <TripMarker
            point={destination}
            label="Destination"
            icon="flag-outline"
            fillColor="accent"
            iconColor="onAccent"
          />
        )}
      </ThemedMap>
      <MapAttribution style={styles.attribution} />
    </View>
  );
}

function TripMarker({ point, label, icon, fillColor, iconColor }) {
  const styles = useStyles(createStyles);
  const { MapMarker } = usePlatform();
  const { colors, sizes } = useTheme();

  return (
    <MapMarker point={point} height={sizes.chip} anchorY={0.5} zIndex={1} label={label}>
      <View style={[styles.marker, { backgroundColor: colors[fillColor] }]}>
        <Icon name={icon} size="iconSmall" color={iconColor} />
      </View>
    </MapMarker>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) => ({
  frame: {
    height: MAP_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: sizes.hairline,
    borderColor: colors.divider,
  },
  marker: {
    width: sizes.chip,
    height: sizes.chip,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  attribution: { position: 'absolute', right: spacing.xs, bottom: spacing.sm },
});
