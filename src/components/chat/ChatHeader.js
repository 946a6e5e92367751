import { getOtherParticipantId } from '@rambla/domain';
import { useNavigation } from '@react-navigation/native';
import { useUser } from '../../hooks/account/useProfile.js';
import { useUserId } from '../../hooks/auth/useSession.js';
import { useMuteAction } from '../../hooks/chat/useChatState.js';
import { useUnmatchAction } from '../../hooks/matching/useGameSwitch.js';
import { useBlockAction } from '../../hooks/moderation/useBlocks.js';
import { usePlace } from '../../hooks/places/usePlaces.js';
import { showMenu } from '../../store/overlayStore.js';
import { formatCount, joinDetails } from '../../utils/formatText.js';
import { IconButton } from '../ui/IconButton.js';
import { ScreenHeader } from '../ui/ScreenHeader.js';

/** `group` is undefined while it loads. */
export function GroupChatHeader({ conversation, group }) {
  const navigation = useNavigation();
  const { data: place } = usePlace(group?.placeId);

  return (
    <ScreenHeader
      title={group?.name}
      subtitle={joinDetails(place?.name, formatCount(conversation.memberIds.length, 'member'))}
      action={
        <IconButton
          icon="people-outline"
          label="Group details"
          onPress={() => navigation.navigate('Group', { groupId: conversation.id })}
        />
      }
    />
  );
}

export function DirectChatHeader({ conversation }) {
  const navigation = useNavigation();
  const otherUserId = getOtherParticipantId(conversation, useUserId());
  const title = useUser(otherUserId).data?.displayName;
  const unmatchAction = useUnmatchAction(otherUserId);
  const actions = [
    {
      icon: 'person-outline',
      label: 'View profile',
      onPress: () => navigation.navigate('UserProfile', { userId: otherUserId }),
    },
    useMuteAction(conversation.id),
    conversation.isMatch && unmatchAction,
    useBlockAction(otherUserId),
  ];

  return (
    <ScreenHeader
      title={title}
      action={
        <IconButton
          icon="ellipsis-horizontal"
          label="Chat options"
          onPress={() => showMenu({ title, actions })}
        />
      }
    />
  );
}
