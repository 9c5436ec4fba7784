import { Note } from 'tonal';

export const mod12 = (semitones) => ((semitones % 12) + 12) % 12;

/** `C` is 0, `Db` and `C#` are 1, and so on up to `B` and `Cb` at 11. */
export const pitchClass = (noteName) => Note.chroma(noteName);

/** `Bb` as `B♭` and `F##` as `F♯♯`. */
export const printedNote = (noteName) =>
  noteName[0] + noteName.slice(1).replaceAll('b', '♭').replaceAll('#', '♯');
