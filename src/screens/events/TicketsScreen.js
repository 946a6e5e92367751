import { useState } from 'react';
import { TicketCard } from '../../components/events/TicketCard.js';
import { Caption } from '../../components/ui/Caption.js';
import { EmptyView } from '../../components/ui/EmptyView.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { QueryView } from '../../components/ui/QueryView.js';
import { ScreenLayout } from '../../components/ui/ScreenLayout.js';
import { ScrollContent } from '../../components/ui/ScrollContent.js';
import { CardSkeleton } from '../../components/ui/Skeleton.js';
import { Column, Row } from '../../components/ui/Stack.js';
import { useEventTickets } from '../../hooks/events/useTickets.js';

/** The user's tickets for one event. Only one code is on screen, so that the door cannot scan the wrong one. */
export function TicketsScreen({ navigation, route }) {
  const { eventId } = route.params;
  const ticketsQuery = useEventTickets(eventId);
  const tickets = ticketsQuery.data ?? [];
  const [index, setIndex] = useState(0);
  const hasSeveral = tickets.length > 1;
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
        query={{ ...ticketsQuery, data: ticketsQuery.data && (tickets[index] ?? null) }}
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
        {(ticket) => (
          <ScrollContent>
            <Column gap="lg" hasGutter>
              <TicketCard ticket={ticket} />
              <Row gap="md" justify="center">
                {hasSeveral && (
                  <IconButton
                    icon="chevron-back"
                    label="Previous ticket"
                    isDisabled={index === 0}
                    onPress={() => setIndex(index - 1)}
                  />
                )}
                <Caption
                  content={
                    hasSeveral ? `Ticket ${index + 1} of ${tickets.length}` : 'Show this code at the door'
                  }
                />
                {hasSeveral && (
                  <IconButton
                    icon="chevron-forward"
                    label="Next ticket"
                    isDisabled={index === tickets.length - 1}
                    onPress={() => setIndex(index + 1)}
                  />
                )}
              </Row>
            </Column>
          </ScrollContent>
        )}
      </QueryView>
    </ScreenLayout>
  );
}
