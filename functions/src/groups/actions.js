import {
  createGroupSchema,
  DAY_MS,
  groupIdSchema,
  groupMemberSchema,
  HOUR_MS,
  updateGroupSchema,
} from '@rambla/domain';
import { createGroup } from './createGroup.js';
import {
  approveMember,
  declineMember,
  handOverGroup,
  liftRemoval,
  removeMember,
  updateGroup,
} from './hostTools.js';
import { joinGroup } from './joinGroup.js';
import { leaveGroup } from './leaveGroup.js';

export const actions = {
  createGroup: {
    callers: ['member'],
    schema: createGroupSchema,
    rateLimit: { maxCount: 20, windowMs: DAY_MS },
    handler: createGroup,
  },
  joinGroup: {
    callers: ['member'],
    schema: groupIdSchema,
    rateLimit: { maxCount: 30, windowMs: HOUR_MS },
    handler: joinGroup,
  },
  leaveGroup: { callers: ['member'], schema: groupIdSchema, handler: leaveGroup },
  updateGroup: { callers: ['member'], schema: updateGroupSchema, handler: updateGroup },
  approveMember: { callers: ['member'], schema: groupMemberSchema, handler: approveMember },
  declineMember: { callers: ['member'], schema: groupMemberSchema, handler: declineMember },
  removeMember: { callers: ['member'], schema: groupMemberSchema, handler: removeMember },
  liftRemoval: { callers: ['member'], schema: groupMemberSchema, handler: liftRemoval },
  handOverGroup: { callers: ['member'], schema: groupMemberSchema, handler: handOverGroup },
};
