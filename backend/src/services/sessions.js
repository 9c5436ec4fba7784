import { Op } from 'sequelize';
import { digest, newToken } from './secrets.js';

const LIFETIME_MS = 365 * 24 * 60 * 60 * 1000;

export function createSessions({ models: { Session } }) {
  return {
    /** Resolves to the new session's token. */
    async open(accountId, transaction) {
      const token = newToken();
      const expiresAt = new Date(Date.now() + LIFETIME_MS);
      await Session.create({ tokenHash: digest(token), accountId, expiresAt }, { transaction });
      return token;
    },

    find: (token) =>
      Session.findOne({ where: { tokenHash: digest(token), expiresAt: { [Op.gt]: new Date() } } }),

    closeAll: (accountId, transaction) => Session.destroy({ where: { accountId }, transaction }),

    sweep: () => Session.destroy({ where: { expiresAt: { [Op.lte]: new Date() } } }),
  };
}
