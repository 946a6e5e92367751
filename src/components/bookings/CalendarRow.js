import { usePlace } from '../../hooks/places/usePlaces.js';
import { describeCalendarPrice } from '../../utils/describeBooking.js';
import { joinDetails } from '../../utils/formatText.js';
import { ListRow } from '../ui/ListRow.js';
import { Thumbnail } from '../ui/Thumbnail.js';

export function CalendarThumbnail({ record: { placeId, kind } }) {
  const { data: place } = usePlace(placeId);
  return (
    <Thumbnail
      photoUrl={place?.photoUrl}
      recordId={placeId}
      icon={kind === 'hourly' ? 'time-outline' : 'bed-outline'}
    />
  );
}

export function CalendarRow({ calendar, ...rowProps }) {
  const { data: place } = usePlace(calendar.placeId);
  return (
    <ListRow
      leading={<CalendarThumbnail record={calendar} />}
      title={calendar.title}
      caption={joinDetails(describeCalendarPrice(calendar), place?.name)}
      {...rowProps}
    />
  );
}
