import { useQuery } from '@tanstack/react-query';
import { useBackup } from '../hooks.js';

/** A query for the `{usedBytes, quotaBytes}` of the account that `session` belongs to. */
export function useRecordingUsage(session) {
  const fetchUsage = useBackup((state) => state.fetchUsage);
  return useQuery({
    queryKey: ['recording usage', session.token],
    queryFn: ({ signal }) => fetchUsage(signal),
    networkMode: 'always',
    retry: false,
  });
}
