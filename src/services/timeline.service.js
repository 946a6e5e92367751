import { and, collection, limit, or, orderBy, query, where } from 'firebase/firestore';
import { defineAction } from './actions.js';
import { watchDocuments } from './documents.js';

export const createPost = defineAction('social', 'createPost');
export const deletePost = defineAction('social', 'deletePost');
export const setPostLike = defineAction('social', 'setPostLike');

/** Watches a place's visible posts and the hidden ones of `userId`, newest first. */
export function watchPosts({ db }, { placeId, userId, rowLimit }, observer) {
  const posts = query(
    collection(db, 'timelinePosts'),
    and(where('placeId', '==', placeId), or(where('hidden', '==', false), where('authorId', '==', userId))),
    orderBy('createdAt', 'desc'),
    limit(rowLimit),
  );
  return watchDocuments(posts, observer);
}
