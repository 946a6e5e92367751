import { useCallback, useEffect } from 'react';
import { sendMessage } from '../../services/chat.service.js';
import { removeOutboxMessage, setOutboxFailure, useOutboxStore } from '../../store/outboxStore.js';
import { usePlatform } from '../usePlatform.js';

/** Returns the function that sends a message of the outbox. Without a connection it waits; a refusal marks it failed. */
export function useDeliverMessage() {
  const { backend } = usePlatform();

  return useCallback(
    async (message) => {
      setOutboxFailure(message.id, false);
      try {
        await sendMessage(backend, message);
        removeOutboxMessage(message.id);
      } catch {
        setOutboxFailure(message.id, true);
      }
    },
    [backend],
  );
}

/** Sends the messages that an earlier launch left unacknowledged. Mounted once for a member. */
export function useOutboxRecovery() {
  const deliverMessage = useDeliverMessage();

  useEffect(() => {
    const { messages } = useOutboxStore.getState();
    messages.filter(({ hasFailed }) => !hasFailed).forEach(deliverMessage);
  }, [deliverMessage]);
}
