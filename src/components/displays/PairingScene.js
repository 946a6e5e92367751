import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { DisplayCanvas } from './DisplayCanvas.js';
import sunsetImage from '../../../assets/images/waterfront-sunset.jpg';
import { useSignOut } from '../../hooks/auth/useSignIn.js';
import { usePairCodeRenewal } from '../../hooks/displays/useDisplayDevice.js';
import { applyOpacity } from '../../theme/colors.js';
import { useStyles, useTheme } from '../../theme/ThemeProvider.js';
import { Button } from '../ui/Button.js';
import { Heading } from '../ui/Heading.js';
import { Column, Row } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';

const PENDING_CODE = '······';

/** `pairCode` is undefined until the first one arrives. */
export function PairingScene({ pairCode = PENDING_CODE }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const signOut = useSignOut();

  usePairCodeRenewal();

  const backdrop = (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Image source={sunsetImage} style={styles.artwork} />
      <LinearGradient
        colors={[colors.background, applyOpacity(colors.background, 0)]}
        locations={[0.45, 0.9]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
  return (
    <DisplayCanvas backdrop={backdrop}>
      <Column gap="gutter" isFlexible style={styles.content}>
        <Heading variant="displayHeading" text="Pair this display" accentWord="display" />
        <Text variant="displayBody" color="textSecondary">
          {'On your phone, open Profile, then\nVenue displays, and enter this code.'}
        </Text>
        <Row accessible role="img" aria-label={`Pair code ${pairCode}`} gap="sm">
          {[...pairCode].map((digit, index) => (
            <View key={index} style={styles.digit}>
              <Text variant="displayHeading">{digit}</Text>
            </View>
          ))}
        </Row>
      </Column>
      <Row justify="space-between">
        <Text variant="displayLabel" color="textSecondary">
          Waiting for your phone
        </Text>
        <Button label="Back to sign-in" variant="floating" isSmall onPress={signOut.mutate} />
      </Row>
    </DisplayCanvas>
  );
}

const createStyles = ({ colors, radii, sizes, spacing }) => ({
  artwork: { flex: 1, marginLeft: '30%' },
  content: { justifyContent: 'center' },
  digit: {
    width: sizes.draftPhoto,
    paddingVertical: spacing.lg,
    alignItems: 'center',
    borderRadius: radii.card,
    borderWidth: sizes.hairline,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
