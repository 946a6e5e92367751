import { useIsFocused } from '@react-navigation/native';
import { deleteAccount, listDeletionBlockers } from '../../services/account.service.js';
import { signOutUser } from '../../services/auth.service.js';
import { usePlatform } from '../usePlatform.js';
import { useServiceMutation } from '../useServiceMutation.js';
import { useServiceQuery } from '../useServiceQuery.js';

const DELETE_QUESTION = {
  title: 'Delete your account?',
  message: 'Your profile and e-mail address are erased. This cannot be undone.',
  confirmLabel: 'Delete for good',
  cancelLabel: 'Keep my account',
};

/** It is read again whenever the screen regains focus, since the user settles blockers on other screens. */
export function useDeletionBlockers() {
  return useServiceQuery(
    'deletionBlockers',
    listDeletionBlockers,
    {},
    { enabled: useIsFocused(), staleTime: 0 },
  );
}

export function useDeleteAccount() {
  const { socialSignIn, crashReporter } = usePlatform();

  async function deleteAccountAndSignOut(backend) {
    // A provider's failure must not keep anyone from deleting their account.
    await socialSignIn.revokeAccess(backend.auth).catch((error) => crashReporter.reportError(error));
    await deleteAccount(backend);
    await signOutUser(backend);
  }
  const { confirmAndMutate, isPending } = useServiceMutation(deleteAccountAndSignOut, {
    successMessage: 'Your account is deleted.',
  });
  return { confirmDeletion: () => confirmAndMutate(DELETE_QUESTION), isDeleting: isPending };
}
