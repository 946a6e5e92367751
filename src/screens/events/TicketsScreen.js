import { TicketPager } from '../../components/events/TicketPager.js';
import { EmptyView } from '../../components/ui/EmptyView.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { QueryView } from '../../components/ui/QueryView.js';
import { ScreenLayout } from '../../components/ui/ScreenLayout.js';
import { CardSkeleton } from '../../components/ui/Skeleton.js';
import { useEventTickets } from '../../hooks/events/useTickets.js';

/** The user's tickets for one event. */
export function TicketsScreen({ navigation, route }) {
  const { eventId } = route.params;
  const ticketsQuery = useEventTickets(eventId);
  const eventButton = (
    <IconButton
      icon="information-outline"
      label="About the event"
      onPress={() => navigation.navigate('Event', { eventId }, { pop: true })}
    />
  );

  return (
    <ScreenLayout title="Your ticket" action={eventButton}>
      <QueryView
        query={ticketsQuery.data?.length === 0 ? { data: null } : ticketsQuery}
        missing={
          <EmptyView
            icon="ticket-outline"
            tone="neutral"
            title="No ticket for this event"
            message="If it was cancelled while you paid, you get your money back."
          />
        }
        skeleton={<CardSkeleton aspectRatio={0.7} />}
      >
        {(tickets) => <TicketPager key={eventId} tickets={tickets} />}
      </QueryView>
    </ScreenLayout>
  );
}
