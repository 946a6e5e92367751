import {
  addMilliseconds,
  DAY_MS,
  DISPLAY_ID_PREFIX,
  DomainError,
  MINUTE_MS,
  PAIR_CODE_LENGTH,
} from '@rambla/domain';
import { randomUUID } from 'node:crypto';
import { eraseAd } from './ads.js';
import { getDisplayRef, getOperatedDisplay, getOperatedPlace } from './operators.js';
import { generateDigitCode } from '../core/crypto.js';
import { forEachDocument, getDocument, listDocuments } from '../core/documents.js';

const PAIR_CODE_TTL_MS = 10 * MINUTE_MS;
const HEARTBEAT_TTL_MS = 90 * DAY_MS;

function getPairCodeQuery(db, pairCode) {
  return db.collection('displays').where('pairCode', '==', pairCode).limit(1);
}

/** Gives a new device its token. It reads only its own document until an operator pairs it. */
export async function registerDisplay({ auth }) {
  const displayId = DISPLAY_ID_PREFIX + randomUUID();
  return { customToken: await auth.createCustomToken(displayId, { displayId }) };
}

/** Gives the calling display a new pair code, unless it is paired. A TTL policy on `expiresAt` deletes abandoned ones. */
export async function renewPairCode({ db, displayId, now }) {
  const displayRef = getDisplayRef(db, displayId);

  await db.runTransaction(async (transaction) => {
    const display = await getDocument(transaction, displayRef);
    if (display?.paired) {
      return;
    }
    let pairCode;
    do {
      pairCode = generateDigitCode(PAIR_CODE_LENGTH);
    } while ((await listDocuments(getPairCodeQuery(db, pairCode), transaction)).length > 0);
    transaction.set(displayRef, {
      paired: false,
      placeId: null,
      pairCode,
      expiresAt: addMilliseconds(now, PAIR_CODE_TTL_MS),
    });
  });
  return { lifetimeMs: PAIR_CODE_TTL_MS };
}

export async function pairDisplay(context, { placeId, pairCode, name }) {
  const { db, userId, now } = context;
  const { name: placeName, timeZone } = await getOperatedPlace(context, placeId);

  return db.runTransaction(async (transaction) => {
    const [display] = await listDocuments(getPairCodeQuery(db, pairCode), transaction);
    if (!display || display.expiresAt <= now) {
      throw new DomainError('pair_code_invalid');
    }
    transaction.set(getDisplayRef(db, display.id), {
      paired: true,
      pairCode: null,
      operatorId: userId,
      name,
      placeId,
      placeName,
      timeZone,
    });
    return { displayId: display.id };
  });
}

export async function unpairDisplay(context, { displayId }) {
  await getOperatedDisplay(context, displayId);
  await eraseDisplay(context, displayId);
}

/** Deletes a display and its ads. The device then asks for a new pair code. The caller checks the permission. */
export async function eraseDisplay(context, displayId) {
  const { db } = context;
  await forEachDocument(db.collection('ads').where('displayId', '==', displayId), ({ id }) =>
    eraseAd(context, id),
  );
  await getDisplayRef(db, displayId).delete();
}

/** It has its own document, so that it does not wake the display's listeners. */
export async function recordHeartbeat({ db, displayId, now }) {
  await db
    .doc(`displayHeartbeats/${displayId}`)
    .set({ lastOnlineAt: now, expiresAt: addMilliseconds(now, HEARTBEAT_TTL_MS) });
}
