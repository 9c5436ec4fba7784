import { writeFile } from 'node:fs/promises';
import { extname } from 'node:path';
import { styleById } from '../../chart-book-app/src/music/band/styles.js';
import { settingsFor, soundingKeyOf } from '../../chart-book-app/src/music/chart/songSettings.js';
import { readCharts } from '../../chart-book-app/src/music/formats/readCharts.js';
import { RANGES } from '../../chart-book-app/src/music/limits.js';
import { UsageError, keyName, readInput, typedPath, wholeNumber } from './options.js';
import { WRITERS } from './writers.js';

export const options = Object.fromEntries(
  ['out', 'song', 'style', 'tempo', 'repeats', 'key', 'seed'].map((name) => [
    name,
    { type: 'string' },
  ])
);

async function pickSong(file, number = '1') {
  const { songs, failures } = readCharts(readInput(file));
  if (songs.length === 0) {
    const { reasonOf } = await import('./reasons.js');
    throw new UsageError(reasonOf(failures[0]));
  }
  return songs[wholeNumber('song', number, { min: 1, max: songs.length }) - 1].song;
}

function withChoices(song, { style, tempo, repeats }) {
  if (style && styleById(style).id !== style) {
    throw new UsageError(`There is no style "${style}". The styles command lists their ids.`);
  }
  return {
    ...song,
    ...(style && { styleId: style, styleLabel: '' }),
    tempo: wholeNumber('tempo', tempo, RANGES.tempo) ?? song.tempo,
    repeats: wholeNumber('repeats', repeats, RANGES.repeats) ?? song.repeats,
  };
}

export async function run([file], values) {
  const write = WRITERS[extname(values.out ?? '').toLowerCase()];
  if (!write)
    throw new UsageError(`--out takes a path that ends in ${Object.keys(WRITERS).join(', ')}.`);
  const song = withChoices(await pickSong(file, values.song), values);
  const key = soundingKeyOf(song, { chosenKey: keyName(values.key) });
  const seed = wholeNumber('seed', values.seed ?? '1', { min: 0, max: 2 ** 32 - 1 });
  await writeFile(typedPath(values.out), await write(song, { ...settingsFor(song), key, seed }));
}
