import { z } from 'zod';

/**
 * What every purchase adds to its own input. A repeated `requestId` is charged once. `expectedTotalCents` is the
 * total that the user saw. `paymentToken` comes from the payment sheet, and is null for a total of zero.
 */
export const paymentFields = {
  requestId: z.uuid(),
  expectedTotalCents: z.int().min(0),
  paymentToken: z.string().min(1).max(4096).nullable(),
};

export function getPaymentId(userId, requestId) {
  return `${userId}_${requestId}`;
}
