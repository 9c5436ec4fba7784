import assert from 'node:assert/strict';
import test from 'node:test';
import { readCharts } from '../../../src/music/formats/readCharts.js';
import { joinChartTexts } from '../../../src/music/formats/recordList.js';
import { LIMITS } from '../../../src/music/limits.js';
import { createPlainLink } from '../../fakes/forumLinks.js';

function createSongFields(overrides) {
  const fields = {
    title: 'One',
    composer: 'Doe Jane',
    unused: '',
    label: 'Pop',
    key: 'C',
    playbackKey: '',
    chart: '1r34LbKcu7[C   Z ',
    playbackStyle: '',
    tempo: 0,
    repeats: 0,
    ...overrides,
  };
  return Object.values(fields).join('=');
}

const createLink = (...parts) => `irealb://${parts.join('===')}`;
const readSong = (overrides) => readCharts(createLink(createSongFields(overrides))).songs[0];
const getTitles = ({ songs }) => songs.map(({ song }) => song.title);
const getFailureCodes = (text) => readCharts(text).failures.map(({ code }) => code);

test('a title and a composer are converted from sort order to display order', () => {
  const { song } = readSong({ title: 'Blue Room, The' });
  assert.deepEqual([song.title, song.composer], ['The Blue Room', 'Jane Doe']);
});

test('an empty composer does not split the song', () => {
  assert.equal(readSong({ composer: '' }).song.composer, '');
});

test('the style label, tempo and repeats are kept', () => {
  const { song } = readSong({ label: 'Lazy Bounce', tempo: 144, repeats: 5 });
  assert.deepEqual([song.styleLabel, song.tempo, song.repeats], ['Lazy Bounce', 144, 5]);
});

test('tempo and repeats are clamped to their ranges', () => {
  const { song } = readSong({ tempo: 360, repeats: 1000 });
  assert.deepEqual([song.tempo, song.repeats], [300, 99]);
});

test('the playback key of a minor song is numbered by its relative major', () => {
  assert.equal(readSong({ key: 'D-', playbackKey: 7 }).chosenKey, 'E-');
  assert.equal(readSong({ key: 'D-', playbackKey: 5 }).chosenKey, undefined);
});

test('a song with no title gets a default one', () => {
  assert.equal(readSong({ title: '' }).song.title, 'Untitled');
});

test('a blank song is reported by name, and the rest of its playlist is read', () => {
  const result = readCharts(
    createLink(
      createSongFields(),
      createSongFields({ title: 'Blank', chart: '[ ' }),
      createSongFields({ title: 'Two' }),
      'Set'
    )
  );
  assert.deepEqual(getTitles(result), ['One', 'Two']);
  assert.deepEqual(result.playlists, [{ name: 'Set', start: 0, count: 2 }]);
  assert.deepEqual(result.failures, [{ code: 'noBars', title: 'Blank' }]);
});

test('an invalid percent escape is kept as text', () => {
  assert.equal(readSong({ title: '100% Ol%C3%A9' }).song.title, '100% Olé');
});

test('links of both schemes and records are read from one text, in order', () => {
  const text = [createLink(createSongFields()), createPlainLink('[C Z'), 'Title: Typed\n| C |'];
  assert.deepEqual(getTitles(readCharts(text.join('\n\n'))), ['One', 'Test', 'Typed']);
});

test('a playlist in one of several joined texts does not take in the next text', () => {
  const text = joinChartTexts(['Playlist: Set\nTitle: One\n| C |', 'Title: Two\n| D |']);
  assert.deepEqual(readCharts(text).playlists, [{ name: 'Set', start: 0, count: 1 }]);
});

const FAILURE_CASES = [
  ['noCharts', 'Dear Ann,\nSee you on Friday.'],
  ['cutOff', 'irealb://One=Doe%20Jane==Pop=C==1r34LbKcu7%5BC'],
  ['damaged', createPlainLink('[C   |yX7 Z')],
  ['badToken', 'Title: One\n| C | H7 |'],
  ['badKey', 'Title: One\nKey: H\n| C |'],
  ['badMeter', 'Title: One\nTime: 11/16\n| C |'],
  ['badTempo', 'Title: One\nTempo: fast\n| C |'],
  ['badBeats', 'Title: One\n| C F@9 |'],
  ['newerVersion', 'Shedbook 2\nTitle: One\n| C |'],
  ['tooLarge', ' '.repeat(LIMITS.importBytes + 1)],
  ['tooManySongs', createLink(...Array(LIMITS.importSongs + 1).fill(createSongFields()))],
  ['tooManyBars', createPlainLink('C|'.repeat(LIMITS.writtenMeasures + 1))],
  ['tooManyChords', createPlainLink('C,'.repeat(LIMITS.chordsInMeasure + 1))],
  ['tooLongToPlay', createPlainLink('{C|F<2501x> }')],
];
for (const [expectedCode, text] of FAILURE_CASES) {
  test(`invalid input is refused with the code ${expectedCode}`, () => {
    assert.deepEqual(getFailureCodes(text), [expectedCode]);
  });
}

test('a song exactly at each limit is accepted', () => {
  const charts = [
    'C|'.repeat(LIMITS.writtenMeasures),
    'C,'.repeat(LIMITS.chordsInMeasure),
    '{C|F<2500x> }',
  ];
  assert.deepEqual(charts.map(createPlainLink).flatMap(getFailureCodes), []);
});
