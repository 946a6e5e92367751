import { MINUTE_MS } from '@rambla/domain';
import { SlotPicker } from '../../components/bookings/SlotPicker.js';
import { StayPicker } from '../../components/bookings/StayPicker.js';
import { QueryView } from '../../components/ui/QueryView.js';
import { ScreenLayout } from '../../components/ui/ScreenLayout.js';
import { ListSkeleton } from '../../components/ui/Skeleton.js';
import { useBookingCheckout } from '../../hooks/bookings/useBookings.js';
import { useCalendar } from '../../hooks/bookings/useCalendars.js';
import { useNow } from '../../hooks/useNow.js';

export function BookScreen({ route }) {
  const { calendarId } = route.params;
  const calendarQuery = useCalendar(calendarId);
  const checkout = useBookingCheckout(calendarId);
  const now = useNow(MINUTE_MS);
  const isDaily = calendarQuery.data?.kind === 'daily';
  const Picker = isDaily ? StayPicker : SlotPicker;

  return (
    <ScreenLayout title={isDaily ? 'Book a stay' : 'Book a time'}>
      <QueryView query={calendarQuery} skeleton={<ListSkeleton leadingSize="thumbnail" rowCount={1} />}>
        {(calendar) => <Picker calendar={calendar} checkout={checkout} now={now} />}
      </QueryView>
    </ScreenLayout>
  );
}
