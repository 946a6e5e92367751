import { formatPlacePeriod } from '../../utils/formatTime.js';
import { ListRow } from '../ui/ListRow.js';
import { PhotoCard, Thumbnail } from '../ui/Thumbnail.js';

export function EventPoster({ event, ...photoProps }) {
  return (
    <PhotoCard
      photoUrl={event.photoUrl}
      recordId={event.id}
      icon="ticket-outline"

      {...photoProps}
    />
  );
}

export function EventRow({ event, badge, ...rowProps }) {
  return (
    <ListRow
      leading={<Thumbnail photoUrl={event.photoUrl} recordId={event.id} icon="ticket-outline" isPoster />}
      titleAccessory={badge}
      title={event.title}
      caption={formatPlacePeriod(event.startsAt, event.endsAt, event.timeZone)}
      {...rowProps}
    />
  );
}
