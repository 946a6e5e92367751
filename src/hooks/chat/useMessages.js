import { deleteMessage, getMessage, watchMessages } from '../../services/chat.service.js';
import { useOutboxStore } from '../../store/outboxStore.js';
import { useWithoutBlocked } from '../moderation/useBlocks.js';
import { useLiveList } from '../useLiveQuery.js';
import { useServiceMutation } from '../useServiceMutation.js';
import { useServiceQuery } from '../useServiceQuery.js';

const MESSAGE_PAGE_SIZE = 30;

/** A conversation's messages, oldest first, followed by those still in the outbox. `loadMore` adds older ones. */
export function useMessages(conversationId) {
  const liveQuery = useLiveList(
    'messages',
    watchMessages,
    { conversationId },
    { pageSize: MESSAGE_PAGE_SIZE },
  );
  const query = useWithoutBlocked(liveQuery, (message) => message.senderId);
  const outboxMessages = useOutboxStore((state) => state.messages);

  if (!query.data) {
    return query;
  }
  const listedIds = new Set(query.data.map(({ id }) => id));
  const unlistedMessages = outboxMessages.filter(
    (message) => message.conversationId === conversationId && !listedIds.has(message.id),
  );
  return { ...query, data: [...query.data].reverse().concat(unlistedMessages) };
}

/** Returns the message that a reply quotes: `loadedMessage` if it is on a loaded page, else by one read. */
export function useQuotedMessage(messageId, loadedMessage) {
  const { data } = useServiceQuery('message', getMessage, { messageId }, { enabled: !loadedMessage });
  return loadedMessage ?? data;
}

export function useDeleteMessage() {
  return useServiceMutation(deleteMessage);
}
