import { createPersistedStore } from './stores.js';

export const usePreferencesStore = createPersistedStore('preferences', {
  themePreference: 'system',
  hasAskedForReminders: false,
});

export function setThemePreference(themePreference) {
  usePreferencesStore.setState({ themePreference });
}
