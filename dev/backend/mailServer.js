import { simpleParser } from 'mailparser';
import { callbackify, promisify } from 'node:util';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST, PORTS } from '../settings.js';
import { appendMail, clearMailbox } from './mailbox.js';

/** Starts an SMTP server that stores each mail and passes it to `onMail`. Returns the function that stops it. */
export async function startMailServer({ onMail }) {
  await clearMailbox();

  const server = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    greetingDelay: 0,
    disabledCommands: ['STARTTLS'],
    onData: callbackify(async (stream, session) => {
      const { subject, text } = await simpleParser(stream);
      const mail = { to: session.envelope.rcptTo[0].address, subject, text };
      await appendMail(mail);
      onMail?.(mail);
    }),
  });
  await promisify(server.listen).call(server, PORTS.smtp, LOOPBACK_HOST);

  return () => promisify(server.close).call(server);
}
