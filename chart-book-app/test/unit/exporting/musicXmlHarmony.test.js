import assert from 'node:assert/strict';
import { test } from 'node:test';
import { writeMusicXml } from '../../../src/music/formats/musicXml.js';
import { QUALITIES, describeQuality } from '../../../src/music/theory/qualities.js';
import { typedSong } from '../../fakes/charts.js';
import { findElements, getNumber, getText } from '../../fakes/musicXml.js';

// Semitones above the root by degree, as the MusicXML reference defines each kind.
const MAJOR = { 1: 0, 3: 4, 5: 7 };
const MINOR = { ...MAJOR, 3: 3 };
const KINDS = {
  major: MAJOR,
  minor: MINOR,
  augmented: { ...MAJOR, 5: 8 },
  diminished: { ...MINOR, 5: 6 },
  power: { 1: 0, 5: 7 },
  'suspended-second': { 1: 0, 2: 2, 5: 7 },
  'suspended-fourth': { 1: 0, 4: 5, 5: 7 },
  'major-sixth': { ...MAJOR, 6: 9 },
  'minor-sixth': { ...MINOR, 6: 9 },
  dominant: { ...MAJOR, 7: 10 },
  'dominant-ninth': { ...MAJOR, 7: 10, 9: 14 },
  'dominant-11th': { ...MAJOR, 7: 10, 9: 14, 11: 17 },
  'dominant-13th': { ...MAJOR, 7: 10, 9: 14, 11: 17, 13: 21 },
  'major-seventh': { ...MAJOR, 7: 11 },
  'major-ninth': { ...MAJOR, 7: 11, 9: 14 },
  'major-13th': { ...MAJOR, 7: 11, 9: 14, 11: 17, 13: 21 },
  'minor-seventh': { ...MINOR, 7: 10 },
  'minor-ninth': { ...MINOR, 7: 10, 9: 14 },
  'minor-11th': { ...MINOR, 7: 10, 9: 14, 11: 17 },
  'major-minor': { ...MINOR, 7: 11 },
  'half-diminished': { ...MINOR, 5: 6, 7: 10 },
  'diminished-seventh': { ...MINOR, 5: 6, 7: 9 },
};
const ADDED_DEGREES = { ...KINDS['dominant-13th'], 2: 2, 4: 5, 6: 9 };
const [THIRD, FIFTH, ELEVENTH] = [4, 7, 17];

const writeHarmony = (symbol) => findElements(writeMusicXml(typedSong(symbol)), 'harmony')[0];

function decodeSemitones(harmony) {
  const kindSemitones = { ...KINDS[getText(harmony, 'kind')] };
  const addedSemitones = [];
  for (const degree of findElements(harmony, 'degree')) {
    const value = getNumber(degree, 'degree-value');
    const alter = getNumber(degree, 'degree-alter');
    if (getText(degree, 'degree-type') === 'add') addedSemitones.push(ADDED_DEGREES[value] + alter);
    else kindSemitones[value] += alter;
  }
  return [...Object.values(kindSemitones), ...addedSemitones];
}

/** Returns the semitones that a MusicXML kind implies and that a voicing of `quality` may omit. */
function getOptionalSemitones(quality) {
  if (quality === '11') return [FIFTH, THIRD];
  return quality.includes('13') ? [FIFTH, ELEVENTH] : [FIFTH];
}

test('the kind and degrees of every quality decode to its notes', () => {
  for (const quality of QUALITIES) {
    const expected = describeQuality(quality).semitones;
    const actual = decodeSemitones(writeHarmony(`C${quality}`)).filter(
      (semitone) => expected.includes(semitone) || !getOptionalSemitones(quality).includes(semitone)
    );
    assert.deepEqual(actual.toSorted(), expected.toSorted(), quality);
  }
});

test('a slash chord keeps the accidentals of its root and bass', () => {
  const harmony = writeHarmony('Bb7/F#');
  assert.deepEqual([getText(harmony, 'root-step'), getNumber(harmony, 'root-alter')], ['B', -1]);
  assert.deepEqual([getText(harmony, 'bass-step'), getNumber(harmony, 'bass-alter')], ['F', 1]);
});

test('N.C. has the kind "none"', () => {
  assert.equal(getText(writeHarmony('N.C.'), 'kind'), 'none');
});
