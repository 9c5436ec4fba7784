import { DataTypes, Transaction } from 'sequelize';
import { signedOut } from './refusals.js';

const { BIGINT, DATE, INTEGER, TEXT, UUID, UUIDV4 } = DataTypes;
const key = (type) => ({ type, primaryKey: true });

export function defineModels(database) {
  database.define('Account', {
    id: { ...key(UUID), defaultValue: UUIDV4 },
    email: TEXT,
    passwordHash: TEXT,
    recoveryHash: TEXT,
    revision: INTEGER,
  });
  database.define('Session', { tokenHash: key(TEXT), accountId: UUID, expiresAt: DATE });
  database.define('Attempt', { keyHash: key(TEXT), hits: INTEGER, expiresAt: DATE });
  database.define('BookItem', {
    accountId: key(UUID),
    kind: key(TEXT),
    id: key(TEXT),
    updatedMs: BIGINT,
    json: TEXT,
  });
  database.define('Recording', {
    accountId: key(UUID),
    id: key(TEXT),
    size: INTEGER,
    uploadedAt: DATE,
  });
}

/**
 * Runs `work(account, transaction)` with the account's row locked. Every write to an account goes
 * through here, so two of them, on any server, take turns and cannot deadlock.
 */
export const withAccountLocked = (database, accountId, work) =>
  database.transaction(async (transaction) => {
    const lock = Transaction.LOCK.NO_KEY_UPDATE;
    const account = await database.models.Account.findByPk(accountId, { lock, transaction });
    if (!account) throw signedOut();
    return work(account, transaction);
  });
