import { expect, test } from '@playwright/test';
import { listContrastFaults } from '../support/browser/listContrastFaults.js';
import { listLayoutFaults } from '../support/browser/listLayoutFaults.js';

const FAULTY_MARKUP = [
  ['grey text', '<p style="color: #888">Text</p>', 'contrast of 3.54: Text'],
  [
    'text on a picture',
    '<p style="color: white; background: linear-gradient(black, white 50%)">Text</p>',
    'contrast of 1.00: Text',
  ],
  ['small text', '<p style="font-size: 10px">Text</p>', 'text under 11 pt: Text'],
  [
    'a small target',
    '<div role="button" style="width: 44px; height: 40px">Go</div>',
    'target of 44 x 40: Go',
  ],
  ['a control without a name', '<div role="button" style="height: 44px"></div>', 'control without a name'],
  [
    'a control without a role',
    '<div tabindex="0" style="cursor: pointer">Go</div>',
    'control without a role: Go',
  ],
  [
    'a word that is broken across lines',
    '<p style="width: 40px; overflow-wrap: break-word">Facundo</p>',
    'broken word: Facundo',
  ],
  ['a wide element', '<div style="width: 500px; height: 10px"></div>', 'horizontal overflow'],
];

for (const [description, markup, expectedFault] of FAULTY_MARKUP) {
  test(`the audit reports ${description}`, async ({ page }) => {
    await page.setContent(`<div id="root" style="background: white">${markup}</div>`);

    const faults = [...(await page.evaluate(listLayoutFaults)), ...(await listContrastFaults(page))];

    expect(faults).toEqual([expect.stringContaining(expectedFault)]);
  });
}
