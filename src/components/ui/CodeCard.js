import { View } from 'react-native';
import { Caption } from './Caption.js';
import { Card } from './Card.js';
import { Row } from './Stack.js';
import { Text } from './Text.js';
import { useStyles } from '../../theme/ThemeProvider.js';

/** A short `code` that the user shows or reads out to someone. */
export function CodeCard({ label, code, caption }) {
  const styles = useStyles(createStyles);

  return (
    <Card>
      <Text variant="label" color="textTertiary" align="center">
        {label}
      </Text>
      <Row accessible role="img" aria-label={[...code].join(' ')} gap="sm" justify="center">
        {[...code].map((character, index) => (
          <View key={index} style={styles.box}>
            <Text variant="heading" allowFontScaling={false}>
              {character}
            </Text>
          </View>
        ))}
      </Row>
      <Caption content={caption} align="center" />
    </Card>
  );
}

const createStyles = ({ colors, radii, sizes }) => ({
  box: {
    flex: 1,
    maxWidth: sizes.button,
    height: sizes.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
});
