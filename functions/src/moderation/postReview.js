import { DomainError } from '@rambla/domain';
import { getReportId } from './references.js';
import { resolveReport } from './resolveReport.js';
import { getReviewStartTime } from './reviewers.js';
import { getRequiredDocument, listDocuments } from '../core/documents.js';
import { getPostRef } from '../timeline/references.js';

const QUEUE_LIMIT = 30;

/** Returns the oldest hidden posts at `placeId` that the caller can review. */
export async function listPostsToReview(context, { placeId }) {
  const startTime = await getReviewStartTime(context, placeId);
  if (!startTime) {
    return [];
  }
  const posts = await listDocuments(
    context.db
      .collection('timelinePosts')
      .where('placeId', '==', placeId)
      .where('hidden', '==', true)
      .where('createdAt', '>', startTime)
      .orderBy('createdAt')
      .limit(QUEUE_LIMIT),
  );
  return posts
    .filter(({ authorId }) => authorId !== context.userId)
    .map(({ id, authorId, text, photoUrls }) => ({ id, authorId, text, photoUrls }));
}

/** Restores a hidden post, with the decision `dismiss`, or removes it. */
export async function reviewPost(context, { postId, decision }) {
  const post = await getRequiredDocument(context.db, getPostRef(context.db, postId));
  const startTime = await getReviewStartTime(context, post.placeId);
  if (!startTime || startTime >= post.createdAt) {
    throw new DomainError('forbidden');
  }
  if (!post.hidden) {
    throw new DomainError('state_changed');
  }
  await resolveReport(context, { reportId: getReportId({ targetType: 'post', targetId: postId }), decision });
}
