import { ADULT_AGE_YEARS, getAgeEligibility } from '@rambla/domain';
import { useState } from 'react';
import { setGameEnabled, undoMatch } from '../../services/matching.service.js';
import { requestConfirmation } from '../../store/overlayStore.js';
import { useAccount } from '../auth/useSession.js';
import { useOptimisticValue } from '../useOptimisticValue.js';
import { useServiceMutation } from '../useServiceMutation.js';

const AGE_QUESTION = {
  title: 'Have you turned 18?',
  message: 'The matching game is for adults only.',
  confirmLabel: 'Yes, I am 18',
  cancelLabel: 'Not yet',
};

const UNMATCH_QUESTION = {
  title: 'Undo this match?',
  message: 'Neither of you can write in this chat afterwards.',
  confirmLabel: 'Undo match',
};

export function useGameSwitch() {
  const { birthYear, gameEnabled } = useAccount();
  const [eligibility] = useState(() => getAgeEligibility(birthYear, ADULT_AGE_YEARS, Date.now()));
  const [isOn, saveIsOn, isSaving] = useOptimisticValue(gameEnabled, (backend, value) =>
    setGameEnabled(backend, { gameEnabled: value, hasConfirmedAge: value }),
  );

  async function setIsOn(value) {
    if (!value || eligibility !== 'needsConfirmation' || (await requestConfirmation(AGE_QUESTION))) {
      saveIsOn(value);
    }
  }
  return { isOn, setIsOn, isSaving, isUnderage: eligibility === 'underage' };
}

export function useUnmatchAction(otherUserId) {
  const { confirmAndMutate } = useServiceMutation(undoMatch);
  return {
    icon: 'heart-dislike-outline',
    label: 'Unmatch',
    isDestructive: true,
    onPress: () => confirmAndMutate(UNMATCH_QUESTION, { otherUserId }),
  };
}
