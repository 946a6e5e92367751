import { Row } from './Stack.js';
import { Text } from './Text.js';
import { useStyles } from '../../theme/ThemeProvider.js';

export function SectionHeader({ title, detail }) {
  const styles = useStyles(createStyles);

  return (
    <Row gap="md" justify="space-between" hasGutter style={styles.header}>
      <Text role="heading" variant="label" color="textTertiary">
        {title}
      </Text>
      <Text variant="label" color="textTertiary">
        {detail}
      </Text>
    </Row>
  );
}

const createStyles = ({ spacing }) => ({
  header: { paddingTop: spacing.gutter, paddingBottom: spacing.xs },
});
