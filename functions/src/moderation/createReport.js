import { DomainError, REPORT_COUNT_TO_HIDE_POST } from '@rambla/domain';
import { union } from 'es-toolkit/array/union';
import { getReportId, getReportRef } from './references.js';
import { REPORT_TARGETS } from './reportTargets.js';
import { listReviewerIds } from './reviewers.js';
import { getDocument } from '../core/documents.js';
import { addNotification } from '../notifications/addNotification.js';
import { getPostRef } from '../timeline/references.js';

// A user counts once among `reporterIds`. A review clears them, except for a post, which they could hide again.
const NO_REPORTS = { reporterIds: [], openCount: 0, reasons: [] };

export async function createReport(context, { targetType, targetId, reason }) {
  const { db, userId, now } = context;
  const reportRef = getReportRef(db, getReportId({ targetType, targetId }));

  await db.runTransaction(async (transaction) => {
    const report = (await getDocument(transaction, reportRef)) ?? NO_REPORTS;
    const content = await REPORT_TARGETS[targetType].loadContent(context, transaction, targetId);
    if (content.authorId === userId) {
      throw new DomainError('forbidden');
    }
    if (report.reporterIds.includes(userId)) {
      return;
    }

    const openCount = report.openCount + 1;
    if (targetType === 'post' && !content.hidden && openCount >= REPORT_COUNT_TO_HIDE_POST) {
      await hidePost(context, transaction, content);
    }
    transaction.set(reportRef, {
      targetType,
      targetId,
      authorId: content.authorId,
      text: content.text,
      photoUrls: content.photoUrls,
      reporterIds: [...report.reporterIds, userId],
      reasons: union(report.reasons, [reason]),
      openCount,
      status: 'open',
      reportedAt: now,
    });
  });
}

async function hidePost(context, transaction, post) {
  const reviewerIds = await listReviewerIds(context.db, transaction, post);
  transaction.update(getPostRef(context.db, post.id), { hidden: true });
  for (const recipientId of reviewerIds) {
    addNotification(context, transaction, {
      recipientId,
      type: 'post_needs_review',
      values: { placeId: post.placeId },
    });
  }
}
