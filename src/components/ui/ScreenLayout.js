import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Fade } from './Fade.js';
import { ScreenHeader } from './ScreenHeader.js';
import { useStyles, useTheme } from '../../theme/ThemeProvider.js';

const GLOW_HEIGHT = 320;
const GLOW_OPACITY = 0.22;

/** The frame of a screen, below the top inset. `headerProps` go to ScreenHeader, unless `header` replaces it. */
export function ScreenLayout({ header, glowTone, children, ...headerProps }) {
  const styles = useStyles(createStyles);
  const { tones } = useTheme();
  const { top, left, right } = useSafeAreaInsets();

  return (
    <View style={styles.screen}>
      {glowTone && (
        <Fade edge="top" height={GLOW_HEIGHT} color={tones[glowTone].hueColor} opacity={GLOW_OPACITY} />
      )}
      <View style={[styles.content, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        {header === undefined ? <ScreenHeader {...headerProps} /> : header}
        {children}
      </View>
    </View>
  );
}

const createStyles = ({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  content: { flex: 1 },
});
