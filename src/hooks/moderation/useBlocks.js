import { hasBlockBetween } from '@rambla/domain';
import { setBlock } from '../../services/moderation.service.js';
import { useAccount } from '../auth/useSession.js';
import { useServiceMutation } from '../useServiceMutation.js';

/** Returns `query` without the rows of users who have blocked this user or are blocked by them. */
export function useWithoutBlocked(query, getUserId = (row) => row.userId) {
  const account = useAccount();
  return { ...query, data: query.data?.filter((row) => !hasBlockBetween(account, getUserId(row))) };
}

export function useSetBlock() {
  return useServiceMutation(setBlock);
}

/** Returns the menu action that blocks or unblocks `otherUserId`. */
export function useBlockAction(otherUserId) {
  const isBlocked = useAccount().blockedUserIds.includes(otherUserId);
  const { mutate, confirmAndMutate } = useSetBlock();

  if (isBlocked) {
    return {
      icon: 'lock-open-outline',
      label: 'Unblock',
      onPress: () => mutate({ otherUserId, isBlocked: false }),
    };
  }
  const question = {
    title: 'Block this person?',
    message:
      'You will not see each other in People, posts, chats or the game. You can undo this in Settings.',
    confirmLabel: 'Block them',
  };
  return {
    icon: 'ban-outline',
    label: 'Block',
    isDestructive: true,
    onPress: () => confirmAndMutate(question, { otherUserId, isBlocked: true }),
  };
}
