import { formatMoney } from '@rambla/domain';
import { asyncNoop } from 'es-toolkit/function/asyncNoop';
import { requestChoice } from '../../src/store/overlayStore.js';
import { TEST_CARDS } from '../functions/testCards.js';
import { PEOPLE } from '../seed/people.js';

const socialSignIn = {
  providerIds: ['google.com', 'apple.com'],
  revokeAccess: asyncNoop,

  /** Offers the seeded test accounts. The Auth emulator accepts unsigned JSON as an ID token. */
  async requestIdToken(providerId) {
    const options = PEOPLE.filter(({ testAccountNote }) => testAccountNote).map(
      ({ displayName, testAccountNote, email }) => ({
        icon: 'person-circle-outline',
        label: displayName,
        caption: testAccountNote,
        email,
      }),
    );
    const account = await requestChoice({ title: 'Choose a test account', options });
    if (!account) {
      return null;
    }
    return {
      idToken: JSON.stringify({
        sub: `${providerId}:${account.email}`,
        email: account.email,
        email_verified: true,
      }),
    };
  },
};

const paymentSheet = {
  async requestPaymentToken({ amountCents, currency }) {
    const options = Object.entries(TEST_CARDS).map(([token, { label, caption }]) => ({
      icon: 'card-outline',
      label,
      caption,
      token,
    }));
    const card = await requestChoice({
      title: `Pay ${formatMoney(amountCents, currency)} with a test card`,
      options,
    });
    return card?.token ?? null;
  },
};

/** Stand-ins for hosted services, on a phone and in a browser alike. */
export const serviceStandIns = {
  legal: {
    termsUrl: 'https://rambla.example/terms',
    privacyUrl: 'https://rambla.example/privacy',
    contactEmail: 'hello@rambla.example',
  },
  socialSignIn,
  paymentSheet,
  crashReporter: { reportError: console.error },
};
