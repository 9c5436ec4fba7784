// Adds sw.js to the web build. It precaches the app, fonts and samples for offline use.
import { join } from 'node:path';
import { generateSW } from 'workbox-build';
import { MEGABYTE } from '../src/music/limits.js';

const outputDirectory = join(import.meta.dirname, '../dist/web');

const { warnings } = await generateSW({
  globDirectory: outputDirectory,
  globPatterns: ['**/*'],
  swDest: join(outputDirectory, 'sw.js'),
  navigateFallback: '/index.html',
  // Hashed files can be taken from the HTTP cache instead of being downloaded again.
  dontCacheBustURLsMatching: /[.-][\da-f]{32}[.@]/,
  maximumFileSizeToCacheInBytes: 20 * MEGABYTE,
  clientsClaim: true,
  sourcemap: false,
});
if (warnings.length) throw new Error(`generateSW reported: ${warnings.join('\n')}`);
