import { createPersistedStore, registerUserStore } from './stores.js';

/** Messages that the server has not acknowledged. The SDK's own write queue does not survive a restart. */
export const useOutboxStore = registerUserStore(createPersistedStore('outbox', { messages: [] }));

function updateMessages(getNextMessages) {
  useOutboxStore.setState(({ messages }) => ({ messages: getNextMessages(messages) }));
}

export function addOutboxMessage(message) {
  updateMessages((messages) => [...messages, message]);
}

export function setOutboxFailure(messageId, hasFailed) {
  updateMessages((messages) =>
    messages.map((message) => (message.id === messageId ? { ...message, hasFailed } : message)),
  );
}

export function removeOutboxMessage(messageId) {
  updateMessages((messages) => messages.filter(({ id }) => id !== messageId));
}
