import { ActivityIndicator } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { ERROR_MESSAGES } from '../../utils/errorMessages.js';
import { formatPrice } from '../../utils/formatText.js';
import { Button } from '../ui/Button.js';
import { Caption } from '../ui/Caption.js';
import { ErrorText } from '../ui/ErrorText.js';
import { IconText } from '../ui/IconText.js';
import { Column, Row } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';

const CONFIRMING_TITLE = 'Confirming your payment';

/** The footer of a `checkout`: its state and its button. With a `summary` caption, the total stands beside the button. */
export function CheckoutControls({
  checkout,
  totalCents,
  currency,
  summary,
  isPaidInPerson,
  isDisabled,
  ...buttonProps
}) {
  const isUnavailable = totalCents > 0 && !isPaidInPerson && !checkout.canCharge;

  if (checkout.status === 'confirming') {
    return <ConfirmingNotice />;
  }
  return (
    <>
      <ErrorText error={checkout.error} />
      {isUnavailable && <IconText icon="card-outline" text={ERROR_MESSAGES.payments_unavailable()} />}
      <Row gap="md">
        {summary && (
          <TotalSummary totalCents={isDisabled ? null : totalCents} currency={currency} caption={summary} />
        )}
        <Button
          {...buttonProps}
          isFlexible={!summary}
          isBusy={checkout.status === 'processing'}
          isDisabled={isDisabled || isUnavailable}
          needsConnection
        />
      </Row>
    </>
  );
}

/** `totalCents` is null while nothing is selected. */
function TotalSummary({ totalCents, currency, caption }) {
  return (
    <Column isFlexible>
      {totalCents !== null && <Text variant="title">{formatPrice(totalCents, currency)}</Text>}
      <Caption content={caption} />
    </Column>
  );
}

function ConfirmingNotice() {
  const { colors } = useTheme();
  useAnnouncement(CONFIRMING_TITLE);

  return (
    <Row gap="lg">
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Column isFlexible>
        <Text variant="subtitle">{CONFIRMING_TITLE}</Text>
        <Caption content="This can take a few minutes and settles by itself. You will not be charged twice." />
      </Column>
    </Row>
  );
}
