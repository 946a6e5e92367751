import { UserCardSkeleton } from '../../components/account/UserCard.js';
import { ReviewCard } from '../../components/moderation/ReviewCard.js';
import { EmptyView } from '../../components/ui/EmptyView.js';
import { QueryList } from '../../components/ui/QueryList.js';
import { ScreenLayout } from '../../components/ui/ScreenLayout.js';
import { useDecideApplication, usePendingApplications } from '../../hooks/account/useApplications.js';
import { usePlace } from '../../hooks/places/usePlaces.js';

export function ApplicationsScreen() {
  const applicationsQuery = usePendingApplications();

  return (
    <ScreenLayout title="Applications">
      <QueryList
        query={applicationsQuery}
        skeleton={<UserCardSkeleton />}
        empty={
          <EmptyView
            icon="file-tray-outline"
            tone="success"
            title="No applications"
            message="Would-be couriers and operators wait here, oldest first."
          />
        }
        renderItem={({ item: application }) => <ApplicationCard application={application} />}
      />
    </ScreenLayout>
  );
}

function ApplicationCard({ application: { id: applicationId, userId, role, placeId, message } }) {
  const { data: place } = usePlace(placeId);
  const { mutate, isPending } = useDecideApplication();

  return (
    <ReviewCard
      content={{ authorId: userId, text: message, photoUrls: [] }}
      caption={role === 'courier' ? 'Wants to deliver' : 'Wants to run a place'}
      detail={place && { icon: 'location-outline', text: `${place.name}, ${place.address}` }}
      isDisabled={isPending}
      decline={{ onPress: () => mutate({ applicationId, isApproved: false }) }}
      accept={{ label: 'Approve', onPress: () => mutate({ applicationId, isApproved: true }) }}
    />
  );
}
