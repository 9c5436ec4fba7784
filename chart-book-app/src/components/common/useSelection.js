import { useCallback, useState } from 'react';

/** A set of ticked items, with a function that ticks or unticks one and one that replaces them. */
export function useSelection(initial) {
  const [selection, setSelection] = useState(initial);
  const toggle = useCallback(
    (item) =>
      setSelection((before) => {
        const after = new Set(before);
        if (!after.delete(item)) after.add(item);
        return after;
      }),
    []
  );
  return [selection, toggle, setSelection];
}
