import { PeopleTab } from '../../components/places/PeopleTab.js';
import { PlacePage } from '../../components/places/PlacePage.js';
import { MissingPlaceView, PlaceSkeleton } from '../../components/places/PlaceStates.js';
import { QueryView } from '../../components/ui/QueryView.js';
import { ScreenLayout } from '../../components/ui/ScreenLayout.js';
import { useOpenedPlace } from '../../hooks/places/usePlaces.js';

const TABS = [{ value: 'people', label: 'People', Content: PeopleTab }];

export function PlaceScreen({ navigation, route }) {
  const { placeId, tab } = route.params;
  const placeQuery = useOpenedPlace(placeId);

  if (!placeQuery.data) {
    return (
      <ScreenLayout>
        <QueryView query={placeQuery} skeleton={<PlaceSkeleton />} missing={<MissingPlaceView />} />
      </ScreenLayout>
    );
  }
  return (
    <PlacePage
      key={placeId}
      place={placeQuery.data}
      tabs={TABS}
      selectedTab={TABS.find(({ value }) => value === tab) ?? TABS[0]}
      onSelectTab={(tabValue) => navigation.setParams({ tab: tabValue })}
    />
  );
}
