import { SECOND_MS } from '@rambla/domain';
import { setConnectionFault } from '../store/connectionStore.js';

const FIRST_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

/**
 * Calls `subscribe(observer)` and returns the function that unsubscribes. Firestore ends a listener on an
 * error, so any error but `forbidden` counts as a connection fault and subscribes again with backoff.
 */
export function subscribeWithRetry(subscribe, { onData, onError, onStale }) {
  const faultId = Symbol('listener');
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let retryTimer;
  let unsubscribe;

  function attachListener() {
    unsubscribe = subscribe({
      onStale,
      onData(data) {
        retryDelayMs = FIRST_RETRY_DELAY_MS;
        setConnectionFault(faultId, false);
        onData(data);
      },
      onError(error) {
        const isRetryable = error.code !== 'forbidden';
        setConnectionFault(faultId, isRetryable);
        onError?.(error);
        if (isRetryable) {
          retryTimer = setTimeout(attachListener, retryDelayMs);
          retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
        }
      },
    });
  }

  attachListener();
  return () => {
    clearTimeout(retryTimer);
    unsubscribe();
    setConnectionFault(faultId, false);
  };
}
