import {
  ACTIVE_BOOKING_STATUSES,
  canCustomerCancel,
  CANCELLATION_NOTICE_HOURS,
  getCancellationDeadline,
} from '@rambla/domain';
import { BookingBadge } from '../../components/bookings/BookingBadge.js';
import { CalendarThumbnail } from '../../components/bookings/CalendarRow.js';
import { RequestAnswerButtons } from '../../components/bookings/RequestAnswerButtons.js';
import { ContactRow } from '../../components/chat/ContactRow.js';
import { Button } from '../../components/ui/Button.js';
import { Caption } from '../../components/ui/Caption.js';
import { Card } from '../../components/ui/Card.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { QueryView } from '../../components/ui/QueryView.js';
import { FooterNote } from '../../components/ui/ScreenFooter.js';
import { ScreenLayout } from '../../components/ui/ScreenLayout.js';
import { ScrollContent } from '../../components/ui/ScrollContent.js';
import { CardSkeleton } from '../../components/ui/Skeleton.js';
import { Column } from '../../components/ui/Stack.js';
import { SummaryRow } from '../../components/ui/SummaryRow.js';
import { Text } from '../../components/ui/Text.js';
import { useUserId } from '../../hooks/auth/useSession.js';
import { useBooking, useCancelBooking } from '../../hooks/bookings/useBookings.js';
import { useNowAtDeadlines } from '../../hooks/useNow.js';
import { describeBookingTime } from '../../utils/describeBooking.js';
import { ERROR_MESSAGES } from '../../utils/errorMessages.js';
import { formatPrice } from '../../utils/formatText.js';
import { DATE_TIME_FORMAT, formatPlaceTime } from '../../utils/formatTime.js';

const CANCEL_QUESTION = {
  title: 'Cancel this booking?',
  message: 'The time is freed, and any payment is refunded.',
  confirmLabel: 'Yes, cancel it',
  cancelLabel: 'Keep booking',
};

const CUSTOMER_NOTES = {
  requested: ({ dueAt, timeZone }) =>
    `The provider has until ${formatPlaceTime(dueAt, timeZone, DATE_TIME_FORMAT)} to answer. Your time is held until then.`,
  declined: () => 'The request was not accepted. You can choose another time.',
};

function getPaymentLabel({ mode, status, totalCents }) {
  if (totalCents === 0) {
    return 'Price';
  }
  if (mode === 'request') {
    return 'Price, paid in person';
  }
  return { cancelled: 'Refund', pending_payment: 'Confirming payment' }[status] ?? 'Paid';
}

export function BookingScreen({ navigation, route }) {
  const userId = useUserId();
  const bookingQuery = useBooking(route.params.bookingId);

  function renderBooking(booking) {
    const { title, start, end, timeZone, placeId, customerId, providerId } = booking;
    const isProvider = providerId === userId;
    return (
      <ScrollContent
        footer={
          ACTIVE_BOOKING_STATUSES.includes(booking.status) ? (
            <BookingFooter booking={booking} isProvider={isProvider} />
          ) : (
            !isProvider &&
            booking.status !== 'pending_payment' && (
              <Button
                label="Book again"
                variant="outline"
                onPress={() => navigation.replace('Book', { calendarId: booking.calendarId })}
              />
            )
          )
        }
      >
        <Column gap="gutter" paddingTop="md" hasGutter>
          <Column gap="sm" align="flex-start">
            <BookingBadge booking={booking} />
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text color="textSecondary">{describeBookingTime(booking)}</Text>
            {!isProvider && <Caption content={CUSTOMER_NOTES[booking.status]?.(booking)} />}
          </Column>
          <Card>
            <SummaryRow label="From" value={formatPlaceTime(start, timeZone, DATE_TIME_FORMAT)} />
            <SummaryRow label="To" value={formatPlaceTime(end, timeZone, DATE_TIME_FORMAT)} />
            <SummaryRow
              label={getPaymentLabel(booking)}
              value={formatPrice(booking.totalCents, booking.currency)}
            />
          </Card>
        </Column>
        <ListRow
          leading={<CalendarThumbnail record={booking} />}
          title={booking.placeName}
          caption={booking.address}
          onPress={() => navigation.navigate('Place', { placeId })}
        />
        {isProvider ? (
          <ContactRow userId={customerId} roleName="Customer" />
        ) : (
          <ContactRow userId={providerId} roleName="Provider" />
        )}
      </ScrollContent>
    );
  }

  return (
    <ScreenLayout title="Booking">
      <QueryView
        query={bookingQuery}
        skeleton={<CardSkeleton aspectRatio={2} />}
        forbiddenMessage="This booking is not yours, or its payment was declined."
      >
        {renderBooking}
      </QueryView>
    </ScreenLayout>
  );
}

function BookingFooter({ booking, isProvider }) {
  const now = useNowAtDeadlines([getCancellationDeadline(booking.start) + 1]);
  const cancelBooking = useCancelBooking();

  if (isProvider && booking.status === 'requested') {
    return <RequestAnswerButtons bookingId={booking.id} />;
  }
  if (!isProvider && !canCustomerCancel(booking, now)) {
    return (
      <FooterNote text={ERROR_MESSAGES.cancellation_too_late({ noticeHours: CANCELLATION_NOTICE_HOURS })} />
    );
  }
  return (
    <Button
      label="Cancel booking"
      variant="danger"
      isBusy={cancelBooking.isPending}
      needsConnection
      onPress={() => cancelBooking.confirmAndMutate(CANCEL_QUESTION, { bookingId: booking.id })}
    />
  );
}
