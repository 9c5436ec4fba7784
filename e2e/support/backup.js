import { press, typeInto } from './controls.js';

/** Fills in the open account form and presses `submitLabel`. */
export async function submitCredentials(page, submitLabel, { address, email, password }) {
  await typeInto(page, 'Server', address);
  await typeInto(page, 'E-mail', email);
  await typeInto(page, 'Password', password);
  await press(page, submitLabel);
}

/** Opens `path` signed in, bypassing the form. The page must be on the app's origin already. */
export async function openWithSession(page, session, path = '/backup') {
  await page.evaluate(
    (json) => sessionStorage.setItem('shedbook.session', json),
    JSON.stringify(session)
  );
  await page.goto(path);
}

/** Resolves to the Playwright Download. */
export async function saveBookFile(page) {
  const download = page.waitForEvent('download');
  await press(page, 'Save book to a file');
  return download;
}

/** `file` is a path, or `{name, mimeType, buffer}`. */
export async function restoreBookFile(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Restore from a file');
  await (await chooser).setFiles(file);
}

/** Runs in the page. Blob values are concatenated, and resolve to their size and SHA-256. */
async function readObjectStore([databaseName, storeName]) {
  const awaitResult = (request) =>
    new Promise((resolve, reject) => {
      request.onsuccess = () => resolve(request.result);
      request.onerror = () => reject(request.error);
    });
  const database = await awaitResult(indexedDB.open(databaseName));
  const values = await awaitResult(database.transaction(storeName).objectStore(storeName).getAll());
  if (!(values[0] instanceof Blob)) return values;
  const bytes = await new Blob(values).arrayBuffer();
  const hash = await crypto.subtle.digest('SHA-256', bytes);
  return { byteCount: bytes.byteLength, hash: new Uint8Array(hash).join() };
}

/** The songs, playlists and shared settings in the browser's storage, sorted by id. */
export async function readStoredBook(page) {
  const buckets = await page.evaluate(readObjectStore, ['shedbook', 'book']);
  const items = buckets
    .flatMap((bucket) => JSON.parse(bucket).items)
    .sort((a, b) => a.id.localeCompare(b.id));
  return {
    songs: items.filter((item) => item.record),
    playlists: items.filter((item) => item.songIds),
    settings: items.find((item) => item.id === 'shared'),
  };
}

/** Resolves to `{byteCount, hash}` of all stored take audio. */
export const hashTakeFiles = (page) => page.evaluate(readObjectStore, ['shedbook-takes', 'parts']);
