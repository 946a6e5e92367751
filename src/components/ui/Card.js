import { Column } from './Stack.js';
import { useStyles } from '../../theme/ThemeProvider.js';

/** A boxed group of content. `isFloating` is for a card over a map. */
export function Card({ isFloating, style, children }) {
  const styles = useStyles(createStyles);

  return (
    <Column gap="md" style={[styles.card, isFloating && styles.floating, style]}>
      {children}
    </Column>
  );
}

const createStyles = ({ colors, floatingShadow, radii, sizes, spacing }) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: sizes.hairline,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  floating: { padding: spacing.md, borderRadius: radii.sheet, boxShadow: floatingShadow },
});
