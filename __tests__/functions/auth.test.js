import { listMails } from '../../dev/backend/mailbox.js';
import { createUser, generateEmail } from '../support/factories/account.js';
import { getIncorrectCode, readSignInCode } from '../support/mail.js';
import { countOutcomes, listRecords, runAction, server } from '../support/server.js';
import { getTimeInHours } from '../support/time.js';

jest.mock('firebase-functions/logger');

async function requestCode(email) {
  await runAction(null, 'requestSignInCode', { email });
  return readSignInCode(email);
}

function verifyCode(email, code, contextOverrides) {
  return runAction(null, 'verifySignInCode', { email, code }, contextOverrides);
}

async function submitIncorrectCodes(email, correctCode, attemptCount) {
  for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex += 1) {
    await expect(verifyCode(email, getIncorrectCode(correctCode))).rejects.toMatchObject({
      code: 'sign_in_code_incorrect',
    });
  }
}

function getTokenUserId({ customToken }) {
  return JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url')).uid;
}

test('a correct code creates a verified account for a new address', async () => {
  const email = generateEmail();

  const result = await verifyCode(email, await requestCode(email));

  expect(await server.auth.getUser(getTokenUserId(result))).toMatchObject({ email, emailVerified: true });
});

test('an address typed with capitals and spaces signs in to the existing account', async () => {
  const user = await createUser();
  const typedEmail = ` ${user.email.toUpperCase()} `;

  await runAction(null, 'requestSignInCode', { email: typedEmail });
  const result = await verifyCode(typedEmail, await readSignInCode(user.email));

  expect(getTokenUserId(result)).toBe(user.id);
});

test('an unverified account with the address is replaced, not joined', async () => {
  const email = generateEmail();
  const unverifiedUser = await server.auth.createUser({ email, password: 'not-the-owner' });

  const result = await verifyCode(email, await requestCode(email));

  expect(getTokenUserId(result)).not.toBe(unverifiedUser.uid);
});

test('a code works once', async () => {
  const email = generateEmail();
  const code = await requestCode(email);
  await verifyCode(email, code);

  await expect(verifyCode(email, code)).rejects.toMatchObject({ code: 'sign_in_code_expired' });
});

test('a code expires after 10 minutes', async () => {
  const email = generateEmail();
  const code = await requestCode(email);

  const verification = verifyCode(email, code, { now: getTimeInHours(10 / 60) });

  await expect(verification).rejects.toMatchObject({ code: 'sign_in_code_expired' });
});

test('the correct code is accepted on the fifth attempt', async () => {
  const email = generateEmail();
  const code = await requestCode(email);
  await submitIncorrectCodes(email, code, 4);

  await expect(verifyCode(email, code)).resolves.toHaveProperty('customToken');
});

test('a sixth attempt finds the code locked, even with the correct code', async () => {
  const email = generateEmail();
  const code = await requestCode(email);
  await submitIncorrectCodes(email, code, 5);

  await expect(verifyCode(email, code)).rejects.toMatchObject({ code: 'sign_in_code_locked' });
});

test('six wrong codes that arrive at once lock the code', async () => {
  const email = generateEmail();
  const incorrectCode = getIncorrectCode(await requestCode(email));

  const outcomes = await countOutcomes(Array.from({ length: 6 }, () => verifyCode(email, incorrectCode)));

  expect(outcomes).toEqual({ sign_in_code_incorrect: 5, sign_in_code_locked: 1 });
});

test('neither the code nor the address is stored in clear text', async () => {
  const email = generateEmail();
  const code = await requestCode(email);

  const storedValues = (await listRecords('signInCodes')).flatMap(Object.values);

  expect(storedValues).not.toContain(code);
  expect(storedValues).not.toContain(email);
});

test('an address gets at most five mails an hour', async () => {
  const email = generateEmail();
  const now = new Date();
  for (let requestIndex = 0; requestIndex < 5; requestIndex += 1) {
    await runAction(null, 'requestSignInCode', { email }, { now });
  }

  await expect(runAction(null, 'requestSignInCode', { email }, { now })).rejects.toMatchObject({
    code: 'rate_limited',
  });
  expect(await listMails(email)).toHaveLength(5);
});

test('a failed SMTP delivery is reported to the caller', async () => {
  const mailer = { sendMail: () => Promise.reject(new Error('ECONNREFUSED')) };

  const request = runAction(null, 'requestSignInCode', { email: generateEmail() }, { mailer });

  await expect(request).rejects.toMatchObject({ code: 'mail_unavailable' });
});
