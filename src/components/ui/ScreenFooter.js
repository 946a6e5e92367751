import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Caption } from './Caption.js';
import { Column } from './Stack.js';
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
      {children}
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
