import { DomainError } from '@rambla/domain';
import { getReportRef } from './references.js';
import { REPORT_TARGETS } from './reportTargets.js';
import { setSuspension } from './setSuspension.js';
import { getDocument, getRequiredDocument } from '../core/documents.js';
import { addNotification } from '../notifications/addNotification.js';
import { getPostRef } from '../timeline/references.js';

/**
 * `dismiss` keeps the content and restores a hidden post, `remove` erases it, and `suspend` also suspends its
 * author. The report is closed last, so that an interrupted decision stays in the queue.
 */
export async function resolveReport(context, { reportId, decision }) {
  const { db, userId } = context;
  const reportRef = getReportRef(db, reportId);
  const { targetType, targetId, authorId, status } = await getRequiredDocument(db, reportRef);
  if (authorId === userId) {
    throw new DomainError('forbidden');
  }
  if (status !== 'open') {
    throw new DomainError('state_changed');
  }

  const { eraseContent } = REPORT_TARGETS[targetType];
  const isErased = decision !== 'dismiss' && eraseContent !== undefined;
  if (decision === 'suspend') {
    await setSuspension(context, { otherUserId: authorId, isSuspended: true });
  }
  if (isErased) {
    await eraseContent(context, targetId);
  }

  await db.runTransaction(async (transaction) => {
    const post = targetType === 'post' && (await getDocument(transaction, getPostRef(db, targetId)));
    if (post) {
      transaction.update(getPostRef(db, targetId), { hidden: false });
    }
    if (isErased) {
      addNotification(context, transaction, {
        recipientId: authorId,
        type: 'content_removed',
        values: { targetType },
      });
    }
    transaction.update(reportRef, {
      status: 'resolved',
      decision,
      resolvedBy: userId,
      ...(targetType !== 'post' && { reporterIds: [] }),
      openCount: 0,
      reasons: [],
      text: '',
      photoUrls: [],
    });
  });
}
