import { Icon } from './Icon.js';
import { Row } from './Stack.js';
import { Text } from './Text.js';

/** A caption after a small icon. */
export function IconText({ icon, text, color = 'textSecondary', ...viewProps }) {
  return (
    <Row gap="xs" align="flex-start" {...viewProps}>
      <Icon name={icon} size="iconSmall" color={color} />
      <Text variant="caption" color={color}>
        {text}
      </Text>
    </Row>
  );
}
