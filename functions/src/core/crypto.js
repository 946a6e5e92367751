import { createHmac, randomInt } from 'node:crypto';

export function computeHmac(secret, text) {
  return createHmac('sha256', secret).update(text).digest('hex');
}

export function generateDigitCode(digitCount) {
  return String(randomInt(10 ** digitCount)).padStart(digitCount, '0');
}
