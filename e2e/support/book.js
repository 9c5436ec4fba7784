import { randomUUID } from 'node:crypto';
import { writeRecord } from '../../chart-book-app/src/music/formats/record.js';
import { recordChange } from '../../chart-book-app/src/stores/bookItems.js';
import { openTestBook } from '../../chart-book-app/test/fakes/book.js';

function storeInBrowser(pairs) {
  return new Promise((resolve, reject) => {
    const opening = indexedDB.open('shedbook');
    opening.onupgradeneeded = () => opening.result.createObjectStore('book');
    opening.onerror = () => reject(opening.error);
    opening.onsuccess = () => {
      const writing = opening.result.transaction('book', 'readwrite');
      for (const [key, value] of pairs) writing.objectStore('book').put(value, key);
      writing.oncomplete = () => resolve();
    };
  });
}

/** Writes raw `[key, value]` pairs to the app's IndexedDB store. */
export const writeStoredValues = (page, pairs) => page.evaluate(storeInBrowser, pairs);

/**
 * Gives the browser a stored book before the app is opened. Each of `songs` is a Song, with its
 * `settings` if any; each of `playlists` is `{name, songs}`, where `songs` are places in that list.
 * Resolves to `{songIds, playlistIds}`.
 */
export async function seedBook(page, { songs = [], playlists = [], preferences }) {
  const { keyValue, services, stores } = await openTestBook();
  const songIds = songs.map(() => randomUUID());
  await services.storage.change({
    songs: songs.map(({ settings, ...song }, i) => recordChange(songIds[i], writeRecord(song))),
  });
  for (const [i, { settings }] of songs.entries()) {
    if (settings) await stores.songs.getState().changeSettings(songIds[i], settings);
  }
  const playlistIds = [];
  for (const { name, songs: places } of playlists) {
    playlistIds.push(
      await stores.playlists.getState().create(
        name,
        places.map((i) => songIds[i])
      )
    );
  }
  if (preferences) await stores.preferences.getState().change(preferences);

  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }), {
    times: 1,
  });
  await page.goto('/blank');
  await writeStoredValues(page, [...keyValue.values]);
  return { songIds, playlistIds };
}

/** Stores one song and opens its chart. Resolves to its id. */
export async function openChart(page, song, preferences) {
  const { songIds } = await seedBook(page, { songs: [song], preferences });
  await page.goto(`/song/${songIds[0]}`);
  return songIds[0];
}
