import { getAccountRef, getUserRef } from './references.js';
import { renameVisitor } from '../checkIns/visitors.js';
import { getDocuments } from '../core/documents.js';
import { writeDisplayGuest } from '../displays/guests.js';
import { renameTicketHolder } from '../events/syncEventTickets.js';
import { syncPlayer } from '../matching/players.js';
import { replacePhotos } from '../photos/attachments.js';

export async function updateProfile(context, { displayName, photoUrl, interests }) {
  const { db, userId } = context;
  const userRef = getUserRef(db, userId);

  const { previousName, gameEnabled } = await db.runTransaction(async (transaction) => {
    const [user, account] = await getDocuments(transaction, [userRef, getAccountRef(db, userId)]);
    await replacePhotos(context, transaction, { previousUrls: [user.photoUrl], nextUrls: [photoUrl] });
    transaction.update(userRef, { displayName, photoUrl, interests });
    writeDisplayGuest(context, transaction, { user: { displayName, photoUrl }, account });
    return { previousName: user.displayName, gameEnabled: account.gameEnabled };
  });

  if (gameEnabled) {
    await syncPlayer(context);
  }
  if (displayName !== previousName) {
    const user = { id: userId, displayName };
    await Promise.all([renameVisitor(db, user), renameTicketHolder(db, user)]);
  }
}
