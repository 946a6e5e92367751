import { getDistanceMeters } from '@rambla/domain';
import { useNavigation } from '@react-navigation/native';
import { HeatScore } from './HeatScore.js';
import { useActiveCheckIn } from '../../hooks/checkIns/useCheckIns.js';
import { formatDistance, getAreaName, joinDetails } from '../../utils/formatText.js';
import { PlaceThumbnail } from '../places/PlacePhoto.js';
import { Caption } from '../ui/Caption.js';
import { ListRow } from '../ui/ListRow.js';
import { Text } from '../ui/Text.js';

export function HotPlaceRow({ place, origin, hasRank }) {
  const navigation = useNavigation();
  const isPresent = useActiveCheckIn()?.placeId === place.id;
  const distanceText = origin && formatDistance(getDistanceMeters(origin, place));

  return (
    <ListRow
      leading={
        <>
          {hasRank && (
            <Text variant="subtitle" color={place.rank === 1 ? 'accentText' : 'textTertiary'} isTabular>
              {place.rank}
            </Text>
          )}
          <PlaceThumbnail place={place} />
        </>
      }
      title={place.name}
      caption={
        isPresent ? (
          <Caption content="You are here" color="successText" />
        ) : (
          joinDetails(distanceText, getAreaName(place.address))
        )
      }
      trailing={<HeatScore score={place.score} />}
      hasChevron={false}
      onPress={() => navigation.navigate('Place', { placeId: place.id })}
    />
  );
}
