import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PlacePhoto } from './PlacePhoto.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { SIZES } from '../../theme/themes.js';
import { formatShortAddress } from '../../utils/formatText.js';
import { Fade } from '../ui/Fade.js';
import { Column } from '../ui/Stack.js';
import { COMPACT_FONT_SCALE_LIMIT, Text } from '../ui/Text.js';

export const COVER_HEIGHT = 176;

/** The photo, name and address at the top of a place page. Touches pass through to the list behind it. */
export function PlaceCover({ place }) {
  const styles = useStyles(createStyles);
  const { top } = useSafeAreaInsets();

  return (
    <View style={[styles.cover, { minHeight: top + COVER_HEIGHT, paddingTop: top + SIZES.header }]}>
      <PlacePhoto place={place} sizeName="full" placeholder={null} style={StyleSheet.absoluteFill} />
      <Fade edge="top" height="40%" color="scrim" opacity={0.5} />
      <Fade edge="bottom" height="75%" color="scrim" opacity={0.9} />
      <Column gap="xs" hasGutter>
        <Text
          role="heading"
          variant="headingLarge"
          color="onMedia"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {place.name}
        </Text>
        <Text variant="caption" color="onMedia" numberOfLines={1}>
          {formatShortAddress(place.address)}
        </Text>
      </Column>
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  cover: { justifyContent: 'flex-end', paddingBottom: spacing.lg, pointerEvents: 'none' },
});
