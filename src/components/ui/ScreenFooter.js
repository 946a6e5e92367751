import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Caption } from './Caption.js';
import { Column } from './Stack.js';
import { COMPACT_FONT_SCALE_LIMIT, FontScaleLimitContext } from './Text.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { SPACING } from '../../theme/themes.js';

/** The bar at the bottom of a screen that holds its main action, above the home indicator. */
export function ScreenFooter({ onLayout, children }) {
  const styles = useStyles(createStyles);
  const { bottom } = useSafeAreaInsets();

  return (
    <Column
      gap="sm"
      hasGutter
      onLayout={onLayout}
      style={[styles.footer, { paddingBottom: bottom + SPACING.md }]}
    >
      {/* It does not scroll, so larger text would leave no room between it and the header. */}
      <FontScaleLimitContext value={COMPACT_FONT_SCALE_LIMIT}>{children}</FontScaleLimitContext>
    </Column>
  );
}

export function FooterNote({ text }) {
  return <Caption content={text} align="center" />;
}

const createStyles = ({ colors, sizes, spacing }) => ({
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: sizes.hairline,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
});
