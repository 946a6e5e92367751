import { GroupPage } from '../../components/groups/GroupPage.js';
import { EmptyView } from '../../components/ui/EmptyView.js';
import { QueryScreen } from '../../components/ui/QueryScreen.js';
import { ListSkeleton } from '../../components/ui/Skeleton.js';
import { useGroup, useOwnMembership } from '../../hooks/groups/useGroups.js';

export function GroupScreen({ route }) {
  const groupQuery = useGroup(route.params.groupId);
  const membershipQuery = useOwnMembership(route.params.groupId);

  return (
    <QueryScreen
      title="Group"
      query={membershipQuery.data === undefined ? membershipQuery : groupQuery}
      skeleton={<ListSkeleton />}
      missing={
        <EmptyView
          icon="people-outline"
          tone="neutral"
          title="Group not found"
          message="Its last member has left, or the link is wrong."
        />
      }
    >
      {(group) => <GroupPage group={group} ownMembership={membershipQuery.data} />}
    </QueryScreen>
  );
}
