import { useEffect, useId } from 'react';
import { useServiceMutation } from './useServiceMutation.js';

/**
 * Returns `[value, setValue, isSaving]` for a live `serverValue` that `saveValue(backend, value)` changes.
 * A new value shows at once, and rolls back if saving fails.
 */
export function useOptimisticValue(serverValue, saveValue) {
  // Mutations of one scope run in order, so the last choice wins.
  const { mutate, reset, variables, isPending, isSuccess } = useServiceMutation(saveValue, {
    scope: { id: useId() },
  });
  const isConfirmed = isSuccess && serverValue === variables;

  useEffect(() => {
    if (isConfirmed) {
      reset();
    }
  }, [isConfirmed, reset]);

  return [isPending || isSuccess ? variables : serverValue, mutate, isPending];
}
