/** The open strings as MIDI pitches. The ukulele's G is the high one. */
export const TUNINGS = { guitar: [40, 45, 50, 55, 59, 64], ukulele: [67, 60, 64, 69] };

export const MUTED = -1;

/** How many neighbouring frets one hand covers. */
export const HAND_FRETS = 4;

export const frettedPitches = (frets, tuning) =>
  tuning.map((open, string) => open + frets[string]).filter((_, string) => frets[string] !== MUTED);

/** The lowest and highest frets that are pressed, or 0 for both if every string is open. */
export function pressedRange(frets) {
  const highest = Math.max(...frets);
  return { lowest: Math.min(highest, ...frets.filter((fret) => fret > 0)), highest };
}

/** What one string adds to a tone set. */
export const toneAt = (open, fret) => (fret === MUTED ? 0 : 1 << ((open + fret) % 12));
