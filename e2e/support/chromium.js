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

/** Stops the app from precaching 50 MB in a new browser context. `target` is a page or a context. */
export const disableServiceWorker = (target) =>
  target.addInitScript(() => delete Navigator.prototype.serviceWorker);

/** Opens a page with its own empty storage, as on another device. */
export async function openIsolatedPage(browser, options) {
  const page = await browser.newPage(options);
  await disableServiceWorker(page);
  return page;
}
