import { SECOND_MS } from '@rambla/domain';
import { range } from 'es-toolkit/math/range';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import Animated, { SlideInUp, ZoomIn } from 'react-native-reanimated';
import { CANVAS_SIZE, DisplayCanvas } from './DisplayCanvas.js';
import { CELEBRATION_GRADIENT, PLACEHOLDER_GRADIENTS } from '../../theme/colors.js';
import { DURATIONS_MS, SPACING } from '../../theme/themes.js';
import { ChestImage, Sunburst } from '../sweepstakes/ChestArtwork.js';
import { Avatar } from '../ui/Avatar.js';
import { Column } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';

const ARTWORK_SIZE = 280;

// Multiplying by primes scatters the pieces evenly over the two outer quarters.
const CONFETTI = range(44).map((index) => ({
  [index % 2 === 0 ? 'left' : 'right']: (index * 89) % (CANVAS_SIZE.width / 4),
  top: CANVAS_SIZE.height - ((index * 151) % (CANVAS_SIZE.height * 0.85)),
  backgroundColor: PLACEHOLDER_GRADIENTS[index % PLACEHOLDER_GRADIENTS.length].at(-1),
}));

export function WinnerScene({ display, chest: { id, prize, hasWinner, winner } }) {
  const backdrop = (
    <LinearGradient colors={CELEBRATION_GRADIENT} style={StyleSheet.absoluteFill}>
      {hasWinner &&
        CONFETTI.map((pieceStyle, index) => (
          <Animated.View
            key={index}
            entering={SlideInUp.duration(2 * SECOND_MS).delay(index * 40)}
            style={[styles.confetti, pieceStyle]}
          />
        ))}
    </LinearGradient>
  );

  return (
    <DisplayCanvas display={display} backdrop={backdrop}>
      <Column gap="sm" align="center">
        <Animated.View entering={ZoomIn.duration(DURATIONS_MS.medium)}>
          <Sunburst size={ARTWORK_SIZE}>
            {winner ? (
              <Avatar user={{ id, ...winner }} size="avatarHuge" />
            ) : (
              <ChestImage size={ARTWORK_SIZE * 0.7} isOpen={hasWinner} />
            )}
          </Sunburst>
        </Animated.View>
        <Text variant="displayHeading" numberOfLines={1} adjustsFontSizeToFit>
          {hasWinner ? `${winner?.displayName ?? 'A guest'} wins` : 'No winner this time'}
        </Text>
        <Text variant="headingLarge" color="warningText" numberOfLines={1}>
          {prize}
        </Text>
        <Text variant="displayBody" color="textSecondary">
          {hasWinner
            ? 'Find it in your Wallet, under Prizes.'
            : 'Nobody tapped. Keep an eye out for the next chest.'}
        </Text>
      </Column>
    </DisplayCanvas>
  );
}

const styles = StyleSheet.create({
  confetti: { position: 'absolute', width: SPACING.sm, height: SPACING.sm, borderRadius: SPACING.xxs },
});
