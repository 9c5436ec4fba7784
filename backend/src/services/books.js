import { QueryTypes, col, fn } from 'sequelize';
import { LIMITS, describeSize } from '../limits.js';
import { withAccountLocked } from '../models.js';
import { Refusal, signedOut } from '../refusals.js';

// Sequelize's upsert has no way to say "only if newer". The items are bound as JSON Lines, because
// an array parameter would have each of their quotes escaped here and unescaped by PostgreSQL.
const KEEP_NEWEST = `
  INSERT INTO book_items AS stored (account_id, kind, id, updated_ms, json)
  SELECT $accountId, * FROM unnest(
    $kinds::text[], $ids::text[], $times::bigint[], string_to_array($jsonLines, chr(10)))
  ON CONFLICT (account_id, kind, id) DO UPDATE
    SET updated_ms = excluded.updated_ms, json = excluded.json
    WHERE stored.updated_ms < excluded.updated_ms`;

const changedMeanwhile = () =>
  new Refusal(409, 'changedMeanwhile', 'The backup has changed since that revision');

const bookFull = () =>
  new Refusal(413, 'bookFull', `A book holds up to ${describeSize(LIMITS.storedBookBytes)}`);

const getRowKey = ({ kind, id }) => `${kind} ${id}`;

/** One statement cannot write a row twice, so only the newest of each item is kept. */
function withoutRepeats(rows) {
  const newest = new Map();
  for (const row of rows) {
    const key = getRowKey(row);
    if (!newest.has(key) || newest.get(key).updatedMs < row.updatedMs) newest.set(key, row);
  }
  return [...newest.values()];
}

export function createBooks(database) {
  const { Account, BookItem } = database.models;

  /** Most rows of a backup are unchanged, and sending their JSON to PostgreSQL is the main cost. */
  async function filterNewerRows(accountId, rows, transaction) {
    const attributes = ['kind', 'id', 'updatedMs'];
    const where = { accountId };
    const storedRows = await BookItem.findAll({ attributes, where, raw: true, transaction });
    const storedTimes = new Map(storedRows.map((row) => [getRowKey(row), Number(row.updatedMs)]));
    return rows.filter((row) => row.updatedMs > (storedTimes.get(getRowKey(row)) ?? -Infinity));
  }

  async function keepNewest(accountId, rows, transaction) {
    const bind = {
      accountId,
      kinds: rows.map((row) => row.kind),
      ids: rows.map((row) => row.id),
      times: rows.map((row) => row.updatedMs),
      jsonLines: rows.map((row) => row.json).join('\n'),
    };
    const type = QueryTypes.INSERT;
    const [, changed] = await database.query(KEEP_NEWEST, { bind, type, transaction });
    return changed;
  }

  async function storedBytes(accountId, transaction) {
    const attributes = [[fn('sum', fn('octet_length', col('json'))), 'bytes']];
    const where = { accountId };
    const [{ bytes }] = await BookItem.findAll({ attributes, where, raw: true, transaction });
    return Number(bytes);
  }

  return {
    /** The book as JSON text, put together without parsing its items. */
    async read(accountId) {
      // The revision is read first: a write in between can then only make it look stale.
      const account = await Account.findByPk(accountId);
      if (!account) throw signedOut();
      const attributes = ['kind', 'json'];
      const rows = await BookItem.findAll({ attributes, where: { accountId }, raw: true });
      const [songs, playlists, settings] = ['songs', 'playlists', 'settings'].map((kind) =>
        rows
          .filter((row) => row.kind === kind)
          .map((row) => row.json)
          .join(',')
      );
      const text = `{"songs":[${songs}],"playlists":[${playlists}],"settings":${settings || null}}`;
      return { revision: account.revision, text };
    },

    /**
     * Stores every row that is newer than the stored one, or none of them. With `basedOn`, only if
     * the book is still at that revision.
     */
    merge: (accountId, rows, basedOn) =>
      withAccountLocked(database, accountId, async (account, transaction) => {
        if (basedOn !== undefined && basedOn !== String(account.revision)) throw changedMeanwhile();
        const newerRows = await filterNewerRows(accountId, rows, transaction);
        const changed = await keepNewest(accountId, withoutRepeats(newerRows), transaction);
        if (changed) {
          const bytes = await storedBytes(accountId, transaction);
          if (bytes > LIMITS.storedBookBytes) throw bookFull();
          await account.update({ revision: account.revision + 1 }, { transaction });
        }
        return { revision: account.revision, changed };
      }),
  };
}
