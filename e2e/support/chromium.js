import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 568 };
export const PHONE_ON_SIDE = { width: 844, height: 390 };
export const TABLET = { width: 1024, height: 768 };
export const VIEWPORTS = [SMALL_PHONE, PHONE, PHONE_ON_SIDE, TABLET];

function findChromium() {
  const path =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .flatMap((name) => process.env.PATH.split(delimiter).map((folder) => join(folder, name)))
      .find(existsSync);
  if (!path) throw new Error('Chromium is not on PATH. Set CHROMIUM_PATH to its executable.');
  return path;
}

export const launchOptions = (...moreArgs) => ({
  executablePath: findChromium(),
  args: ['--use-fake-device-for-media-stream', ...moreArgs],
});
