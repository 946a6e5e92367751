import { DomainError, HOUR_MS, placeIdSchema } from '@rambla/domain';
import { randomUUID } from 'node:crypto';
import { handleCallableRequest } from '../../functions/src/core/handleCallableRequest.js';
import { createAuthUser, createUser } from '../support/factories/account.js';
import { buildContext, db } from '../support/server.js';

jest.mock('firebase-functions/logger');

const NOW = new Date('2027-03-01T10:15:00Z');
const RATE_LIMIT = { maxCount: 1, windowMs: HOUR_MS };

function sendRequest({ user, isVerified = true, action, data, forwardedFor, now = NOW }) {
  const getCallerId = ({ userId }) => userId ?? 'anonymous';
  const actions = { probe: { callers: ['member'], schema: placeIdSchema, handler: getCallerId, ...action } };
  return handleCallableRequest(buildContext({ now }), actions, {
    auth: user && { uid: user.id, token: { email_verified: isVerified } },
    data: { action: 'probe', input: { placeId: 'lua' }, ...data },
    rawRequest: { headers: { 'x-forwarded-for': forwardedFor }, socket: {} },
  });
}

function expectRefusal(request, code) {
  return expect(request).rejects.toMatchObject({ details: { code } });
}

describe('callers', () => {
  test("the handler gets a member's id", async () => {
    const user = await createUser();

    expect(await sendRequest({ user })).toBe(user.id);
  });

  test('a member action refuses a signed-out caller', async () => {
    await expectRefusal(sendRequest({}), 'unauthenticated');
  });

  test('a member action refuses an unverified e-mail address', async () => {
    await expectRefusal(sendRequest({ user: await createUser(), isVerified: false }), 'email_not_verified');
  });

  test('a member action refuses a user without a profile', async () => {
    await expectRefusal(sendRequest({ user: await createAuthUser() }), 'profile_required');
  });

  test.each(['suspended', 'deleted'])('a %s account is refused', async (status) => {
    const user = await createUser();
    await db.doc(`users/${user.id}`).update({ status });

    await expectRefusal(sendRequest({ user, action: { callers: ['authenticated'] } }), 'account_inactive');
  });
});

describe('errors', () => {
  test.each(['missing', 'constructor', 7])('the action name %j is unknown', async (actionName) => {
    await expectRefusal(sendRequest({ data: { action: actionName } }), 'unknown_action');
  });

  test('invalid input is refused with the name of its field', async () => {
    const request = sendRequest({ action: { callers: ['public'] }, data: { input: { placeId: 'a/b' } } });

    await expect(request).rejects.toMatchObject({
      details: { code: 'invalid_input', values: { field: 'placeId' } },
    });
  });

  test('a refusal reaches the client with its values', async () => {
    const handler = () => Promise.reject(new DomainError('place_name_taken', { placeName: 'Lua' }));

    const request = sendRequest({ action: { callers: ['public'], handler } });

    await expect(request).rejects.toMatchObject({
      details: { code: 'place_name_taken', values: { placeName: 'Lua' } },
    });
  });

  test('the message of an unexpected error stays on the server', async () => {
    const handler = () => Promise.reject(new Error('secret'));

    const request = sendRequest({ action: { callers: ['public'], handler } });

    await expect(request).rejects.toMatchObject({ message: 'internal', details: { code: 'internal' } });
  });
});

describe('rate limits', () => {
  test('a request past the limit is told when to retry', async () => {
    const request = { user: await createUser(), action: { rateLimit: RATE_LIMIT } };
    await sendRequest(request);

    await expect(sendRequest(request)).rejects.toMatchObject({
      details: { code: 'rate_limited', values: { retryAfterSeconds: 2700 } },
    });
  });

  test('the count restarts in the next window', async () => {
    const request = { user: await createUser(), action: { rateLimit: RATE_LIMIT } };
    await sendRequest(request);

    expect(await sendRequest({ ...request, now: new Date('2027-03-01T11:00:00Z') })).toBe(request.user.id);
  });

  test('a public action counts by the address that the proxy appended', async () => {
    const action = { callers: ['public'], rateLimit: RATE_LIMIT };
    const peerAddress = randomUUID();
    await sendRequest({ action, forwardedFor: `first, ${peerAddress}` });

    await expectRefusal(sendRequest({ action, forwardedFor: `second, ${peerAddress}` }), 'rate_limited');
  });
});
