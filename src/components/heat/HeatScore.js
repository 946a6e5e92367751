import { Icon } from '../ui/Icon.js';
import { Row } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';

export function HeatScore({ score }) {
  return (
    <Row gap="xs">
      <Icon name="flame-outline" size="iconSmall" color="accentText" />
      <Text variant="title" aria-label={`Heat ${score}`} isTabular>
        {score}
      </Text>
    </Row>
  );
}
