import { DataTypes } from 'sequelize';

const { BIGINT, DATE, INTEGER, TEXT, UUID } = DataTypes;
const required = (type) => ({ type, allowNull: false });
const key = (type) => ({ ...required(type), primaryKey: true });
const OWNED = { references: { model: 'accounts', key: 'id' }, onDelete: 'CASCADE' };

const TABLES = {
  accounts: {
    id: key(UUID),
    email: { ...required(TEXT), unique: true },
    password_hash: required(TEXT),
    recovery_hash: required(TEXT),
    revision: { ...required(INTEGER), defaultValue: 0 },
  },
  sessions: {
    token_hash: key(TEXT),
    account_id: { ...required(UUID), ...OWNED },
    expires_at: required(DATE),
  },
  attempts: { key_hash: key(TEXT), hits: required(INTEGER), expires_at: required(DATE) },
  book_items: {
    account_id: { ...key(UUID), ...OWNED },
    kind: key(TEXT),
    id: key(TEXT),
    updated_ms: required(BIGINT),
    // Text, because JSONB refuses a NUL or half an emoji, and the whole backup with it.
    json: required(TEXT),
  },
  recordings: {
    account_id: { ...key(UUID), ...OWNED },
    id: key(TEXT),
    size: required(INTEGER),
    uploaded_at: required(DATE),
  },
};

export const name = '001-accounts-and-backups';

export const up = ({ context: schema }) =>
  schema.sequelize.transaction(async (transaction) => {
    for (const [table, columns] of Object.entries(TABLES)) {
      await schema.createTable(table, columns, { transaction });
    }
    await schema.addIndex('sessions', ['account_id'], { transaction });
  });
