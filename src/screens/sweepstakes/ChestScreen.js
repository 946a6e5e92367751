import { getChestPhase, SECOND_MS } from '@rambla/domain';
import { useEffect } from 'react';
import { ChestImage, Sunburst } from '../../components/sweepstakes/ChestArtwork.js';
import { ChestFooter } from '../../components/sweepstakes/ChestFooter.js';
import { WithdrawButton } from '../../components/sweepstakes/WithdrawButton.js';
import { EmptyView } from '../../components/ui/EmptyView.js';
import { FigureCard } from '../../components/ui/FigureCard.js';
import { ProgressBar } from '../../components/ui/ProgressBar.js';
import { QueryView } from '../../components/ui/QueryView.js';
import { ScreenLayout } from '../../components/ui/ScreenLayout.js';
import { ScrollContent } from '../../components/ui/ScrollContent.js';
import { CardSkeleton } from '../../components/ui/Skeleton.js';
import { Column } from '../../components/ui/Stack.js';
import { Text } from '../../components/ui/Text.js';
import { useUserId } from '../../hooks/auth/useSession.js';
import { useDeleteChest, useTapCount } from '../../hooks/sweepstakes/useChests.js';
import { useGiveaway, useHasWon } from '../../hooks/sweepstakes/useGiveaways.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen.js';
import { useNow } from '../../hooks/useNow.js';
import { formatCount } from '../../utils/formatText.js';
import { formatCountdown } from '../../utils/formatTime.js';
import { playSuccessHaptic } from '../../utils/haptics.js';

const ARTWORK_SIZES = { regular: 300, narrow: 190 };

function describeChest({ phase, hasEntered, hasWinner, winner }, hasWon) {
  if (hasWon) {
    return { status: 'You won', message: 'Your claim code is in Wallet, under Prizes.' };
  }
  if (phase === 'awarded') {
    return {
      status: hasEntered ? 'Not this time' : 'Closed',
      message: hasWinner
        ? `${winner?.displayName ?? 'A guest'} won.`
        : 'Nobody tapped, so there is no winner.',
    };
  }
  if (phase === 'drawing') {
    return { status: 'Drawing', message: 'The winner is being picked.' };
  }
  if (hasEntered) {
    return { status: 'You are in', message: 'The winner is drawn when the chest closes.' };
  }
  return {
    status: phase === 'open' ? 'Open now' : 'Opens later',
    message: 'Tap before it closes. One person here wins, drawn at random.',
  };
}

export function ChestScreen({ route }) {
  const chestQuery = useGiveaway('chests', route.params.chestId);

  return (
    <ScreenLayout title="Treasure chest" isModal glowTone="accent">
      <QueryView
        missing={
          <EmptyView
            icon="key-outline"
            tone="neutral"
            title="Chest withdrawn"
            message="The place took it down before anyone tapped."
          />
        }
        query={chestQuery}
        skeleton={<CardSkeleton aspectRatio={1} />}
      >
        {(chest) => <ChestContent storedChest={chest} />}
      </QueryView>
    </ScreenLayout>
  );
}

function ChestContent({ storedChest }) {
  const now = useNow(SECOND_MS);
  const chest = { ...storedChest, phase: getChestPhase(storedChest, now) };
  const artworkSize = useIsNarrowScreen() ? ARTWORK_SIZES.narrow : ARTWORK_SIZES.regular;
  const tapCount = useTapCount(chest);
  const hasWon = useHasWon(chest.id);
  const deleteChest = useDeleteChest();
  const canWithdraw =
    useUserId() === chest.creatorId &&
    (chest.phase === 'scheduled' || (chest.phase === 'open' && tapCount === 0));
  const { status, message } = describeChest(chest, hasWon);

  useAnnouncement(`${status}. ${message}`);
  useEffect(() => {
    if (hasWon) {
      playSuccessHaptic();
    }
  }, [hasWon]);

  const footer = canWithdraw ? (
    <WithdrawButton mutation={deleteChest} input={{ chestId: chest.id }} />
  ) : (
    <ChestFooter chest={chest} hasWon={hasWon} />
  );

  return (
    <ScrollContent footer={footer}>
      <Column gap="sm" align="center" hasGutter>
        <Sunburst size={artworkSize}>
          <ChestImage size={artworkSize * 0.65} isOpen={hasWon} />
        </Sunburst>
        <Text variant="label" color="warningText" align="center">
          {status} · {chest.sponsor}
        </Text>
        <Text role="heading" variant="headingLarge" align="center">
          {chest.prize}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {chest.phase === 'open' && (
        <Column paddingTop="gutter" hasGutter>
          <FigureCard
            label="Closes in"
            value={formatCountdown(chest.closesAt - now)}
            caption={tapCount !== undefined && `${formatCount(tapCount, 'tap')} so far`}
          >
            <ProgressBar
              fraction={(chest.closesAt - now) / (chest.closesAt - chest.opensAt)}
              color="highlight"
            />
          </FigureCard>
        </Column>
      )}
    </ScrollContent>
  );
}
