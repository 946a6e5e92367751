import { computeHmac } from '../core/crypto.js';

// Neither the e-mail address nor the code is stored in clear text.

export function getSignInCodeRef({ db, hmacSecret }, email) {
  return db.collection('signInCodes').doc(computeHmac(hmacSecret, email));
}

export function hashSignInCode({ hmacSecret }, { email, code }) {
  return computeHmac(hmacSecret, `${email}:${code}`);
}
