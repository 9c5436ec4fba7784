import { resolve } from 'node:path';
import { z } from 'zod';

const LOOPBACK_ORIGIN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;
const DATABASE_HINT = 'must be set to a PostgreSQL address, such as postgres://user@host/shedbook';

const wholeNumber = z.string().regex(/^\d+$/, 'must be a whole number').transform(Number);

const origin = z
  .url({ protocol: /^https?$/, error: 'must list origins, such as https://app.example.com' })
  .transform((url) => new URL(url).origin);

const Settings = z.object({
  DATABASE_URL: z.string(DATABASE_HINT).regex(/^postgres(ql)?:\/\//, DATABASE_HINT),
  PORT: wholeNumber.default(3000),
  HOST: z.string().default('127.0.0.1'),
  MEDIA_DIR: z
    .string()
    .transform((path) => resolve(path))
    .default(resolve(import.meta.dirname, '../media')),
  CORS_ORIGINS: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(origin))
    .default([LOOPBACK_ORIGIN]),
  TRUSTED_PROXIES: wholeNumber.default(0),
  QUOTA_MB: wholeNumber.default(2048),
  ATTEMPTS_PER_ACCOUNT: wholeNumber.default(10),
  ATTEMPTS_PER_ADDRESS: wholeNumber.default(200),
  LOG_LEVEL: z
    .enum(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent')
    .default('info'),
});

/** A blank variable counts as unset. Throws an error that names the first wrong one. */
export function readSettings(environment) {
  const given = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const { data, error } = Settings.safeParse(Object.fromEntries(given));
  if (error) throw new Error(`${error.issues[0].path[0]} ${error.issues[0].message}`);
  return data;
}
