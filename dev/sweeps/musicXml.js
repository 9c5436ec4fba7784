// Exports every song in a directory as MusicXML, checks that each measure matches its meter, and
// validates each file against the schema with xmllint.
// Usage: node dev/sweeps/musicXml.js SONG_DIRECTORY PATH/TO/musicxml.xsd
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { writeMusicXml } from '../../chart-book-app/src/music/formats/musicXml.js';
import { getMeasureDurations } from '../../chart-book-app/test/fakes/musicXml.js';
import { realSongs } from './realSongs.js';

const BATCH_SIZE = 500;

/** Yields one message for each error in the MusicXML of `songs`. */
function* validateBatch(songs, schemaPath, outputDirectory) {
  const paths = songs.map((_, index) => join(outputDirectory, `${index}.musicxml`));
  for (const [index, song] of songs.entries()) {
    const xml = writeMusicXml(song);
    writeFileSync(paths[index], xml);
    const durations = getMeasureDurations(xml);
    const measureIndex = durations.findIndex(({ actual, expected }) => actual !== expected);
    if (measureIndex >= 0) yield `${song.title}: measure ${measureIndex + 1} has a wrong duration`;
  }

  const xmllint = spawnSync('xmllint', ['--nonet', '--noout', '--schema', schemaPath, ...paths]);
  if (xmllint.error) throw xmllint.error;
  const reportLines = String(xmllint.stderr).split('\n');
  for (const [index, path] of paths.entries()) {
    const result = reportLines.find((line) => line.startsWith(path));
    if (result !== `${path} validates`) yield `${songs[index].title}: ${result}`;
  }
}

const [songDirectory, schemaPath] = process.argv.slice(2);
const songs = realSongs(songDirectory);
const outputDirectory = mkdtempSync(join(tmpdir(), 'musicxml-'));
const errors = [];
try {
  for (let start = 0; start < songs.length; start += BATCH_SIZE) {
    const batch = songs.slice(start, start + BATCH_SIZE);
    errors.push(...validateBatch(batch, schemaPath, outputDirectory));
  }
} finally {
  rmSync(outputDirectory, { recursive: true });
}
console.log([...errors, `${songs.length} songs, ${errors.length} errors`].join('\n'));
process.exitCode = errors.length ? 1 : 0;
