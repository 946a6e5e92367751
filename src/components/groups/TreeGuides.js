import { View } from 'react-native';
import { useStyles } from '../../theme/ThemeProvider.js';

/**
 * The lines that connect a row to its ancestors. `continuations` has one entry for each level of indentation:
 * true if a later row hangs from the line of that level.
 */
export function TreeGuides({ continuations }) {
  const styles = useStyles(createStyles);

  return continuations.map((isContinued, index) => (
    <View key={index} style={styles.level}>
      {isContinued && <View style={styles.line} />}
      {index === continuations.length - 1 && <View style={[styles.line, styles.elbow]} />}
    </View>
  ));
}

const createStyles = ({ colors, radii, sizes, spacing }) => ({
  // The negative margins cancel the row's padding and gap, so that the lines of adjacent rows meet.
  level: {
    alignSelf: 'stretch',
    width: spacing.gutter,
    marginVertical: -spacing.md,
    marginRight: -spacing.md,
  },
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: spacing.md,
    borderLeftWidth: sizes.hairline,
    borderColor: colors.border,
  },
  elbow: {
    top: -spacing.md,
    bottom: '50%',
    right: 0,
    borderBottomWidth: sizes.hairline,
    borderBottomLeftRadius: radii.thumbnail,
  },
});
