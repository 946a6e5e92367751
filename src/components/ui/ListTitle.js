import { Button } from './Button.js';
import { Caption } from './Caption.js';
import { Column, Row } from './Stack.js';
import { Text } from './Text.js';

/** The title of a list, beside the button that adds to it. */
export function ListTitle({ title, caption, addLabel, onAdd }) {
  return (
    <Row gap="md" paddingTop="lg" hasGutter>
      <Column isFlexible>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Caption content={caption} />
      </Column>
      <Button label={addLabel} icon="add" variant="outline" isSmall needsConnection onPress={onAdd} />
    </Row>
  );
}
