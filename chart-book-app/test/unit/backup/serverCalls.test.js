import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readServerAddress } from '../../../src/services/server/serverAddress.js';
import { createServerServices } from '../../../src/services/serverServices.js';
import { openDevice } from '../../fakes/backupDevice.js';

const LOGIN = { address: 'https://a.test', email: 'ella@example.com', password: 'long enough' };

const answer = (status, body) => async () => new Response(body, { status });
const welcome = answer(200, '{"token": "from-a"}');
const silence = (_url, { signal }) =>
  new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
const noRoute = () => Promise.reject(new TypeError('fetch failed'));

/** A device whose every call gets the answer last given to `serve`. */
async function deviceWithServer({ mock }) {
  const { mock: calls } = mock.method(globalThis, 'fetch', welcome);
  const device = await openDevice(createServerServices({}));
  return { ...device, calls, serve: (respond) => calls.mockImplementation(respond) };
}

test('an address is completed as it is meant, and must be https or loopback', () => {
  for (const [typed, address] of [
    [' Backup.Example.com/ ', 'https://backup.example.com'],
    ['https://example.com:8443/shedbook/', 'https://example.com:8443/shedbook'],
    ['localhost:3000', 'http://localhost:3000'],
    ['http://127.0.0.1:3000', 'http://127.0.0.1:3000'],
    ['[::1]:3000', 'http://[::1]:3000'],
    ['localhost.example.com', 'https://localhost.example.com'],
    ['http://example.com', null],
    ['http://192.168.1.4:3000', null],
    ['http://127.0.0.1.example.com', null],
    ['http://localhost:x@example.com', null],
    ['ella@example.com', null],
    ['ftp://localhost', null],
    ['', null],
  ]) {
    assert.equal(readServerAddress(typed), address, typed);
  }
});

test('nothing is sent to an address that is not safe', async (context) => {
  const { backup, calls } = await deviceWithServer(context);
  const signingIn = backup().signIn({ ...LOGIN, address: 'http://a.test' });
  await assert.rejects(signingIn, { code: 'unsafeAddress' });
  assert.equal(calls.callCount(), 0);
});

test('a token goes to the server that issued it and to no other', async (context) => {
  const { backup, calls } = await deviceWithServer(context);
  await backup().signIn(LOGIN);
  await assert.rejects(backup().restore(), { code: 'notOurServer' });
  await backup().signIn({ ...LOGIN, address: 'https://b.test' });
  assert.deepEqual(
    calls.calls.map(({ arguments: [url, { headers }] }) => [url, headers.Authorization]),
    [
      ['https://a.test/auth/signin', undefined],
      ['https://a.test/backup/recordings', 'Bearer from-a'],
      ['https://b.test/auth/signin', undefined],
    ]
  );
});

test('sign-in gives up after 15 seconds', async (context) => {
  const { backup, calls, serve } = await deviceWithServer(context);
  context.mock.timers.enable({ apis: ['setTimeout'] });
  serve(silence);
  const signingIn = backup().signIn(LOGIN);
  context.mock.timers.tick(14999);
  assert.equal(calls.calls[0].arguments[1].signal.aborted, false);
  context.mock.timers.tick(1);
  await assert.rejects(signingIn, { code: 'timedOut' });
});

test('a failed sign-in is named by its cause, and stores nothing', async (context) => {
  const { backup, keyValue, serve, services } = await deviceWithServer(context);
  for (const [respond, code] of [
    [noRoute, 'unreachable'],
    [answer(401, '{"code": "wrongSignIn"}'), 'wrongSignIn'],
    [answer(502, '<h1>Bad gateway</h1>'), 'serverFault'],
    [answer(200, '<h1>Hotel Wi-Fi</h1>'), 'notOurServer'],
    [answer(404, 'Not found'), 'notOurServer'],
  ]) {
    serve(respond);
    await assert.rejects(backup().signIn(LOGIN), { code });
  }
  assert.deepEqual([await services.vault.read(), keyValue.values.size], [null, 0]);
});

test('a fault or a cancel leaves the device untouched, and a 401 signs it out', async (context) => {
  const { backup, keyValue, serve, services, write } = await deviceWithServer(context);
  await write('C|G7');
  await backup().signIn(LOGIN);
  const stored = new Map(keyValue.values);

  for (const job of ['backUp', 'restore']) {
    serve(answer(500, ''));
    await assert.rejects(backup()[job](), { code: 'serverFault' });
    serve(silence);
    const running = backup()[job]();
    backup().cancel();
    await assert.rejects(running, { code: 'cancelled' });
  }
  assert.equal(backup().session.token, 'from-a');

  serve(answer(401, '{"code": "signedOut"}'));
  await assert.rejects(backup().backUp(), { code: 'signedOut' });
  assert.deepEqual([backup().session, await services.vault.read()], [null, null]);
  assert.deepEqual(keyValue.values, stored);
});
