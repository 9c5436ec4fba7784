import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useServices, useStores } from '../../stores/hooks.js';

const REDRAW_MS = 300;

/**
 * Runs one export at a time. `progress` is from 0 to 1 while it runs, and otherwise null.
 * Closing the sheet or leaving the screen cancels it.
 */
export function useExportJob() {
  const { keepAwake } = useServices();
  const { notices } = useStores();
  const [progress, setProgress] = useState(null);
  const running = useRef(null);

  const cancel = useCallback(() => {
    running.current?.abort();
    running.current = null;
    setProgress(null);
  }, []);
  useFocusEffect(useCallback(() => cancel, [cancel]));

  /** @param {(job: {signal: AbortSignal, onProgress: Function}) => Promise} work */
  async function start(work) {
    if (running.current) return;
    const { signal } = (running.current = new AbortController());
    const releaseScreen = keepAwake.hold('export');
    let drawnAt = performance.now();
    setProgress(0);

    function onProgress(fraction) {
      if (signal.aborted || (fraction < 1 && performance.now() - drawnAt < REDRAW_MS)) return;
      drawnAt = performance.now();
      setProgress(fraction);
    }

    try {
      await work({ signal, onProgress });
    } catch {
      if (!signal.aborted) notices.getState().showFailure('exporting.failed');
    }
    releaseScreen();
    if (!signal.aborted) cancel();
  }

  return { progress, isRunning: progress !== null, start, cancel };
}
