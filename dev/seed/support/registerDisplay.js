import { DISPLAY_ID_PREFIX } from '@rambla/domain';
import { randomUUID } from 'node:crypto';

/** Returns a new unpaired display, as a caller of actions and rules, with the `pairCode` that it shows. */
export async function registerDisplay(server) {
  const displayId = DISPLAY_ID_PREFIX + randomUUID();
  const display = { id: displayId, claims: { displayId } };
  await server.runAction(display, 'renewPairCode', {});
  return { ...display, pairCode: (await server.db.doc(`displays/${displayId}`).get()).get('pairCode') };
}
