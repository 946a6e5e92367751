import { formatInTimeZone } from '@rambla/domain';
import { useNavigation } from '@react-navigation/native';
import { EventPoster } from './EventPoster.js';
import {
  formatDuration,
  formatPlacePeriod,
  getForeignZoneName,
  TIME_FORMAT,
} from '../../utils/formatTime.js';
import { Badge } from '../ui/Badge.js';
import { IconText } from '../ui/IconText.js';
import { ListRow } from '../ui/ListRow.js';
import { SectionHeader } from '../ui/SectionHeader.js';
import { Column } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';
import { TimelineStep } from '../ui/TimelineStep.js';

export function EventStatusBadge({ event: { published, isCancelled } }) {
  if (isCancelled) {
    return <Badge tone="danger" label="Cancelled" />;
  }
  return !published && <Badge tone="warning" label="Draft" />;
}

export function EventDetails({ event }) {
  const { title, description, startsAt, endsAt, timeZone, attractions, placeId } = event;
  const navigation = useNavigation();

  return (
    <>
      <Column gap="lg" hasGutter>
        <EventPoster event={event} />
        <Column gap="sm" align="flex-start">
          <EventStatusBadge event={event} />
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <IconText icon="calendar-outline" text={formatPlacePeriod(startsAt, endsAt, timeZone)} />
          {description !== '' && <Text color="textSecondary">{description}</Text>}
        </Column>
      </Column>
      <ListRow
        icon="location-outline"
        title={event.placeName}
        caption={event.address}
        onPress={() => navigation.navigate('Place', { placeId })}
      />
      {attractions.length > 0 && (
        <SectionHeader title="Attractions" detail={getForeignZoneName(startsAt, timeZone)} />
      )}
      {attractions.map((attraction, index) => (
        <TimelineStep
          key={index}
          icon="radio-button-on"
          iconColor="accent"
          title={attraction.name}
          value={`${formatInTimeZone(attraction.startsAt, timeZone, `ddd ${TIME_FORMAT}`)} · ${formatDuration(attraction.endsAt - attraction.startsAt)}`}
          isLast={index === attractions.length - 1}
        />
      ))}
    </>
  );
}
