/** Runs in the page. Returns a description of each visible element that breaks a rule of the design. */
export function listLayoutFaults() {
  const CONTROLS = '[role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], input, textarea';
  const canPan = (element) =>
    element !== null &&
    (element.matches('.leaflet-container') ||
      getComputedStyle(element).overflowX === 'auto' ||
      canPan(element.parentElement));
  const faults = [];

  function listBrokenWords(textNode) {
    return [...textNode.data.matchAll(/\p{Script=Latin}+/gu)].filter(({ 0: word, index }) => {
      const range = document.createRange();
      range.setStart(textNode, index);
      range.setEnd(textNode, index + word.length);
      return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
    });
  }
  for (const element of document.querySelectorAll('#root *')) {
    const { width, height, left, right } = element.getBoundingClientRect();
    if (!element.checkVisibility() || width === 0) {
      continue;
    }
    const { fontSize, cursor } = getComputedStyle(element);
    const accessibleName = element.ariaLabel ?? element.textContent;
    const textNodes = [...element.childNodes].filter((node) => node.nodeType === Node.TEXT_NODE);
    const hasOwnText = textNodes.length > 0;
    if (!element.closest('[aria-hidden=true]')) {
      faults.push(...textNodes.flatMap(listBrokenWords).map(([word]) => `broken word: ${word}`));
    }
    if (hasOwnText && parseFloat(fontSize) < 11) {
      faults.push(`text under 11 pt: ${element.textContent}`);
    }
    if (hasOwnText && left < window.innerWidth && right > window.innerWidth + 1 && !canPan(element)) {
      faults.push(`text past the right edge: ${element.textContent}`);
    }
    if (element.matches('[tabindex="0"]:not([role])') && cursor === 'pointer') {
      faults.push(`control without a role: ${accessibleName}`);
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
