import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ClaimCodeButton } from './ClaimCodeButton.js';
import { useUserId } from '../../hooks/auth/useSession.js';
import { useActiveCheckIn } from '../../hooks/checkIns/useCheckIns.js';
import { useTapChest } from '../../hooks/sweepstakes/useChests.js';
import { ERROR_MESSAGES } from '../../utils/errorMessages.js';
import { playSuccessHaptic } from '../../utils/haptics.js';
import { CheckInSheet } from '../checkIns/CheckInSheet.js';
import { Button } from '../ui/Button.js';
import { ErrorText } from '../ui/ErrorText.js';
import { FooterNote } from '../ui/ScreenFooter.js';

export function ChestFooter({ chest, hasWon }) {
  const navigation = useNavigation();
  const isCreator = chest.creatorId === useUserId();
  const checkIn = useActiveCheckIn();
  const [isCheckingIn, setIsCheckingIn] = useState(false);
  const tapChest = useTapChest();
  const isPresent = checkIn?.placeId === chest.placeId;
  const closeSheet = () => setIsCheckingIn(false);

  if (hasWon) {
    return <ClaimCodeButton />;
  }
  if (chest.phase !== 'open' || chest.hasEntered) {
    return <Button label="Back to the place" variant="outline" onPress={navigation.goBack} />;
  }
  if (isCreator) {
    return <FooterNote text={ERROR_MESSAGES.own_giveaway()} />;
  }
  if (!isPresent || (chest.isInPersonOnly && checkIn.virtual)) {
    return (
      <>
        <FooterNote
          text={chest.isInPersonOnly ? ERROR_MESSAGES.in_person_only() : ERROR_MESSAGES.not_present()}
        />
        <Button
          label="Check in to take part"
          variant="neutral"
          needsConnection
          onPress={() => setIsCheckingIn(true)}
        />
        {isCheckingIn && (
          <CheckInSheet placeId={chest.placeId} onCheckedIn={closeSheet} onClose={closeSheet} />
        )}
      </>
    );
  }
  return (
    <>
      <ErrorText error={tapChest.error} />
      <Button
        label="Open chest"
        icon="key-outline"
        isBusy={tapChest.isPending}
        needsConnection
        onPress={() => tapChest.mutate({ chestId: chest.id }, { onSuccess: playSuccessHaptic })}
      />
    </>
  );
}
