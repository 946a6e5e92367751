import { expect, test } from '@playwright/test';

/** Runs in the page. Returns a description of each visible element that breaks a rule of the design. */
function listLayoutFaults() {
  const CONTROLS = '[role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], input, textarea';
  const faults = [];
  for (const element of document.querySelectorAll('#root *')) {
    const { width, height } = element.getBoundingClientRect();
    if (!element.checkVisibility() || width === 0) {
      continue;
    }
    const { fontSize } = getComputedStyle(element);
    const accessibleName = element.ariaLabel ?? element.textContent;
    const hasOwnText = [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE);
    if (hasOwnText && parseFloat(fontSize) < 11) {
      faults.push(`text under 11 pt: ${element.textContent}`);
    }
    if (element.matches(CONTROLS) && Math.min(element.offsetWidth, element.offsetHeight) < 44) {
      faults.push(`target of ${width} x ${height}: ${accessibleName}`);
    }
    if (element.matches(CONTROLS) && !/[\p{L}\p{N}]/u.test(accessibleName)) {
      faults.push(`control without a name: ${element.outerHTML}`);
    }
  }
  if (document.documentElement.scrollWidth > window.innerWidth) {
    faults.push('horizontal overflow');
  }
  return faults;
}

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

/**
 * Marks that `page` shows `stateName`, "<screen>-<state>". `npm run screenshots` saves it in both themes,
 * and `npm run test:browser` audits its layout.
 */
export async function captureState(page, stateName) {
  if (test.info().project.name === 'checks') {
    expect.soft(await page.evaluate(listLayoutFaults), stateName).toEqual([]);
    return;
  }
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(waitForIdleDocument, 500);
    await page.screenshot({ path: `screenshots/${stateName}-${colorScheme}.png` });
  }
}
