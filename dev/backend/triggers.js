import { MINUTE_MS } from '@rambla/domain';
import waitFor from 'p-wait-for';
import { LOOPBACK_HOST, PORTS } from '../settings.js';

/** Awaits `operation()` while the emulator's hub holds back Firestore triggers. */
export async function runWithoutTriggers(operation) {
  const callHub = (command) =>
    fetch(`http://${LOOPBACK_HOST}:${PORTS.hub}/functions/${command}`, { method: 'PUT' });
  await callHub('disableBackgroundTriggers');
  try {
    return await operation();
  } finally {
    await callHub('enableBackgroundTriggers');
  }
}

export function waitForMessageTrigger({ db }, messageId) {
  return waitFor(async () => (await db.doc(`processedMessages/${messageId}`).get()).exists, {
    timeout: MINUTE_MS,
  });
}
