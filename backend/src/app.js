import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { answerError } from './middleware/answerError.js';
import { logRequests } from './middleware/logging.js';
import { requireSession } from './middleware/requireSession.js';
import { Refusal, notFound } from './refusals.js';
import { authRoutes } from './routes/auth.js';
import { recordingRoutes } from './routes/recordings.js';
import { REVISION_HEADER, songRoutes } from './routes/songs.js';

function forbidCaching(_request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

export function createApp({ database, services, settings, logger }) {
  const app = express();
  app.set('trust proxy', settings.TRUSTED_PROXIES);
  app.set('etag', false);

  app.use(logRequests(logger), helmet(), forbidCaching);
  app.use(cors({ origin: settings.CORS_ORIGINS, exposedHeaders: REVISION_HEADER, maxAge: 7200 }));

  app.get('/health', async (_request, response) => {
    await database.authenticate().catch(() => {
      throw new Refusal(503, 'unavailable', 'The database does not answer');
    });
    response.json({ status: 'ok' });
  });
  app.use('/auth', authRoutes(services, settings));
  app.use('/backup', requireSession(services));
  app.use('/backup/songs', songRoutes(services));
  app.use('/backup/recordings', recordingRoutes(services));

  app.use((_request, _response, next) => next(notFound('route')));
  app.use(answerError);
  return app;
}
