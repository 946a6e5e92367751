import { MINUTE_MS } from '@rambla/domain';
import { ConversationRow } from './ConversationRow.js';
import { useChatState } from '../../hooks/chat/useChatState.js';
import { useNow } from '../../hooks/useNow.js';
import { QueryList } from '../ui/QueryList.js';
import { ListSkeleton } from '../ui/Skeleton.js';

export function ConversationList(listProps) {
  const { getUnreadCount, isMuted } = useChatState();
  const now = useNow(MINUTE_MS);

  return (
    <QueryList
      skeleton={<ListSkeleton />}
      renderItem={({ item }) => (
        <ConversationRow
          conversation={item}
          unreadCount={getUnreadCount(item)}
          isMuted={isMuted(item.id)}
          now={now}
        />
      )}
      {...listProps}
    />
  );
}
