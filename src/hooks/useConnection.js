import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { usePlatform } from './usePlatform.js';
import { reconnectDatabase } from '../services/connection.service.js';
import { setConnectionFault, useConnectionStore } from '../store/connectionStore.js';

// The listeners tell whether the server is reachable, so NetInfo need not probe a third party's URL.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function useIsOffline() {
  return useConnectionStore((state) => state.faultIds.length > 0);
}

/** Feeds network and foreground changes to the connection store, Firestore and react-query. Mounted once. */
export function useConnectionSync() {
  const { backend } = usePlatform();
  const isOffline = useIsOffline();

  useEffect(() => {
    let wasDisconnected = false;
    return NetInfo.addEventListener(({ isConnected }) => {
      // `isConnected` is null while unknown.
      const isDisconnected = isConnected === false;
      if (wasDisconnected && !isDisconnected) {
        reconnectDatabase(backend);
      }
      wasDisconnected = isDisconnected;
      setConnectionFault('network', isDisconnected);
    });
  }, [backend]);

  useEffect(() => onlineManager.setOnline(!isOffline), [isOffline]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
