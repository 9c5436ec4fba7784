// Usage: node dev/sweeps/roundTrips.js DIRECTORY
// Writes every song found in DIRECTORY in each shared format, and reads it back.
import { isDeepStrictEqual } from 'node:util';
import {
  writeForumLink,
  writeForumSong,
} from '../../chart-book-app/src/music/formats/forumLinkWriter.js';
import { readCharts } from '../../chart-book-app/src/music/formats/readCharts.js';
import { writeRecord } from '../../chart-book-app/src/music/formats/record.js';
import { writeShedbookLink } from '../../chart-book-app/src/music/formats/shedbookLink.js';
import { listPlayedChanges } from '../../chart-book-app/test/fakes/playedChanges.js';
import { realSongs } from './realSongs.js';

const playsIdentically = (actual, expected) =>
  isDeepStrictEqual(listPlayedChanges(actual), listPlayedChanges(expected));

const ROUND_TRIPS = [
  {
    name: 'unchanged by a record',
    write: writeRecord,
    isEqual: isDeepStrictEqual,
    minPercent: 100,
  },
  {
    name: 'unchanged by a shedbook:// link',
    write: (song) => writeShedbookLink(writeRecord(song)),
    isEqual: isDeepStrictEqual,
    minPercent: 100,
  },
  {
    name: 'same played chords and beats after an irealb:// link',
    write: (song) => writeForumLink([writeForumSong({ song })]),
    isEqual: playsIdentically,
    minPercent: 99,
  },
];

const songs = realSongs(process.argv[2]);
for (const { name, write, isEqual, minPercent } of ROUND_TRIPS) {
  const mismatches = songs.filter((song) => {
    const actual = readCharts(write(song)).songs[0]?.song;
    return !actual || !isEqual(actual, song);
  });
  const matchCount = songs.length - mismatches.length;
  const percent = (100 * matchCount) / songs.length;
  console.log(`${name}: ${matchCount} of ${songs.length} (${percent.toFixed(2)}%)`);
  for (const { title } of mismatches) console.log(`  mismatch: ${title}`);
  if (percent < minPercent) process.exitCode = 1;
}
