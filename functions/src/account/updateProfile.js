import { getUserRef } from './references.js';
import { renameVisitor } from '../checkIns/visitors.js';
import { getRequiredDocument } from '../core/documents.js';
import { renameTicketHolder } from '../events/syncEventTickets.js';
import { syncPlayer } from '../matching/players.js';
import { replacePhotos } from '../photos/attachments.js';

export async function updateProfile(context, { displayName, photoUrl, interests }) {
  const { db, userId } = context;
  const userRef = getUserRef(db, userId);

  const previousName = await db.runTransaction(async (transaction) => {
    const user = await getRequiredDocument(transaction, userRef);
    await replacePhotos(context, transaction, { previousUrls: [user.photoUrl], nextUrls: [photoUrl] });
    transaction.update(userRef, { displayName, photoUrl, interests });
    return user.displayName;
  });

  await syncPlayer(context);
  if (displayName !== previousName) {
    const user = { id: userId, displayName };
    await Promise.all([renameVisitor(db, user), renameTicketHolder(db, user)]);
  }
}
