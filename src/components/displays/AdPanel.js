import { SECOND_MS } from '@rambla/domain';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useRunningAds } from '../../hooks/displays/useDisplayDevice.js';
import { useRotatingPage } from '../../hooks/displays/useRotatingPage.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { DURATIONS_MS } from '../../theme/themes.js';
import { Photo } from '../ui/Photo.js';
import { Column } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';

const AD_DURATION_MS = 10 * SECOND_MS;

export function AdPanel({ display }) {
  const styles = useStyles(createStyles);
  const ads = useRunningAds(display);
  const [currentAd] = useRotatingPage(ads, 1, AD_DURATION_MS).pageItems;

  return (
    <View style={styles.panel}>
      {ads.map((ad) => (
        <AdPicture key={ad.id} ad={ad} isShown={ad === currentAd} />
      ))}
      {!currentAd && (
        <Column gap="md" align="center" hasGutter>
          <Text variant="displayLabel" color="accentText">
            Welcome to
          </Text>
          <Text variant="displayHeading" align="center" numberOfLines={3}>
            {display.placeName}
          </Text>
        </Column>
      )}
      {Boolean(currentAd?.caption) && (
        <Text variant="heading" color="onMedia" numberOfLines={2} style={styles.caption}>
          {currentAd.caption}
        </Text>
      )}
    </View>
  );
}

/** Every running ad stays mounted, so that its picture is loaded before an outage. */
function AdPicture({ ad, isShown }) {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(Number(isShown), { duration: DURATIONS_MS.medium }),
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Photo photoUrl={ad.imageUrl} sizeName="full" style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  panel: {
    height: '100%',
    aspectRatio: 16 / 9,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  caption: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    padding: spacing.lg,
    backgroundColor: colors.scrim,
  },
});
