import { expect, test } from '@playwright/test';
import { listContrastFaults } from './listContrastFaults.js';
import { listLayoutFaults } from './listLayoutFaults.js';

const NARROW_VIEWPORT = { width: 320, height: 640 };
const LOW_RESOLUTION_TV_VIEWPORT = { width: 1280, height: 720 };

/** Runs in the page. Resolves when the images have loaded and the document has not changed for `idleMs`. */
async function waitForIdleDocument(idleMs) {
  await new Promise((resolve) => {
    let timer = setTimeout(resolve, idleMs);
    new MutationObserver(() => {
      clearTimeout(timer);
      timer = setTimeout(resolve, idleMs);
    }).observe(document.body, { subtree: true, childList: true, attributes: true });
  });
  const visibleImages = [...document.images].filter(
    (image) => image.checkVisibility() && image.getBoundingClientRect().top < window.innerHeight,
  );
  await Promise.allSettled(visibleImages.map((image) => image.decode()));
}

async function listFaults(page) {
  await page.evaluate(waitForIdleDocument, 100);
  return [...(await page.evaluate(listLayoutFaults)), ...(await listContrastFaults(page))];
}

/** A render between reading a text and its pixels gives a false fault, so a faulty page is measured again. */
async function auditVariant(page, variantName) {
  const faults = await listFaults(page);
  expect.soft(faults.length > 0 ? await listFaults(page) : faults, variantName).toEqual([]);
}

async function saveVariant(page, variantName) {
  await page.evaluate(waitForIdleDocument, 300);
  await page.screenshot({ path: `screenshots/${variantName}.png` });
}

/**
 * Marks that `page` shows `stateName`, "<screen>-<state>". `npm run test:browser` audits it in the light theme,
 * and in the dark one on a small screen. `npm run screenshots` saves those two, and the dark one at full size.
 */
export async function captureState(page, stateName) {
  const isAudit = test.info().project.name === 'checks';
  const captureVariant = isAudit ? auditVariant : saveVariant;
  const viewport = page.viewportSize();

  await page.emulateMedia({ colorScheme: 'light' });
  await captureVariant(page, `${stateName}-light`);
  await page.emulateMedia({ colorScheme: 'dark' });
  if (!isAudit) {
    await saveVariant(page, `${stateName}-dark`);
  }
  await page.setViewportSize(viewport.width > viewport.height ? LOW_RESOLUTION_TV_VIEWPORT : NARROW_VIEWPORT);
  await captureVariant(page, `${stateName}-small`);

  await page.setViewportSize(viewport);
  await page.evaluate(waitForIdleDocument, 100);
}

/** Like captureState, once no skeleton is left. */
export async function captureLoadedState(page, stateName) {
  await page.evaluate(waitForIdleDocument, 100);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await captureState(page, stateName);
}
