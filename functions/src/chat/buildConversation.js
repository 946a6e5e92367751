/**
 * Returns the fields of a conversation without messages.
 *
 * - `memberIds` can read it. `participantIds` are the two users of a direct one.
 * - `state` is open, requested (one message, with the id `request.messageId`) or closed.
 * - `activeAt` of a direct one is absent until the first message or a match, which keeps it out of the chat lists.
 */
export function buildConversation({ kind, participantIds = [] }) {
  return {
    kind,
    participantIds,
    memberIds: participantIds,
    state: 'open',
    request: null,
    isMatch: false,
    messageCount: 0,
    lastMessage: null,
  };
}

export function buildGroupConversation(now) {
  return { ...buildConversation({ kind: 'group' }), activeAt: now };
}
