import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useBackup } from '../hooks.js';

/** A mutation for one of the backup store's account actions. `call` ignores a second tap. */
export function useAccountCall(name) {
  const queries = useQueryClient();
  const mutationFn = useBackup((state) => state[name]);
  // With no gcTime, the password in the variables goes when the form does.
  const { mutate, ...mutation } = useMutation({
    mutationKey: ['account', name],
    mutationFn,
    networkMode: 'always',
    gcTime: 0,
  });

  function call(input, callbacks) {
    if (!queries.isMutating({ mutationKey: ['account', name] })) mutate(input, callbacks);
  }

  return { ...mutation, call };
}
