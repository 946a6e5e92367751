import { createPostSchema, HOUR_MS, postIdSchema, setPostLikeSchema } from '@rambla/domain';
import { createPost, deletePost, setPostLike } from './posts.js';

export const actions = {
  createPost: {
    callers: ['member'],
    schema: createPostSchema,
    rateLimit: { maxCount: 30, windowMs: HOUR_MS },
    handler: createPost,
  },
  deletePost: { callers: ['member'], schema: postIdSchema, handler: deletePost },
  setPostLike: { callers: ['member'], schema: setPostLikeSchema, handler: setPostLike },
};
