import { omit } from 'es-toolkit/object/omit';
import { randomUUID } from 'expo-crypto';
import { createPersistedStore, registerUserStore } from './stores.js';

/** The request id of each unfinished checkout. It outlives a lost reply and a restart, so that a purchase is charged once. */
export const useCheckoutStore = registerUserStore(createPersistedStore('checkouts', { requestIds: {} }));

/** Resolves to the request id of `checkoutKey`, once that is in storage. */
export async function getOrCreateRequestId(checkoutKey) {
  const { requestIds } = useCheckoutStore.getState();
  const requestId = requestIds[checkoutKey] ?? randomUUID();
  await useCheckoutStore.setState({ requestIds: { ...requestIds, [checkoutKey]: requestId } });
  return requestId;
}

export function clearRequestId(checkoutKey) {
  useCheckoutStore.setState(({ requestIds }) => ({ requestIds: omit(requestIds, [checkoutKey]) }));
}
