import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { STYLES } from '../../../src/music/band/styles.js';
import { writeForumChart } from '../../../src/music/formats/forumChartWriter.js';
import { writeForumLink, writeForumSong } from '../../../src/music/formats/forumLinkWriter.js';
import { PACKED_MARKER, packChart } from '../../../src/music/formats/forumPacking.js';
import { writeForumPage } from '../../../src/music/formats/forumPage.js';
import { getPlaybackStyle } from '../../../src/music/formats/forumStyles.js';
import { readCharts } from '../../../src/music/formats/readCharts.js';
import { readRecord, writeRecord } from '../../../src/music/formats/record.js';
import { writeShedbookLink } from '../../../src/music/formats/shedbookLink.js';
import { listPlayedChanges } from '../../fakes/playedChanges.js';
import { songArbitrary } from '../../fakes/songArbitrary.js';

const parseRows = (rows) => readRecord(`Title: Test\n${rows}`).song;
const createForumLink = (shared) => writeForumLink([writeForumSong(shared)]);

test('any song is unchanged by a shedbook:// link', () => {
  fc.assert(
    fc.property(songArbitrary, (song) => {
      assert.deepEqual(readCharts(writeShedbookLink(writeRecord(song))).songs, [{ song }]);
    }),
    { seed: 3, numRuns: 200 }
  );
});

test('any song gives a readable irealb:// link with the same number of measures', () => {
  fc.assert(
    fc.property(songArbitrary, (song) => {
      const { songs, failures } = readCharts(createForumLink({ song }));
      assert.deepEqual(failures, []);
      assert.equal(songs[0].song.measures.length, song.measures.length);
    }),
    { seed: 4, numRuns: 200 }
  );
});

test('an irealb:// link keeps the played chords and beats unless it reports a loss', () => {
  fc.assert(
    fc.property(songArbitrary, (song) => {
      const { losses } = writeForumChart(song);
      fc.pre(!losses.has('beats') && !losses.has('characters'));
      const [actual] = readCharts(createForumLink({ song })).songs;
      assert.deepEqual(listPlayedChanges(actual.song), listPlayedChanges(song));
    }),
    { seed: 5, numRuns: 150 }
  );
});

test('an irealb:// link keeps the header and the chosen key', () => {
  const header = {
    title: 'The Blue Room',
    composer: 'Jane Doe',
    styleId: 'bossa-nova',
    styleLabel: 'Gently',
    key: 'D-',
    tempo: 96,
    repeats: 7,
  };
  const shared = { song: { ...parseRows('| D-7 | G7 Z'), ...header }, chosenKey: 'F#-' };
  assert.deepEqual(readCharts(createForumLink(shared)).songs, [shared]);
});

test('scrambling exchanges the positions that the format specifies', () => {
  assert.equal(
    packChart('abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ'),
    `${PACKED_MARKER}XWVUTfghijNMLKJIHGFEDCBAyzxwvutsrqponmlkOPQRSedcbaYZ`
  );
});

test('bars are four cells wide, and a section starts a row', () => {
  const { chart } = writeForumChart(parseRows('{ *A C^7 | D-7 G7 } [ *B F | x Z'));
  assert.equal(chart, '{*AT44C^7   |D-7 G7 }        [*BF   | x  Z ');
});

test('bars are narrowed to fit a long song on one page', () => {
  assert.equal(writeForumChart(parseRows('| C '.repeat(96))).chart, `|T44C ${'|C '.repeat(95)}Z `);
});

test('a text that spells a command does not become one', () => {
  const [{ song }] = readCharts(createForumLink({ song: parseRows('{ C "3x" }') })).songs;
  assert.deepEqual([song.measures[0].text, song.measures[0].repeatCount], ['(3x)', undefined]);
});

const LOSS_CASES = [
  ['beats', '| C F@2.5 |'],
  ['characters', '| C "a = b" |'],
  ['endings', '{ C | N4 F }'],
  ['length', '| C F '.repeat(97)],
  ['sections', '| *E C |'],
];
for (const [expectedLoss, rows] of LOSS_CASES) {
  test(`the loss of ${expectedLoss} is reported`, () => {
    assert.deepEqual(writeForumSong({ song: parseRows(rows) }).losses, [expectedLoss]);
  });
}

test('every style maps to a forum playback style', () => {
  assert.deepEqual(
    STYLES.map(({ id }) => id).filter((id) => !getPlaybackStyle(id)),
    []
  );
});

test('the HTML file escapes titles and can be imported', () => {
  const title = '<script>"A" & B</script>';
  const link = createForumLink({ song: { ...parseRows('| C |'), title } });
  const page = writeForumPage({ title, link, songTitles: [title] });
  assert.doesNotMatch(page, /<script/);
  assert.deepEqual(
    readCharts(page).songs.map(({ song }) => song.title),
    [title]
  );
});
