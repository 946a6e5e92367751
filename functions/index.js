import { setGlobalOptions } from 'firebase-functions/options';
import { defineSecret, defineString } from 'firebase-functions/params';
import { createFunctions } from './src/createFunctions.js';
import { createMailer } from './src/mail/createMailer.js';

const smtpUrl = defineSecret('SMTP_URL');
const hmacSecret = defineSecret('HMAC_SECRET');
const mailSender = defineString('MAIL_SENDER', { description: 'From header, e.g. Rambla <hi@example.com>' });

function getRequiredValue(parameter) {
  const value = parameter.value();
  if (!value) {
    throw new Error(`Setting ${parameter.name} is not set. See docs/deployment.md.`);
  }
  return value;
}

function sendMail(mail) {
  return createMailer({ smtpUrl: getRequiredValue(smtpUrl), sender: getRequiredValue(mailSender) }).sendMail(
    mail,
  );
}

// It bounds the bill of a traffic spike. An instance serves 80 requests at once.
setGlobalOptions({ maxInstances: 10, memory: '512MiB' });

export const {
  account,
  auth,
  bookings,
  checkIns,
  events,
  market,
  onMessageCreated,
  photos,
  places,
  runHeatJob,
  runMinuteJobs,
  servePhoto,
  social,
  venues,
} = createFunctions({
  secrets: [smtpUrl, hmacSecret],
  createDependencies: () => ({
    hmacSecret: getRequiredValue(hmacSecret),
    mailer: { sendMail },
    // No provider is chosen. See docs/payments.md for the adapter that goes here.
    paymentGateway: null,
  }),
});
