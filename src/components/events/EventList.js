import { useNavigation } from '@react-navigation/native';
import { EventPoster, POSTER_ASPECT_RATIO } from './EventPoster.js';
import { useUpcomingEvents } from '../../hooks/events/useEvents.js';
import { joinDetails } from '../../utils/formatText.js';
import { DATE_TIME_FORMAT, formatPlaceTime } from '../../utils/formatTime.js';
import { Caption } from '../ui/Caption.js';
import { EmptyView } from '../ui/EmptyView.js';
import { QueryList } from '../ui/QueryList.js';
import { CardSkeleton } from '../ui/Skeleton.js';
import { Column } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

/** The upcoming events of a place or a region. */
export function EventList({ scopeField, scopeValue, emptyMessage, ...listProps }) {
  const navigation = useNavigation();
  const eventsQuery = useUpcomingEvents(scopeField, scopeValue);

  const renderEvent = ({ item: event }) => (
    <Touchable onPress={() => navigation.navigate('Event', { eventId: event.id })}>
      <Column gap="sm" paddingTop="lg" hasGutter>
        <EventPoster event={event} sizeName="thumbnail" />
        <Column gap="xxs">
          <Text variant="subtitle">{event.title}</Text>
          <Caption
            content={joinDetails(
              formatPlaceTime(event.startsAt, event.timeZone, DATE_TIME_FORMAT),
              event.placeName,
            )}
          />
        </Column>
      </Column>
    </Touchable>
  );

  return (
    <QueryList
      query={eventsQuery}
      skeleton={<CardSkeleton aspectRatio={POSTER_ASPECT_RATIO} />}
      empty={<EmptyView icon="ticket-outline" title="No upcoming events" message={emptyMessage} />}
      renderItem={renderEvent}
      {...listProps}
    />
  );
}
