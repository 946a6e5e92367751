import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useIsOffline } from '../../hooks/useConnection.js';

/** Makes the status bar light while a photo is behind it. Offline, the banner's background is behind it. */
export function MediaStatusBar() {
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  return isFocused && !isOffline && <StatusBar style="light" />;
}
