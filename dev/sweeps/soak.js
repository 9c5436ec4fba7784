// Loops a chart through the twelve keys in Chromium, and fails on a dropout or on memory growth.
// Usage: npm run build:web && node dev/sweeps/soak.js [MINUTES]
import { BLUES_IN_F, plainSong } from '../../chart-book-app/test/fakes/songs.js';
import { MEGABYTE } from '../../chart-book-app/src/music/limits.js';
import {
  getSoundRanges,
  installAudioCapture,
  waitForSound,
} from '../../e2e/support/audioCapture.js';
import { openChart } from '../../e2e/support/book.js';
import { button, press } from '../../e2e/support/controls.js';
import { inBrowser } from '../bench/browser.js';
import { median } from '../bench/timing.js';

const MAX_GROWTH_MB = 5;

/** 99 passes of this loop last 36 minutes. */
const SONG = plainSong(`${BLUES_IN_F}|${BLUES_IN_F}`, {
  key: 'F',
  tempo: 130,
  repeats: 99,
  settings: {
    loop: { startMeasure: 0, endMeasure: 11 },
    practice: { tempoStep: 0, tempoEvery: 1, tempoMax: 300, keyMode: 'fourth', keyEvery: 1 },
  },
});

/** The JavaScript heap, array buffers and DOM objects that survive garbage collection. */
async function measureMemoryMb(session) {
  await session.send('HeapProfiler.collectGarbage');
  const usage = await session.send('Runtime.getHeapUsage');
  return (usage.usedSize + usage.backingStorageSize + usage.embedderHeapUsedSize) / MEGABYTE;
}

async function* sampleEachMinute(page, minuteCount) {
  page.setDefaultTimeout(5 * 60 * 1000);
  const session = await page.context().newCDPSession(page);
  await installAudioCapture(page, { keepsSamples: false });
  await openChart(page, SONG, { countIn: false, showDiagrams: true, showScales: true });
  await press(page, 'Play');
  for (let minute = 1; minute <= minuteCount; minute++) {
    await waitForSound(page, minute * 60);
    yield {
      minute,
      memoryMb: await measureMemoryMb(session),
      dropoutCount: (await getSoundRanges(page)).length - 1,
      isPlaying: await button(page, 'Pause').isVisible(),
    };
  }
}

/** The first third of the run is excluded, because the note cache fills during it. */
function measureGrowthMb(samples) {
  const memoryValues = samples.map(({ memoryMb }) => memoryMb);
  const third = Math.floor(samples.length / 3);
  return median(memoryValues.slice(-third)) - median(memoryValues.slice(-2 * third, -third));
}

const minuteCount = Number(process.argv[2] ?? 30);
if (!(minuteCount >= 3 && minuteCount <= 36)) throw new RangeError('MINUTES must be from 3 to 36');

const samples = [];
for await (const sample of inBrowser((page) => sampleEachMinute(page, minuteCount))) {
  const { minute, memoryMb, dropoutCount, isPlaying } = sample;
  if (!isPlaying) throw new Error(`Playback stopped during minute ${minute}`);
  console.log(`minute ${minute}: ${memoryMb.toFixed(1)} MB, ${dropoutCount} dropouts`);
  samples.push(sample);
}

const growthMb = measureGrowthMb(samples);
console.log(`Memory growth: ${growthMb.toFixed(1)} MB (at most ${MAX_GROWTH_MB})`);
process.exitCode = samples.at(-1).dropoutCount === 0 && growthMb <= MAX_GROWTH_MB ? 0 : 1;
