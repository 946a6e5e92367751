import { SECOND_MS } from '@rambla/domain';

// nodemailer's defaults (30 s to 10 min) exceed the time that the app waits for a callable.
const SMTP_TIMEOUT_MS = 10 * SECOND_MS;

/** Creates a mailer that sends plain-text mail from `sender` through the server at `smtpUrl`. */
export function createMailer({ smtpUrl, sender }) {
  return {
    async sendMail({ to, subject, text, attachments }) {
      const { createTransport } = await import('nodemailer');
      const transport = createTransport({
        url: smtpUrl,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      await transport.sendMail({ from: sender, to, subject, text, attachments });
    },
  };
}
