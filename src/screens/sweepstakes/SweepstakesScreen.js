import { GLOBAL_REGION_KEY } from '@rambla/domain';
import { SweepstakeList } from '../../components/sweepstakes/SweepstakeList.js';
import { QueryView } from '../../components/ui/QueryView.js';
import { ScreenLayout } from '../../components/ui/ScreenLayout.js';
import { CardSkeleton } from '../../components/ui/Skeleton.js';
import { useReverseGeocode } from '../../hooks/places/useGeo.js';

/** The sweepstakes of the place `placeId`, or the global ones and those in the region of `point`. */
export function SweepstakesScreen({ route }) {
  const { placeId, point } = route.params;

  return (
    <ScreenLayout title="Sweepstakes">
      {placeId ? (
        <SweepstakeList scopeField="placeId" scopeValues={[placeId]} hasPosters />
      ) : (
        <RegionSweepstakes point={point} />
      )}
    </ScreenLayout>
  );
}

function RegionSweepstakes({ point }) {
  return (
    <QueryView query={useReverseGeocode(point)} skeleton={<CardSkeleton />}>
      {({ regionKey }) => (
        <SweepstakeList scopeField="regionKey" scopeValues={[regionKey, GLOBAL_REGION_KEY]} hasPosters />
      )}
    </QueryView>
  );
}
