import { PlaceThumbnail } from './PlacePhoto.js';
import { PresentCount } from './PresentCount.js';
import { usePresentCount } from '../../hooks/places/usePeople.js';
import { ListRow } from '../ui/ListRow.js';

export function PlaceRow({ place, caption, onPress }) {
  const presentCount = usePresentCount(place.id);

  return (
    <ListRow
      leading={<PlaceThumbnail place={place} />}
      title={place.name}
      caption={caption}
      trailing={<PresentCount count={presentCount} />}
      onPress={onPress}
    />
  );
}
