const EMULATOR_ABORT_MESSAGE = 'Transaction is invalid or closed.';

/**
 * Awaits `operation()`, and runs it again if its transaction lost a collision during a read.
 * The SDK retries that by itself only for production's error message.
 */
export function retryEmulatorAbort(operation) {
  return operation().catch((error) =>
    error.details === EMULATOR_ABORT_MESSAGE ? retryEmulatorAbort(operation) : Promise.reject(error),
  );
}
