import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { writeMusicXml } from '../../../src/music/formats/musicXml.js';
import { readCharts } from '../../../src/music/formats/readCharts.js';
import { typedSong } from '../../fakes/charts.js';
import { findElements, getMeasureDurations, getNumber, getText } from '../../fakes/musicXml.js';
import { songArbitrary } from '../../fakes/songArbitrary.js';

const FOUR_CELL_WALTZ = readCharts('irealbook://Test=Doe Jane=Medium Swing=C=n=[T34A-7   |D7 G7 Z')
  .songs[0].song;
const PROPERTY_OPTIONS = { seed: 11, numRuns: 60 };

const writeMeasures = (measureText) =>
  findElements(writeMusicXml(typedSong(measureText, { tempo: 100 })), 'measure');

test('a waltz written in four-cell bars has three quarter notes in each measure', () => {
  const durations = getMeasureDurations(writeMusicXml(FOUR_CELL_WALTZ));
  assert.deepEqual(durations, Array(2).fill({ expected: 3, actual: 3 }));
});

test('a chord on beat 2.5 is offset by half a quarter note from the second slash', () => {
  const xml = writeMusicXml(FOUR_CELL_WALTZ);
  const [beforeChord, afterChord] = findElements(xml, 'measure')[1].split('<root-step>G');
  assert.equal(findElements(beforeChord, 'note').length, 1);
  assert.equal(getNumber(afterChord, 'offset') / getNumber(xml, 'divisions'), 0.5);
});

test('every measure of any song matches its meter', () => {
  fc.assert(
    fc.property(songArbitrary, (song) => {
      for (const { actual, expected } of getMeasureDurations(writeMusicXml(song))) {
        assert.equal(actual, expected);
      }
    }),
    PROPERTY_OPTIONS
  );
});

test('every chord of any song has a harmony element', () => {
  fc.assert(
    fc.property(songArbitrary, (song) => {
      const measures = findElements(writeMusicXml(song), 'measure');
      song.measures.forEach(({ chords }, index) => {
        const chordCount = chords.filter(({ root }) => root).length;
        assert.ok(findElements(measures[index], 'harmony').length >= chordCount);
      });
    }),
    PROPERTY_OPTIONS
  );
});

test('endings are numbered by the passes that play them', () => {
  const measures = writeMeasures('{ C | N1 F | G 3x } N2 C | C Z');
  const signs = measures.map((measure) => measure.match(/<(repeat|ending) [^>]*>/g) ?? []);
  assert.deepEqual(signs, [
    ['<repeat direction="forward"/>'],
    ['<ending number="1, 2" type="start"/>'],
    ['<ending number="1, 2" type="stop"/>', '<repeat direction="backward" times="3"/>'],
    ['<ending number="3" type="start"/>', '<ending number="3" type="discontinue"/>'],
    [],
  ]);
});

test('each jump mark has its playback element in its own measure', () => {
  const measures = writeMeasures('[ C | Segno F | G Coda | C Fine D.S. al Coda ] Coda C Z');
  assert.deepEqual(
    measures.map((measure) => findElements(measure, 'sound').join('')),
    [
      '<sound tempo="100"/>',
      '<sound segno="segno"/>',
      '<sound tocoda="coda"/>',
      '<sound fine="yes"/><sound dalsegno="segno"/>',
      '<sound coda="coda"/>',
    ]
  );
});

test('a one-bar repeat sign has the same chord symbols as the measure before it', () => {
  const [original, repeated] = writeMeasures('C / / G7 | x');
  assert.deepEqual(findElements(repeated, 'harmony'), findElements(original, 'harmony'));
});

test('a section label becomes a rehearsal mark', () => {
  assert.equal(getText(writeMeasures('C | *B F')[1], 'rehearsal'), 'B');
});

test('a text cell becomes words', () => {
  assert.equal(getText(writeMeasures('C | F "softly"')[1], 'words'), 'softly');
});

test('100 dotted quarters a minute plays as 150 quarters', () => {
  const [, compoundMeasure] = writeMeasures('C | T68 F');
  assert.match(compoundMeasure, /<beat-unit-dot\/><per-minute>100<.*<sound tempo="150"\/>/);
});

test('a minor key has the signature of its relative major', () => {
  const xml = writeMusicXml(typedSong('C-', { key: 'C-' }));
  assert.deepEqual([getNumber(xml, 'fifths'), getText(xml, 'mode')], [-3, 'minor']);
});

test('the Eb part of a song that sounds in F is written in D', () => {
  const xml = writeMusicXml(typedSong('C^7', { key: 'C' }), { key: 'F', part: 'Eb' });
  assert.deepEqual([getNumber(xml, 'fifths'), getText(xml, 'root')], [2, 'D']);
});

test('an Eb part declares that it sounds a major sixth lower', () => {
  const xml = writeMusicXml(typedSong('C^7'), { part: 'Eb' });
  assert.deepEqual([getNumber(xml, 'diatonic'), getNumber(xml, 'chromatic')], [-5, -9]);
});

test('markup in a title is escaped', () => {
  const xml = writeMusicXml(typedSong('C', { title: 'A/B <script> & "Co"' }));
  assert.equal(getText(xml, 'work-title'), 'A/B &lt;script&gt; &amp; &quot;Co&quot;');
});

test('characters that XML forbids are removed from a title', () => {
  const xml = writeMusicXml(typedSong('C', { title: 'Sax 🎷\u0000\ud83c' }));
  assert.equal(getText(xml, 'work-title'), 'Sax 🎷');
});
