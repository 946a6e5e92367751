import { createContext, useContext, useEffect, useMemo } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { THEMES } from './themes.js';
import { usePlatform } from '../hooks/usePlatform.js';
import { usePreferencesStore } from '../store/preferencesStore.js';

const ThemeContext = createContext(THEMES.dark);

export function ThemeProvider({ children }) {
  const systemThemeName = useColorScheme() === 'light' ? 'light' : 'dark';
  const themePreference = usePreferencesStore((state) => state.themePreference);
  const themeName = themePreference === 'system' ? systemThemeName : themePreference;
  const { applyNativeTheme } = usePlatform();

  useEffect(() => {
    applyNativeTheme(themePreference);
  }, [applyNativeTheme, themePreference]);

  return <FixedTheme themeName={themeName}>{children}</FixedTheme>;
}

/** Gives `children` one theme whatever the preference: for a white ticket or the venue display. */
export function FixedTheme({ themeName, children }) {
  return <ThemeContext value={THEMES[themeName]}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns the style sheet of `createStyles(theme)`. `createStyles` must be a module-level function. */
export function useStyles(createStyles) {
  const theme = useTheme();
  return useMemo(() => StyleSheet.create(createStyles(theme)), [createStyles, theme]);
}
