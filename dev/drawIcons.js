// Draws the app's icons from assets/mark.svg. Run it after changing the mark: node dev/drawIcons.js
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { colors } from '../chart-book-app/src/constants/look.js';
import { launchOptions } from '../e2e/support/chromium.js';

const asset = (name) => fileURLToPath(new URL(`../chart-book-app/assets/${name}`, import.meta.url));
const GROUND = `linear-gradient(150deg, ${colors.violet}, ${colors.page} 110%)`;

const ICONS = [
  { name: 'icon.png', size: 1024, ground: GROUND, scale: 1 },
  { name: 'favicon.png', size: 48, ground: GROUND, scale: 1.15 },
  { name: '../public/icon-512.png', size: 512, ground: GROUND, scale: 1 },
  { name: 'adaptive-icon.png', size: 1024, ground: 'none', scale: 0.68 },
  { name: 'splash-icon.png', size: 512, ground: 'none', scale: 0.8 },
];

const browser = await chromium.launch(launchOptions());
for (const { name, size, ground, scale } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<body style="margin:0;background:${ground}"><div style="display:grid;scale:${scale}">${readFileSync(asset('mark.svg'))}</div>`
  );
  await page.screenshot({ path: asset(name), omitBackground: ground === 'none' });
}
await browser.close();
