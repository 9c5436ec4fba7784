import { dot, framesIn } from './signal.js';

const HOP_FRAMES = framesIn(0.05);
const WINDOW_FRAMES = framesIn(0.3);
const MAX_GAIN = 5;

function measureRms(samples, centreFrame) {
  const start = Math.max(0, centreFrame - WINDOW_FRAMES / 2);
  const window = samples.subarray(start, start + WINDOW_FRAMES);
  return Math.sqrt(dot(window, window) / window.length);
}

/**
 * Upward compression: divides the note's decay, in dB, by `ratio`, and leaves its attack unchanged.
 * It keeps a held chord audible through a slow bar.
 */
export function compressDecay(samples, ratio) {
  const attackRms = measureRms(samples, 0);
  function getGain(frame) {
    const attenuation = Math.max(1, attackRms / measureRms(samples, frame));
    return Math.min(MAX_GAIN, attenuation ** (1 - 1 / ratio));
  }

  const output = new Float32Array(samples.length);
  for (let start = 0; start < samples.length; start += HOP_FRAMES) {
    const gain = getGain(start);
    const slope = (getGain(start + HOP_FRAMES) - gain) / HOP_FRAMES;
    const end = Math.min(start + HOP_FRAMES, samples.length);
    for (let i = start; i < end; i++) output[i] = samples[i] * (gain + slope * (i - start));
  }
  return output;
}
