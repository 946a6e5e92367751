import {
  applyForRoleSchema,
  createProfileSchema,
  DAY_MS,
  decideApplicationSchema,
  emptySchema,
  HOUR_MS,
  updateProfileSchema,
} from '@rambla/domain';
import { applyForRole, decideApplication } from './applications.js';
import { createProfile } from './createProfile.js';
import { deleteAccount } from './deleteAccount.js';
import { listDeletionBlockers } from './deletionBlockers.js';
import { updateProfile } from './updateProfile.js';

export const actions = {
  createProfile: { callers: ['authenticated'], schema: createProfileSchema, handler: createProfile },
  updateProfile: {
    callers: ['member'],
    schema: updateProfileSchema,
    rateLimit: { maxCount: 30, windowMs: HOUR_MS },
    handler: updateProfile,
  },
  listDeletionBlockers: {
    callers: ['member', 'suspended'],
    schema: emptySchema,
    handler: listDeletionBlockers,
  },
  deleteAccount: { callers: ['authenticated', 'suspended'], schema: emptySchema, handler: deleteAccount },
  applyForRole: {
    callers: ['member'],
    schema: applyForRoleSchema,
    rateLimit: { maxCount: 10, windowMs: DAY_MS },
    handler: applyForRole,
  },
  decideApplication: {
    callers: ['member'],
    role: 'admin',
    schema: decideApplicationSchema,
    handler: decideApplication,
  },
};
