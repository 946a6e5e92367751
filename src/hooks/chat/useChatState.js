import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { setMuted, setReadCount, watchChatState } from '../../services/chat.service.js';
import { useUserId } from '../auth/useSession.js';
import { useLiveQuery } from '../useLiveQuery.js';
import { useServiceMutation } from '../useServiceMutation.js';

/** Returns `getUnreadCount(conversation)` and `isMuted(conversationId)` for the user. */
export function useChatState() {
  const userId = useUserId();
  const { data: chatState } = useLiveQuery('chatState', watchChatState, { userId });

  return {
    isMuted: (conversationId) => chatState?.mutes?.[conversationId] === true,
    getUnreadCount({ id, messageCount }) {
      return chatState === undefined ? 0 : Math.max(0, messageCount - (chatState?.readCounts?.[id] ?? 0));
    },
  };
}

/** Returns the menu action that mutes or unmutes a conversation. */
export function useMuteAction(conversationId) {
  const userId = useUserId();
  const isMuted = useChatState().isMuted(conversationId);
  const { mutate } = useServiceMutation(setMuted);

  return {
    icon: isMuted ? 'notifications-outline' : 'notifications-off-outline',
    label: isMuted ? 'Unmute' : 'Mute',
    onPress: () => mutate({ userId, conversationId, isMuted: !isMuted }),
  };
}

/** Marks `conversation` as read while its screen has focus and the app is in the foreground. */
export function useMarkAsRead(conversation) {
  const { id: conversationId, messageCount } = conversation;
  const userId = useUserId();
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isVisible = useIsFocused() && isInForeground;
  const hasUnread = useChatState().getUnreadCount(conversation) > 0;
  const { mutate } = useServiceMutation(setReadCount);

  useEffect(() => {
    if (isVisible && hasUnread) {
      mutate({ userId, conversationId, readCount: messageCount });
    }
  }, [conversationId, hasUnread, isVisible, messageCount, mutate, userId]);
}
