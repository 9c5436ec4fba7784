import { useEffect, useState } from 'react';
import { usePlayerStatus } from './usePlayback.js';

const SLOW_LOADING_MS = 400;

/** True once `ownerId` has been loading for SLOW_LOADING_MS, so a fast start shows no flicker. */
export function useSlowLoading(ownerId) {
  const isLoading = usePlayerStatus(ownerId) === 'loading';
  const [isSlow, setSlow] = useState(false);

  useEffect(() => {
    if (!isLoading) return;
    const timer = setTimeout(() => setSlow(true), SLOW_LOADING_MS);
    return () => {
      clearTimeout(timer);
      setSlow(false);
    };
  }, [isLoading]);

  return isSlow;
}
