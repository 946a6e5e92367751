import { useMutation, useQueryClient } from '@tanstack/react-query';
import { usePlatform } from './usePlatform.js';
import { requestConfirmation, showToast } from '../store/overlayStore.js';
import { getErrorMessage } from '../utils/errorMessages.js';

/**
 * Returns a mutation that runs `operation(backend, input)`. Its `confirmAndMutate(question, input)` first asks
 * the user about a step that cannot be undone. Other options than these go to useMutation:
 *
 * - `invalidates`: names of the service queries that a success outdates.
 * - `successMessage`: a toast for a success.
 * - `hasInlineError`: true if the caller renders `error`; otherwise a failure is shown as a toast.
 */
export function useServiceMutation(
  operation,
  { invalidates = [], successMessage, hasInlineError, ...mutationOptions } = {},
) {
  const { backend } = usePlatform();
  const queryClient = useQueryClient();

  const mutation = useMutation({
    mutationFn: (input) => operation(backend, input),
    onSuccess() {
      invalidates.forEach((queryName) => queryClient.invalidateQueries({ queryKey: [queryName] }));
      if (successMessage) {
        showToast(successMessage);
      }
    },
    onError(error) {
      if (!hasInlineError) {
        showToast(getErrorMessage(error), 'danger');
      }
    },
    ...mutationOptions,
  });

  async function confirmAndMutate(question, input, callbacks) {
    if (await requestConfirmation({ isDestructive: true, ...question })) {
      mutation.mutate(input, callbacks);
    }
  }
  return { ...mutation, confirmAndMutate };
}
