import { useIsFocused } from '@react-navigation/native';
import { deleteAccount, listDeletionBlockers } from '../../services/account.service.js';
import { signOutUser } from '../../services/auth.service.js';
import { useServiceMutation } from '../useServiceMutation.js';
import { useServiceQuery } from '../useServiceQuery.js';

/** It is read again whenever the screen regains focus, since the user settles blockers on other screens. */
export function useDeletionBlockers() {
  return useServiceQuery(
    'deletionBlockers',
    listDeletionBlockers,
    {},
    { enabled: useIsFocused(), staleTime: 0 },
  );
}

async function deleteAccountAndSignOut(backend) {
  await deleteAccount(backend);
  await signOutUser(backend);
}

export function useDeleteAccount() {
  return useServiceMutation(deleteAccountAndSignOut, { successMessage: 'Your account is deleted.' });
}
