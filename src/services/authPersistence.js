import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';

/** Keeps the Firebase Auth user across restarts. Only the phone build of firebase/auth has this export. */
export function createAuthPersistence() {
  return getReactNativePersistence(AsyncStorage);
}
