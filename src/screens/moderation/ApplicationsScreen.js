import { ReviewCard } from '../../components/moderation/ReviewCard.js';
import { Badge } from '../../components/ui/Badge.js';
import { Button } from '../../components/ui/Button.js';
import { EmptyView } from '../../components/ui/EmptyView.js';
import { QueryList } from '../../components/ui/QueryList.js';
import { ScreenLayout } from '../../components/ui/ScreenLayout.js';
import { ListSkeleton } from '../../components/ui/Skeleton.js';
import { useDecideApplication, usePendingApplications } from '../../hooks/account/useApplications.js';
import { usePlace } from '../../hooks/places/usePlaces.js';

export function ApplicationsScreen() {
  const applicationsQuery = usePendingApplications();

  return (
    <ScreenLayout title="Applications">
      <QueryList
        query={applicationsQuery}
        skeleton={<ListSkeleton rowCount={2} />}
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
  const buttonProps = { isSmall: true, isFlexible: true, needsConnection: true, isDisabled: isPending };

  return (
    <ReviewCard
      content={{ authorId: userId, text: message, photoUrls: [] }}
      caption={place ? `For ${place.name}, ${place.address}` : 'Wants to deliver'}
      badge={<Badge label={role} />}
    >
      <Button
        {...buttonProps}
        label="Decline"
        variant="outline"
        onPress={() => mutate({ applicationId, isApproved: false })}
      />
      <Button
        {...buttonProps}
        label="Approve"
        variant="neutral"
        onPress={() => mutate({ applicationId, isApproved: true })}
      />
    </ReviewCard>
  );
}
