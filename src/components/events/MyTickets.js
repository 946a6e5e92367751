import { useNavigation } from '@react-navigation/native';
import { groupBy } from 'es-toolkit/array/groupBy';
import { partition } from 'es-toolkit/array/partition';
import { unionBy } from 'es-toolkit/array/unionBy';
import { StyleSheet } from 'react-native';
import { EventPoster, EventRow } from './EventPoster.js';
import { useStoredTickets, useTicketHistory } from '../../hooks/events/useTickets.js';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen.js';
import { useNowAtDeadlines } from '../../hooks/useNow.js';
import { SPACING } from '../../theme/themes.js';
import { formatCount, joinDetails } from '../../utils/formatText.js';
import { DATE_TIME_FORMAT, formatPlaceTime } from '../../utils/formatTime.js';
import { Button } from '../ui/Button.js';
import { Caption } from '../ui/Caption.js';
import { Card } from '../ui/Card.js';
import { EmptyView } from '../ui/EmptyView.js';
import { QuerySectionList } from '../ui/QuerySectionList.js';
import { CardSkeleton } from '../ui/Skeleton.js';
import { Column, Row } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';

/** Returns each event of `tickets` once, with the number of its tickets that are not refunded. */
function listTicketEvents(tickets) {
  return Object.entries(groupBy(tickets, ({ eventId }) => eventId)).map(([id, eventTickets]) => {
    // A refunded ticket's copy of the event no longer follows edits.
    const heldTickets = eventTickets.filter(({ status }) => status !== 'refunded');
    return { ...(heldTickets[0] ?? eventTickets[0]).event, id, ticketCount: heldTickets.length };
  });
}

function describeEvent({ startsAt, timeZone, ticketCount }) {
  return joinDetails(
    formatPlaceTime(startsAt, timeZone, DATE_TIME_FORMAT),
    ticketCount > 0 ? formatCount(ticketCount, 'ticket') : 'Refunded',
  );
}

export function MyTickets({ emptyAction }) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowScreen();
  const tickets = useStoredTickets();
  const historyQuery = useTicketHistory();
  const events = listTicketEvents(unionBy(tickets ?? [], historyQuery.data ?? [], ({ id }) => id));
  const now = useNowAtDeadlines(events.map(({ endsAt }) => endsAt));
  const [upcomingEvents, closedEvents] = partition(
    events,
    ({ endsAt, ticketCount }) => endsAt > now && ticketCount > 0,
  );
  const openTickets = ({ id }) => navigation.navigate('Tickets', { eventId: id });

  const renderRow = (event) => (
    <EventRow event={event} caption={describeEvent(event)} onPress={() => openTickets(event)} />
  );
  const renderFeatured = (event) => (
    <Column paddingTop="sm" hasGutter>
      <Card style={styles.featuredCard}>
        <EventPoster event={event} style={styles.featuredPoster} />
        <Row gap="md" style={styles.featuredDetails}>
          <Column gap="xxs" isFlexible>
            <Text variant="subtitle">{event.title}</Text>
            <Caption content={describeEvent(event)} />
          </Column>
          <Button
            label="Show QR"
            icon={!isNarrow && 'qr-code-outline'}
            isSmall
            onPress={() => openTickets(event)}
          />
        </Row>
      </Card>
    </Column>
  );

  return (
    <QuerySectionList
      queries={[{ data: tickets }]}
      sections={[
        { title: 'Next up', items: upcomingEvents.slice(0, 1), renderItem: renderFeatured },
        { title: 'Later', items: upcomingEvents.slice(1), renderItem: renderRow },
        { title: 'Ended or refunded', items: closedEvents, renderItem: renderRow },
      ]}
      onEndReached={historyQuery.loadMore}
      skeleton={<CardSkeleton />}
      empty={
        <EmptyView
          icon="ticket-outline"
          title="No tickets yet"
          message="Your tickets land here, and work without a connection."
          action={emptyAction}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  featuredCard: { gap: 0, padding: 0, overflow: 'hidden' },
  featuredPoster: { borderRadius: 0 },
  featuredDetails: { padding: SPACING.lg },
});
