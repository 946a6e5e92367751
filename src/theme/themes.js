import { applyOpacity, COLORS } from './colors.js';
import { TYPOGRAPHY } from './typography.js';

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, gutter: 22, xl: 28, xxl: 40 };

export const SIZES = {
  hairline: 1,
  stroke: 2,
  dot: 7,
  iconTiny: 13,
  iconSmall: 17,
  icon: 22,
  iconLarge: 44,
  countBadge: 20,
  chip: 36,
  touchTarget: 44,
  button: 52,
  buttonWidth: 148,
  header: 60,
  tabBar: 56,
  avatarSmall: 30,
  avatar: 44,
  avatarMedium: 64,
  avatarLarge: 88,
  avatarHuge: 148,
  thumbnail: 56,
  draftPhoto: 78,
};

export const POSTER_ASPECT_RATIO = 16 / 9;

export const DURATIONS_MS = { short: 160, medium: 260 };

const RADII = { badge: 6, thumbnail: 10, card: 16, sheet: 22, full: 999 };

/** A tone colors a status. `textColor` and `hueColor` name theme colors; `fill` and `border` are tints of the hue. */
function createTone(colors, textColor, hueColor = textColor) {
  return {
    textColor,
    hueColor,
    fill: applyOpacity(colors[hueColor], 0.12),
    border: applyOpacity(colors[hueColor], 0.3),
  };
}

function createTheme(themeName) {
  const colors = COLORS[themeName];
  return {
    name: themeName,
    colors,
    tones: {
      accent: createTone(colors, 'accentText', 'accent'),
      success: createTone(colors, 'successText'),
      danger: createTone(colors, 'dangerText'),
      warning: createTone(colors, 'warningText'),
      neutral: createTone(colors, 'textSecondary', 'textPrimary'),
    },
    floatingShadow: `0 4px 14px ${colors.shadow}`,
    typography: TYPOGRAPHY,
    spacing: SPACING,
    sizes: SIZES,
    radii: RADII,
  };
}

export const THEMES = { dark: createTheme('dark'), light: createTheme('light') };
