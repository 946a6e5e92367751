/** Runs in the page. Describes each text with a WCAG contrast below 4.5, except disabled text and text on a picture. */
export function listContrastFaults() {
  const parseColor = (color) => [...color.match(/[\d.]+/g).map(Number), 1].slice(0, 4);
  const blendColors = (back, front) => back.map((value, index) => value + (front[index] - value) * front[3]);

  function getLuminance(color) {
    const [red, green, blue] = color.map((value) =>
      value <= 10 ? value / 3294.6 : ((value / 255 + 0.055) / 1.055) ** 2.4,
    );
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
  }

  function getContrast(element) {
    const { x, y, width, height } = element.getBoundingClientRect();
    const stack = document.elementsFromPoint(x + width / 2, y + height / 2);
    const layers = stack.slice(stack.indexOf(element));
    const backgrounds = layers.map((layer) => parseColor(getComputedStyle(layer).backgroundColor));
    const opaqueIndex = backgrounds.findIndex((color) => color[3] === 1);
    const isPicture = (layer) =>
      layer.matches('img, svg *') || getComputedStyle(layer).backgroundImage !== 'none';
    if (!stack.includes(element) || opaqueIndex < 0 || layers.slice(0, opaqueIndex + 1).some(isPicture)) {
      return Infinity;
    }

    const background = backgrounds.slice(0, opaqueIndex + 1).reduceRight(blendColors);
    const luminances = [background, blendColors(background, parseColor(getComputedStyle(element).color))].map(
      getLuminance,
    );
    return Math.max(...luminances) / Math.min(...luminances);
  }

  // Hit testing skips the elements that ignore the pointer.
  const style = document.head.appendChild(document.createElement('style'));
  style.textContent = '#root * { pointer-events: auto !important; }';
  const faults = [...document.querySelectorAll('#root *')]
    .filter((element) =>
      [...element.childNodes].some(
        (node) => node.nodeType === Node.TEXT_NODE && /[\p{L}\p{N}]/u.test(node.data),
      ),
    )
    .filter((element) => element.checkVisibility() && !element.closest('[aria-disabled=true]'))
    .map((element) => ({ text: element.textContent, contrast: getContrast(element) }))
    .filter(({ contrast }) => contrast < 4.5)
    .map(({ text, contrast }) => `contrast of ${contrast.toFixed(2)}: ${text}`);
  style.remove();
  return faults;
}
