import { answerChatRequestSchema, HOUR_MS, messageIdSchema, otherUserSchema } from '@rambla/domain';
import { answerChatRequest } from './answerChatRequest.js';
import { deleteMessage } from './deleteMessages.js';
import { openConversation } from './openConversation.js';

export const actions = {
  openConversation: {
    callers: ['member'],
    schema: otherUserSchema,
    rateLimit: { maxCount: 60, windowMs: HOUR_MS },
    handler: openConversation,
  },
  answerChatRequest: { callers: ['member'], schema: answerChatRequestSchema, handler: answerChatRequest },
  deleteMessage: { callers: ['member'], schema: messageIdSchema, handler: deleteMessage },
};
