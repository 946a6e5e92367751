import { getDistanceMeters } from '@rambla/domain';
import { useState } from 'react';
import { HotPlaceRow } from './HotPlaceRow.js';
import { useAccount } from '../../hooks/auth/useSession.js';
import { useHotRegions } from '../../hooks/heat/useHotRegions.js';
import { useSortedHotPlaces } from '../../hooks/heat/useSortedHotPlaces.js';
import { useFindPlaceAction } from '../../hooks/places/useFindPlaceAction.js';
import { usePlace } from '../../hooks/places/usePlaces.js';
import { Caption } from '../ui/Caption.js';
import { Chip, ChipGroup } from '../ui/Chip.js';
import { EmptyView } from '../ui/EmptyView.js';
import { QuerySectionList } from '../ui/QuerySectionList.js';
import { ListSkeleton } from '../ui/Skeleton.js';
import { Row } from '../ui/Stack.js';

const REGION_PAGE_SIZE = 5;

export function HotList() {
  const origin = useAccount().lastCheckIn;
  const { data: originPlace } = usePlace(origin?.placeId);
  const [isNearestFirst, setIsNearestFirst] = useState(false);

  if (!origin) {
    return <SortedList title="Busiest first" getSortKey={({ score }) => -score} hasRank />;
  }
  const getMinDistance = ({ radiusMeters = 0, ...point }) => getDistanceMeters(origin, point) - radiusMeters;

  return (
    <>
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

      {isNearestFirst ? (
        <SortedList title="Nearest first" getSortKey={getMinDistance} origin={origin} />
      ) : (
        <RegionList origin={origin} originRegionKey={originPlace?.regionKey} />
      )}
    </>
  );
}

function RegionList({ origin, originRegionKey }) {
  const regionsQuery = useHotRegions(
    (region) => (region.regionKey === originRegionKey ? 0 : getDistanceMeters(origin, region)),
    REGION_PAGE_SIZE,
  );
  const sections = (regionsQuery.data ?? []).map(({ regionKey, regionName, places }) => ({
    id: regionKey,
    title: regionName,
    items: places,
  }));

  return <PlaceSectionList query={regionsQuery} sections={sections} origin={origin} hasRank />;
}

function SortedList({ title, getSortKey, ...rowProps }) {
  const placesQuery = useSortedHotPlaces(getSortKey, REGION_PAGE_SIZE);

  return (
    <PlaceSectionList query={placesQuery} sections={[{ title, items: placesQuery.data }]} {...rowProps} />
  );
}

function PlaceSectionList({ query, sections, ...rowProps }) {
  const findPlaceAction = useFindPlaceAction();
  const renderItem = (place) => <HotPlaceRow place={place} {...rowProps} />;

  return (
    <QuerySectionList
      queries={[query]}
      sections={sections.map((section) => ({ ...section, detail: 'Heat', renderItem }))}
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
  );
}
