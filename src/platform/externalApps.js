import { openURL } from 'expo-linking';
import { Platform, Share } from 'react-native';
import { showToast } from '../store/overlayStore.js';

/** The error names the URL, which can hold a phone number or a position, so it must not reach a crash report. */
async function openUrl(url) {
  try {
    await openURL(url);
  } catch {
    showToast('No app on this phone can open that.', 'danger');
  }
}

/** Hands things to the phone's other apps. */
export const externalApps = {
  shareText: (message) => Share.share({ message }),
  openUrl,
  callNumber: (phoneNumber) => openUrl(`tel:${phoneNumber}`),
  openMaps: ({ lat, lng }) =>
    openUrl(
      Platform.OS === 'ios' ? `https://maps.apple.com/?daddr=${lat},${lng}` : `geo:0,0?q=${lat},${lng}`,
    ),
};
