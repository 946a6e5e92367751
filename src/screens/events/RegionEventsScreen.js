import { EventList } from '../../components/events/EventList.js';
import { QueryView } from '../../components/ui/QueryView.js';
import { ScreenLayout } from '../../components/ui/ScreenLayout.js';
import { CardSkeleton } from '../../components/ui/Skeleton.js';
import { useReverseGeocode } from '../../hooks/places/useGeo.js';

/** The events in the region of the point `route.params`. */
export function RegionEventsScreen({ route }) {
  const locationQuery = useReverseGeocode(route.params);

  return (
    <ScreenLayout title="Events" subtitle="In the region on the map">
      <QueryView query={locationQuery} skeleton={<CardSkeleton />}>
        {({ regionKey }) => (
          <EventList
            scopeField="regionKey"
            scopeValue={regionKey}
            emptyMessage="Move the map to another region, or organise one at a place."
          />
        )}
      </QueryView>
    </ScreenLayout>
  );
}
