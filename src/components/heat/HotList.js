import { getDistanceMeters, sortByDistance } from '@rambla/domain';
import { useNavigation } from '@react-navigation/native';
import { orderBy } from 'es-toolkit/array/orderBy';
import { useState } from 'react';
import { HeatScore } from './HeatScore.js';
import { useAccount } from '../../hooks/auth/useSession.js';
import { useActiveCheckIn } from '../../hooks/checkIns/useCheckIns.js';
import { useHotRegions } from '../../hooks/heat/useHotRegions.js';
import { useFindPlaceAction } from '../../hooks/places/useFindPlaceAction.js';
import { usePlace } from '../../hooks/places/usePlaces.js';
import { formatDistance, getAreaName, joinDetails } from '../../utils/formatText.js';
import { PlaceThumbnail } from '../places/PlacePhoto.js';
import { Caption } from '../ui/Caption.js';
import { Chip, ChipGroup } from '../ui/Chip.js';
import { EmptyView } from '../ui/EmptyView.js';
import { ListRow } from '../ui/ListRow.js';
import { QuerySectionList } from '../ui/QuerySectionList.js';
import { ListSkeleton } from '../ui/Skeleton.js';
import { Row } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';

const REGION_PAGE_SIZE = 5;

export function HotList() {
  const findPlaceAction = useFindPlaceAction();
  const origin = useAccount().lastCheckIn;
  const { data: originPlace } = usePlace(origin?.placeId);
  const [isNearestFirst, setIsNearestFirst] = useState(false);
  const regionsQuery = useHotRegions(origin, REGION_PAGE_SIZE);
  const regions = regionsQuery.data ?? [];

  const buildSection = (id, title, places) => ({
    id,
    title,
    detail: 'Heat',
    items: places,
    renderItem: (place) => <HotPlaceRow place={place} origin={origin} hasRank={!isNearestFirst} />,
  });
  const allPlaces = regions.flatMap(({ places }) => places);

  function listSections() {
    if (!origin) {
      const places = orderBy(allPlaces, ['score'], ['desc']).map((place, index) => ({
        ...place,
        rank: index + 1,
      }));
      return [buildSection('world', 'Busiest first', places)];
    }
    return isNearestFirst
      ? [buildSection('nearest', 'Nearest first', sortByDistance(allPlaces, origin))]
      : regions.map(({ regionKey, regionName, places }) => buildSection(regionKey, regionName, places));
  }

  return (
    <>
      {origin && (
        <Row gap="md" justify="space-between" hasGutter>
          <ChipGroup role="radiogroup" aria-label="Order">
            <Chip
              role="radio"
              icon="flame-outline"
              label="Busiest"
              isSelected={!isNearestFirst}
              onPress={() => setIsNearestFirst(false)}
            />
            <Chip
              role="radio"
              icon="navigate-outline"
              label="Nearest"
              isSelected={isNearestFirst}
              onPress={() => setIsNearestFirst(true)}
            />
          </ChipGroup>
          <Caption content={originPlace && `From ${originPlace.name}`} numberOfLines={1} />
        </Row>
      )}
      <QuerySectionList
        queries={[regionsQuery]}
        sections={listSections()}
        skeleton={<ListSkeleton leadingSize="thumbnail" />}
        empty={
          <EmptyView
            icon="flame-outline"
            title="Nothing is hot yet"
            message="Places heat up as people check in. Scores update every 15 minutes."
            action={findPlaceAction}
          />
        }
      />
    </>
  );
}

function HotPlaceRow({ place, origin, hasRank }) {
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
