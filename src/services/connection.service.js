import { disableNetwork, enableNetwork } from 'firebase/firestore';

/** Reconnects now. On a phone the SDK gets no network events, and would wait for a backoff of up to a minute. */
export async function reconnectDatabase({ db }) {
  await disableNetwork(db);
  await enableNetwork(db);
}
