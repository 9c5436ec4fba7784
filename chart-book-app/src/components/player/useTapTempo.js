import { useEffect, useState } from 'react';
import { FRESH_START_MS, tappedTempo, withTap } from '../../utils/tapTempo.js';

export function useTapTempo(onTempo) {
  const [taps, setTaps] = useState([]);

  useEffect(() => {
    if (!taps.length) return;
    const timer = setTimeout(() => setTaps([]), FRESH_START_MS);
    return () => clearTimeout(timer);
  }, [taps]);

  // The event's own time is when the finger moved, however busy the app was then.
  function handleTap({ timeStamp }) {
    const next = withTap(taps, timeStamp);
    setTaps(next);
    if (next.length > 1) onTempo(tappedTempo(next));
  }

  return { isTapping: taps.length > 0, handleTap };
}
