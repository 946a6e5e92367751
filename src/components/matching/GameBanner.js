import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useAccount } from '../../hooks/auth/useSession.js';
import { FEATURE_GRADIENT } from '../../theme/colors.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { Icon } from '../ui/Icon.js';
import { Column } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

const GRADIENT_DIRECTION = { start: { x: 0, y: 0 }, end: { x: 1, y: 0 } };

export function GameBanner() {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { gameEnabled } = useAccount();

  return (
    <Touchable onPress={() => navigation.navigate('Game')} style={styles.frame}>
      <LinearGradient colors={FEATURE_GRADIENT} {...GRADIENT_DIRECTION} style={styles.banner}>
        <Icon name="heart-circle-outline" size="iconLarge" color="onMedia" />
        <Column gap="xxs" isFlexible>
          <Text variant="subtitle" color="onMedia">
            Matching game
          </Text>
          <Text variant="caption" color="onMedia">
            {gameEnabled ? 'See who is in your region' : 'Meet people who share your interests'}
          </Text>
        </Column>
        <Icon name="chevron-forward" size="iconSmall" color="onMedia" />
      </LinearGradient>
    </Touchable>
  );
}

const createStyles = ({ radii, spacing }) => ({
  frame: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.sheet,
  },
});
