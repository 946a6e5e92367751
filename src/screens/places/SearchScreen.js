import { getDistanceMeters } from '@rambla/domain';
import { useState } from 'react';
import { PlaceRow } from '../../components/places/PlaceRow.js';
import { SearchHeader } from '../../components/places/SearchHeader.js';
import { EmptyView } from '../../components/ui/EmptyView.js';
import { IconDisc } from '../../components/ui/IconDisc.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { QuerySectionList } from '../../components/ui/QuerySectionList.js';
import { ScreenLayout } from '../../components/ui/ScreenLayout.js';
import { ListSkeleton } from '../../components/ui/Skeleton.js';
import { useSearch } from '../../hooks/places/useSearch.js';
import { pickPoint } from '../../store/homeMapStore.js';
import { SPACING } from '../../theme/themes.js';
import { formatDistance, formatShortAddress, splitAddress } from '../../utils/formatText.js';

export function SearchScreen({ navigation, route }) {
  const origin = route.params;
  const [text, setText] = useState('');
  const searchQuery = useSearch(text, origin);
  const { places = [], locations = [], isStored } = searchQuery.data ?? {};

  function renderPlace(place) {
    return (
      <PlaceRow
        place={place}
        caption={formatShortAddress(place.address)}
        onPress={() => navigation.navigate('Place', { placeId: place.id })}
      />
    );
  }

  function renderLocation(result) {
    const { title, area } = splitAddress(result.name);
    return (
      <ListRow
        leading={<IconDisc icon="location-outline" />}
        title={title}
        caption={area}
        value={formatDistance(getDistanceMeters(origin, result))}
        onPress={() => {
          pickPoint(result);
          navigation.goBack();
        }}
      />
    );
  }

  return (
    <ScreenLayout header={<SearchHeader onSearch={setText} />}>
      <QuerySectionList
        queries={[searchQuery]}
        sections={[
          {
            title: isStored ? 'Places you opened' : 'Places on Rambla',
            items: places,
            renderItem: renderPlace,
          },
          {
            title: 'On the map',
            items: locations.map((result, index) => ({ id: index, ...result })),
            renderItem: renderLocation,
          },
        ]}
        contentContainerStyle={{ paddingTop: SPACING.xs }}
        keyboardDismissMode="on-drag"
        skeleton={<ListSkeleton />}
        empty={<EmptyView icon="search-outline" {...describeEmptySearch(text.trim(), isStored)} />}
      />
    </ScreenLayout>
  );
}

function describeEmptySearch(text, isStored) {
  if (text === '') {
    return { title: 'Go anywhere', message: 'Search for a place, a street or any town in the world.' };
  }
  const advice = isStored
    ? 'Only places that you have opened were searched.'
    : 'Try the name of the town, then tap the map.';
  return { title: 'Nothing found', message: `No match for “${text}”. ${advice}` };
}
