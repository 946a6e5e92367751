import { randomUUID } from 'node:crypto';

export function buildPaymentFields(expectedTotalCents, overrides) {
  return { requestId: randomUUID(), expectedTotalCents, paymentToken: 'approved', ...overrides };
}
