import { ChatPage } from '../../components/chat/ChatPage.js';
import { MessagesSkeleton } from '../../components/chat/MessagesSkeleton.js';
import { QueryScreen } from '../../components/ui/QueryScreen.js';
import { useConversation } from '../../hooks/chat/useConversations.js';
import { useMessages } from '../../hooks/chat/useMessages.js';

export function ChatScreen({ route }) {
  const { conversationId } = route.params;
  // This listener is denied as soon as the user is removed; that of the messages only at the next one.
  const conversationQuery = useConversation(conversationId);
  const messagesQuery = useMessages(conversationId);

  return (
    <QueryScreen
      query={conversationQuery}
      skeleton={<MessagesSkeleton />}
      forbiddenMessage="Only members can read this chat."
    >
      {(conversation) => (
        <ChatPage key={conversationId} conversation={conversation} messagesQuery={messagesQuery} />
      )}
    </QueryScreen>
  );
}
