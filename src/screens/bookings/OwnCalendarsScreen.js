import { useNavigation } from '@react-navigation/native';
import { CalendarRow } from '../../components/bookings/CalendarRow.js';
import { CountBadge } from '../../components/ui/Badge.js';
import { EmptyView } from '../../components/ui/EmptyView.js';
import { QueryList } from '../../components/ui/QueryList.js';
import { ScreenLayout } from '../../components/ui/ScreenLayout.js';
import { ListSkeleton } from '../../components/ui/Skeleton.js';
import { useBookingRequests } from '../../hooks/bookings/useBookings.js';
import { useOwnCalendars } from '../../hooks/bookings/useCalendars.js';
import { useFindPlaceAction } from '../../hooks/places/useFindPlaceAction.js';

export function OwnCalendarsScreen() {
  const findPlaceAction = useFindPlaceAction();
  const calendarsQuery = useOwnCalendars();

  return (
    <ScreenLayout title="Your calendars">
      <QueryList
        query={calendarsQuery}
        skeleton={<ListSkeleton leadingSize="thumbnail" rowCount={2} />}
        empty={
          <EmptyView
            icon="calendar-outline"
            title="No calendars"
            message="Create one in a place’s Calendars tab."
            action={findPlaceAction}
          />
        }
        renderItem={({ item: calendar }) => <OwnCalendarRow calendar={calendar} />}
      />
    </ScreenLayout>
  );
}

function OwnCalendarRow({ calendar }) {
  const navigation = useNavigation();
  const requestCount = useBookingRequests(calendar.id).data?.length;

  return (
    <CalendarRow
      calendar={calendar}
      value={!calendar.active && 'Closed'}
      trailing={<CountBadge count={requestCount} />}
      onPress={() => navigation.navigate('Agenda', { calendarId: calendar.id })}
    />
  );
}
