import { formatInTimeZone, SECOND_MS } from '@rambla/domain';
import { useWindowDimensions, View } from 'react-native';
import { useIsOffline } from '../../hooks/useConnection.js';
import { useNow } from '../../hooks/useNow.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { TIME_FORMAT } from '../../utils/formatTime.js';
import { Logo } from '../ui/Logo.js';
import { Column, Row } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';

export const CANVAS_SIZE = { width: 960, height: 540 };

/** The 16:9 frame of every display scene, scaled to the screen, with its header over a `backdrop` element. */
export function DisplayCanvas({ display, backdrop, children }) {
  const styles = useStyles(createStyles);
  const { width, height } = useWindowDimensions();
  const isOffline = useIsOffline();
  const scale = Math.min(width / CANVAS_SIZE.width, height / CANVAS_SIZE.height);

  return (
    <View style={styles.screen}>
      <View style={[styles.canvas, { transform: [{ scale }] }]}>
        {backdrop}
        <Column gap="lg" isFlexible style={styles.content}>
          <Row gap="gutter">
            <Column isFlexible>
              <Logo text={display?.placeName} />
            </Column>
            {isOffline && (
              <Text variant="displayLabel" color="warningText">
                Offline · reconnecting
              </Text>
            )}
            {display?.paired && <Clock timeZone={display.timeZone} />}
          </Row>
          {children}
        </Column>
      </View>
    </View>
  );
}

function Clock({ timeZone }) {
  return (
    <Text variant="heading" isTabular>
      {formatInTimeZone(useNow(5 * SECOND_MS), timeZone, TIME_FORMAT)}
    </Text>
  );
}

const createStyles = ({ colors, spacing }) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
  canvas: { ...CANVAS_SIZE, overflow: 'hidden' },
  // A television may crop the outer 4%.
  content: { paddingHorizontal: spacing.xxl, paddingVertical: spacing.gutter },
});
