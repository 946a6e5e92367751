import { HOUR_MS, uploadPhotoSchema } from '@rambla/domain';
import { uploadPhoto } from './uploadPhoto.js';

export const actions = {
  uploadPhoto: {
    // Profile setup uploads a photo before the profile exists.
    callers: ['authenticated'],
    schema: uploadPhotoSchema,
    rateLimit: { maxCount: 100, windowMs: HOUR_MS },
    handler: uploadPhoto,
  },
};
