import { formatLocalDate, getLocalDate, listOpenHours, MINUTE_MS } from '@rambla/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AgendaEntry } from '../../components/bookings/AgendaEntry.js';
import { BlockControls } from '../../components/bookings/BlockControls.js';
import { WeekStrip } from '../../components/bookings/WeekStrip.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { QueryScreen } from '../../components/ui/QueryScreen.js';
import { QuerySectionList } from '../../components/ui/QuerySectionList.js';
import { ScreenLayout } from '../../components/ui/ScreenLayout.js';
import { ListSkeleton } from '../../components/ui/Skeleton.js';
import { useBookingRequests, useDayBookings } from '../../hooks/bookings/useBookings.js';
import { useCalendar } from '../../hooks/bookings/useCalendars.js';
import { useNow } from '../../hooks/useNow.js';
import { formatCount, joinDetails } from '../../utils/formatText.js';
import { getForeignZoneName } from '../../utils/formatTime.js';

export function AgendaScreen({ route }) {
  const calendarQuery = useCalendar(route.params.calendarId);

  return (
    <QueryScreen title="Agenda" query={calendarQuery} skeleton={<ListSkeleton />}>
      {(calendar) => <AgendaPage calendar={calendar} />}
    </QueryScreen>
  );
}

function AgendaPage({ calendar }) {
  const { id: calendarId, placeId, currency, kind, blockedDates, timeZone } = calendar;
  const navigation = useNavigation();
  const now = useNow(MINUTE_MS);
  const today = getLocalDate(now, timeZone);
  const [date, setDate] = useState(today);
  const requestsQuery = useBookingRequests(calendarId);
  const bookingsQuery = useDayBookings(calendarId, date);
  const isOpen = (localDate) =>
    !blockedDates.includes(localDate) && (kind === 'daily' || listOpenHours(calendar, localDate).length > 0);

  const renderBooking = (booking) => <AgendaEntry booking={booking} />;
  const sections = [
    {
      title: 'Requests',
      detail: `${requestsQuery.data?.length} waiting`,
      items: requestsQuery.data,
      renderItem: renderBooking,
      onShowMore: requestsQuery.hasMore && requestsQuery.loadMore,
    },
    {
      id: 'day',
      title: formatLocalDate(date, 'dddd D'),
      detail: joinDetails(
        formatCount(bookingsQuery.data?.length ?? 0, 'booking'),
        getForeignZoneName(now, timeZone),
      ),
      items: bookingsQuery.data,
      renderItem: renderBooking,
      isShownEmpty: true,
    },
  ];

  return (
    <ScreenLayout
      title="Agenda"
      subtitle={calendar.title}
      action={
        <IconButton
          icon="create-outline"
          label="Edit calendar"
          onPress={() => navigation.navigate('CalendarForm', { placeId, currency, calendar })}
        />
      }
    >
      <QuerySectionList
        queries={[requestsQuery, bookingsQuery]}
        sections={sections}
        ListHeaderComponent={
          <WeekStrip today={today} selectedDate={date} canShowPast isOpen={isOpen} onSelect={setDate} />
        }
        footer={date >= today && <BlockControls calendar={calendar} date={date} />}
        skeleton={<ListSkeleton rowCount={2} />}
      />
    </ScreenLayout>
  );
}
