import { ConversationList } from '../../components/chat/ConversationList.js';
import { EmptyView } from '../../components/ui/EmptyView.js';
import { ScreenLayout } from '../../components/ui/ScreenLayout.js';
import { useChatRequests } from '../../hooks/chat/useConversations.js';

export function ChatRequestsScreen() {
  const requestsQuery = useChatRequests();

  return (
    <ScreenLayout title="Requests">
      <ConversationList
        query={requestsQuery}
        empty={
          <EmptyView
            icon="mail-open-outline"
            title="No requests"
            message="A first message from someone new waits here until you accept it."
          />
        }
      />
    </ScreenLayout>
  );
}
