import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { readSettings } from '../src/settings.js';
import { clientOf, startUpload } from './support/client.js';
import { SERVER_ENTRY, createDeployment, waitUntil } from './support/deployment.js';

const deployment = await createDeployment();
after(deployment.remove);
const [server, hosted] = await Promise.all([
  deployment.startServer(),
  deployment.startServer({ CORS_ORIGINS: 'https://a.example.com/, https://b.example.com' }),
]);

const failToStart = (env) => spawnSync(process.execPath, [SERVER_ENTRY], { env, encoding: 'utf8' });

test('a missing DATABASE_URL is named in one line', () => {
  const { status, stdout, stderr } = failToStart({});
  assert.equal(status, 1);
  assert.match(stdout + stderr, /^.*DATABASE_URL must be set.*\n$/);
});

test('a database that cannot be used is named in one line, without its password', () => {
  const url = Object.assign(new URL(deployment.url), { password: 'hush', pathname: 'absent' });
  const { status, stdout, stderr } = failToStart({ DATABASE_URL: url.href });
  assert.equal(status, 1);
  assert.match(stdout + stderr, /^.*DATABASE_URL cannot be used.*\n$/);
  assert.doesNotMatch(stderr, /hush/);
});

test('a blank setting takes its default, and a wrong one is named', () => {
  const read = (more) => readSettings({ DATABASE_URL: deployment.url, ...more });
  const { PORT, HOST } = read({ PORT: ' ', HOST: '' });
  assert.deepEqual([HOST, PORT], ['127.0.0.1', 3000]);
  assert.throws(() => read({ QUOTA_MB: '2 GB' }), /QUOTA_MB must be a whole number/);
  assert.throws(() => read({ CORS_ORIGINS: '*' }), /CORS_ORIGINS must list origins/);
});

test('CORS lets in loopback by default, and otherwise only the listed origins', async () => {
  async function allows(at, Origin) {
    const { headers } = await clientOf(at).get('/health', undefined, { Origin });
    return headers.get('Access-Control-Allow-Origin') === Origin;
  }
  assert.equal(await allows(server, 'http://localhost:8081'), true);
  assert.equal(await allows(server, 'http://localhost.example.com'), false);
  assert.equal(await allows(hosted, 'https://a.example.com'), true);
  assert.equal(await allows(hosted, 'http://localhost:8081'), false);
});

test('every route of an account needs its token, before any body is read', async () => {
  for (const client of [clientOf(server), clientOf(server, 'made-up')]) {
    for (const [method, path, body] of [
      ['post', '/auth/signout'],
      ['delete', '/auth/account'],
      ['get', '/backup/songs'],
      ['put', '/backup/songs', 'not JSON'],
      ['get', '/backup/recordings'],
      ['get', '/backup/recordings/a'],
      ['put', '/backup/recordings/a', 'sound'],
      ['delete', '/backup/recordings/a'],
    ]) {
      const answer = await client[method](path, body);
      assert.deepEqual([answer.status, answer.body.code], [401, 'signedOut'], path);
    }
  }
});

test('health and an unknown route are answered in JSON', async () => {
  assert.deepEqual((await clientOf(server).get('/health')).body, { status: 'ok' });
  const { status, body } = await clientOf(server).get('/nowhere');
  assert.deepEqual([status, body.code], [404, 'notFound']);
});

test('on SIGTERM it finishes the upload in hand and exits cleanly', async () => {
  const token = await deployment.addAccount();
  const upload = startUpload(hosted, token, '/backup/recordings/last', 10);
  upload.write('first');
  await waitUntil(async () => (await deployment.mediaFiles()).length);
  const exitCode = hosted.stop('SIGTERM');
  const isServing = () => fetch(`${hosted.address}/health`).catch(() => false);
  await waitUntil(async () => !(await isServing()));
  const [response] = await once(upload.end(' half'), 'response');

  assert.equal(response.resume().statusCode, 200);
  assert.equal(await exitCode, 0);
  const { body } = await clientOf(server, token).get('/backup/recordings/last');
  assert.equal(String(body), 'first half');
});

test('a database fault is a 500 that tells nothing, and is logged without the data', async () => {
  const client = clientOf(server, await deployment.addAccount());
  await deployment.query('ALTER TABLE book_items ADD CONSTRAINT broken CHECK (false)');
  const songs = [{ id: 'a', updatedAt: new Date(), record: 'My Private Tune' }];
  const { status, body } = await client.put('/backup/songs', { songs, playlists: [] });
  assert.deepEqual([status, body.error], [500, 'The server failed. Try again.']);
  await waitUntil(() => server.log().includes('violates check constraint'));
  assert.doesNotMatch(server.log(), /My Private Tune/);
});
