// Each weight has its own import: the package root would bundle all of them.
import Ionicons from '@expo/vector-icons/Ionicons';
import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular';
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold';
import { Geist_700Bold } from '@expo-google-fonts/geist/700Bold';
import { GeistMono_500Medium } from '@expo-google-fonts/geist-mono/500Medium';

export const FONT_ASSETS = {
  Geist_400Regular,
  Geist_600SemiBold,
  Geist_700Bold,
  GeistMono_500Medium,
  ...Ionicons.font,
};
