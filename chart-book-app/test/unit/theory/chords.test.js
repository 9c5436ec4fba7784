import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { chordNotes, chordText, readChord } from '../../../src/music/theory/chords.js';
import { QUALITIES, describeQuality } from '../../../src/music/theory/qualities.js';

test('each of the 64 qualities has notes and reads as itself', () => {
  assert.equal(new Set(QUALITIES).size, 64);
  for (const quality of QUALITIES) {
    const { semitones, token, isExact } = describeQuality(quality);
    assert.ok(semitones.length >= 2 && semitones[0] === 0 && isExact, quality);
    assert.equal(token, quality);
    assert.deepEqual(readChord(`Eb${quality}/G`), { root: 'Eb', quality, bass: 'G' });
  }
});

test('notes are spelled by interval', () => {
  const notes = (symbol) => chordNotes(readChord(symbol)).join(' ');
  assert.equal(notes('Eh'), 'E G Bb D');
  assert.equal(notes('Co^7'), 'C Eb Gb B');
  assert.equal(notes('C^'), 'C E G B');
  assert.equal(notes('F#7b9'), 'F# A# C# E G');
});

test('symbols read in the spellings that people use', () => {
  const spellings = {
    C: 'c CM Cmaj Cmajor',
    'D-7': 'Dm7 dmin7 Dmi7 D-7 D−7 DMI7',
    'C^7': 'CM7 Cmaj7 CMaj7 CΔ7 C△7 Cma7 C7M CMA7',
    'C^9': 'Cmaj9 C7M(9)',
    Bh7: 'Bø7 bØ7',
    'B-7b5': 'Bm7b5 Bm7(♭5) Bm7-5',
    Bbo7: 'B♭dim7 bb°7',
    'F#7sus': 'F♯7sus4 f#7sus F#7/4',
    'C-^7': 'CmM7 Cm(maj7) Cminmaj7 C-^ Cm△',
    'G7#5': 'Gaug7 G+7 G7+5 G7(#5)',
    C69: 'C6/9 C6add9',
    'A-add9': 'Amadd9 Am(add9)',
    G7alt: 'Galt G7ALT',
    D2: 'Dsus2',
    'Cadd4/E': 'Cadd4/e Cadd11/E',
    Co: 'CO Cdim Cmb5',
    'C-#5': 'Cm5+ C-+5',
    'C^7#5': 'C7M+ C^+',
    C9sus: 'Csus9 C7sus9',
    C13: 'C7/9/13 C9(13)',
    Ch11: 'Cø11',
  };
  for (const [token, typed] of Object.entries(spellings)) {
    for (const text of typed.split(' ')) {
      assert.equal(chordText(readChord(text)).replaceAll('*', ''), token, text);
    }
  }
});

test('what is not a chord is not read as one', () => {
  for (const text of ['', 'H7', 'Cxyz', 'C7/X', 'Cconstructor', 'bridge', 'C0'])
    assert.equal(readChord(text), null, text);
});

test('any free text sounds as something with a root', () => {
  assert.equal(describeQuality('m7 (fill)').token, '-7');
  fc.assert(
    fc.property(fc.string(), (text) => describeQuality(text).semitones[0] === 0),
    { seed: 1 }
  );
});
