import { createHash, randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

const COST = { N: 2 ** 17, r: 8, p: 1 };
const KEY_BYTES = 32;
// Crockford's base 32, which has no letter that can be taken for a digit.
const CODE_LETTERS = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

// Keyboards differ in how they compose an accent, so the password is normalised.
const derive = (password, salt, { N, r, p }) =>
  promisify(scrypt)(password.normalize('NFKC'), salt, KEY_BYTES, { N, r, p, maxmem: 256 * N * r });

/** The hash names its cost, so the cost can be raised without breaking stored ones. */
export async function hashPassword(password) {
  const salt = randomBytes(16).toString('base64url');
  const key = await derive(password, salt, COST);
  return ['scrypt', COST.N, COST.r, COST.p, salt, key.toString('base64url')].join('$');
}

/** Takes as long with no `hash` as with one, so its time does not tell who has an account. */
export async function isPasswordRight(password, hash) {
  if (!hash) return hashPassword(password).then(() => false);
  const [, N, r, p, salt, key] = hash.split('$');
  const derived = await derive(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(derived, Buffer.from(key, 'base64url'));
}

/** A quick hash is enough for secrets that are long and random. */
export const digest = (text) => createHash('sha256').update(text).digest('hex');

export const newToken = () => randomBytes(32).toString('base64url');

/** 100 random bits in five groups of four. */
export function newRecoveryCode() {
  const letter = () => CODE_LETTERS[randomInt(CODE_LETTERS.length)];
  const group = () => Array.from({ length: 4 }, letter).join('');
  return Array.from({ length: 5 }, group).join('-');
}

/** The same for a code however it was copied out: in any case, spaced anyhow, with O for 0. */
export const digestRecoveryCode = (code) =>
  digest(
    code
      .toUpperCase()
      .replace(/[^0-9A-Z]/g, '')
      .replace(/O/g, '0')
      .replace(/[IL]/g, '1')
  );
