import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GameCard } from './GameCard.js';
import { SwipeableCard } from './SwipeableCard.js';
import { SPACING } from '../../theme/themes.js';
import { Button } from '../ui/Button.js';
import { FooterNote } from '../ui/ScreenFooter.js';
import { Column, Row } from '../ui/Stack.js';

export function CardStack({ cards: [topCard, nextCard], regionName, onDecide }) {
  const { bottom } = useSafeAreaInsets();

  return (
    <Column gap="lg" isFlexible hasGutter paddingTop="gutter" style={{ paddingBottom: bottom + SPACING.md }}>
      <Column isFlexible>
        {nextCard && (
          <View aria-hidden style={styles.nextCard}>
            <GameCard card={nextCard} regionName={regionName} />
          </View>
        )}
        <SwipeableCard key={topCard.userId} onDecide={(action) => onDecide(topCard, action)}>
          <GameCard card={topCard} regionName={regionName} />
        </SwipeableCard>
      </Column>
      <FooterNote text="If you both tap Like, a chat opens." />
      <Row gap="md">
        <Button
          label="Pass"
          icon="close"
          variant="outline"
          isFlexible
          needsConnection
          onPress={() => onDecide(topCard, 'pass')}
        />
        <Button
          label="Like"
          icon="heart-outline"
          isFlexible
          needsConnection
          onPress={() => onDecide(topCard, 'like')}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  nextCard: {
    position: 'absolute',
    top: -SPACING.md,
    bottom: SPACING.md,
    left: SPACING.lg,
    right: SPACING.lg,
    opacity: 0.35,
  },
});
