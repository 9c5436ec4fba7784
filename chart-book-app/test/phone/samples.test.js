import { DRUM_KEYS } from '../../src/music/band/drumKeys.js';
import { createSampleService } from '../../src/services/phone/SampleService.js';
import { bundleBankAssets } from '../fakes/bankAssets.js';
import { allFiles, resetDisk } from '../fakes/expoFileSystem.js';

const RIDE = {
  role: 'drums',
  sound: 'jazz-kit',
  pitch: DRUM_KEYS.ride,
  velocity: 90,
  time: 0,
  duration: 1,
};

const peakOfRide = (renderer) => Math.max(...renderer.render([RIDE], 0, 2048));

let copyAsset;

beforeEach(() => {
  resetDisk();
  copyAsset = bundleBankAssets().mockClear();
});

test('only the files that the sounds need are read, and each of them once', async () => {
  const samples = createSampleService();
  const [first, second] = await Promise.all([
    samples.load(['jazz-kit']),
    samples.load(['percussion']),
  ]);

  expect(second).toBe(first);
  expect(peakOfRide(first)).toBeGreaterThan(500);
  expect(copyAsset).toHaveBeenCalledTimes(3);
  expect(
    allFiles()
      .map(({ name }) => name)
      .sort()
  ).toEqual(['cymbals', 'hand-drums', 'jazz-kit'].map((name) => `ExponentAsset-${name}.wav`));
});

test('a load that failed can be tried again', async () => {
  const samples = createSampleService();
  copyAsset.mockRejectedValueOnce(new Error('No space left on device'));

  await expect(samples.load(['jazz-kit'])).rejects.toThrow('No space left');
  expect(peakOfRide(await samples.load(['jazz-kit']))).toBeGreaterThan(500);
});
