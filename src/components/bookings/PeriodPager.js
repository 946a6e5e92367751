import { IconButton } from '../ui/IconButton.js';
import { Column, Row } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';

/** A `title` beside the buttons that call `onStep(-1)` and `onStep(1)` to show the previous or next `unit`. */
export function PeriodPager({ title, unit, hasPrevious, hasNext, onStep }) {
  return (
    <Row gap="sm" paddingTop="md" hasGutter>
      <Column isFlexible>
        <Text role="heading" variant="title">
          {title}
        </Text>
      </Column>
      <IconButton
        icon="chevron-back"
        label={`Previous ${unit}`}
        isDisabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon="chevron-forward"
        label={`Next ${unit}`}
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
