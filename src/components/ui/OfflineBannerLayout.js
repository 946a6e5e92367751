import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from './Icon.js';
import { Row } from './Stack.js';
import { COMPACT_FONT_SCALE_LIMIT, Text } from './Text.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useIsOffline } from '../../hooks/useConnection.js';
import { useStyles } from '../../theme/ThemeProvider.js';

const BANNER_TEXT = 'You are offline';

/** Shows the offline banner above `children`. The banner then takes the top inset in their place. */
export function OfflineBannerLayout({ isEnabled, children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline() && isEnabled;

  useAnnouncement(isOffline && BANNER_TEXT);

  return (
    <View style={styles.layout}>
      {isOffline && (
        <Row role="alert" gap="sm" justify="center" style={[styles.banner, { marginTop: insets.top }]}>
          <Icon name="cloud-offline-outline" size="iconSmall" color="background" />
          <Text variant="captionStrong" color="background" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
            {BANNER_TEXT}
          </Text>
        </Row>
      )}
      <SafeAreaInsetsContext value={isOffline ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

const createStyles = ({ colors, spacing }) => ({
  layout: { flex: 1, backgroundColor: colors.background },
  banner: { paddingVertical: spacing.sm, backgroundColor: colors.warningText },
});
