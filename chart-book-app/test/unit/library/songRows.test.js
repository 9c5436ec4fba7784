import assert from 'node:assert/strict';
import { test } from 'node:test';
import { writeRecord } from '../../../src/music/formats/record.js';
import { findLetterIndex, getSongRow, searchRows, sortRows } from '../../../src/utils/songRows.js';
import { plainSong } from '../../fakes/songs.js';

const ROWS = [
  ['The Blue Room', 'Richard Rodgers'],
  ['El Choclo', 'Ángel Villoldo'],
  ['After You’ve Gone', 'Turner Layton'],
  ['Ja-Da', 'Bob Carleton'],
  ['Alley Blues', ''],
].map(([title, composer], index) =>
  getSongRow({
    id: title,
    editedAt: `2027-01-0${index + 1}`,
    record: writeRecord(plainSong('C', { title, composer })),
  })
);
const ROWS_BY_TITLE = sortRows(ROWS, 'title');

const joinTitles = (rows) => rows.map((row) => row.title).join(', ');

test('title order ignores a leading article', () => {
  assert.equal(
    joinTitles(ROWS_BY_TITLE),
    'After You’ve Gone, Alley Blues, The Blue Room, El Choclo, Ja-Da'
  );
});

test('composer order is by surname, with blank composers last', () => {
  assert.equal(
    joinTitles(sortRows(ROWS, 'composer')),
    'Ja-Da, After You’ve Gone, The Blue Room, El Choclo, Alley Blues'
  );
});

test('date order is newest first', () => {
  assert.deepEqual(sortRows(ROWS, 'date'), ROWS.toReversed());
});

const SEARCHES = [
  ['ignores case and accents', 'ANGEL', 'El Choclo'],
  ['ignores word order and apostrophe style', "gone you've", 'After You’ve Gone'],
  ['matches a hyphen typed as a space', 'ja da', 'Ja-Da'],
  ['matches an omitted hyphen', 'jada', 'Ja-Da'],
  ['ranks title prefix matches first', 'blue', 'The Blue Room, Alley Blues'],
  ['matches style and composer', 'swing rodgers', 'The Blue Room'],
  ['returns no rows without a match', 'polka', ''],
];

for (const [behavior, query, expected] of SEARCHES) {
  test(`search ${behavior}`, () => {
    assert.equal(joinTitles(searchRows(ROWS_BY_TITLE, query)), expected);
  });
}

test('a letter without songs resolves to the next row, or the last', () => {
  assert.deepEqual(
    [...'ABCZ'].map((letter) => findLetterIndex(ROWS_BY_TITLE, 'title', letter)),
    [0, 2, 3, 4]
  );
});
