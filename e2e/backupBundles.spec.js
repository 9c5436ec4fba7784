import { expect, test } from '@playwright/test';
import { existsSync, readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { DEV_LOGIN } from '../dev/login.js';
import { STAND_IN_ADDRESS, STAND_IN_CODE, STAND_IN_TOKEN } from '../dev/standIns/accounts.js';

const DIST_DIRECTORY = join(import.meta.dirname, '../chart-book-app/dist');
const BUILD_BY_PLATFORM = { web: 'web', ios: 'phones', android: 'phones' };

// String literals and property names, because minification preserves both.
const DEV_MARKERS = [
  DEV_LOGIN.email,
  DEV_LOGIN.password,
  STAND_IN_ADDRESS,
  STAND_IN_CODE,
  STAND_IN_TOKEN,
  'eraseStandInBackup',
];

function readBundle(platform, build) {
  const directory = join(DIST_DIRECTORY, build, '_expo/static/js', platform);
  if (!existsSync(directory)) throw new Error(`No ${platform} bundle: run npm run build:${build}`);
  return readdirSync(directory)
    .map((name) => readFileSync(join(directory, name), 'utf8'))
    .join('\n');
}

for (const [platform, build] of Object.entries(BUILD_BY_PLATFORM)) {
  test(
    `the ${platform} bundle has the real sign-in, and no stand-in or test login`,
    { tag: '@smoke' },
    () => {
      const bundle = readBundle(platform, build);
      const foundMarkers = ['/auth/signin', ...DEV_MARKERS].filter((text) => bundle.includes(text));
      expect(foundMarkers).toEqual(['/auth/signin']);
    }
  );
}
