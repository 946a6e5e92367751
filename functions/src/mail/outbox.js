import { addMilliseconds, DAY_MS, MINUTE_MS } from '@rambla/domain';
import { getUserRef } from '../account/references.js';
import { getDocument } from '../core/documents.js';
import { processDueRecords } from '../core/jobs.js';

const OUTBOX = { collectionName: 'mailOutbox', retryDelayMs: 5 * MINUTE_MS };
const UNSENT_MAIL_TTL_MS = 3 * DAY_MS;

/** Adds a mail to `writer`, so that it commits with its cause. `calendarFile` is the text of an .ics attachment. */
export function addMail({ db, now }, writer, { recipientId, subject, paragraphs, calendarFile = null }) {
  writer.create(db.collection(OUTBOX.collectionName).doc(), {
    recipientId,
    subject,
    text: paragraphs.join('\n\n'),
    calendarFile,
    dueAt: now,
    expiresAt: addMilliseconds(now, UNSENT_MAIL_TTL_MS),
  });
}

export function sendOutboxMail(context) {
  return processDueRecords(context, OUTBOX, deliverMail);
}

async function deliverMail({ db, auth, mailer }, { id, recipientId, subject, text, calendarFile }) {
  const settings = await getDocument(
    db,
    getUserRef(db, recipientId).collection('private').doc('notificationSettings'),
  );
  const { users } = await auth.getUsers([{ uid: recipientId }]);

  if (users.length > 0 && settings?.email !== false) {
    const attachments = calendarFile ? [{ filename: 'booking.ics', content: calendarFile }] : [];
    await mailer.sendMail({ to: users[0].email, subject, text, attachments });
  }
  await db.collection(OUTBOX.collectionName).doc(id).delete();
}
