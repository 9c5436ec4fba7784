import { meterOf, timeSigsOf } from '../chart/meter.js';

/** True if the beats in every measure are strictly increasing and lie within its meter. */
export function hasValidBeats(song) {
  const timeSigs = timeSigsOf(song);
  return song.measures.every(({ chords }, measureIndex) => {
    const endBeat = meterOf(timeSigs[measureIndex]).upper + 1;
    return chords.every(
      ({ beat }, index) =>
        beat < endBeat && (index === 0 ? beat >= 1 : beat > chords[index - 1].beat)
    );
  });
}
