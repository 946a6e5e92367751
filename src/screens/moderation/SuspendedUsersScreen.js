import { UserRow } from '../../components/account/UserRow.js';
import { Button } from '../../components/ui/Button.js';
import { EmptyView } from '../../components/ui/EmptyView.js';
import { QueryList } from '../../components/ui/QueryList.js';
import { ScreenLayout } from '../../components/ui/ScreenLayout.js';
import { ListSkeleton } from '../../components/ui/Skeleton.js';
import { useSetSuspension, useSuspendedUsers } from '../../hooks/moderation/useReports.js';

export function SuspendedUsersScreen() {
  const usersQuery = useSuspendedUsers();
  const setSuspension = useSetSuspension();

  const renderUser = ({ item: { id: userId } }) => (
    <UserRow
      userId={userId}
      caption={null}
      actions={
        <Button
          label="Reinstate"
          variant="outline"
          isSmall
          needsConnection
          isDisabled={setSuspension.isPending}
          onPress={() => setSuspension.mutate({ otherUserId: userId, isSuspended: false })}
        />
      }
    />
  );

  return (
    <ScreenLayout title="Suspended">
      <QueryList
        query={usersQuery}
        skeleton={<ListSkeleton rowCount={2} />}
        empty={
          <EmptyView
            icon="shield-checkmark-outline"
            tone="success"
            title="Nobody is suspended"
            message="An account that you suspend from a report is listed here."
          />
        }
        renderItem={renderUser}
      />
    </ScreenLayout>
  );
}
