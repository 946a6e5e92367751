import { ErrorText } from './ErrorText.js';
import { Column, Row } from './Stack.js';
import { Text } from './Text.js';

/** The frame of a form control: `label` and `detail` above it, and its validation `error` or `hint` below. */
export function Field({ label, detail, hint, error, children }) {
  return (
    <Column gap="sm">
      <Column gap="xs">
        <Row gap="md" justify="space-between">
          <Text variant="label" color="textTertiary">
            {label}
          </Text>
          <Text variant="label" color="textTertiary">
            {detail}
          </Text>
        </Row>
        {children}
      </Column>
      <ErrorText message={error?.message} />
      {!error && hint && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </Column>
  );
}
