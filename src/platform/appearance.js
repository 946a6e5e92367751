import { Appearance } from 'react-native';

/** Makes the system's own pickers and dialogs follow `themePreference`: system, light or dark. */
export function applyNativeTheme(themePreference) {
  Appearance.setColorScheme(themePreference === 'system' ? 'unspecified' : themePreference);
}
