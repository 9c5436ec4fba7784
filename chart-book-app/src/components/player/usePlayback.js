import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useLayoutEffect } from 'react';
import { usePlayer, useStores } from '../../stores/hooks.js';

// Starting the audio output blocks the thread, so it waits until the chart has been painted.
const PRELOAD_DELAY_MS = 100;

/** The player's status as `ownerId` sees it: stopped, while something else has the band. */
export const usePlayerStatus = (ownerId) =>
  usePlayer((state) => (state.ownerId === ownerId ? state.status : 'stopped'));

export function useStopOnLeave(ownerId) {
  const { player } = useStores();
  useFocusEffect(
    useCallback(
      () => () => {
        if (player.getState().ownerId === ownerId) player.getState().stop();
      },
      [player, ownerId]
    )
  );
}

/**
 * Sends the open song's key and settings to the player as they change. As a layout effect, it runs
 * before the cleanup in which a closing StylePicker resumes playback.
 */
export function useLiveSettings({ id, song, settings, soundingKey }) {
  const { player } = useStores();
  useLayoutEffect(() => {
    const { ownerId, update } = player.getState();
    if (ownerId === id) update({ song, settings, key: soundingKey });
  }, [player, id, song, settings, soundingKey]);
}

/** Keeps the samples and the first notes ready whenever the band is waiting to play. */
export function usePreload(open, fromMeasure) {
  const preload = usePlayer((state) => state.preload);
  const isStopped = usePlayer((state) => state.status === 'stopped');
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isStopped || !isFocused) return;
    const loading = new AbortController();
    const timer = setTimeout(() => preload(open, fromMeasure, loading.signal), PRELOAD_DELAY_MS);
    return () => {
      clearTimeout(timer);
      loading.abort();
    };
  }, [preload, open, fromMeasure, isStopped, isFocused]);
}
