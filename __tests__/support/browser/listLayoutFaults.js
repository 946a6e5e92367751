/** Runs in the page. Returns a description of each visible element that breaks a rule of the design. */
export function listLayoutFaults() {
  const CONTROLS = '[role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], input, textarea';
  const canPan = (element) =>
    element !== null &&
    (element.matches('.leaflet-container') ||
      getComputedStyle(element).overflowX === 'auto' ||
      canPan(element.parentElement));
  const faults = [];
  for (const element of document.querySelectorAll('#root *')) {
    const { width, height, left, right } = element.getBoundingClientRect();
    if (!element.checkVisibility() || width === 0) {
      continue;
    }
    const { fontSize } = getComputedStyle(element);
    const accessibleName = element.ariaLabel ?? element.textContent;
    const hasOwnText = [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE);
    if (hasOwnText && parseFloat(fontSize) < 11) {
      faults.push(`text under 11 pt: ${element.textContent}`);
    }
    if (hasOwnText && left < window.innerWidth && right > window.innerWidth + 1 && !canPan(element)) {
      faults.push(`text past the right edge: ${element.textContent}`);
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
