import { SECOND_MS } from '@rambla/domain';
import { useNowAtDeadlines } from '../../hooks/useNow.js';
import { ErrorText } from '../ui/ErrorText.js';
import { Row } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';
import { TextButton } from '../ui/TextButton.js';

const SLOW_THRESHOLD_MS = 8 * SECOND_MS;

/** Shows why a sign-in `mutation` was refused, or offers `onRetry` while it is slow. */
export function SignInStatus({ mutation, onRetry }) {
  const slowAt = mutation.submittedAt + SLOW_THRESHOLD_MS;
  const now = useNowAtDeadlines([slowAt]);

  if (mutation.isPending && now >= slowAt) {
    return (
      <Row gap="md" justify="space-between">
        <Text variant="caption" color="textSecondary">
          This is taking longer than usual.
        </Text>
        <TextButton label="Try again" onPress={onRetry} />
      </Row>
    );
  }
  return <ErrorText error={mutation.error} />;
}
