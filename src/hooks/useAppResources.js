import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { hydrateStores } from '../store/stores.js';
import { FONT_ASSETS } from '../theme/fonts.js';

/** Loads the fonts and the persisted stores, neither of which needs the network. Returns true when done. */
export function useAppResources() {
  const [hasFonts, fontError] = useFonts(FONT_ASSETS);
  const [isHydrated, setIsHydrated] = useState(false);

  useEffect(() => {
    hydrateStores().then(() => setIsHydrated(true));
  }, []);

  return isHydrated && (hasFonts || Boolean(fontError));
}
