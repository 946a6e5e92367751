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

/** A booking in its provider's agenda: a card with its answers if it is a request, else a row. */
export function AgendaEntry({ booking }) {
  const { id: bookingId, customerId, kind, mode, status, start, timeZone, totalCents, currency } = booking;
  const navigation = useNavigation();
  const openBooking = () => navigation.navigate('Booking', { bookingId });

  if (status === 'requested') {
    return (
      <UserCard userId={customerId} caption={describeBookingTime(booking)} onPress={openBooking}>
        <RequestAnswerButtons key={bookingId} bookingId={bookingId} />
      </UserCard>
    );
  }

  const paymentText = mode === 'payment' ? 'Paid' : `${formatPrice(totalCents, currency)} in person`;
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
      caption={joinDetails(!isHourly && describeBookingTime(booking), paymentText)}
      onPress={openBooking}
    />
  );
}
