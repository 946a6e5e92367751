import { z } from 'zod';
import { createTextSchema, idSchema } from './schemas.js';

const MAX_MESSAGE_LENGTH = 1000;

export const messageBodySchema = createTextSchema({ maxLength: MAX_MESSAGE_LENGTH, isMultiline: true });

export const messageIdSchema = z.object({ messageId: idSchema });

export const answerChatRequestSchema = z.object({ conversationId: idSchema, isAccepted: z.boolean() });

/** Two users have one direct conversation, whichever of them starts it. */
export function getDirectConversationId(firstUserId, secondUserId) {
  return [firstUserId, secondUserId].sort().join('_');
}

/** Returns the other user of a direct conversation, or null for a group's. */
export function getOtherParticipantId(conversation, userId) {
  return conversation.participantIds.find((participantId) => participantId !== userId) ?? null;
}
