import { Button } from './Button.js';
import { Row } from './Stack.js';

/** Two equal buttons that answer a request. `decline` and `accept` hold the props of each. */
export function AnswerButtons({ decline, accept, isDisabled }) {
  const sharedProps = { isSmall: true, isFlexible: true, needsConnection: true, isDisabled };

  return (
    <Row gap="sm">
      <Button {...sharedProps} label="Decline" variant="outline" {...decline} />
      <Button {...sharedProps} variant="neutral" {...accept} />
    </Row>
  );
}
