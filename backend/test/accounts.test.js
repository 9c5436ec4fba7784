import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { backUp, clientOf, item, storedBook } from './support/client.js';
import { createDeployment, waitUntil } from './support/deployment.js';

const deployment = await createDeployment();
after(deployment.remove);
const settings = { ATTEMPTS_PER_ACCOUNT: '3', ATTEMPTS_PER_ADDRESS: '40', TRUSTED_PROXIES: '1' };
const [server, twin] = await Promise.all([1, 2].map(() => deployment.startServer(settings)));
const visitor = clientOf(server);

const password = 'caf\u00e9 society';
const signUp = async (email) => (await visitor.post('/auth/signup', { email, password })).body;
const works = async (token) => (await clientOf(twin, token).get('/backup/songs')).status === 200;

test('sign-in ignores the case of the e-mail, its outer spaces, and how an accent was typed', async () => {
  await signUp(' Ella@Example.com');
  const typed = { email: 'ELLA@example.COM\u00a0', password: 'cafe\u0301 society' };
  const { body } = await visitor.post('/auth/signin', typed);
  assert.deepEqual(Object.keys(body), ['token']);
  assert.ok(await works(body.token));
  assert.equal((await signUp('ella@example.com')).code, 'emailTaken');
});

test('a refused sign-in is the same whether or not the account exists', async () => {
  await signUp('known@example.com');
  const [known, unknown] = await Promise.all(
    ['known@example.com', 'unknown@example.com'].map(async (email) => {
      const { status, body, headers } = await visitor.post('/auth/signin', {
        email,
        password: 'x',
      });
      return { status, body, remaining: headers.get('RateLimit-Remaining') };
    })
  );
  assert.equal(known.status, 401);
  assert.deepEqual(unknown, known);
});

test('signing out revokes that token and no other', async () => {
  const email = 'out@example.com';
  const { token } = await signUp(email);
  const other = (await visitor.post('/auth/signin', { email, password })).body.token;
  assert.equal((await clientOf(server, token).post('/auth/signout')).status, 204);
  assert.deepEqual([await works(token), await works(other)], [false, true]);
});

test('a recovery code, however it was copied, resets the password once and revokes every token', async () => {
  const email = 'forgetful@example.com';
  const first = await signUp(email);
  await backUp(clientOf(server, first.token), { songs: [item('kept', 1)] });
  const recoveryCode = first.recoveryCode.toLowerCase().replaceAll('-', ' ').replaceAll('0', 'o');
  const reset = () => visitor.post('/auth/recover', { email, recoveryCode, password: 'a new one' });
  const [accepted, refused] = (await Promise.all([reset(), reset()])).sort(
    (a, b) => a.status - b.status
  );

  assert.deepEqual([accepted.status, refused.status], [200, 401]);
  assert.notEqual(accepted.body.recoveryCode, first.recoveryCode);
  assert.equal(await works(first.token), false);
  assert.equal((await storedBook(clientOf(server, accepted.body.token))).songs.length, 1);
  assert.equal((await visitor.post('/auth/signin', { email, password })).status, 401);
  assert.equal((await visitor.post('/auth/signin', { email, password: 'a new one' })).status, 200);
});

test('deleting an account takes its password, and leaves no row or file', async () => {
  const { token } = await signUp('leaving@example.com');
  const client = clientOf(server, token);
  await backUp(client, { songs: [item('leaving', 1)] });
  await client.put('/backup/recordings/leaving', Buffer.from('sound'));

  assert.equal((await client.delete('/auth/account', { password: 'wrong' })).status, 403);
  assert.deepEqual(await deployment.mediaFiles(), ['leaving']);
  assert.equal((await client.delete('/auth/account', { password })).status, 204);

  assert.equal(await works(token), false);
  assert.deepEqual(await deployment.mediaFiles(), []);
  assert.doesNotMatch(await everyRow(), /leaving/);
});

test('no secret is in the database or the log', async () => {
  const { token, recoveryCode } = await signUp('secret@example.com');
  await visitor.post('/auth/signin', `{"password": "${password}" oops`);
  await clientOf(server, token).get(`/backup/recordings/last?token=${token}`);
  await waitUntil(() => server.log().includes('/backup/recordings/last'));
  const rows = await everyRow();
  assert.match(rows, /scrypt\$131072\$8\$1\$/);
  for (const secret of [password, token, recoveryCode, recoveryCode.replaceAll('-', '')]) {
    assert.ok(!(rows + server.log()).includes(secret));
  }
  assert.doesNotMatch(server.log(), /@example\.com/);
});

test('guesses at one account are limited across servers, until the time is up', async () => {
  const email = 'guessed@example.com';
  await signUp(email);
  const attempt = (at, guess) => clientOf(at).post('/auth/signin', { email, password: guess });
  await Promise.all([server, twin, server].map((at) => attempt(at, 'a guess')));

  const limited = await attempt(twin, password);
  assert.deepEqual([limited.status, limited.body.code], [429, 'tooManyAttempts']);
  assert.ok(Number(limited.headers.get('Retry-After')) > 0);
  await deployment.query('UPDATE attempts SET expires_at = now()');
  assert.equal((await attempt(twin, password)).status, 200);
});

test('attempts from one address are limited, whatever accounts they name', async () => {
  const attempt = async (index, address) => {
    const body = { email: `${index}@example.com`, recoveryCode: 'none', password };
    return (await visitor.post('/auth/recover', body, { 'X-Forwarded-For': address })).status;
  };
  const statuses = await Promise.all(Array.from({ length: 41 }, (_, i) => attempt(i, '192.0.2.1')));
  assert.deepEqual(statuses.sort(), [...Array(40).fill(401), 429]);
  assert.equal(await attempt(0, '192.0.2.2'), 401);
});

test('a token expires', async () => {
  const token = await deployment.addAccount();
  await deployment.query("UPDATE sessions SET expires_at = now() - interval '1 hour'");
  assert.equal(await works(token), false);
});

test('a wrong sign-up is refused by its cause', async () => {
  for (const [body, status, cause] of [
    [undefined, 400, /JSON object|email is required/],
    [{ password }, 400, /email is required/],
    [{ email: 'nobody', password }, 400, /email must be an e-mail address/],
    [{ email: 'a\u0000@example.com', password }, 400, /email must be an e-mail address/],
    [{ email: 'a@example.com', password: 'short' }, 400, /at least 8 characters/],
    [{ email: 'a@example.com', password: 'x'.repeat(201) }, 400, /at most 200 characters/],
    [{ email: 'a@example.com', password: 'x'.repeat(5000) }, 413, /larger than 4 kB/],
  ]) {
    const answer = await visitor.post('/auth/signup', body);
    assert.equal(answer.status, status);
    assert.match(answer.body.error, cause);
  }
});

async function everyRow() {
  const tables = ['accounts', 'sessions', 'attempts', 'book_items', 'recordings'];
  const rows = await Promise.all(tables.map((table) => deployment.query(`TABLE ${table}`)));
  return JSON.stringify(rows);
}
