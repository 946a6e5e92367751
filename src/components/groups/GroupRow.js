import { useNavigation } from '@react-navigation/native';
import { GroupAvatar, PrivacyBadge } from './GroupIdentity.js';
import { TreeGuides } from './TreeGuides.js';
import { useJoinGroup } from '../../hooks/groups/useGroups.js';
import { formatCount } from '../../utils/formatText.js';
import { Button } from '../ui/Button.js';
import { Icon } from '../ui/Icon.js';
import { ListRow } from '../ui/ListRow.js';
import { Row } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';

const STATE_LABELS = { member: 'Joined', requested: 'Requested', removed: 'Removed' };

/** A group in its place's tree. It opens the chat for a member, and the group's page for anyone else. */
export function GroupRow({ group, membership, continuations }) {
  const navigation = useNavigation();
  const route =
    membership?.state === 'member'
      ? ['Chat', { conversationId: group.id }]
      : ['Group', { groupId: group.id }];

  return (
    <ListRow
      leading={
        <>
          <TreeGuides continuations={continuations} />
          <GroupAvatar group={group} />
        </>
      }
      title={group.name}
      caption={
        <Row gap="sm" isWrapping>
          <PrivacyBadge privacy={group.privacy} />
          {group.memberCount !== null && (
            <Row gap="xs">
              <Icon name="people-outline" size="iconSmall" color="textTertiary" />
              <Text
                variant="caption"
                color="textSecondary"
                aria-label={formatCount(group.memberCount, 'member')}
              >
                {group.memberCount}
              </Text>
            </Row>
          )}
        </Row>
      }
      value={membership && (membership.role === 'host' ? 'You host' : STATE_LABELS[membership.state])}
      actions={!membership && <JoinButton key={group.id} group={group} />}
      hasDivider={false}
      onPress={() => navigation.navigate(...route)}
    />
  );
}

function JoinButton({ group }) {
  const joinGroup = useJoinGroup();

  return (
    <Button
      label="Join"
      accessibilityLabel={`Join ${group.name}`}
      variant="outline"
      isSmall
      isBusy={joinGroup.isPending}
      needsConnection
      onPress={() => joinGroup.mutate({ groupId: group.id })}
    />
  );
}
