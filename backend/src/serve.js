import { once } from 'node:events';
import { createServer } from 'node:http';
import { pino } from 'pino';
import { createApp } from './app.js';
import { openDatabase } from './database.js';
import { describeError } from './middleware/logging.js';
import { createServices } from './services/createServices.js';
import { readSettings } from './settings.js';

const HOUR_MS = 60 * 60 * 1000;
const LONGEST_UPLOAD_MS = 4 * HOUR_MS;
const LONGEST_SILENCE_MS = 2 * 60 * 1000;
const STOP_GRACE_MS = 8000;

async function start(settings) {
  const logger = pino({ level: settings.LOG_LEVEL, serializers: { err: describeError } });
  const database = await openDatabase(settings.DATABASE_URL);
  const services = await createServices(database, settings);
  const server = createServer(createApp({ database, services, settings, logger }));
  server.requestTimeout = LONGEST_UPLOAD_MS;
  server.timeout = LONGEST_SILENCE_MS;
  server.keepAliveTimeout = LONGEST_SILENCE_MS;
  await once(server.listen(settings.PORT, settings.HOST), 'listening');

  const sweep = () => services.sweep().catch((err) => logger.error({ err }, 'sweep failed'));
  const sweeping = setInterval(sweep, HOUR_MS);
  await sweep();

  async function stop() {
    if (!server.listening) return;
    clearInterval(sweeping);
    // A connection that is busy now would otherwise be kept alive after its answer.
    setInterval(() => server.closeIdleConnections(), 100).unref();
    setTimeout(() => server.closeAllConnections(), STOP_GRACE_MS).unref();
    await once(server.close(), 'close');
    await database.close();
    logger.info('stopped');
  }
  process.on('SIGTERM', stop).on('SIGINT', stop);

  const { port } = server.address();
  logger.info({ host: settings.HOST, port }, 'listening');
  return services;
}

/** Serves until the process is told to stop. If it cannot start, says why in one line and exits. */
export async function serve(environment) {
  try {
    return await start(readSettings(environment));
  } catch (error) {
    console.error(`The server cannot start: ${error.message}`);
    process.exit(1);
  }
}
