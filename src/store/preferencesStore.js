import { createPersistedStore } from './stores.js';

export const usePreferencesStore = createPersistedStore('preferences', { themePreference: 'system' });

export function setThemePreference(themePreference) {
  usePreferencesStore.setState({ themePreference });
}
