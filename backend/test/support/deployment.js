import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { digest, newToken } from '../../src/services/secrets.js';

export const SERVER_ENTRY = join(import.meta.dirname, '../../src/index.js');

const SOCKETS = process.platform === 'linux' ? '/var/run/postgresql' : '/tmp';
const ADDRESS =
  process.env.DATABASE_URL ||
  `postgres://${userInfo().username}@localhost/postgres?host=${SOCKETS}`;

export async function connect(connectionString) {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 15000 });
  await client.connect();
  return client;
}

async function runOnce(url, sql, values) {
  const client = await connect(url);
  return (await client.query(sql, values).finally(() => client.end())).rows;
}

async function createScratchDatabase() {
  const name = `shedbook_test_${randomUUID().replaceAll('-', '')}`;
  await runOnce(ADDRESS, `CREATE DATABASE ${name}`).catch((error) => {
    throw new Error(
      `The tests cannot make a database (${error.message || error.code}). Set DATABASE_URL to a ` +
        'PostgreSQL server and a role that may create databases, such as ' +
        'postgres://user:password@localhost:5432/postgres'
    );
  });
  const url = Object.assign(new URL(ADDRESS), { pathname: name }).href;
  return { url, drop: () => runOnce(ADDRESS, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`) };
}

async function spawnServer(env, entry) {
  const child = spawn(process.execPath, [entry], { env });
  const exited = once(child, 'close');
  let log = '';
  const port = await new Promise((resolve, reject) => {
    function handleOutput(text) {
      log += text;
      const listening = String(text).match(/"port":(\d+)/);
      if (listening) resolve(listening[1]);
    }
    child.stdout.on('data', handleOutput);
    child.stderr.on('data', handleOutput);
    exited.then(() => reject(new Error(log)));
  });
  return {
    address: `http://127.0.0.1:${port}`,
    log: () => log,
    /** Resolves to the exit code. */
    async stop(signal = 'SIGKILL') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}

/** A scratch database and media folder, and any number of real server processes on them. */
export async function createDeployment() {
  const { url, drop } = await createScratchDatabase();
  const folder = await mkdtemp(join(tmpdir(), 'shedbook-'));
  const mediaDir = join(folder, 'media');
  const servers = [];
  const query = (sql, values) => runOnce(url, sql, values);

  return {
    url,
    mediaDir,
    query,

    async startServer(settings, entry = SERVER_ENTRY) {
      const env = { DATABASE_URL: url, MEDIA_DIR: mediaDir, PORT: '0', ...settings };
      const server = await spawnServer(env, entry);
      servers.push(server);
      return server;
    },

    /** The token of a new account, made without the wait for a password's hash. */
    async addAccount() {
      const [id, token] = [randomUUID(), newToken()];
      await query(
        `WITH account AS (INSERT INTO accounts VALUES ($1, $2, '', ''))
         INSERT INTO sessions VALUES ($3, $1, now() + interval '1 day')`,
        [id, `${id}@example.com`, digest(token)]
      );
      return token;
    },

    async mediaFiles() {
      const entries = await readdir(mediaDir, { recursive: true, withFileTypes: true });
      return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
    },

    async remove() {
      await Promise.all(servers.map((server) => server.stop()));
      await Promise.all([drop(), rm(folder, { recursive: true, force: true })]);
    },
  };
}

export async function waitUntil(holds) {
  for (const deadline = Date.now() + 30000; !(await holds()); await sleep(20)) {
    if (Date.now() > deadline) throw new Error(`Never came true: ${holds}`);
  }
}
