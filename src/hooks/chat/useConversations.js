import { getOtherParticipantId } from '@rambla/domain';
import { useNavigation } from '@react-navigation/native';
import { sumBy } from 'es-toolkit/math/sumBy';
import {
  answerChatRequest,
  openConversation,
  watchChatRequests,
  watchConversation,
  watchConversations,
} from '../../services/chat.service.js';
import { useUserId } from '../auth/useSession.js';
import { useWithoutBlocked } from '../moderation/useBlocks.js';
import { useLiveList, useLiveQuery } from '../useLiveQuery.js';
import { useServiceMutation } from '../useServiceMutation.js';
import { useChatState } from './useChatState.js';

function useConversationList(queryName, watchList) {
  const userId = useUserId();
  return useWithoutBlocked(useLiveList(queryName, watchList, { userId }), (conversation) =>
    getOtherParticipantId(conversation, userId),
  );
}

/** The user's conversations, latest first, without the requests that they have yet to answer. */
export function useConversations() {
  const userId = useUserId();
  const query = useConversationList('conversations', watchConversations);
  return { ...query, data: query.data?.filter(({ request }) => request?.recipientId !== userId) };
}

export function useChatRequests() {
  return useConversationList('chatRequests', watchChatRequests);
}

export function useConversation(conversationId) {
  return useLiveQuery('conversation', watchConversation, { conversationId });
}

/** The number of requests, plus the unread messages of the latest conversations that are not muted. */
export function useUnreadMessageCount() {
  const { data: conversations = [] } = useConversations();
  const { data: requests = [] } = useChatRequests();
  const { getUnreadCount, isMuted } = useChatState();
  const unmutedConversations = conversations.filter(({ id }) => !isMuted(id));
  return requests.length + sumBy(unmutedConversations, getUnreadCount);
}

/** Returns `openChat(otherUserId)`, which goes to the direct conversation, and the state of its request. */
export function useOpenChat({ hasInlineError } = {}) {
  const navigation = useNavigation();
  const { mutate, isPending, error } = useServiceMutation(openConversation, { hasInlineError });
  const openChat = (otherUserId) =>
    mutate(
      { otherUserId },
      { onSuccess: ({ conversationId }) => navigation.push('Chat', { conversationId }) },
    );
  return { openChat, isPending, error };
}

export function useAnswerChatRequest() {
  return useServiceMutation(answerChatRequest);
}
