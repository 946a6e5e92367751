import { useNavigation } from '@react-navigation/native';
import { useUpcomingEvents } from '../../hooks/events/useEvents.js';
import { joinDetails } from '../../utils/formatText.js';
import { DATE_TIME_FORMAT, formatPlaceTime } from '../../utils/formatTime.js';
import { EmptyView } from '../ui/EmptyView.js';
import { PosterLink } from '../ui/PosterLink.js';
import { QueryList } from '../ui/QueryList.js';
import { CardSkeleton } from '../ui/Skeleton.js';

/** The upcoming events of a place or a region. */
export function EventList({ scopeField, scopeValue, emptyMessage, ...listProps }) {
  const navigation = useNavigation();
  const eventsQuery = useUpcomingEvents(scopeField, scopeValue);

  const renderEvent = ({ item: event }) => (
    <PosterLink
      photoUrl={event.photoUrl}
      recordId={event.id}
      icon="ticket-outline"
      title={event.title}
      caption={joinDetails(
        formatPlaceTime(event.startsAt, event.timeZone, DATE_TIME_FORMAT),
        event.placeName,
      )}
      onPress={() => navigation.navigate('Event', { eventId: event.id })}
    />
  );

  return (
    <QueryList
      query={eventsQuery}
      skeleton={<CardSkeleton />}
      empty={<EmptyView icon="ticket-outline" title="No upcoming events" message={emptyMessage} />}
      renderItem={renderEvent}
      {...listProps}
    />
  );
}
