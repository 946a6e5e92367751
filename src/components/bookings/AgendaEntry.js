import { formatInTimeZone } from '@rambla/domain';
import { useNavigation } from '@react-navigation/native';
import { RequestAnswerButtons } from './RequestAnswerButtons.js';
import { describeBookingTime } from '../../utils/describeBooking.js';
import { formatPrice, joinDetails } from '../../utils/formatText.js';
import { TIME_FORMAT } from '../../utils/formatTime.js';
import { UserAvatar } from '../account/UserAvatar.js';
import { UserCard } from '../account/UserCard.js';
import { UserRow } from '../account/UserRow.js';
import { Text } from '../ui/Text.js';

function describePayment({ mode, totalCents, currency }) {
  const priceText = formatPrice(totalCents, currency);
  if (totalCents === 0) {
    return priceText;
  }
  return mode === 'payment' ? 'Paid' : `${priceText} in person`;
}

/** A booking in its provider's agenda: a card with its answers if it is a request, else a row. */
export function AgendaEntry({ booking }) {
  const { id: bookingId, customerId, kind, status, start, timeZone } = booking;
  const navigation = useNavigation();
  const openBooking = () => navigation.navigate('Booking', { bookingId });

  if (status === 'requested') {
    return (
      <UserCard userId={customerId} caption={describeBookingTime(booking)} onPress={openBooking}>
        <RequestAnswerButtons key={bookingId} bookingId={bookingId} />
      </UserCard>
    );
  }

  const isHourly = kind === 'hourly';
  return (
    <UserRow
      userId={customerId}
      leading={
        <>
          {isHourly && (
            <Text color="textSecondary" isTabular>
              {formatInTimeZone(start, timeZone, TIME_FORMAT)}
            </Text>
          )}
          <UserAvatar userId={customerId} size="avatarSmall" />
        </>
      }
      caption={joinDetails(!isHourly && describeBookingTime(booking), describePayment(booking))}
      onPress={openBooking}
    />
  );
}
