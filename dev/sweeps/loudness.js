// Usage: node dev/sweeps/loudness.js
// Renders two choruses of every style with its default sounds and with each allowed substitute, on a
// form and a seed that the calibration does not use. It checks the loudness range and the peak level.
import { loadRenderer } from '../../chart-book-app/scripts/loadRenderer.js';
import { SOUNDS } from '../../chart-book-app/src/music/band/sounds.js';
import { STYLES } from '../../chart-book-app/src/music/band/styles.js';
import {
  FULL_VOLUME_MIXER,
  createPerformance,
  renderPerformance,
} from '../../chart-book-app/test/fakes/audioFixtures.js';
import { measureLufs, measurePeakDb } from '../../chart-book-app/test/fakes/audioMetrics.js';
import { BLUES_IN_F } from '../../chart-book-app/test/fakes/songs.js';

const LUFS_RANGE = { min: -20, max: -12 };
const MAX_SPREAD_LU = 3;
const MAX_PEAK_DB = -1;
const PERFORMANCE_SETTINGS = { bars: BLUES_IN_F, repeats: 2, key: 'Bb', seed: 2 };

const renderer = await loadRenderer(Object.keys(SOUNDS));

const renderStyle = (style, settings) =>
  renderPerformance(
    renderer,
    createPerformance(style.id, { ...PERFORMANCE_SETTINGS, ...settings })
  );

/** The fewest sets of sounds, by role, that between them use every sound that `style` allows. */
function listSoundSets({ allowedSounds }) {
  const entries = Object.entries(allowedSounds);
  const setCount = Math.max(...entries.map(([, soundIds]) => soundIds.length));
  return Array.from({ length: setCount }, (_, index) =>
    Object.fromEntries(entries.map(([role, soundIds]) => [role, soundIds[index % soundIds.length]]))
  );
}

function measureStyle(style) {
  return {
    levels: listSoundSets(style).map((soundSet) =>
      measureLufs(renderStyle(style, { sounds: { [style.id]: soundSet } }))
    ),
    peakDb: measurePeakDb(renderStyle(style, { mixer: FULL_VOLUME_MIXER })),
  };
}

function printResult(label, { levels, peakDb }) {
  const range = `${Math.min(...levels).toFixed(1)} to ${Math.max(...levels).toFixed(1)} LUFS`;
  console.log(`${label}: ${range}, peak at full volume ${peakDb.toFixed(1)} dBFS`);
}

const results = STYLES.map((style) => {
  const result = measureStyle(style);
  printResult(style.id, result);
  return result;
});
const levels = results.flatMap((result) => result.levels);
const peakDb = Math.max(...results.map((result) => result.peakDb));
printResult(`All ${levels.length} mixes`, { levels, peakDb });

const [minLufs, maxLufs] = [Math.min(...levels), Math.max(...levels)];
const isInRange = minLufs > LUFS_RANGE.min && maxLufs < LUFS_RANGE.max;
process.exitCode = isInRange && maxLufs - minLufs < MAX_SPREAD_LU && peakDb < MAX_PEAK_DB ? 0 : 1;
