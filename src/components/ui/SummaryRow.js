import { Row } from './Stack.js';
import { Text } from './Text.js';

/** One line of a bill or a list of facts. */
export function SummaryRow({ label, value, isTotal }) {
  return (
    <Row gap="md" justify="space-between">
      <Text variant={isTotal ? 'title' : 'body'} color={isTotal ? 'textPrimary' : 'textSecondary'}>
        {label}
      </Text>
      <Text variant={isTotal ? 'title' : 'body'} align="right" isTabular>
        {value}
      </Text>
    </Row>
  );
}
