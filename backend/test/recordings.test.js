import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readdir, utimes, writeFile } from 'node:fs/promises';
import { json } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { MEGABYTE } from '../src/limits.js';
import { clientOf, startUpload } from './support/client.js';
import { createDeployment, waitUntil } from './support/deployment.js';

const deployment = await createDeployment();
after(deployment.remove);
const server = await deployment.startServer({ QUOTA_MB: '1' });
const newClient = async () => clientOf(server, await deployment.addAccount());

const TAKE = '/backup/recordings/take-1';
const SOUND = randomBytes(0.625 * MEGABYTE);
const incoming = `${deployment.mediaDir}/incoming`;
const listed = async (client) => (await client.get('/backup/recordings')).body;

test('a recording is stored unparsed, listed, given back and deleted', async () => {
  const client = await newClient();
  assert.deepEqual((await client.put(TAKE, SOUND)).body, { id: 'take-1', size: SOUND.length });
  const { recordings, usedBytes, quotaBytes } = await listed(client);
  assert.deepEqual([recordings[0].id, usedBytes, quotaBytes], ['take-1', SOUND.length, MEGABYTE]);
  assert.deepEqual((await client.get('/backup/recordings/TAKE-1')).body, SOUND);

  assert.equal((await client.delete(TAKE)).status, 204);
  assert.equal((await client.get(TAKE)).status, 404);
  assert.deepEqual(await deployment.mediaFiles(), []);
});

test('a broken upload never replaces a whole file, and leaves nothing behind', async () => {
  const token = await deployment.addAccount();
  await clientOf(server, token).put(TAKE, SOUND);
  const upload = startUpload(server, token, TAKE, 2000).on('error', () => {});
  upload.write(Buffer.alloc(1000));
  await waitUntil(async () => (await readdir(incoming)).length === 1);
  upload.destroy();
  await waitUntil(async () => (await readdir(incoming)).length === 0);
  assert.deepEqual((await clientOf(server, token).get(TAKE)).body, SOUND);
});

test('the quota holds for uploads at once and of unstated length, and not against a replacement', async () => {
  const client = await newClient();
  const answers = await Promise.all(['a', 'b'].map((id) => client.put(TAKE + id, SOUND)));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 413]);

  const streamed = await client.put(TAKE, new Blob([SOUND, SOUND]).stream());
  assert.deepEqual([streamed.status, streamed.body.code], [413, 'quotaFull']);
  assert.match(streamed.body.error, /quota of 1 MB/);

  const { recordings } = await listed(client);
  assert.equal(recordings.length, 1);
  assert.equal((await client.put(`/backup/recordings/${recordings[0].id}`, SOUND)).status, 200);
  assert.deepEqual(await readdir(incoming), []);
});

test('an oversized recording is refused before it is sent', async () => {
  const upload = startUpload(server, await deployment.addAccount(), TAKE, 400 * MEGABYTE + 1);
  const [response] = await once(upload, 'response');
  assert.equal(response.statusCode, 413);
  assert.match((await json(response)).error, /larger than 400 MB/);
  upload.destroy();
});

test('an empty recording and an id that is no id are refused', async () => {
  const client = await newClient();
  assert.match((await client.put(TAKE)).body.error, /is empty/);
  for (const id of ['..%2Fincoming%2Fx', 'a.wav', 'x'.repeat(101), '%E0%A4%A']) {
    assert.equal((await client.put(`/backup/recordings/${id}`, 'sound')).status, 400);
  }
});

test("another account's id is a 404", async () => {
  const [owner, other] = [await newClient(), await newClient()];
  await owner.put(TAKE, SOUND);
  assert.deepEqual((await listed(other)).recordings, []);
  assert.equal((await other.get(TAKE)).status, 404);
  assert.equal((await other.delete(TAKE)).status, 404);
  assert.equal((await other.put(TAKE, SOUND.toReversed())).status, 200);
  assert.deepEqual((await owner.get(TAKE)).body, SOUND);
});

test("a starting server clears abandoned uploads, and leaves another server's alone", async () => {
  await writeFile(`${incoming}/abandoned`, 'half');
  await utimes(`${incoming}/abandoned`, 0, 0);
  await writeFile(`${incoming}/arriving`, 'half');
  await deployment.startServer();
  assert.deepEqual(await readdir(incoming), ['arriving']);
});
