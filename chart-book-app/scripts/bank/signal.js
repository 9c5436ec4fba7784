/** Notes are recorded and shaped at this rate, whatever rate they are stored at. */
export const RATE = 44100;
export const LATEST_ONSET_SECONDS = 0.2;

const SILENCE = 10 ** (-62 / 20);

export const framesIn = (seconds, rate = RATE) => Math.round(seconds * rate);

export function peakOf(samples) {
  let peak = 0;
  for (let i = 0; i < samples.length; i++) peak = Math.max(peak, Math.abs(samples[i]));
  return peak;
}

export function dot(a, b) {
  let sum = 0;
  for (let i = 0; i < a.length; i++) sum += a[i] * b[i];
  return sum;
}

/** Drops what comes before the attack, so that every note speaks on its beat. */
export function trimOnset(samples, { onsetLevel = 0.1, attack = 0.0015 }) {
  const threshold = onsetLevel * peakOf(samples.subarray(0, framesIn(LATEST_ONSET_SECONDS)));
  const onset = samples.findIndex((sample) => Math.abs(sample) > threshold);
  const rise = Math.min(onset, framesIn(attack));
  return fadeIn(samples.subarray(onset - rise), rise);
}

export function fadeIn(samples, frames) {
  for (let i = 0; i < frames; i++) samples[i] *= Math.sin((Math.PI / 2) * (i / frames)) ** 2;
  return samples;
}

/** Ends where the sound has died away, and fades the last half so that no end is abrupt. */
export function trimTail(samples) {
  const floor = SILENCE * peakOf(samples);
  const length = samples.findLastIndex((sample) => Math.abs(sample) > floor) + 1;
  return fadeIn(samples.subarray(0, length).reverse(), length >> 1).reverse();
}

/** As a hand does: after `hold` seconds, the sound falls by 1/e every `decay` seconds. */
export function damp(samples, { hold = 0, decay = Infinity }) {
  const start = framesIn(hold);
  for (let i = start; i < samples.length; i++) samples[i] *= Math.exp((start - i) / RATE / decay);
  return samples;
}

/** Adds `gain` times the sound at its onset, falling by 1/e every `decay` seconds. */
export const emphasizeAttack = (samples, { gain, decay }) =>
  samples.map((sample, i) => sample * (1 + gain * Math.exp(-i / RATE / decay)));

/** A valve's uneven curve. Its overtones let a phone's speaker suggest a bass it cannot play. */
export function saturate(samples, drive) {
  const scale = drive / peakOf(samples);
  const bias = 0.35;
  return samples.map((sample) => Math.tanh(sample * scale + bias) - Math.tanh(bias));
}

const HALF_BAND = Float64Array.from({ length: 12 }, (_, tap) => {
  const distance = 2 * tap + 1;
  const window = Math.cos((Math.PI * distance) / 50) ** 2;
  return (window * (-1) ** tap) / (Math.PI * distance);
});

export function halveRate(samples) {
  const reach = 2 * HALF_BAND.length;
  const padded = new Float32Array(samples.length + 2 * reach);
  padded.set(samples, reach);
  const halved = new Float32Array(samples.length >> 1);
  for (let i = 0; i < halved.length; i++) {
    const centre = reach + 2 * i;
    let sum = padded[centre] / 2;
    for (let tap = 0; tap < HALF_BAND.length; tap++) {
      sum += HALF_BAND[tap] * (padded[centre - 2 * tap - 1] + padded[centre + 2 * tap + 1]);
    }
    halved[i] = sum;
  }
  return halved;
}
