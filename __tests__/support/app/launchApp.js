import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { render, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { deleteApp } from 'firebase/app';
import { signInWithCustomToken } from 'firebase/auth';
import { disableNetwork, terminate } from 'firebase/firestore';
import { App } from '../../../src/App.js';
import { useConnectionStore } from '../../../src/store/connectionStore.js';
import { resetUserStores } from '../../../src/store/stores.js';
import { server } from '../server.js';
import { createTestPlatform } from './testPlatform.js';

let runningApp = null;

/** Ends the app as the end of its process would: memory is lost, and storage stays. */
async function stopApp() {
  const { view, platform } = runningApp;
  runningApp = null;
  view.unmount();
  await terminate(platform.backend.db);
  await deleteApp(platform.backend.app);

  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  resetUserStores();
  useConnectionStore.setState(useConnectionStore.getInitialState());
  await AsyncStorage.multiSet(storedEntries);
}

afterEach(async () => {
  if (runningApp) {
    await stopApp();
  }
  await AsyncStorage.clear();
});

/** Cuts or restores the network of the running app. */
export async function setNetworkConnected(isConnected) {
  if (!isConnected) {
    await disableNetwork(runningApp.platform.backend.db);
  }
  await waitFor(() => expect(NetInfo.addEventListener).toHaveBeenCalled());
  const [notifyListener] = NetInfo.addEventListener.mock.lastCall;
  notifyListener({ isConnected });
}

/**
 * Renders the whole App and returns its platform. It is signed in as `user`, opened from `link` and
 * started without a network as given. `adapters` replace those of the test platform.
 */
export async function launchApp({ user, link = null, isOffline = false, adapters } = {}) {
  const platform = { ...createTestPlatform(), ...adapters };
  if (user) {
    await signInWithCustomToken(
      platform.backend.auth,
      await server.auth.createCustomToken(user.id, user.claims),
    );
  }
  if (isOffline) {
    await disableNetwork(platform.backend.db);
  }
  Linking.getLinkingURL.mockReturnValue(link);
  NetInfo.addEventListener.mockClear();

  runningApp = { platform, view: render(<App platform={platform} />) };
  await setNetworkConnected(!isOffline);
  return platform;
}

/** Ends the running app and launches it on another phone, as `user`. */
export async function switchUser(user) {
  await stopApp();
  await AsyncStorage.clear();
  return launchApp({ user });
}

export async function restartApp(launchOptions) {
  await stopApp();
  return launchApp(launchOptions);
}
