import concurrently from 'concurrently';
import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { DEV_LOGIN } from './login.js';

const port = process.env.PORT || '3000';
const address = process.env.DATABASE_URL ? `http://127.0.0.1:${port}` : '';

const app = {
  command: `expo start --web ${process.argv.slice(2).join(' ')}`,
  cwd: import.meta.dirname,
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: address },
};
const server = {
  command: 'node dev/server.js',
  env: { PORT: port, HOST: '127.0.0.1', LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn' },
};

// Expo serves static files, such as the legal pages, only from inside its own project.
cpSync(join(import.meta.dirname, '../chart-book-app/public'), join(import.meta.dirname, 'public'), {
  recursive: true,
});

console.log(
  address
    ? `Backup uses the real server at ${address}, because DATABASE_URL is set.`
    : 'Backup uses stand-ins that forget on a reload. Set DATABASE_URL to run the real server.'
);
console.log(`Sign in as ${DEV_LOGIN.email} with the password ${DEV_LOGIN.password}\n`);

const commands = address ? [app, server] : [app];
concurrently(commands, { raw: true, killOthersOn: ['success', 'failure'] }).result.catch(() => {
  process.exitCode = 1;
});
