import { HAND_FRETS, MUTED, toneAt } from './neck.js';

const HIGHEST_POSITION = 12;

function countTones(tones) {
  let count = 0;
  for (let rest = tones; rest; rest &= rest - 1) count++;
  return count;
}

/** For each string, the chord's tones that are open or under a hand whose index is at `position`. */
function stopsAt(position, tuning, allowed) {
  const reachable = [0, ...Array.from({ length: HAND_FRETS }, (_, step) => position + step)];
  return tuning.map((open) =>
    reachable
      .map((fret) => ({ fret, tone: toneAt(open, fret) }))
      .filter(({ tone }) => tone & allowed)
  );
}

/**
 * Every way to sound the `needed` tones, and only `allowed` ones, within one hand's reach. The
 * first string played has one of the `first` tones, and at most one after it is left out.
 * @returns {number[][]} The frets of each.
 */
export function searchNeck(tuning, { allowed, needed, first }) {
  const fewestStrings = countTones(allowed) > 2 ? 4 : 3;
  const ways = [];
  const frets = [];

  for (let position = 1; position <= HIGHEST_POSITION; position++) {
    const stops = stopsAt(position, tuning, allowed);

    const extend = (string, missing, played, skipped) => {
      const left = tuning.length - string;
      if (played + left < fewestStrings || countTones(missing) > left) return;
      if (left === 0) {
        // A shape belongs to the position of its lowest fret, so it is found once.
        if (frets.includes(position)) ways.push([...frets]);
        return;
      }
      for (const { fret, tone } of stops[string]) {
        frets[string] = fret;
        if (played || tone & first) extend(string + 1, missing & ~tone, played + 1, skipped);
      }
      frets[string] = MUTED;
      if (!skipped) extend(string + 1, missing, played, played > 0);
    };

    extend(0, needed, 0, false);
  }
  return ways;
}
