import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useBackup } from '../hooks.js';

/**
 * A mutation for one of the backup store's account actions. `call` ignores a second tap.
 * `onSuccess` runs even if the change of session has already unmounted the caller.
 */
export function useAccountCall(name, onSuccess) {
  const queries = useQueryClient();
  const mutationFn = useBackup((state) => state[name]);
  // With no gcTime, the password in the variables goes when the form does.
  const { mutate, ...mutation } = useMutation({
    mutationKey: ['account', name],
    mutationFn,
    onSuccess,
    networkMode: 'always',
    gcTime: 0,
  });

  function call(input) {
    if (!queries.isMutating({ mutationKey: ['account', name] })) mutate(input);
  }

  return { ...mutation, call };
}
