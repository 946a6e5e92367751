import { useStyles } from '../../theme/ThemeProvider.js';
import { Icon } from '../ui/Icon.js';
import { Row } from '../ui/Stack.js';

export const SEARCH_PROMPT = 'Search places or addresses';

/** The rounded frame with a search icon, around the search input or the button that leads to it. */
export function SearchBox({ isFloating, children }) {
  const styles = useStyles(createStyles);

  return (
    <Row gap="md" style={[styles.box, isFloating && styles.floating]}>
      <Icon name="search-outline" color="textSecondary" />
      {children}
    </Row>
  );
}

const createStyles = ({ colors, floatingShadow, radii, sizes, spacing }) => ({
  box: {
    minHeight: sizes.button,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.full,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  floating: { boxShadow: floatingShadow },
});
