import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MEGABYTE } from '../src/limits.js';
import { backUp, byId, clientOf, item, second, storedBook } from './support/client.js';
import { connect, createDeployment, waitUntil } from './support/deployment.js';

const deployment = await createDeployment();
after(deployment.remove);
const [server, twin] = await Promise.all([1, 2].map(() => deployment.startServer()));
const newClient = async () => clientOf(server, await deployment.addAccount());

const BOOK = {
  songs: [item('a', 5, { record: 'Title: A', takes: [{ id: 't' }] }), item('b', 5)],
  playlists: [item('a', 5, { name: 'Friday', songIds: ['b', 'a'] })],
  settings: { updatedAt: second(5), globalTranspose: 'Bb' },
};

const manySongs = (secondsOf, record) =>
  Array.from({ length: 500 }, (_, i) => item(`song-${i}`, secondsOf(i), { record }));

test("a new account's book is empty, and an empty device's backup erases nothing", async () => {
  const client = await newClient();
  const empty = await storedBook(client);
  assert.deepEqual(empty, { songs: [], playlists: [], settings: null });
  assert.deepEqual((await backUp(client, BOOK)).body, { changed: 4 });
  assert.deepEqual((await backUp(client, {})).body, { changed: 0 });
  assert.deepEqual((await backUp(client, empty)).body, { changed: 0 });
  assert.deepEqual(await storedBook(client), BOOK);
});

test('the newest wins, by the time and not its spelling, also within one request', async () => {
  const client = await newClient();
  await backUp(client, BOOK);
  const newer = item('B', 7, { record: 'newer' });
  await backUp(client, {
    songs: [{ id: 'a', updatedAt: '2026-01-01T02:00:04+02:00' }, item('b', 6), newer, item('b', 1)],
    settings: { updatedAt: second(4) },
  });
  assert.deepEqual(await storedBook(client), { ...BOOK, songs: [BOOK.songs[0], newer] });
});

test('deleted songs and playlists stay deleted', async () => {
  const client = await newClient();
  const gone = item('a', 6, { deleted: true });
  await backUp(client, BOOK);
  await backUp(client, { songs: [gone], playlists: [gone] });
  await backUp(client, BOOK);
  const { songs, playlists } = await storedBook(client);
  assert.deepEqual([songs[0], playlists[0]], [gone, gone]);
});

test('any text comes back as it was sent', async () => {
  const client = await newClient();
  const songs = [item('odd', 1, { record: `\0 \ud83c 🎷 "'); $1 $ids {a,b} \\ NULL 夜` })];
  await backUp(client, { songs });
  assert.deepEqual((await storedBook(client)).songs, songs);
});

test('two devices racing through two servers converge', async () => {
  const token = await deployment.addAccount();
  const [phone, tablet] = [clientOf(server, token), clientOf(twin, token)];
  for (let round = 0; round < 10; round += 2) {
    const fromPhone = manySongs((i) => round + (i % 2), 'phone');
    const fromTablet = manySongs((i) => round + 1 - (i % 2), 'tablet');
    const answers = await Promise.all([
      backUp(phone, { songs: fromPhone }),
      backUp(tablet, { songs: fromTablet.toReversed() }),
    ]);
    assert.deepEqual([answers[0].status, answers[1].status], [200, 200]);
    const newest = byId(fromPhone.map((song, i) => (i % 2 ? song : fromTablet[i])));
    assert.deepEqual((await storedBook(phone)).songs, newest);
    assert.deepEqual((await storedBook(tablet)).songs, newest);
  }
});

test('a backup that names an old revision is refused', async () => {
  const client = await newClient();
  const { headers } = await client.get('/backup/songs');
  const basedOn = { 'Backup-Revision': headers.get('Backup-Revision') };
  assert.equal((await backUp(client, BOOK, basedOn)).status, 200);
  const { status, body } = await backUp(client, { songs: [item('a', 9)] }, basedOn);
  assert.deepEqual([status, body.code], [409, 'changedMeanwhile']);
  assert.deepEqual(await storedBook(client), BOOK);
});

test('a server killed in the middle of a backup leaves the old one whole', async () => {
  const doomed = await deployment.startServer();
  const token = await deployment.addAccount();
  const old = [...manySongs(() => 1, 'old'), item('the-last', 1)];
  await backUp(clientOf(doomed, token), { songs: old });

  // With the last row locked, the server stops when it has rewritten all the others.
  const blocker = await connect(deployment.url);
  await blocker.query("BEGIN; SELECT FROM book_items WHERE id = 'the-last' FOR UPDATE");
  const songs = [...manySongs(() => 2, 'new'), item('the-last', 2)];
  const failed = assert.rejects(backUp(clientOf(doomed, token), { songs }));
  const blocked = 'SELECT FROM pg_stat_activity WHERE $1 = ANY(pg_blocking_pids(pid))';
  await waitUntil(async () => (await deployment.query(blocked, [blocker.processID])).length);
  await doomed.stop('SIGKILL');
  await Promise.all([failed, blocker.end()]);

  const client = clientOf(server, token);
  assert.equal((await backUp(client, {})).status, 200);
  assert.deepEqual((await storedBook(client)).songs, byId(old));
});

test("one account neither sees nor changes another's book", async () => {
  const [owner, other] = [await newClient(), await newClient()];
  await backUp(owner, BOOK);
  const songs = [item('a', 9, { deleted: true })];
  await backUp(other, { songs });
  assert.deepEqual(await storedBook(other), { songs, playlists: [], settings: null });
  assert.deepEqual(await storedBook(owner), BOOK);
});

test('a malformed or oversized backup is refused by its cause, and none of it is kept', async () => {
  const client = await newClient();
  const withSong = (song) => ({ songs: [item('fine', 1), song], playlists: [] });
  const deep = JSON.stringify(withSong(item('deep', 1, { takes: 'DEEP' })));
  for (const [body, status, cause, headers] of [
    ['{"songs": [', 400, /not valid JSON/],
    ['[]', 400, /must be a JSON object/],
    ['{}', 400, /application\/json/, { 'Content-Type': 'text/plain' }],
    ['{}', 415, /encoding/, { 'Content-Encoding': 'rot13' }],
    [{ songs: [] }, 400, /playlists must be a list/],
    [{ songs: {}, playlists: [] }, 400, /songs must be a list/],
    [withSong(null), 400, /songs\[1\] must be an object/],
    [withSong(item('a/b', 1)), 400, /songs\[1\]\.id must be/],
    [withSong({ id: 'x', updatedAt: 'yesterday' }), 400, /songs\[1\]\.updatedAt .* ISO 8601/],
    [withSong({ id: 'x', updatedAt: '2026-02-30T00:00:00Z' }), 400, /ISO 8601/],
    [withSong(item('x', 1, { deleted: 'no' })), 400, /songs\[1\]\.deleted must be true or false/],
    [{ ...BOOK, settings: {} }, 400, /settings\.updatedAt/],
    [deep.replace('"DEEP"', '['.repeat(1e5) + ']'.repeat(1e5)), 400, /nested too deeply/],
    [withSong(item('x', 1, { record: 'x'.repeat(32 * MEGABYTE) })), 413, /larger than 32 MB/],
  ]) {
    const answer = await client.put('/backup/songs', body, headers);
    assert.match(answer.body.error, cause);
    assert.equal(answer.status, status);
  }
  assert.deepEqual((await storedBook(client)).songs, []);
});

test('a book cannot grow past its limit', async () => {
  const client = await newClient();
  await backUp(client, { songs: [item('swollen', 1)] });
  const swell = "UPDATE book_items SET json = repeat('0', $1) WHERE id = 'swollen'";
  await deployment.query(swell, [64 * MEGABYTE]);
  const { status, body } = await backUp(client, { songs: [item('one-more', 1)] });
  assert.deepEqual([status, body.error], [413, 'A book holds up to 64 MB']);
  assert.deepEqual(await deployment.query("SELECT FROM book_items WHERE id = 'one-more'"), []);
});
