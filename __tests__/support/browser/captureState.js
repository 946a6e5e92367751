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

async function captureVariant(page, variantName) {
  if (test.info().project.name === 'checks') {
    await page.evaluate(waitForIdleDocument, 100);
    const faults = [...(await page.evaluate(listLayoutFaults)), ...(await page.evaluate(listContrastFaults))];
    expect.soft(faults, variantName).toEqual([]);
  } else {
    await page.evaluate(waitForIdleDocument, 500);
    await page.screenshot({ path: `screenshots/${variantName}.png` });
  }
}

/**
 * Marks that `page` shows `stateName`, "<screen>-<state>". In both themes and on a small screen,
 * `npm run screenshots` saves it and `npm run test:browser` audits it.
 */
export async function captureState(page, stateName) {
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await captureVariant(page, `${stateName}-${colorScheme}`);
  }
  const viewport = page.viewportSize();
  await page.setViewportSize(viewport.width > viewport.height ? LOW_RESOLUTION_TV_VIEWPORT : NARROW_VIEWPORT);
  await captureVariant(page, `${stateName}-small`);
  await page.setViewportSize(viewport);
  await page.evaluate(waitForIdleDocument, 100);
}
