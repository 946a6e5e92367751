import { MINUTE_MS } from '@rambla/domain';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { MessageRow } from './MessageRow.js';
import { useNow } from '../../hooks/useNow.js';
import { formatDay } from '../../utils/formatTime.js';

// Starts at the newest message, follows new ones while it is near, and holds still when older ones load.
const CHAT_SCROLLING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

/** `messages` are oldest first. */
export function MessageList({ messages, isHost, onLoadOlder }) {
  const listRef = useRef(null);
  const now = useNow(MINUTE_MS);
  const getDayLabel = (message) => message && formatDay(message.sentAt ?? now, now);
  const lastMessage = messages.at(-1);
  const sendingMessageId = lastMessage.sentAt ? null : lastMessage.id;

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => listRef.current.scrollToEnd());
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (sendingMessageId) {
      listRef.current.scrollToEnd();
    }
  }, [sendingMessageId]);

  function renderMessage({ item: message, index }) {
    const dayLabel = getDayLabel(message);
    return (
      <MessageRow
        message={message}
        quotedMessage={message.replyToId && messages.find(({ id }) => id === message.replyToId)}
        dayLabel={dayLabel === getDayLabel(messages[index - 1]) ? null : dayLabel}
        isHost={isHost}
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={messages}
      keyExtractor={(message) => message.id}
      renderItem={renderMessage}
      maintainVisibleContentPosition={CHAT_SCROLLING}
      onStartReached={onLoadOlder}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
