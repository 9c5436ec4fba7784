import { useRef, useState } from 'react';

const SAVE_EVERY_MS = 250;

/**
 * A RangeSlider's `value`, `onChange` and `onRelease`. The value follows the finger, and is saved
 * often enough to be heard during the drag without the whole screen redrawing at each move.
 */
export function useDraggedValue(saved, save) {
  const [dragged, setDragged] = useState(null);
  const latest = useRef(null);
  const timer = useRef(null);

  function onRelease(value) {
    clearTimeout(timer.current);
    timer.current = null;
    save(value);
    setDragged(null);
  }

  function onChange(value) {
    setDragged(value);
    latest.current = value;
    timer.current ??= setTimeout(() => onRelease(latest.current), SAVE_EVERY_MS);
  }

  return { value: dragged ?? saved, onChange, onRelease };
}
