import { useConfirmBooking, useDeclineBooking } from '../../hooks/bookings/useBookings.js';
import { Button } from '../ui/Button.js';
import { Row } from '../ui/Stack.js';

export function RequestAnswerButtons({ bookingId, ...rowProps }) {
  const confirmBooking = useConfirmBooking();
  const declineBooking = useDeclineBooking();
  const buttonProps = { isSmall: true, isFlexible: true, needsConnection: true };

  return (
    <Row gap="sm" {...rowProps}>
      <Button
        {...buttonProps}
        label="Decline"
        variant="outline"
        isBusy={declineBooking.isPending}
        onPress={() => declineBooking.mutate({ bookingId })}
      />
      <Button
        {...buttonProps}
        label="Confirm"
        variant="neutral"
        isBusy={confirmBooking.isPending}
        onPress={() => confirmBooking.mutate({ bookingId })}
      />
    </Row>
  );
}
