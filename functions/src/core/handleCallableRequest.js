import { DomainError } from '@rambla/domain';
import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { executeAction } from './executeAction.js';

const STATUS_BY_ERROR_CODE = {
  invalid_input: 'invalid-argument',
  unknown_action: 'invalid-argument',
  unauthenticated: 'unauthenticated',
  forbidden: 'permission-denied',
  not_found: 'not-found',
  rate_limited: 'resource-exhausted',
};

/** Runs the entry of `actions` that `data.action` names on `data.input`. Every error gets a code in `details`. */
export async function handleCallableRequest(context, actions, { auth, data, rawRequest }) {
  const actionName = data?.action;
  try {
    if (typeof actionName !== 'string' || !Object.hasOwn(actions, actionName)) {
      throw new DomainError('unknown_action');
    }
    const ipAddress = getClientIpAddress(rawRequest);
    return await executeAction(context, actions[actionName], { auth, ipAddress, input: data.input });
  } catch (error) {
    throw convertToHttpsError(error, actionName);
  }
}

/** Google's front end appends the peer address to X-Forwarded-For; earlier entries are client input. */
function getClientIpAddress({ headers, socket }) {
  return headers['x-forwarded-for']?.split(',').at(-1).trim() ?? socket.remoteAddress;
}

function convertToHttpsError(error, actionName) {
  if (error instanceof DomainError) {
    const { code, values } = error;
    return new HttpsError(STATUS_BY_ERROR_CODE[code] ?? 'failed-precondition', code, { code, values });
  }
  logger.error(`Action ${actionName} failed`, error);
  return new HttpsError('internal', 'internal', { code: 'internal', values: {} });
}
