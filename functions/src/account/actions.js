import { createProfileSchema, HOUR_MS, updateProfileSchema } from '@rambla/domain';
import { createProfile } from './createProfile.js';
import { updateProfile } from './updateProfile.js';

export const accountActions = {
  createProfile: { callers: ['authenticated'], schema: createProfileSchema, handler: createProfile },
  updateProfile: {
    callers: ['member'],
    schema: updateProfileSchema,
    rateLimit: { maxCount: 30, windowMs: HOUR_MS },
    handler: updateProfile,
  },
};
