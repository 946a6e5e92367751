import { StyleSheet } from 'react-native';
import { useTileLayers } from '../../hooks/places/useGeo.js';
import { usePlatform } from '../../hooks/usePlatform.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { Text } from '../ui/Text.js';

/** The platform's map with the bundled tiles of the current theme. Show MapAttribution over it. */
export function ThemedMap(mapProps) {
  const { MapView } = usePlatform();
  const tileLayers = useTileLayers(useTheme().name);
  return <MapView tileLayers={tileLayers} {...mapProps} />;
}

export function MapAttribution() {
  return (
    <Text variant="footnote" color="textSecondary" allowFontScaling={false} style={styles.attribution}>
      © OpenStreetMap contributors · GeoNames
    </Text>
  );
}

const styles = StyleSheet.create({
  attribution: { alignSelf: 'flex-start' },
});
