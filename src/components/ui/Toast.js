import { SECOND_MS } from '@rambla/domain';
import { useEffect } from 'react';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from './Icon.js';
import { Row } from './Stack.js';
import { Text } from './Text.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { hideToast } from '../../store/overlayStore.js';
import { useStyles, useTheme } from '../../theme/ThemeProvider.js';
import { DURATIONS_MS } from '../../theme/themes.js';

const TOAST_KINDS = {
  success: { icon: 'checkmark-circle', durationMs: 3 * SECOND_MS },
  neutral: { icon: 'information-circle', durationMs: 5 * SECOND_MS },
  danger: { icon: 'alert-circle', durationMs: 6 * SECOND_MS },
};

/** Shown at the top of the screen, where the keyboard cannot cover it. Touches pass through. */
export function Toast({ toast }) {
  const styles = useStyles(createStyles);
  const { tones } = useTheme();
  const { top } = useSafeAreaInsets();

  useAnnouncement(toast.message);
  useEffect(() => {
    const timer = setTimeout(hideToast, TOAST_KINDS[toast.tone].durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <Animated.View
      entering={FadeInUp.duration(DURATIONS_MS.medium)}
      exiting={FadeOut.duration(DURATIONS_MS.short)}
      style={[styles.position, { top }]}
    >
      <Row role="alert" gap="sm" style={styles.toast}>
        <Icon name={TOAST_KINDS[toast.tone].icon} color={tones[toast.tone].textColor} />
        <Text>{toast.message}</Text>
      </Row>
    </Animated.View>
  );
}

const createStyles = ({ colors, floatingShadow, radii, sizes, spacing }) => ({
  position: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    marginTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
});
