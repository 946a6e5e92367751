import { MAX_GROUP_DEPTH } from '@rambla/domain';
import { useNavigation } from '@react-navigation/native';
import { showMenu } from '../../store/overlayStore.js';
import { useMuteAction } from '../chat/useChatState.js';
import { useShareLink } from '../useShareLink.js';
import { useLeaveGroup } from './useGroups.js';

const LEAVE_MESSAGES = {
  host: 'The member who joined first becomes the host. If you are the only one, the messages are deleted.',
  member: 'You will no longer see its messages.',
};

/** Returns the function that opens the menu of `group` for a user with `membership`, which can be null. */
export function useGroupMenu(group, membership) {
  const navigation = useNavigation();
  const shareLink = useShareLink();
  const muteAction = useMuteAction(group.id);
  const leaveGroup = useLeaveGroup();
  const isMember = membership?.state === 'member';

  function confirmLeaving() {
    const question = {
      title: `Leave ${group.name}?`,
      message: LEAVE_MESSAGES[membership.role],
      confirmLabel: 'Leave',
    };
    leaveGroup.confirmAndMutate(question, { groupId: group.id }, { onSuccess: () => navigation.popToTop() });
  }

  const createSubgroup = () =>
    navigation.navigate('CreateGroup', { placeId: group.placeId, parentId: group.id });

  return () =>
    showMenu({
      title: group.name,
      actions: [
        { icon: 'share-outline', label: 'Share group', onPress: () => shareLink('groups', group) },
        isMember && muteAction,
        isMember &&
          group.depth < MAX_GROUP_DEPTH && {
            icon: 'git-branch-outline',
            label: 'Create subgroup',
            onPress: createSubgroup,
          },
        membership?.role === 'host' && {
          icon: 'create-outline',
          label: 'Edit group',
          onPress: () => navigation.navigate('EditGroup', { group }),
        },
        isMember && {
          icon: 'exit-outline',
          label: 'Leave group',
          isDestructive: true,
          onPress: confirmLeaving,
        },
      ],
    });
}
