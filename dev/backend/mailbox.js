import { appendFile, readFile, writeFile } from 'node:fs/promises';

// One JSON object a line, so that tests in other processes can read what the SMTP server received.
const MAILBOX_PATH = 'dev/.mailbox.jsonl';

export function clearMailbox() {
  return writeFile(MAILBOX_PATH, '');
}

export function appendMail(mail) {
  return appendFile(MAILBOX_PATH, `${JSON.stringify(mail)}\n`);
}

/** Returns the `{ to, subject, text }` of each mail sent to `address`, oldest first. */
export async function listMails(address) {
  const lines = (await readFile(MAILBOX_PATH, 'utf8')).split('\n').filter(Boolean);
  return lines.map((line) => JSON.parse(line)).filter((mail) => mail.to === address);
}
