import { listMails } from '../../dev/backend/mailbox.js';

/** Returns the code in the latest mail that the local SMTP server received for `email`. */
export async function readSignInCode(email) {
  const mails = await listMails(email);
  return mails.at(-1).text.match(/\d{6}/)[0];
}

export function getIncorrectCode(correctCode) {
  return correctCode === '000000' ? '000001' : '000000';
}
