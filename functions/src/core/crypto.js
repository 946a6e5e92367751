import { createHmac, randomInt } from 'node:crypto';

const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export function computeHmac(secret, text) {
  return createHmac('sha256', secret).update(text).digest('hex');
}

export function generateBase32Code(length) {
  return Array.from({ length }, () => CROCKFORD_ALPHABET[randomInt(CROCKFORD_ALPHABET.length)]).join('');
}

export function generateDigitCode(digitCount) {
  return String(randomInt(10 ** digitCount)).padStart(digitCount, '0');
}
