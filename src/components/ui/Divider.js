import { View } from 'react-native';
import { Row } from './Stack.js';
import { Text } from './Text.js';
import { useStyles } from '../../theme/ThemeProvider.js';

/** A hairline, with `label` in its middle if that is given. */
export function Divider({ label }) {
  const styles = useStyles(createStyles);

  return (
    <Row gap="md">
      <View style={styles.line} />
      {label && (
        <>
          <Text variant="label" color="textTertiary">
            {label}
          </Text>
          <View style={styles.line} />
        </>
      )}
    </Row>
  );
}

const createStyles = ({ colors, sizes }) => ({
  line: { flex: 1, height: sizes.hairline, backgroundColor: colors.divider },
});
