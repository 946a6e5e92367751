import { test } from '@playwright/test';
import { captureState } from '../support/browser/captureState.js';
import { expectText, pressButton } from '../support/browser/interactions.js';
import { openApp } from '../support/browser/navigation.js';
import { createUser } from '../support/factories/account.js';

// The usual fixture would fail this test for the logged error.
test('"Start again" leads from a rendering error back to the map', async ({ page }) => {
  await openApp(page, await createUser(), 'PhotoViewer', { photoUrls: null });
  await expectText(page, 'Something went wrong');
  await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none; }' });
  await captureState(page, 'crash-default');

  await pressButton(page, 'Start again');

  await expectText(page, 'Search places or addresses');
});
