import { createMailer } from '../../functions/src/mail/createMailer.js';
import { LOOPBACK_HOST, PORTS } from '../settings.js';
import { createFakeGateway } from './fakeGateway.js';

export function createDevDependencies({ db }) {
  return {
    paymentGateway: createFakeGateway(db),
    hmacSecret: 'development-only',
    mailer: createMailer({
      smtpUrl: `smtp://${LOOPBACK_HOST}:${PORTS.smtp}`,
      sender: 'Rambla <hello@rambla.example>',
    }),
  };
}
