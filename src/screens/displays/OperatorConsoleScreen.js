import { ApplicationStatus } from '../../components/account/ApplicationStatus.js';
import { OperatorTools } from '../../components/displays/OperatorTools.js';
import { QueryView } from '../../components/ui/QueryView.js';
import { ScreenLayout } from '../../components/ui/ScreenLayout.js';
import { ListSkeleton } from '../../components/ui/Skeleton.js';
import { useUserId } from '../../hooks/auth/useSession.js';
import { useLivePlace } from '../../hooks/places/usePlaces.js';

export function OperatorConsoleScreen({ route }) {
  const userId = useUserId();
  const placeQuery = useLivePlace(route.params.placeId);

  function renderConsole(place) {
    if (place.operatorIds.includes(userId)) {
      return <OperatorTools place={place} />;
    }
    return (
      <ApplicationStatus
        role="operator"
        placeId={place.id}
        icon="tv-outline"
        title="Do you run this place?"
        message="Operators put Rambla on their TV, with ads, treasure chests and sweepstakes."
      />
    );
  }

  return (
    <ScreenLayout title="Venue console" subtitle={placeQuery.data?.name}>
      <QueryView query={placeQuery} skeleton={<ListSkeleton />}>
        {renderConsole}
      </QueryView>
    </ScreenLayout>
  );
}
