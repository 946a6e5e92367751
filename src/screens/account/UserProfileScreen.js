import { UserDetails, UserDetailsSkeleton } from '../../components/account/UserDetails.js';
import { EmptyView } from '../../components/ui/EmptyView.js';
import { QueryView } from '../../components/ui/QueryView.js';
import { ScreenLayout } from '../../components/ui/ScreenLayout.js';
import { ScrollContent } from '../../components/ui/ScrollContent.js';
import { useUser } from '../../hooks/account/useProfile.js';

export function UserProfileScreen({ route }) {
  const userQuery = useUser(route.params.userId);

  return (
    <ScreenLayout hasGlow>
      <QueryView
        query={userQuery}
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
        {(user) => (
          <ScrollContent>
            <UserDetails user={user} />
          </ScrollContent>
        )}
      </QueryView>
    </ScreenLayout>
  );
}
