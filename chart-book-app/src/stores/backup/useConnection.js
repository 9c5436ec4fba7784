import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useBackup, useServices } from '../hooks.js';

const LOOK_AGAIN_MS = 5000;

/** Whether the device is online and, while `isWatching`, whether the account's server answers. */
export function useConnection(isWatching) {
  const { backups, network } = useServices();
  const address = useBackup((state) => state.session?.address);
  const [isOnline, setOnline] = useState(true);
  useEffect(() => network.watch(setOnline), [network]);

  const { data: isReachable = true } = useQuery({
    queryKey: ['reachable', address],
    queryFn: ({ signal }) => backups.isReachable({ address }, signal),
    enabled: Boolean(address) && isOnline && isWatching,
    networkMode: 'always',
    gcTime: Infinity,
    refetchInterval: ({ state }) => state.data === false && LOOK_AGAIN_MS,
  });

  return { isOnline, isReachable };
}
