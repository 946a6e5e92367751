import { randomUUID } from 'node:crypto';

/**
 * Declares the tests that every payment gateway must pass. For a real provider, pass its adapter in sandbox mode,
 * functions that create a payment token that the sandbox approves or declines, and one that counts its charges.
 */
export function describeGatewayContract({ gateway, createApprovedToken, createDeclinedToken, countCharges }) {
  const buildAmount = (amountCents) => ({
    amountCents,
    currency: 'EUR',
    payees: [{ role: 'seller', userId: 'seller', amountCents }],
  });
  let idempotencyKey;

  beforeEach(() => {
    idempotencyKey = `buyer_${randomUUID()}`;
  });

  const createCharge = async (createToken) =>
    gateway.createCharge({ idempotencyKey, paymentToken: await createToken(), ...buildAmount(1000) });
  const createRefund = (amountCents, refundKey = randomUUID()) =>
    gateway.createRefund({
      idempotencyKey: refundKey,
      chargeKey: idempotencyKey,
      ...buildAmount(amountCents),
    });

  test('an approved charge succeeds', async () => {
    expect(await createCharge(createApprovedToken)).toMatchObject({ status: 'succeeded' });
  });

  test('a decline is a result, not an error', async () => {
    expect(await createCharge(createDeclinedToken)).toMatchObject({ status: 'declined' });
  });

  test('getCharge finds a charge by its idempotency key', async () => {
    await createCharge(createApprovedToken);

    expect(await gateway.getCharge({ idempotencyKey })).toMatchObject({ status: 'succeeded' });
  });

  test('getCharge gives null for an unknown key', async () => {
    expect(await gateway.getCharge({ idempotencyKey })).toBeNull();
  });

  test('a repeated charge collects its amount once', async () => {
    const paymentToken = await createApprovedToken();
    const initialCount = await countCharges();
    await createCharge(() => paymentToken);
    await createCharge(() => paymentToken);

    expect((await countCharges()) - initialCount).toBe(1);
  });

  test('a repeated refund returns its amount once', async () => {
    const refundKey = randomUUID();
    await createCharge(createApprovedToken);
    await createRefund(600, refundKey);
    await createRefund(600, refundKey);

    await expect(createRefund(400)).resolves.toBeUndefined();
  });

  test('refunds cannot exceed the charge', async () => {
    await createCharge(createApprovedToken);
    await createRefund(600);

    await expect(createRefund(401)).rejects.toThrow();
  });
}
