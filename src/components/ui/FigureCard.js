import { Caption } from './Caption.js';
import { Card } from './Card.js';
import { Column, Row } from './Stack.js';
import { Text } from './Text.js';

/** One headline `value` under its `label`, with a `caption` beside it. */
export function FigureCard({ label, value, caption, children }) {
  return (
    <Card>
      <Column gap="xs">
        <Text variant="label" color="textTertiary">
          {label}
        </Text>
        <Row gap="md" align="baseline" justify="space-between" isWrapping>
          <Text variant="heading" isTabular>
            {value}
          </Text>
          <Caption content={caption} />
        </Row>
      </Column>
      {children}
    </Card>
  );
}
