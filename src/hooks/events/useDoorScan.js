import { SECOND_MS } from '@rambla/domain';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { scanTicket } from '../../services/tickets.service.js';
import { playErrorHaptic, playSuccessHaptic } from '../../utils/haptics.js';
import { useServiceMutation } from '../useServiceMutation.js';

// The camera reports a code on every frame. It is a new scan only after it has been out of view this long.
const SAME_SCAN_GAP_MS = 3 * SECOND_MS;

/**
 * Returns the door's `scan`, null or `{ result, ticket }`, and the functions that start one. Besides the server's
 * results, `result` is `checking` while a request is under way and `not_checked` if it failed.
 */
export function useDoorScan(eventId) {
  const lastSeenTimesRef = useRef(new Map());
  // A target keeps its scan id until it is answered, so that a retry after a lost reply is not "already used".
  const unansweredScanIdsRef = useRef(new Map());

  async function sendScan(backend, target) {
    const scanIds = unansweredScanIdsRef.current;
    const targetKey = JSON.stringify(target);
    scanIds.set(targetKey, scanIds.get(targetKey) ?? randomUUID());
    const reply = await scanTicket(backend, { eventId, scanId: scanIds.get(targetKey), target });
    scanIds.delete(targetKey);
    return reply;
  }
  const { mutate, reset, data, variables, error, isPending } = useServiceMutation(sendScan, {
    hasInlineError: true,
    invalidates: ['admissions', 'attendees'],
    onSettled(reply) {
      (reply?.result === 'admit' ? playSuccessHaptic : playErrorHaptic)();
    },
  });

  function handleCameraCode(code) {
    const lastSeenTimes = lastSeenTimesRef.current;
    const isSameScan = Date.now() - lastSeenTimes.get(code) < SAME_SCAN_GAP_MS;
    // A new code waits until the one before it is answered, so that no result is skipped.
    if (isSameScan || !isPending) {
      lastSeenTimes.set(code, Date.now());
    }
    if (!isSameScan && !isPending) {
      mutate({ code });
    }
  }

  const settledScan = error ? { result: 'not_checked', error } : data;
  return {
    scan: isPending ? { result: 'checking' } : (settledScan ?? null),
    scanTarget: mutate,
    handleCameraCode,
    retryScan: () => mutate(variables),
    clearScan: reset,
  };
}
