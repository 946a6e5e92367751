import { z } from 'zod';
import { createPhotoUrlsSchema } from './photos.js';
import { createTextSchema, idSchema } from './schemas.js';

export const MAX_POST_LENGTH = 1000;
export const MAX_POST_PHOTO_COUNT = 4;

export const postIdSchema = z.object({ postId: idSchema });

/** The phone chooses `postId`, so that a repeated request makes one post. */
export const createPostSchema = postIdSchema
  .extend({
    placeId: idSchema,
    text: createTextSchema({ maxLength: MAX_POST_LENGTH, isMultiline: true }),
    photoUrls: createPhotoUrlsSchema(MAX_POST_PHOTO_COUNT),
  })
  .refine(({ text, photoUrls }) => text !== '' || photoUrls.length > 0, {
    path: ['text'],
    error: 'Write something or add a photo.',
  });

export const setPostLikeSchema = postIdSchema.extend({ isLiked: z.boolean() });
