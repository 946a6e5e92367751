import { useConfirmBooking, useDeclineBooking } from '../../hooks/bookings/useBookings.js';
import { AnswerButtons } from '../ui/AnswerButtons.js';

export function RequestAnswerButtons({ bookingId }) {
  const confirmBooking = useConfirmBooking();
  const declineBooking = useDeclineBooking();

  return (
    <AnswerButtons
      decline={{ isBusy: declineBooking.isPending, onPress: () => declineBooking.mutate({ bookingId }) }}
      accept={{
        label: 'Confirm',
        isBusy: confirmBooking.isPending,
        onPress: () => confirmBooking.mutate({ bookingId }),
      }}
    />
  );
}
