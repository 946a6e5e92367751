const DARK_BASE = '#14161D';
const LIGHT_BASE = '#F4EFE6';
const ACCENT = '#E8743A';
const SCRIM = '#0B0C11';

/** Returns the six-digit `hexColor` with an `opacity` of 0 to 1. */
export function applyOpacity(hexColor, opacity) {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}

function createColors({ textOpacities, inputBorderOpacity, ...solidColors }) {
  const { textPrimary } = solidColors;
  return {
    ...solidColors,
    textSecondary: applyOpacity(textPrimary, textOpacities.secondary),
    textTertiary: applyOpacity(textPrimary, textOpacities.tertiary),
    divider: applyOpacity(textPrimary, 0.08),
    border: applyOpacity(textPrimary, 0.14),
    inputBorder: applyOpacity(textPrimary, inputBorderOpacity),
    mutedFill: applyOpacity(textPrimary, 0.08),
    accent: ACCENT,
    highlight: '#C9A24B',
    onAccent: DARK_BASE,
    // For content over a photo or gradient, in both themes.
    onMedia: LIGHT_BASE,
    scrim: SCRIM,
    backdrop: applyOpacity(SCRIM, 0.6),
  };
}

export const COLORS = {
  dark: createColors({
    background: DARK_BASE,
    surface: '#1B1E27',
    textPrimary: LIGHT_BASE,
    textOpacities: { secondary: 0.72, tertiary: 0.6 },
    inputBorderOpacity: 0.4,
    accentText: ACCENT,
    successText: '#7A9B6A',
    dangerText: '#DB7F8C',
    warningText: '#C9A24B',
    shadow: applyOpacity(SCRIM, 0.5),
    mapWater: '#0E2537',
    mapRoad: '#323748',
  }),
  light: createColors({
    background: LIGHT_BASE,
    surface: '#FBF8F2',
    textPrimary: DARK_BASE,
    textOpacities: { secondary: 0.76, tertiary: 0.64 },
    inputBorderOpacity: 0.5,
    accentText: '#A04418',
    successText: '#446636',
    dangerText: '#A3364A',
    warningText: '#765A12',
    shadow: applyOpacity(DARK_BASE, 0.14),
    mapWater: '#AFD3E3',
    mapRoad: '#FFFFFF',
  }),
};

/** Fades in above a text, and behind it keeps a contrast of 4.5 even on a white photo. */
export const TEXT_SCRIM_GRADIENT = {
  colors: [0, 0.64, 0.85].map((opacity) => applyOpacity(SCRIM, opacity)),
  locations: [0, 0.4, 1],
};

export const QR_COLORS = { foreground: '#000000', background: '#FFFFFF' };

export const CELEBRATION_GRADIENT = ['#0B0C11', '#1F1B3A', '#3A2B58'];

export const FEATURE_GRADIENT = ['#1B1F3A', '#4F3970', '#8E4A6C'];

export const PLACEHOLDER_GRADIENTS = [
  ['#3D2817', '#8B4423', '#D67843'],
  ['#1B1F3A', '#4F3970', '#C95F6E'],
  ['#1F1A14', '#4A3A28', '#B89968'],
  ['#1F2A1A', '#3D5A38', '#8FB07A'],
  ['#0B0C11', '#1F1B3A', '#6B4E8C'],
  ['#0F2230', '#1F4A66', '#88BBC7'],
  ['#1A2A2F', '#2E5D5A', '#88B8A3'],
];
