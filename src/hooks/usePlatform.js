import { createContext, useContext } from 'react';

export const PlatformContext = createContext(null);

/** Returns the adapters that the entry point passed to App. */
export function usePlatform() {
  return useContext(PlatformContext);
}
