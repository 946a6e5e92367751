import { View } from 'react-native';
import { useTileLayers } from '../../hooks/places/useGeo.js';
import { usePlatform } from '../../hooks/usePlatform.js';
import { applyOpacity } from '../../theme/colors.js';
import { useStyles, useTheme } from '../../theme/ThemeProvider.js';
import { Text } from '../ui/Text.js';

/** The platform's map with the bundled tiles of the current theme. Show MapAttribution or MapFooter over it. */
export function ThemedMap(mapProps) {
  const { MapView } = usePlatform();
  const tileLayers = useTileLayers(useTheme().name);
  return <MapView tileLayers={tileLayers} {...mapProps} />;
}

export function MapAttribution({ style }) {
  const styles = useStyles(createStyles);

  return (
    <Text
      variant="footnote"
      color="textSecondary"
      allowFontScaling={false}
      style={[styles.attribution, style]}
    >
      © OpenStreetMap contributors · GeoNames
    </Text>
  );
}

/** Fills the rest of a map screen, with the attribution, a `control` element and `children` at its bottom. */
export function MapFooter({ control, children }) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.footer}>
      <View style={styles.controlRow}>
        <MapAttribution />
        {control}
      </View>
      {children}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  attribution: {
    paddingHorizontal: spacing.xs,
    borderRadius: radii.badge,
    overflow: 'hidden',
    backgroundColor: applyOpacity(colors.background, 0.85),
  },
  footer: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    // This leaves the base map's logo and legal link uncovered.
    paddingBottom: spacing.xl,
    pointerEvents: 'box-none',
  },
  controlRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
