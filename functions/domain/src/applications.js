import { z } from 'zod';
import { createTextSchema, idSchema } from './schemas.js';

const messageSchema = createTextSchema({
  maxLength: 500,
  isMultiline: true,
  requiredMessage: 'Write a few words about yourself.',
});

export const applyForRoleSchema = z.discriminatedUnion('role', [
  z.object({ role: z.literal('courier'), placeId: z.null(), message: messageSchema }),
  z.object({ role: z.literal('operator'), placeId: idSchema, message: messageSchema }),
]);

export const decideApplicationSchema = z.object({ applicationId: idSchema, isApproved: z.boolean() });
