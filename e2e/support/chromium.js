import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 568 };
export const PHONE_ON_SIDE = { width: 844, height: 390 };
export const TABLET = { width: 1024, height: 768 };
export const VIEWPORTS = [SMALL_PHONE, PHONE, PHONE_ON_SIDE, TABLET];

// Chromium uses only the last --disable-features flag, so this list also has the features from
// Playwright's own flag that the tests depend on.
const DISABLED_FEATURES = [
  // These start extra renderer processes for each browser context, which doubles its CPU cost.
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
  'WebUIReloadButton',
  // These make background network requests.
  'AimEnabled',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  // These interfere with automated navigation and input.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'PaintHolding',
  'SuppressFullscreenFromUnfocusedView',
];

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
  args: [
    `--disable-features=${DISABLED_FEATURES.join(',')}`,
    '--disable-gpu',
    '--use-fake-device-for-media-stream',
    ...moreArgs,
  ],
});
