import { z } from 'zod';
import { createTextSchema, idSchema } from './schemas.js';

export const MAX_GROUP_DEPTH = 5;
export const MAX_GROUP_MEMBER_COUNT = 1000;

const groupDetailsSchema = z.object({
  name: createTextSchema({ maxLength: 50, requiredMessage: 'Enter a name for the group.' }),
  description: createTextSchema({ maxLength: 300, isMultiline: true }),
});

export const groupIdSchema = z.object({ groupId: idSchema });

export const groupMemberSchema = groupIdSchema.extend({ memberId: idSchema });

/** The phone chooses `groupId`, so that a repeated request makes one group. A UUID cannot be a direct conversation's id. */
export const createGroupSchema = groupDetailsSchema.extend({
  groupId: z.uuid(),
  placeId: idSchema,
  parentId: idSchema.nullable(),
  privacy: z.enum(['public', 'private']),
});

export const updateGroupSchema = groupDetailsSchema.extend(groupIdSchema.shape);
