import { readRecord } from '../../src/music/formats/record.js';

/** A song from the measures of a record, as they are typed. */
export function typedSong(measures, fields = {}) {
  const { song, failure } = readRecord(`Shedbook 1\nTitle: Harbour Lights Out\n${measures}`);
  if (failure) throw new Error(`Unreadable measures: ${JSON.stringify(failure)}`);
  return { ...song, ...fields };
}

/** 32 bars as played and 26 as written. */
export const AABA_IN_F = typedSong(
  `{ *A F^7 | Ah7 D7 | G-7 | C7 | A-7 | D7b9 | N1 G-7 C7 | F6 C7 } N2 G-7 C7 | F6 ]
   [ *B C-7 | F7 | Bb^7 | x | Bb-7 | Eb7 | Ab^7 | Gh7 C7 ]
   [ *A F^7 | Ah7 D7 | G-7 | Eb7#11 | A-7 D7 | G-7 C7 | F6 | G-7 C7 "solo break" Z`,
  { key: 'F' }
);

export const EVERY_SIGN = typedSong(
  `[ *i N.C. | C / / G7/B | r1 | r2 ]
   { *A Segno C^7(E-7) A7b9(Eb7) | T34 D-7 /C | T44 F#o7 ^"softly" | G7sus Coda 3x }
   [ *v Bb-^7~ | x Fine | Eh7 A7alt D-9 G13b9 | C69 D.S. al Coda ]
   [ Coda Db^7#11 "Hold until the singer nods, then fade" | C6~ END Z`
);

/** Returns a song in F of `measureCount` measures: the chords of AABA_IN_F, cycled, with no signs. */
export function createLongSong(measureCount, fields = {}) {
  const cycle = AABA_IN_F.measures.filter((measure) => measure.chords.length > 0);
  const measures = Array.from({ length: measureCount }, (_, index) => ({
    chords: cycle[index % cycle.length].chords,
  }));
  return { ...AABA_IN_F, title: 'The Long Road', measures, ...fields };
}
