import { CalendarsTab } from '../../components/bookings/CalendarsTab.js';
import { EventsTab } from '../../components/events/EventsTab.js';
import { GroupsTab } from '../../components/groups/GroupsTab.js';
import { MarketTab } from '../../components/market/MarketTab.js';
import { PeopleTab } from '../../components/places/PeopleTab.js';
import { PlacePage } from '../../components/places/PlacePage.js';
import { MissingPlaceView, PlaceSkeleton } from '../../components/places/PlaceStates.js';
import { TimelineTab } from '../../components/timeline/TimelineTab.js';
import { QueryScreen } from '../../components/ui/QueryScreen.js';
import { useOpenedPlace } from '../../hooks/places/usePlaces.js';

const TABS = [
  { value: 'timeline', label: 'Timeline', Content: TimelineTab },
  { value: 'groups', label: 'Groups', Content: GroupsTab },
  { value: 'people', label: 'People', Content: PeopleTab },
  { value: 'market', label: 'Market', Content: MarketTab },
  { value: 'events', label: 'Events', Content: EventsTab },
  { value: 'calendars', label: 'Calendars', Content: CalendarsTab },
];

export function PlaceScreen({ navigation, route }) {
  const { placeId, tab = 'timeline' } = route.params;
  const placeQuery = useOpenedPlace(placeId);
  const selectedTab = TABS.find(({ value }) => value === tab);

  return (
    <QueryScreen query={placeQuery} skeleton={<PlaceSkeleton />} missing={<MissingPlaceView />}>
      {(place) => (
        <PlacePage
          key={placeId}
          place={place}
          tabs={TABS}
          selectedTab={selectedTab}
          onSelectTab={(value) => navigation.setParams({ tab: value })}
        />
      )}
    </QueryScreen>
  );
}
