import { Card } from './Card.js';
import { IconDisc } from './IconDisc.js';
import { Row } from './Stack.js';
import { Text } from './Text.js';

/** Says what a short form is for, above its fields. */
export function FormIntro({ icon, text }) {
  return (
    <Card>
      <Row gap="md">
        <IconDisc icon={icon} tone="accent" />
        <Text color="textSecondary">{text}</Text>
      </Row>
    </Card>
  );
}
