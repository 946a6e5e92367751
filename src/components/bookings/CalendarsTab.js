import { useNavigation } from '@react-navigation/native';
import { CalendarRow } from './CalendarRow.js';
import { useUserId } from '../../hooks/auth/useSession.js';
import { usePlaceCalendars } from '../../hooks/bookings/useCalendars.js';
import { EmptyView } from '../ui/EmptyView.js';
import { ListTitle } from '../ui/ListTitle.js';
import { QueryList } from '../ui/QueryList.js';
import { ListSkeleton } from '../ui/Skeleton.js';

export function CalendarsTab({ place, listProps }) {
  const navigation = useNavigation();
  const userId = useUserId();
  const calendarsQuery = usePlaceCalendars(place.id);
  const openForm = () => navigation.navigate('CalendarForm', { placeId: place.id, currency: place.currency });
  const openCalendar = ({ id, ownerId }) =>
    navigation.navigate(ownerId === userId ? 'Agenda' : 'Book', { calendarId: id });

  return (
    <QueryList
      query={calendarsQuery}
      ListHeaderComponent={
        <ListTitle title="Book here" caption="Appointments and stays" addLabel="Offer" onAdd={openForm} />
      }
      skeleton={<ListSkeleton leadingSize="thumbnail" rowCount={3} />}
      empty={
        <EmptyView
          icon="calendar-outline"
          title="Nothing to book yet"
          message="Tap Offer to take appointments or guests at this place."
        />
      }
      renderItem={({ item: calendar }) => (
        <CalendarRow calendar={calendar} onPress={() => openCalendar(calendar)} />
      )}
      {...listProps}
    />
  );
}
