import { Op, QueryTypes, fn } from 'sequelize';
import { digest } from './secrets.js';

const COUNT_ATTEMPT = `
  INSERT INTO attempts AS stored (key_hash, hits, expires_at)
  VALUES ($keyHash, 1, now() + $windowMs * interval '1 millisecond')
  ON CONFLICT (key_hash) DO UPDATE SET
    hits = CASE WHEN stored.expires_at > now() THEN stored.hits + 1 ELSE 1 END,
    expires_at = CASE WHEN stored.expires_at > now() THEN stored.expires_at ELSE excluded.expires_at END
  RETURNING hits AS "totalHits", expires_at AS "resetTime"`;

/** The counts behind the rate limits. Keys hold e-mail and network addresses, so they are hashed. */
export function createAttempts(database) {
  const { Attempt } = database.models;
  return {
    add: (key, windowMs) =>
      database.query(COUNT_ATTEMPT, {
        bind: { keyHash: digest(key), windowMs },
        type: QueryTypes.SELECT,
        plain: true,
      }),

    takeBack: (key) =>
      Attempt.decrement('hits', { where: { keyHash: digest(key), hits: { [Op.gt]: 0 } } }),

    forget: (key) => Attempt.destroy({ where: { keyHash: digest(key) } }),

    sweep: () => Attempt.destroy({ where: { expiresAt: { [Op.lte]: fn('now') } } }),
  };
}
