import { CANCELLATION_NOTICE_HOURS, getCancellationDeadline } from '@rambla/domain';
import { CheckoutControls } from '../payments/CheckoutControls.js';
import { IconText } from '../ui/IconText.js';
import { TextButton } from '../ui/TextButton.js';

/**
 * The footer of both pickers. `choice` is null or `{ selection, startTime, unitCount, summary }`;
 * without one, `prompt` says what to choose.
 */
export function BookingControls({ calendar, checkout, choice, prompt, now }) {
  const { id: calendarId, bookingModes, priceCents, currency } = calendar;
  const totalCents = priceCents * (choice?.unitCount ?? 1);
  const canRequest = bookingModes.includes('request');
  const isPaidNow =
    bookingModes.includes('payment') && (checkout.canCharge || priceCents === 0 || !canRequest);
  const isFinal = choice && now > getCancellationDeadline(choice.startTime);
  const payLabel = priceCents > 0 ? 'Book and pay' : 'Book';

  function submitBooking(mode) {
    checkout.pay({
      input: { calendarId, mode, selection: choice.selection },
      totalCents,
      currency,
      isPaidInPerson: mode === 'request',
    });
  }

  return (
    <>
      <IconText
        icon="information-circle-outline"
        color={isFinal ? 'warningText' : 'textSecondary'}
        text={
          isFinal
            ? `It starts within ${CANCELLATION_NOTICE_HOURS} h, so you cannot cancel once confirmed.`
            : `You can cancel up to ${CANCELLATION_NOTICE_HOURS} h before the start.`
        }
      />
      <CheckoutControls
        checkout={checkout}
        totalCents={totalCents}
        currency={currency}
        isPaidInPerson={!isPaidNow}
        summary={choice?.summary ?? prompt}
        label={isPaidNow ? payLabel : 'Send request'}
        isDisabled={!choice}
        onPress={() => submitBooking(isPaidNow ? 'payment' : 'request')}
      />
      {isPaidNow && canRequest && (
        <TextButton
          label="Or send a request and pay in person"
          isDisabled={!choice || checkout.status !== 'idle'}
          onPress={() => submitBooking('request')}
        />
      )}
    </>
  );
}
