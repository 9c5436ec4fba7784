import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { readCharts } from '../../chart-book-app/src/music/formats/readCharts.js';

/** Every different song in a folder of playlists, links and records. */
export function realSongs(folder) {
  const songs = new Map();
  for (const file of readdirSync(folder)) {
    for (const { song } of readCharts(readFileSync(join(folder, file), 'utf8')).songs) {
      songs.set(JSON.stringify(song), song);
    }
  }
  return [...songs.values()];
}
