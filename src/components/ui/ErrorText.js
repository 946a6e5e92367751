import { Icon } from './Icon.js';
import { Row } from './Stack.js';
import { Text } from './Text.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { getErrorMessage } from '../../utils/errorMessages.js';

/** Shows and announces `message`, or the sentence for a request's `error`. It renders nothing without either. */
export function ErrorText({ error, message = error && getErrorMessage(error) }) {
  useAnnouncement(message);

  if (!message) {
    return null;
  }
  return (
    <Row role="alert" gap="xs" align="flex-start">
      <Icon name="alert-circle-outline" size="iconSmall" color="dangerText" />
      <Text variant="caption" color="dangerText">
        {message}
      </Text>
    </Row>
  );
}
