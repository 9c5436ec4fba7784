import { clamp } from '../limits.js';
import { SAMPLE_RATE } from '../sound/frames.js';

export const WAVEFORM_TOP = 99;
const COLUMNS = 56;
// Enough of a long take, and enough of its samples, to draw it and to judge how loud it is.
const LONGEST_LOOK = SAMPLE_RATE;
const STRIDE = 7;

// The microphone's own gain control is off, so a distant player comes out far below the band.
const WANTED_PEAK = 0.7;
const BOOST = { min: 1, max: 6 };

/** The loudest of 16-bit samples, from 0 to 1. */
export function peakOf(samples) {
  let peak = 0;
  for (let at = 0; at < samples.length; at += STRIDE) peak = Math.max(peak, Math.abs(samples[at]));
  return peak / 32768;
}

/** A take's `waveform`, as heights up to WAVEFORM_TOP, and the `boost` that it needs in a mix. */
export async function measureTake({ frameCount, readSound }) {
  const span = Math.floor(frameCount / COLUMNS);
  const peaks = await Promise.all(
    Array.from({ length: COLUMNS }, (_, column) =>
      readSound(column * span, Math.min(span, LONGEST_LOOK)).then(peakOf)
    )
  );
  const top = Math.max(...peaks, 0.02);
  return {
    waveform: peaks.map((peak) => Math.round((WAVEFORM_TOP * peak) / top)),
    boost: Math.round(10 * clamp(WANTED_PEAK / top, BOOST)) / 10,
  };
}
