import { Router } from 'express';
import { pipeline } from 'node:stream/promises';
import { checked } from '../refusals.js';
import { Id } from './fields.js';

const keyOf = ({ session, params }) => ({
  accountId: session.accountId,
  id: checked(Id, params.id, 'id'),
});

export const recordingRoutes = ({ recordings }) =>
  Router()
    .get('/', async ({ session }, response) => {
      response.json(await recordings.list(session.accountId));
    })
    .put('/:id', async (request, response) => {
      // The request outlives a refusal, so that the refusal can be sent.
      const chunks = request.iterator({ destroyOnReturn: false });
      const declaredSize = Number(request.get('Content-Length') ?? 0);
      response.json(await recordings.store(keyOf(request), chunks, declaredSize));
    })
    .get('/:id', async (request, response) => {
      const { size, stream } = await recordings.open(keyOf(request));
      response.type('application/octet-stream').set('Content-Length', size);
      await pipeline(stream, response);
    })
    .delete('/:id', async (request, response) => {
      await recordings.remove(keyOf(request));
      response.sendStatus(204);
    });
