import { test } from 'node:test';
import { PAIR_SCALE, SAMPLE_RATE } from '../../../src/music/sound/frames.js';
import { createWave, fillWave } from '../../../src/music/sound/wave.js';
import { measureRmsDb } from '../../fakes/audioMetrics.js';
import { assertBelow, assertWithin } from '../../fakes/numberAssertions.js';

const CLIP_RATE = 22050;
const SEMITONES = 1;
const FRAME_COUNT = 20000;
const SETTLING_FRAMES = 1000;

/** Resamples a sine wave that sounds at `frequency` after transposition. */
function resampleSine(frequency, cutoff) {
  const radiansPerSample = (2 * Math.PI * frequency) / 2 ** (SEMITONES / 12) / CLIP_RATE;
  const samples = new Int16Array(CLIP_RATE).map((_, i) => 20000 * Math.sin(radiansPerSample * i));
  const clip = { samples, sampleRate: CLIP_RATE, loopFrames: 0 };
  const wave = createWave({ clip, semitones: SEMITONES, cutoff });
  fillWave(wave, FRAME_COUNT, FRAME_COUNT);
  const frames = [...wave.pairs].flatMap((pair) => [pair | 0, Math.round(pair / PAIR_SCALE)]);
  return frames.slice(SETTLING_FRAMES, FRAME_COUNT);
}

const measureGainDb = (frequency, cutoff) =>
  measureRmsDb(resampleSine(frequency, cutoff)) - measureRmsDb(resampleSine(100));

test('without a cutoff, the response is flat within 1 dB up to 6 kHz', () => {
  for (const frequency of [1000, 3000, 6000]) assertWithin(measureGainDb(frequency), 0, 1);
});

test('the response is 3 dB down at the cutoff', () => {
  for (const cutoff of [700, 2500]) assertWithin(measureGainDb(cutoff, cutoff), -3, 0.5);
});

test('the distortion of a 1 kHz tone is below -60 dB', () => {
  const frames = resampleSine(1000);
  // A notch filter, whose output is zero for a pure 1 kHz sine.
  const coefficient = 2 * Math.cos((2 * Math.PI * 1000) / SAMPLE_RATE);
  const residual = frames
    .slice(2)
    .map((frame, i) => frame - coefficient * frames[i + 1] + frames[i]);

  assertBelow(measureRmsDb(residual) - measureRmsDb(frames), -60);
});
