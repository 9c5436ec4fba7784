import { Sequelize } from 'sequelize';
import { SequelizeStorage, Umzug } from 'umzug';
import * as accountsAndBackups from './migrations/001-accounts-and-backups.js';
import { defineModels } from './models.js';

const MIGRATIONS = [accountsAndBackups];

function migrate(database) {
  const umzug = new Umzug({
    migrations: MIGRATIONS,
    context: database.getQueryInterface(),
    storage: new SequelizeStorage({ sequelize: database, tableName: 'migrations' }),
    logger: undefined,
  });
  // Servers that start together take turns.
  return database.transaction(async (transaction) => {
    await database.query("SELECT pg_advisory_xact_lock(hashtext('migrations'))", { transaction });
    await umzug.up();
  });
}

/** Connects, brings the tables up to date and defines the models. */
export async function openDatabase(url) {
  const database = new Sequelize(url, {
    logging: false,
    pool: { max: 10 },
    define: { underscored: true, timestamps: false },
  });
  await database.authenticate().catch((error) => {
    throw new Error(`PostgreSQL at DATABASE_URL cannot be used (${error.message || error.name})`);
  });
  await migrate(database);
  defineModels(database);
  return database;
}
