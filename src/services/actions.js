import { DomainError, SECOND_MS } from '@rambla/domain';
import { httpsCallable } from 'firebase/functions';

const ACTION_TIMEOUT_MS = 45 * SECOND_MS;

/** Defines the service function `(backend, input)` of a server action. It rejects with a DomainError. */
export function defineAction(callableName, action) {
  return async function callAction({ functions }, input = {}) {
    try {
      const { data } = await httpsCallable(functions, callableName, { timeout: ACTION_TIMEOUT_MS })({
        action,
        input,
      });
      return data;
    } catch ({ details }) {
      // Every error that the server sends has `details`; without them there was no reply.
      throw details?.code
        ? new DomainError(details.code, details.values)
        : new DomainError('server_unreachable');
    }
  };
}
