import {
  addMilliseconds,
  DomainError,
  HOUR_MS,
  MINUTE_MS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_TTL_MINUTES,
} from '@rambla/domain';
import * as logger from 'firebase-functions/logger';
import { getSignInCodeRef, hashSignInCode } from './signInCodes.js';
import { generateDigitCode } from '../core/crypto.js';
import { enforceRateLimit } from '../core/rateLimits.js';

const ADDRESS_RATE_LIMIT = { maxCount: 5, windowMs: HOUR_MS };

/** Mails a code that replaces any earlier one. No account is looked up, so the reply cannot reveal one. */
export async function requestSignInCode(context, { email }) {
  await enforceRateLimit(context, `signInCodeAddress:${email}`, ADDRESS_RATE_LIMIT);

  const code = generateDigitCode(SIGN_IN_CODE_LENGTH);
  await getSignInCodeRef(context, email).set({
    codeHash: hashSignInCode(context, { email, code }),
    failedAttemptCount: 0,
    expiresAt: addMilliseconds(context.now, SIGN_IN_CODE_TTL_MINUTES * MINUTE_MS),
  });

  try {
    await context.mailer.sendMail(buildSignInMail(email, code));
  } catch (error) {
    logger.error('SMTP delivery of a sign-in code failed', error);
    throw new DomainError('mail_unavailable');
  }
}

function buildSignInMail(email, code) {
  return {
    to: email,
    subject: `${code} is your Rambla code`,
    text: [
      `Enter this code in Rambla to sign in: ${code}`,
      `It works once and lasts ${SIGN_IN_CODE_TTL_MINUTES} minutes.`,
      'If you did not ask for it, you can ignore this e-mail.',
    ].join('\n\n'),
  };
}
