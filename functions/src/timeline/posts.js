import { FieldValue } from 'firebase-admin/firestore';
import { getPostRef } from './references.js';
import { getAccountRef } from '../account/references.js';
import { assertPresent } from '../checkIns/assertPresent.js';
import { assertOwner } from '../core/assertOwner.js';
import { getDocument, getDocuments, getRequiredDocument } from '../core/documents.js';
import { replacePhotos } from '../photos/attachments.js';

export async function createPost(context, { postId, placeId, text, photoUrls }) {
  const { db, userId, now } = context;
  const postRef = getPostRef(db, postId);

  await db.runTransaction(async (transaction) => {
    const [account, existingPost] = await getDocuments(transaction, [getAccountRef(db, userId), postRef]);
    assertPresent(account, placeId, now);
    if (existingPost) {
      assertOwner(userId, existingPost.authorId);
      return;
    }
    await replacePhotos(context, transaction, { previousUrls: [], nextUrls: photoUrls });
    transaction.create(postRef, {
      placeId,
      authorId: userId,
      text,
      photoUrls,
      likerIds: [],
      hidden: false,
      createdAt: now,
    });
  });
}

export async function deletePost(context, { postId }) {
  const post = await getRequiredDocument(context.db, getPostRef(context.db, postId));
  assertOwner(context.userId, post.authorId);
  await erasePost(context, postId);
}

export async function setPostLike({ db, userId }, { postId, isLiked }) {
  const postRef = getPostRef(db, postId);
  await getRequiredDocument(db, postRef);
  await postRef.update({
    likerIds: isLiked ? FieldValue.arrayUnion(userId) : FieldValue.arrayRemove(userId),
  });
}

/** Deletes a post and its photos, if it still exists. The caller checks the permission. */
export function erasePost(context, postId) {
  const postRef = getPostRef(context.db, postId);

  return context.db.runTransaction(async (transaction) => {
    const post = await getDocument(transaction, postRef);
    if (post) {
      await replacePhotos(context, transaction, { previousUrls: post.photoUrls, nextUrls: [] });
      transaction.delete(postRef);
    }
  });
}
