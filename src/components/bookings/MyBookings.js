import { useNavigation } from '@react-navigation/native';
import { BookingBadge } from './BookingBadge.js';
import { CalendarThumbnail } from './CalendarRow.js';
import { useBookingHistory, useStoredBookings } from '../../hooks/bookings/useBookings.js';
import { useNowAtDeadlines } from '../../hooks/useNow.js';
import { describeBookingTime } from '../../utils/describeBooking.js';
import { EmptyView } from '../ui/EmptyView.js';
import { ListRow } from '../ui/ListRow.js';
import { QuerySectionList } from '../ui/QuerySectionList.js';
import { ListSkeleton } from '../ui/Skeleton.js';

const RELEASED_STATUSES = ['declined', 'cancelled'];

/** The upcoming bookings come from the offline copy; the past ones are added when they load. */
export function MyBookings({ emptyAction }) {
  const navigation = useNavigation();
  const storedQuery = useStoredBookings();
  const historyQuery = useBookingHistory();
  const now = useNowAtDeadlines(storedQuery.data?.map(({ end }) => end) ?? []);
  const isUpcoming = ({ end, status }) => end > now && !RELEASED_STATUSES.includes(status);

  const renderItem = (booking) => (
    <ListRow
      leading={<CalendarThumbnail record={booking} />}
      title={booking.title}
      caption={describeBookingTime(booking)}
      trailing={<BookingBadge booking={booking} />}
      hasChevron={false}
      onPress={() => navigation.navigate('Booking', { bookingId: booking.id })}
    />
  );

  return (
    <QuerySectionList
      queries={[storedQuery]}
      sections={[
        { title: 'Upcoming', items: storedQuery.data?.filter(isUpcoming), renderItem },
        {
          title: 'Past and cancelled',
          items: historyQuery.data?.filter((booking) => !isUpcoming(booking)) ?? [],
          renderItem,
        },
      ]}
      onEndReached={historyQuery.loadMore}
      skeleton={<ListSkeleton leadingSize="thumbnail" />}
      empty={
        <EmptyView
          icon="calendar-outline"
          title="No bookings yet"
          message="Book an appointment or a stay from a place’s Calendars tab."
          action={emptyAction}
        />
      }
    />
  );
}
