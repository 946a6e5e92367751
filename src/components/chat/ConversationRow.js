import { getOtherParticipantId, hasBlockBetween } from '@rambla/domain';
import { useNavigation } from '@react-navigation/native';
import { useUser } from '../../hooks/account/useProfile.js';
import { useAccount, useUserId } from '../../hooks/auth/useSession.js';
import { useGroup } from '../../hooks/groups/useGroups.js';
import { describeMessage } from '../../utils/describeMessage.js';
import { forceLeftToRight, getFirstName } from '../../utils/formatText.js';
import { formatRecentTime } from '../../utils/formatTime.js';
import { GroupAvatar } from '../groups/GroupIdentity.js';
import { Avatar } from '../ui/Avatar.js';
import { Badge, CountBadge } from '../ui/Badge.js';
import { Caption } from '../ui/Caption.js';
import { Icon } from '../ui/Icon.js';
import { ListRow } from '../ui/ListRow.js';
import { ListSkeleton } from '../ui/Skeleton.js';
import { Column, Row } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';

export function ConversationRow({ conversation, unreadCount, isMuted, now }) {
  const navigation = useNavigation();
  const { data: group } = useGroup(conversation.kind === 'group' ? conversation.id : null);
  const { data: otherUser } = useUser(getOtherParticipantId(conversation, useUserId()));
  const needsAttention = unreadCount > 0 && !isMuted;

  if (!group && !otherUser) {
    return <ListSkeleton rowCount={1} />;
  }
  return (
    <ListRow
      leading={group ? <GroupAvatar group={group} /> : <Avatar user={otherUser} />}
      title={group?.name ?? otherUser.displayName}
      titleLineCount={1}
      titleAccessory={
        <>
          {group?.privacy === 'private' && (
            <Icon name="lock-closed-outline" size="iconTiny" color="textTertiary" />
          )}
          {conversation.isMatch && <Badge tone="accent" label="Match" />}
        </>
      }
      caption={
        <LastMessage conversation={conversation} color={needsAttention ? 'textPrimary' : 'textSecondary'} />
      }
      trailing={
        <Column gap="xxs" align="flex-end">
          <Text variant="caption" color={needsAttention ? 'accentText' : 'textTertiary'}>
            {formatRecentTime(conversation.activeAt, now)}
          </Text>
          <Row gap="xs">
            {isMuted && <Icon name="notifications-off-outline" size="iconSmall" color="textTertiary" />}
            <CountBadge count={unreadCount} isNeutral={isMuted} />
          </Row>
        </Column>
      }
      hasChevron={false}
      onPress={() => navigation.navigate('Chat', { conversationId: conversation.id })}
    />
  );
}

function LastMessage({ conversation: { kind, lastMessage }, color }) {
  const { data: sender } = useUser(lastMessage?.senderId);
  const isOwn = lastMessage?.senderId === useUserId();
  const account = useAccount();
  if (lastMessage && hasBlockBetween(account, lastMessage.senderId)) {
    return <Caption content="Hidden message" />;
  }
  const otherPrefix = kind === 'group' && sender ? `${getFirstName(sender.displayName)}: ` : '';

  return (
    <Text variant="caption" color={color} numberOfLines={1}>
      {isOwn ? 'You: ' : forceLeftToRight(otherPrefix)}
      {lastMessage ? describeMessage(lastMessage) : 'Say hello'}
    </Text>
  );
}
