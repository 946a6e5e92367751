import { CLAIM_CODE_LENGTH, DomainError, getPrizeId } from '@rambla/domain';
import { assertOwner } from '../core/assertOwner.js';
import { generateBase32Code } from '../core/crypto.js';
import { getDocument, getDocuments, getRequiredDocument, listDocuments } from '../core/documents.js';
import { processEachRecord } from '../core/jobs.js';
import { addMail } from '../mail/outbox.js';
import { addNotification } from '../notifications/addNotification.js';
import { replacePhotos } from '../photos/attachments.js';

// What chests and sweepstakes share. A `kind` supplies `name`, `collectionName`, `drawnStatus`,
// `getDrawTime(giveaway)`, `getInterimStatus(giveaway, now)` and `buildResult(context, winningEntry)`.

export function getGiveawayRef(db, kind, giveawayId) {
  return db.collection(kind.collectionName).doc(giveawayId);
}

export function getEntriesRef(db, kind, giveawayId) {
  return getGiveawayRef(db, kind, giveawayId).collection('entries');
}

/** Adds the caller's one entry if `isOpen(giveaway)`. Reading the giveaway in the transaction keeps entries out of a draw. */
export async function addEntry({ db, userId, now }, kind, { giveawayId, isOpen, fields }) {
  const entryRef = getEntriesRef(db, kind, giveawayId).doc(userId);

  await db.runTransaction(async (transaction) => {
    const [giveaway, entry] = await getDocuments(transaction, [
      getGiveawayRef(db, kind, giveawayId),
      entryRef,
    ]);
    if (!giveaway || giveaway.status === kind.drawnStatus || !isOpen(giveaway)) {
      throw new DomainError('giveaway_not_open');
    }
    if (giveaway.creatorId === userId) {
      throw new DomainError('own_giveaway');
    }
    if (entry) {
      throw new DomainError('already_entered');
    }
    transaction.create(entryRef, { ...fields, userId, createdAt: now });
  });
}

/** Returns the caller's giveaway, or null if it does not exist. It throws once an entry or the draw has fixed its terms. */
export async function loadChangeableGiveaway({ db, userId }, transaction, { kind, giveawayId }) {
  const giveaway = await getDocument(transaction, getGiveawayRef(db, kind, giveawayId));
  assertOwner(userId, giveaway?.creatorId ?? userId);
  const [entry] = await listDocuments(getEntriesRef(db, kind, giveawayId).limit(1), transaction);
  if (entry || giveaway?.status === kind.drawnStatus) {
    throw new DomainError('terms_fixed');
  }
  return giveaway;
}

export function deleteGiveaway(context, kind, giveawayId) {
  return context.db.runTransaction(async (transaction) => {
    const giveaway = await loadChangeableGiveaway(context, transaction, { kind, giveawayId });
    await replacePhotos(context, transaction, { previousUrls: [giveaway?.photoUrl], nextUrls: [] });
    transaction.delete(getGiveawayRef(context.db, kind, giveawayId));
  });
}

/** Draws a giveaway whose time has come, once. Before that time it only brings the status up to date. */
export async function drawGiveaway(context, kind, giveawayId) {
  const { db, now } = context;
  const giveawayRef = getGiveawayRef(db, kind, giveawayId);

  await db.runTransaction(async (transaction) => {
    const giveaway = await getRequiredDocument(transaction, giveawayRef);
    if (giveaway.status === kind.drawnStatus) {
      return;
    }
    if (now < kind.getDrawTime(giveaway)) {
      transaction.update(giveawayRef, {
        status: kind.getInterimStatus(giveaway, now),
        dueAt: kind.getDrawTime(giveaway),
      });
      return;
    }
    const entry = await pickEntry(context, transaction, getEntriesRef(db, kind, giveawayId));
    transaction.update(giveawayRef, {
      status: kind.drawnStatus,
      dueAt: null,
      drawnAt: now,
      ...(await kind.buildResult(context, entry)),
    });
    if (entry) {
      awardPrize(context, transaction, { kind, giveaway, winnerId: entry.userId });
    }
  });
}

export function drawDueGiveaways(context, kind) {
  const dueQuery = context.db.collection(kind.collectionName).where('dueAt', '<=', context.now);
  const drawDueGiveaway = (_context, { id }) => drawGiveaway(context, kind, id);
  return processEachRecord(context, dueQuery, drawDueGiveaway);
}

async function pickEntry({ randomInt }, transaction, entriesRef) {
  const entryCount = (await transaction.get(entriesRef.count())).data().count;
  if (entryCount === 0) {
    return null;
  }
  const [entry] = await listDocuments(entriesRef.offset(randomInt(entryCount)).limit(1), transaction);
  return entry;
}

function awardPrize(context, transaction, { kind, giveaway: { id, placeId, prize, sponsor }, winnerId }) {
  const { db, now } = context;
  transaction.create(db.collection('prizes').doc(getPrizeId(kind.name, id)), {
    kind: kind.name,
    giveawayId: id,
    winnerId,
    placeId,
    prize,
    sponsor,
    claimCode: generateBase32Code(CLAIM_CODE_LENGTH),
    wonAt: now,
    redeemedAt: null,
  });
  addNotification(context, transaction, { recipientId: winnerId, type: 'prize_won', values: { prize } });
  addMail(context, transaction, {
    recipientId: winnerId,
    subject: `You won: ${prize}`,
    paragraphs: [`Show ${sponsor} your claim code. It is in Rambla, under Wallet.`],
  });
}
