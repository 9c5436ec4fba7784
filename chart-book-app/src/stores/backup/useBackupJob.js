import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { useStores } from '../hooks.js';

/**
 * Runs the backup store's jobs, one at a time for each `scope`. `latest` is the state of the newest
 * mutation in the scope, whichever screen started it, so a job outlives its screen.
 */
export function useBackupJob(scope) {
  const { backup } = useStores();
  const queries = useQueryClient();
  const filters = { mutationKey: ['backup', scope] };
  const { mutate } = useMutation({
    ...filters,
    networkMode: 'always',
    gcTime: Infinity,
    mutationFn: ({ name, input }) => backup.getState()[name](input),
  });
  const [latest] = useMutationState({ filters }).slice(-1);

  /** @param {{name: string, input?: any}} job An action of the store, and its argument. */
  function start(job) {
    if (queries.isMutating(filters)) return;
    const cache = queries.getMutationCache();
    for (const finished of cache.findAll(filters)) cache.remove(finished);
    mutate(job);
  }

  return { latest, isRunning: latest?.status === 'pending', start };
}
