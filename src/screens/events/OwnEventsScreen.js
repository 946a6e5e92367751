import { EventStatusBadge } from '../../components/events/EventDetails.js';
import { EventRow } from '../../components/events/EventPoster.js';
import { EmptyView } from '../../components/ui/EmptyView.js';
import { QueryList } from '../../components/ui/QueryList.js';
import { ScreenLayout } from '../../components/ui/ScreenLayout.js';
import { ListSkeleton } from '../../components/ui/Skeleton.js';
import { useUserId } from '../../hooks/auth/useSession.js';
import { useOwnEvents } from '../../hooks/events/useEvents.js';
import { useFindPlaceAction } from '../../hooks/places/useFindPlaceAction.js';

export function OwnEventsScreen({ navigation }) {
  const userId = useUserId();
  const findPlaceAction = useFindPlaceAction();
  const eventsQuery = useOwnEvents();
  const openEvent = ({ id, organiserId }) =>
    navigation.navigate(organiserId === userId ? 'ManageEvent' : 'Door', { eventId: id });

  return (
    <ScreenLayout title="Your events">
      <QueryList
        query={eventsQuery}
        skeleton={<ListSkeleton leadingSize="thumbnail" rowCount={3} />}
        empty={
          <EmptyView
            icon="ticket-outline"
            title="No events"
            message="Organise one in a place’s Events tab."
            action={findPlaceAction}
          />
        }
        renderItem={({ item: event }) => (
          <EventRow
            event={event}
            badge={<EventStatusBadge event={event} />}
            onPress={() => openEvent(event)}
          />
        )}
      />
    </ScreenLayout>
  );
}
