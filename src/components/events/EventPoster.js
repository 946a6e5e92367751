import { formatPlacePeriod } from '../../utils/formatTime.js';
import { ListRow } from '../ui/ListRow.js';
import { PhotoCard, Thumbnail } from '../ui/Thumbnail.js';

export const POSTER_ASPECT_RATIO = 16 / 9;

export function EventPoster({ event, ...photoProps }) {
  return (
    <PhotoCard
      photoUrl={event.photoUrl}
      recordId={event.id}
      icon="ticket-outline"
      aspectRatio={POSTER_ASPECT_RATIO}
      {...photoProps}
    />
  );
}

export function EventRow({ event, ...rowProps }) {
  return (
    <ListRow
      leading={<Thumbnail photoUrl={event.photoUrl} recordId={event.id} icon="ticket-outline" />}
      title={event.title}
      caption={formatPlacePeriod(event.startsAt, event.endsAt, event.timeZone)}
      {...rowProps}
    />
  );
}
