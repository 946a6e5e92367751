import { test as baseTest, expect } from '@playwright/test';

const PHONE_INSETS = { top: 47, bottom: 34 };
// Chromium logs every refused or failed request, which the app then handles.
const NETWORK_MESSAGE =
  /^Failed to load resource|Could not reach Cloud Firestore backend|WebSocket connection/;

/** Gives `page` a phone's safe areas, and fails the test if the app logs or throws an error. */
export const test = baseTest.extend({
  async page({ page }, runTest) {
    const errorMessages = [];
    page.on('pageerror', (error) => errorMessages.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error' && !NETWORK_MESSAGE.test(message.text())) {
        errorMessages.push(message.text());
      }
    });
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: PHONE_INSETS });

    await runTest(page);

    expect(errorMessages).toEqual([]);
  },
});

export { expect };
