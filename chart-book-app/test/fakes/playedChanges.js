import { timeSigsOf } from '../../src/music/chart/meter.js';
import { playOrder } from '../../src/music/chart/playOrder.js';
import { soundingChords } from '../../src/music/chart/soundingChords.js';
import { chordText } from '../../src/music/theory/chords.js';

const isChordChange = (chord, index, chords) =>
  index === 0 || chordText(chord) !== chordText(chords[index - 1]);

/** Each bar of a non-final and a final pass, as its meter and chord changes: `4/4 C@1 G7@3`. */
export function listPlayedChanges(song) {
  const timeSigs = timeSigsOf(song);
  const bars = soundingChords(song).map((chords, index) => {
    const changes = chords
      .filter(isChordChange)
      .map((chord) => `${chordText(chord)}@${chord.beat}`);
    return [timeSigs[index], ...changes].join(' ');
  });
  return [...playOrder(song, { isLastPass: false }), ...playOrder(song)].map(
    (index) => bars[index]
  );
}
