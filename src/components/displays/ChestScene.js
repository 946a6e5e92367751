import { SECOND_MS } from '@rambla/domain';
import { CheckInInvitation } from './CheckInInvitation.js';
import { DisplayCanvas } from './DisplayCanvas.js';
import { useTapCount } from '../../hooks/sweepstakes/useChests.js';
import { useNow } from '../../hooks/useNow.js';
import { formatCount } from '../../utils/formatText.js';
import { formatCountdown } from '../../utils/formatTime.js';
import { ChestImage, Sunburst } from '../sweepstakes/ChestArtwork.js';
import { Fade } from '../ui/Fade.js';
import { ProgressBar } from '../ui/ProgressBar.js';
import { Column, Row } from '../ui/Stack.js';
import { Text } from '../ui/Text.js';

const ARTWORK_SIZE = 330;

export function ChestScene({ display, chest }) {
  const remainingMs = Math.max(0, chest.closesAt - useNow(SECOND_MS));
  const tapCount = useTapCount(chest) ?? 0;

  return (
    <DisplayCanvas
      display={display}
      backdrop={<Fade edge="top" height="100%" color="accent" opacity={0.2} />}
    >
      <Row gap="xxl" isFlexible>
        <Column gap="md" isFlexible>
          <Text variant="displayLabel" color="warningText">
            {chest.phase === 'open' ? 'The treasure chest is open' : 'Drawing the winner'}
          </Text>
          <Text variant="displayHeading" numberOfLines={2} adjustsFontSizeToFit>
            {chest.prize}
          </Text>
          <Text variant="displayBody" color="textSecondary">
            Tap “Open chest” on your phone.
          </Text>
          <Text variant="displayFigure" color="accentText" isTabular>
            {formatCountdown(remainingMs)}
          </Text>
          <ProgressBar fraction={remainingMs / (chest.closesAt - chest.opensAt)} isThick />
          <Text variant="displayBody" color="textSecondary">
            {tapCount > 0
              ? `${formatCount(tapCount, 'person has', 'people have')} tapped`
              : 'Be the first to tap'}
          </Text>
        </Column>
        <Column align="center">
          <Sunburst size={ARTWORK_SIZE}>
            <ChestImage size={ARTWORK_SIZE * 0.7} />
          </Sunburst>
          <CheckInInvitation placeId={display.placeId} />
        </Column>
      </Row>
    </DisplayCanvas>
  );
}
