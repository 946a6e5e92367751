import { GroupFooter } from './GroupFooter.js';
import { GroupSummary } from './GroupSummary.js';
import { MemberRow } from './MemberRow.js';
import { useGroupMenu } from '../../hooks/groups/useGroupMenu.js';
import { useMemberships } from '../../hooks/groups/useGroups.js';
import { EmptyView } from '../ui/EmptyView.js';
import { IconButton } from '../ui/IconButton.js';
import { QuerySectionList } from '../ui/QuerySectionList.js';
import { ScreenLayout } from '../ui/ScreenLayout.js';
import { ListSkeleton } from '../ui/Skeleton.js';

/** A group's details and people, as a user with `ownMembership`, which can be null, may see them. */
export function GroupPage({ group, ownMembership }) {
  const isHost = ownMembership?.role === 'host';
  const canReadMembers = group.privacy === 'public' || ownMembership?.state === 'member';
  const showGroupMenu = useGroupMenu(group, ownMembership);
  const queriesByTitle = {
    'Asking to join': useMemberships(group.id, 'requested', isHost),
    Members: useMemberships(group.id, 'member', canReadMembers),
    Removed: useMemberships(group.id, 'removed', isHost),
  };

  const sections = Object.entries(queriesByTitle).map(([title, { data, hasMore, loadMore }]) => ({
    title,
    detail: !hasMore && data?.length,
    items: data,
    renderItem: (membership) => <MemberRow membership={membership} isHost={isHost} />,
    onShowMore: hasMore && loadMore,
  }));

  return (
    <ScreenLayout
      title="Group"
      action={<IconButton icon="ellipsis-horizontal" label="Group options" onPress={showGroupMenu} />}
    >
      <QuerySectionList
        queries={Object.values(queriesByTitle)}
        sections={sections}
        ListHeaderComponent={<GroupSummary group={group} />}
        skeleton={<ListSkeleton />}
        empty={
          group.hostId ? (
            <EmptyView
              icon="lock-closed-outline"
              tone="warning"
              title="Members only"
              message="Only members see who is in this group and what they write."
            />
          ) : (
            <EmptyView
              icon="key-outline"
              title="No members"
              message="Join this group and you become its host."
            />
          )
        }
      />
      <GroupFooter group={group} state={ownMembership?.state} />
    </ScreenLayout>
  );
}
