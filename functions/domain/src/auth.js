import { z } from 'zod';
import { createDigitCodeSchema } from './schemas.js';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_TTL_MINUTES = 10;
export const SIGN_IN_CODE_MAX_ATTEMPTS = 5;

const EMAIL_MESSAGE = 'Enter an e-mail address, like name@example.com.';

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .pipe(z.email({ pattern: z.regexes.html5Email, error: EMAIL_MESSAGE }).regex(/@.+\./, EMAIL_MESSAGE));

export const requestSignInCodeSchema = z.object({ email: emailSchema });

export const verifySignInCodeSchema = z.object({
  email: emailSchema,
  code: createDigitCodeSchema(SIGN_IN_CODE_LENGTH),
});
