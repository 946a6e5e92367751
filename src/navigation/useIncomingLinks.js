import { useNavigation } from '@react-navigation/native';
import * as Linking from 'expo-linking';
import { useEffect } from 'react';
import { parseLink } from '../utils/links.js';

/**
 * Opens the screen of each link that the app receives. It is mounted only for members; expo-linking keeps
 * the latest link until it is cleared, so one that arrived before sign-in opens afterwards.
 */
export function useIncomingLinks() {
  const navigation = useNavigation();

  useEffect(() => {
    function openLink(url) {
      const route = url && parseLink(url);
      Linking.clearInitialURL();
      if (route) {
        navigation.push(route.name, route.params);
      }
    }

    openLink(Linking.getLinkingURL());
    const subscription = Linking.addEventListener('url', ({ url }) => openLink(url));
    return () => subscription.remove();
  }, [navigation]);
}
