import { LIMITS, MEGABYTE } from '../limits.js';
import { checkSong, shortened } from './checkSong.js';
import { findCharts } from './findCharts.js';

/**
 * @typedef {object} Charts
 * @property {{song: import('../chart/song.js').Song, chosenKey?: string}[]} songs
 * @property {{name: string, start: number, count: number}[]} playlists Each is a run of `songs`.
 * @property {import('./failures.js').Failure[]} failures One with no songs, if all was refused.
 */

export const TOO_LARGE = { code: 'tooLarge', limit: LIMITS.importBytes / MEGABYTE };

const refusal = (failure) => ({ songs: [], playlists: [], failures: [failure] });

function* readFound(found, keep) {
  const songs = [];
  const playlists = [];
  const failures = [];
  let start = 0;
  for (const [index, { read, playlist }] of found.entries()) {
    if (read) {
      const result = read();
      const checked = result.failure ? result : checkSong(result);
      if (checked.failure) failures.push(checked.failure);
      else songs.push(keep(checked));
      yield index / found.length;
    } else {
      const name = shortened(playlist.trim(), LIMITS.playlistNameLength);
      if (name && songs.length > start)
        playlists.push({ name, start, count: songs.length - start });
      start = songs.length;
    }
  }
  return { songs, playlists, failures };
}

/**
 * `readCharts` a song at a time: yields the share that is done, and returns the Charts.
 * @param {Function} keep From each of the songs to what is kept of it.
 */
export function* readChartsInSteps(text, keep) {
  if (text.length > LIMITS.importBytes) return refusal(TOO_LARGE);
  const found = [];
  let songCount = 0;
  for (const item of findCharts(text)) {
    if (item.read && ++songCount > LIMITS.importSongs) {
      return refusal({ code: 'tooManySongs', limit: LIMITS.importSongs });
    }
    if (item.read || found.at(-1)?.read) found.push(item);
    yield 0;
  }
  return songCount > 0 ? yield* readFound(found, keep) : refusal({ code: 'noCharts' });
}

/** @returns {Charts} Every chart in a text: forum links, Shedbook links and records, in any wrapping. */
export function readCharts(text) {
  const steps = readChartsInSteps(text, (shared) => shared);
  for (;;) {
    const { done, value } = steps.next();
    if (done) return value;
  }
}
