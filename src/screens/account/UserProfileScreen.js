import { UserDetailsSkeleton } from '../../components/account/UserDetails.js';
import { UserPage } from '../../components/account/UserPage.js';
import { EmptyView } from '../../components/ui/EmptyView.js';
import { QueryScreen } from '../../components/ui/QueryScreen.js';
import { useUser } from '../../hooks/account/useProfile.js';

export function UserProfileScreen({ route }) {
  const userQuery = useUser(route.params.userId);

  return (
    <QueryScreen
      query={userQuery.data?.status === 'deleted' ? { data: null } : userQuery}
      skeleton={<UserDetailsSkeleton />}
      missing={
        <EmptyView
          icon="person-outline"
          tone="neutral"
          title="Profile not available"
          message="This person is no longer on Rambla."
        />
      }
    >
      {(user) => <UserPage user={user} />}
    </QueryScreen>
  );
}
