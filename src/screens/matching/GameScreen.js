import { useState } from 'react';
import { CardStack } from '../../components/matching/CardStack.js';
import { MatchSheet } from '../../components/matching/MatchSheet.js';
import { EmptyView } from '../../components/ui/EmptyView.js';
import { QueryView } from '../../components/ui/QueryView.js';
import { ScreenLayout } from '../../components/ui/ScreenLayout.js';
import { Skeleton, SkeletonGroup } from '../../components/ui/Skeleton.js';
import { useGameCards } from '../../hooks/matching/useGameCards.js';
import { useGameSwitch } from '../../hooks/matching/useGameSwitch.js';
import { useFindPlaceAction } from '../../hooks/places/useFindPlaceAction.js';
import { playSuccessHaptic } from '../../utils/haptics.js';

export function GameScreen() {
  return (
    <ScreenLayout title="Matching game">
      <GameContent />
    </ScreenLayout>
  );
}

function GameContent() {
  const { isOn, setIsOn, isSaving, isUnderage } = useGameSwitch();

  if (isUnderage) {
    return (
      <EmptyView
        icon="heart-outline"
        tone="neutral"
        title="For ages 18 and over"
        message="Everything else on Rambla is open to you."
      />
    );
  }
  if (!isOn || isSaving) {
    return (
      <EmptyView
        icon="heart-outline"
        title="Meet people like you"
        message="See who shares your interests in your region. They see you only while the game is on."
        action={{
          label: 'Turn the game on',
          isBusy: isSaving,
          needsConnection: true,
          onPress: () => setIsOn(true),
        }}
      />
    );
  }
  return <ActiveGame />;
}

function ActiveGame() {
  const findPlaceAction = useFindPlaceAction();
  const [match, setMatch] = useState(null);
  const cardsQuery = useGameCards((newMatch) => {
    playSuccessHaptic();
    setMatch(newMatch);
  });

  function renderCards({ regionName, cards }) {
    if (!regionName) {
      return (
        <EmptyView
          icon="location-outline"
          title="Check in first"
          message="The game shows the people in the region of your last visible check-in."
          action={findPlaceAction}
        />
      );
    }
    if (cards.length === 0) {
      const action = { label: 'Refresh', variant: 'outline', onPress: cardsQuery.refetch };
      return (
        <EmptyView
          icon="sparkles-outline"
          title="Nobody left for now"
          message={`You have seen everyone who plays in ${regionName}.`}
          action={action}
        />
      );
    }
    return <CardStack cards={cards} regionName={regionName} onDecide={cardsQuery.decideCard} />;
  }

  const skeleton = (
    <SkeletonGroup isFlexible hasGutter paddingTop="gutter">
      <Skeleton height="78%" radius="sheet" />
    </SkeletonGroup>
  );
  return (
    <>
      <QueryView query={cardsQuery} skeleton={skeleton}>
        {renderCards}
      </QueryView>
      {match && <MatchSheet match={match} onClose={() => setMatch(null)} />}
    </>
  );
}
