import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PlacePhoto } from './PlacePhoto.js';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen.js';
import { TEXT_SCRIM_GRADIENT } from '../../theme/colors.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { formatShortAddress } from '../../utils/formatText.js';
import { Fade } from '../ui/Fade.js';
import { COMPACT_FONT_SCALE_LIMIT, Text } from '../ui/Text.js';

export const COVER_HEIGHT = 176;

/** The photo, name and address at the top of a place page. Touches pass through to the list behind it. */
export function PlaceCover({ place }) {
  const styles = useStyles(createStyles);
  const { top } = useSafeAreaInsets();

  return (
    <View style={[styles.cover, { minHeight: top + COVER_HEIGHT, paddingTop: top }]}>
      <PlacePhoto place={place} sizeName="full" placeholder={null} style={StyleSheet.absoluteFill} />
      <Fade edge="top" height="40%" color="scrim" opacity={0.5} />
      <LinearGradient {...TEXT_SCRIM_GRADIENT} style={styles.caption}>
        <Text
          role="heading"
          variant={useIsNarrowScreen() ? 'heading' : 'headingLarge'}
          color="onMedia"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {place.name}
        </Text>
        <Text variant="caption" color="onMedia" numberOfLines={1}>
          {formatShortAddress(place.address)}
        </Text>
      </LinearGradient>
    </View>
  );
}

const createStyles = ({ colors, sizes, spacing }) => ({
  caption: {
    gap: spacing.xs,
    paddingTop: sizes.header,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.gutter,
  },
  cover: { justifyContent: 'flex-end', backgroundColor: colors.scrim, pointerEvents: 'none' },
});
