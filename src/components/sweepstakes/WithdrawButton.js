import { useNavigation } from '@react-navigation/native';
import { Button } from '../ui/Button.js';

const WITHDRAW_QUESTION = {
  title: 'Withdraw this prize?',
  message: 'That is possible until the first person takes part.',
  confirmLabel: 'Withdraw it',
};

/** Runs `mutation`, which deletes the giveaway that `input` names, and leaves its screen. */
export function WithdrawButton({ mutation, input }) {
  const navigation = useNavigation();
  return (
    <Button
      label="Withdraw"
      variant="danger"
      isBusy={mutation.isPending}
      needsConnection
      onPress={() =>
        mutation.confirmAndMutate(WITHDRAW_QUESTION, input, { onSuccess: () => navigation.goBack() })
      }
    />
  );
}
