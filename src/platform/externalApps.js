import { openURL } from 'expo-linking';
import { Platform, Share } from 'react-native';

/** Hands things to the phone's other apps. */
export const externalApps = {
  shareText: (message) => Share.share({ message }),
  openUrl: openURL,
  callNumber: (phoneNumber) => openURL(`tel:${phoneNumber}`),
  openMaps: ({ lat, lng }) =>
    openURL(
      Platform.OS === 'ios' ? `https://maps.apple.com/?daddr=${lat},${lng}` : `geo:0,0?q=${lat},${lng}`,
    ),
};
