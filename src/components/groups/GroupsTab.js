import { useNavigation } from '@react-navigation/native';
import { range } from 'es-toolkit/math/range';
import { GroupRow } from './GroupRow.js';
import { useGroupTree, useOwnMemberships } from '../../hooks/groups/useGroups.js';
import { Button } from '../ui/Button.js';
import { EmptyView } from '../ui/EmptyView.js';
import { QuerySectionList } from '../ui/QuerySectionList.js';
import { ScreenFooter } from '../ui/ScreenFooter.js';
import { ListSkeleton } from '../ui/Skeleton.js';

/** For each depth from 2 to that of `groups[index]`: does another group of that depth follow under the same parent? */
function listContinuations(groups, index) {
  const laterGroups = groups.slice(index + 1);
  return range(2, groups[index].depth + 1).map(
    (depth) => laterGroups.find((group) => group.depth <= depth)?.depth === depth,
  );
}

export function GroupsTab({ place, listProps }) {
  const navigation = useNavigation();
  const groupsQuery = useGroupTree(place.id);
  const membershipsQuery = useOwnMemberships(place.id);
  const groups = groupsQuery.data;

  function renderGroup(group) {
    const membership = membershipsQuery.data.find(({ groupId }) => groupId === group.id);
    return (
      <GroupRow
        group={group}
        membership={membership}
        continuations={listContinuations(groups, groups.indexOf(group))}
      />
    );
  }

  return (
    <>
      <QuerySectionList
        queries={[membershipsQuery, groupsQuery]}
        sections={[
          {
            title: 'Groups at this place',
            detail: !groupsQuery.hasMore && groups?.length,
            items: groups,
            renderItem: renderGroup,
          },
        ]}
        skeleton={<ListSkeleton />}
        empty={
          <EmptyView
            icon="people-outline"
            title="No groups yet"
            message="Start one for the regulars, a team or tonight’s table."
          />
        }
        {...listProps}
      />
      <ScreenFooter>
        <Button
          label="Create group"
          icon="add"
          needsConnection
          onPress={() => navigation.navigate('CreateGroup', { placeId: place.id, parentId: null })}
        />
      </ScreenFooter>
    </>
  );
}
