import { retry } from 'es-toolkit/function/retry';

const EMULATOR_ABORT_MESSAGE = 'Transaction is invalid or closed.';
// As many as the SDK gives a transaction.
const MAX_RETRY_COUNT = 4;

/**
 * Awaits `operation()`, and repeats all of it if one of its transactions lost a collision during a read.
 * The SDK repeats such a transaction by itself, but only for production's error message.
 */
export function retryEmulatorAbort(operation) {
  return retry(operation, {
    retries: MAX_RETRY_COUNT,
    shouldRetry: ({ details }) => details === EMULATOR_ABORT_MESSAGE,
  });
}
