import { createMailer } from '../../functions/src/mail/createMailer.js';
import { LOOPBACK_HOST, PORTS } from '../settings.js';

export function createDevDependencies() {
  return {
    hmacSecret: 'development-only',
    mailer: createMailer({
      smtpUrl: `smtp://${LOOPBACK_HOST}:${PORTS.smtp}`,
      sender: 'Rambla <hello@rambla.example>',
    }),
  };
}
