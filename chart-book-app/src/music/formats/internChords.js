import { QUALITIES } from '../theory/qualities.js';

// Most bars hold one plain chord. Songs are immutable, so equal bars can share one array, which
// halves the memory of a parsed playlist and the garbage collector's work on it.
const arraysByQualityAndRoot = new Map(QUALITIES.map((quality) => [quality, new Map()]));

/** `chords`, or an equal array that was returned before. Its one slot must be on beat 1. */
export function internSingleChord(chords) {
  const { root, quality, bass, alternate, fermata } = chords[0];
  const arraysByRoot = arraysByQualityAndRoot.get(quality);
  if (!arraysByRoot || bass || alternate || fermata) return chords;
  const internedChords = arraysByRoot.get(root);
  if (!internedChords) arraysByRoot.set(root, chords);
  return internedChords ?? chords;
}
