import assert from 'node:assert/strict';
import test from 'node:test';
import { writeForumLink, writeForumSong } from '../../../src/music/formats/forumLinkWriter.js';
import { readCharts } from '../../../src/music/formats/readCharts.js';
import { joinRecords, writeRecord } from '../../../src/music/formats/record.js';
import { writeShedbookLink } from '../../../src/music/formats/shedbookLink.js';
import { BLUES_IN_F, plainSong } from '../../fakes/songs.js';

const SONGS = ['Só Blues', "Ann's Tune"].map((title) => plainSong(BLUES_IN_F, { title, key: 'F' }));
const RECORDS = joinRecords(
  SONGS.map((song) => writeRecord(song)),
  'Friday Set'
);
const FORUM_LINK = writeForumLink(
  SONGS.map((song) => writeForumSong({ song })),
  'Friday Set'
);
const SHEDBOOK_LINK = writeShedbookLink(RECORDS);

const wrapAtColumn = (text) => text.replace(/(.{72})(?=.)/g, '$1\n');
const wrapAtWords = (text) => text.replace(/(?=.{73})(.{1,72}) /g, '$1\n');
const quoteLines = (text) => text.replace(/^/gm, '> ');

const MAIL_TRANSPORTS = {
  'a byte-order mark and CRLF': (text) => `\ufeff${text}\n`.replaceAll('\n', '\r\n'),
  'a greeting': (text) => `Hi,\n${text}\nCheers,\nBob`,
  'a signature': (text) => `${text}\n\n-- \nBob | Piano`,
  'reply quoting': (text) => quoteLines(`Hi\n${text}\n\nBob`),
  'word wrapping': wrapAtWords,
};
const LINK_TRANSPORTS = {
  ...MAIL_TRANSPORTS,
  'hard wrapping': (link) => wrapAtColumn(`Here it is: ${link}`),
  'hard wrapping and quoting': (link) => quoteLines(quoteLines(wrapAtColumn(link))),
  'a sentence': (link) => `Try ${link}.`,
  parentheses: (link) => `(see ${link})`,
  'angle brackets': (link) => `<${link}>`,
  'forum markup': (link) => `[url=${link}]Set[/url] enjoy`,
  Markdown: (link) => `[Set](${link})`,
  'an HTML anchor': (link) => `<p><a href="${link}">Set</a></p>`,
  'an anchor labelled with its URL': (link) => `<a href="${link}">${link.slice(0, 40)}...</a>`,
};

const SOURCES = [
  ['an irealb:// link', FORUM_LINK, LINK_TRANSPORTS],
  ['an unescaped irealb:// link', decodeURIComponent(FORUM_LINK), LINK_TRANSPORTS],
  ['a shedbook:// link', SHEDBOOK_LINK, LINK_TRANSPORTS],
  ['a list of records', RECORDS, MAIL_TRANSPORTS],
];
for (const [sourceName, text, transports] of SOURCES) {
  for (const [transportName, applyTransport] of Object.entries(transports)) {
    test(`${sourceName} survives ${transportName}`, () => {
      const actual = readCharts(applyTransport(text));
      assert.equal(actual.songs.length, SONGS.length);
      assert.deepEqual(actual, readCharts(text));
    });
  }
}

test('a truncated shedbook:// link never yields a shortened song', () => {
  for (let length = 0; length < SHEDBOOK_LINK.length; length++) {
    const { songs, failures } = readCharts(SHEDBOOK_LINK.slice(0, length));
    assert.deepEqual(
      songs.map(({ song }) => song),
      SONGS.slice(0, songs.length)
    );
    assert.equal(failures.length, 1);
  }
});

test('word wrapping is undone when a word exceeds the margin', () => {
  const chart = `[${Array(30).fill('C^7,').join('|')}Z`;
  const [{ song }] = readCharts(`irealbook://Tune=Doe Jane=Medium\nSwing=C=n=${chart}`).songs;
  assert.equal(song.styleLabel, 'Medium Swing');
});

test('a single line break that allows two different charts is rejected', () => {
  const link =
    'irealbook://Tune=Doe Jane=Medium Swing=C=n=[T44C   |F   |E7   |A-   |D-7\nG7 |C   Z';
  assert.deepEqual(readCharts(link).failures, [{ code: 'ambiguousBreak', title: 'Tune' }]);
});
