import { useNavigation } from '@react-navigation/native';
import { useRemoveVisits } from '../../hooks/checkIns/useCheckIns.js';
import { usePlace } from '../../hooks/places/usePlaces.js';
import { joinDetails } from '../../utils/formatText.js';
import { DATE_TIME_FORMAT, formatPlaceTime } from '../../utils/formatTime.js';
import { PlaceThumbnail } from '../places/PlacePhoto.js';
import { IconButton } from '../ui/IconButton.js';
import { ListRow } from '../ui/ListRow.js';
import { ListSkeleton } from '../ui/Skeleton.js';

/** One entry of the user's own check-in history. */
export function CheckInRow({ checkIn }) {
  const { placeId, createdAt, virtual, isPrivate } = checkIn;
  const navigation = useNavigation();
  const { data: place } = usePlace(placeId);
  const removeVisits = useRemoveVisits();

  function confirmRemoval() {
    const question = {
      title: `Remove your visits to ${place.name}?`,
      message:
        'All your check-ins there are deleted, and you are no longer listed among its people. This cannot be undone.',
      confirmLabel: 'Remove my visits',
    };
    removeVisits.confirmAndMutate(question, { placeId });
  }

  if (!place) {
    return <ListSkeleton leadingSize="thumbnail" rowCount={1} />;
  }
  const captionParts = [
    formatPlaceTime(createdAt, place.timeZone, DATE_TIME_FORMAT),
    virtual && 'Virtual',
    isPrivate && 'Private',
  ];
  return (
    <ListRow
      leading={<PlaceThumbnail place={place} />}
      title={place.name}
      caption={joinDetails(...captionParts)}
      actions={
        <IconButton
          icon="trash-outline"
          label={`Remove my visits to ${place.name}`}
          variant="plain"
          onPress={confirmRemoval}
        />
      }
      onPress={() => navigation.navigate('Place', { placeId })}
    />
  );
}
