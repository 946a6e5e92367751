import { range } from 'es-toolkit/math/range';
import sharp from 'sharp';

const MIN_CONTRAST = 4.5;
// On a picture, this share of the pixels behind a text may have less contrast.
const IGNORED_PIXEL_FRACTION = 0.1;
const SAMPLE_STEP_PIXELS = 2;

/** Runs in the page. Returns the `{ text, color, bounds }` of each uncovered line of enabled, meaningful text. */
function listVisibleTextLines() {
  // A map's pins can be panned under the shadow of any card.
  const EXEMPT_ELEMENTS = '[aria-disabled=true], [aria-hidden=true], .leaflet-container';

  // Hit testing skips the elements that ignore the pointer.
  const style = document.head.appendChild(document.createElement('style'));
  style.textContent = '[dir=auto], [role=alert] { pointer-events: auto !important; }';

  const lines = [];
  const walker = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const { data: text, parentElement: element } = walker.currentNode;
    if (!/[\p{L}\p{N}]/u.test(text) || element.closest(EXEMPT_ELEMENTS)) {
      continue;
    }
    const textRange = document.createRange();
    textRange.selectNode(walker.currentNode);
    for (const { left, top, right, bottom } of textRange.getClientRects()) {
      const isUncovered = (x, y) => document.elementFromPoint(x, y) === element;
      if (isUncovered(left + 1, top + 4) && isUncovered(right - 1, bottom - 4)) {
        const color = getComputedStyle(element)
          .color.match(/[\d.]+/g)
          .map(Number);
        lines.push({ text, color, bounds: [left, top + 4, right - 1, bottom - 4].map(Math.ceil) });
      }
    }
  }
  style.remove();
  return lines;
}

function getLuminance(color) {
  const [red, green, blue] = color.map((value) =>
    value <= 10 ? value / 3294.6 : ((value / 255 + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(textColor, background) {
  const opacity = textColor[3] ?? 1;
  const foreground = background.map((value, index) => value + (textColor[index] - value) * opacity);
  const luminances = [foreground, background].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Describes each text on `page` whose WCAG contrast with the pixels behind it is below 4.5. */
export async function listContrastFaults(page) {
  const lines = await page.evaluate(listVisibleTextLines);
  const screenshot = await page.screenshot({ scale: 'css', style: '* { color: transparent !important; }' });
  const { data, info } = await sharp(screenshot).raw().toBuffer({ resolveWithObject: true });

  function readPixel(x, y) {
    const offset = (y * info.width + x) * info.channels;
    return [...data.subarray(offset, offset + 3)];
  }

  return lines.flatMap(({ text, color, bounds: [left, top, right, bottom] }) => {
    const contrasts = range(top, bottom, SAMPLE_STEP_PIXELS)
      .flatMap((y) => range(left, right, SAMPLE_STEP_PIXELS).map((x) => getContrast(color, readPixel(x, y))))
      .sort((first, second) => first - second);
    const contrast = contrasts[Math.floor(contrasts.length * IGNORED_PIXEL_FRACTION)];
    return contrast < MIN_CONTRAST ? [`contrast of ${contrast.toFixed(2)}: ${text}`] : [];
  });
}
