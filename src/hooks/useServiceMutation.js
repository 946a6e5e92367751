import { useMutation, useQueryClient } from '@tanstack/react-query';
import { usePlatform } from './usePlatform.js';
import { showToast } from '../store/overlayStore.js';
import { getErrorMessage } from '../utils/errorMessages.js';

/**
 * Returns a mutation that runs `operation(backend, input)`.
 *
 * - `invalidates`: names of the service queries that a success outdates.
 * - `successMessage`: a toast for a success.
 * - `hasInlineError`: true if the caller renders `error`; otherwise a failure is shown as a toast.
 */
export function useServiceMutation(
  operation,
  { invalidates = [], successMessage, hasInlineError, mutationKey } = {},
) {
  const { backend } = usePlatform();
  const queryClient = useQueryClient();

  return useMutation({
    mutationKey,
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
  });
}
