import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import sunsetImage from '../../../assets/images/waterfront-sunset.jpg';
import { useTheme } from '../../theme/ThemeProvider.js';
import { Fade } from '../ui/Fade.js';
import { MediaStatusBar } from '../ui/MediaStatusBar.js';

const MIN_HEIGHT = 160;

/** Takes the height that the sign-in form leaves free. */
export function SignInArtwork() {
  const isDarkTheme = useTheme().name === 'dark';

  return (
    <View aria-hidden style={styles.frame}>
      <MediaStatusBar />
      <Image source={sunsetImage} style={StyleSheet.absoluteFill} />
      {isDarkTheme && <Fade edge="bottom" height="22%" />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: MIN_HEIGHT },
});
