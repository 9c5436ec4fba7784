import { Router, json } from 'express';
import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { checked, invalid } from '../refusals.js';
import { Id, jsonBody } from './fields.js';

export const REVISION_HEADER = 'Backup-Revision';

const list = z.custom(Array.isArray, 'must be a list');
const updatedAt = z.iso.datetime({
  offset: true,
  error: 'must be an ISO 8601 time, such as 2026-05-01T20:30:00Z',
});
const deleted = z.boolean('must be true or false').optional();

const Book = jsonBody({ songs: list, playlists: list, settings: z.unknown().optional() });
const Item = z.object({ id: Id, updatedAt, deleted }, 'must be an object');
const Settings = z.object({ updatedAt }, 'must be an object');

function toRow(kind, schema, item, place) {
  const { id = kind, updatedAt: time } = checked(schema, item, place);
  try {
    return { kind, id, updatedMs: Date.parse(time), json: JSON.stringify(item) };
  } catch {
    throw invalid(place, 'is nested too deeply');
  }
}

// Item by item, so that a huge wrong body is refused at its first fault.
function toRows(body) {
  const book = checked(Book, body);
  const rows = ['songs', 'playlists'].flatMap((kind) =>
    book[kind].map((item, index) => toRow(kind, Item, item, `${kind}[${index}]`))
  );
  const settings = book.settings ?? null;
  if (settings !== null) rows.push(toRow('settings', Settings, settings, 'settings'));
  return rows;
}

export const songRoutes = ({ books }) =>
  Router()
    .get('/', async ({ session }, response) => {
      const { revision, text } = await books.read(session.accountId);
      response.set(REVISION_HEADER, revision).type('json').send(text);
    })
    .put('/', json({ limit: LIMITS.songBackupBytes }), async (request, response) => {
      const { accountId } = request.session;
      const basedOn = request.get(REVISION_HEADER);
      const { revision, changed } = await books.merge(accountId, toRows(request.body), basedOn);
      response.set(REVISION_HEADER, revision).json({ changed });
    });
