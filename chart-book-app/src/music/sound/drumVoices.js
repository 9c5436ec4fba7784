import { DRUMS_BY_KEY } from './drumKit.js';
import { toFrames } from './frames.js';

/** No two strokes land alike. Each take bends the pitch, the tone and the ring a little. */
const TAKES = [
  { semitones: 0, brightness: 1 },
  { semitones: 0.13, brightness: 0.8, decay: 4 },
  { semitones: -0.09, brightness: 1.15, decay: 9 },
  { semitones: 0.06, brightness: 0.9, decay: 2.5 },
  { semitones: -0.16, brightness: 0.75, decay: 6 },
];

const MIN_PLAYBACK_RATE = 2 ** (Math.min(...TAKES.map(({ semitones }) => semitones)) / 12);

/** The limits lie between the velocities of ghost notes, light hits and full hits. */
const VELOCITY_LAYERS = [
  { maxVelocity: 48, cutoff: 4500 },
  { maxVelocity: 72, cutoff: 9000 },
  { maxVelocity: Infinity, cutoff: 20000 },
];

/** A stroke this soon after another on the same drum is given a different take. */
const ROTATION_SECONDS = 0.55;
const LONGEST_STROKE = 3;

const CHOKE_SECONDS = 0.045;
/** A cymbal is one piece of metal: after this many more strokes, an old ring has merged in theirs. */
const STROKES_RINGING = 3;
const MERGE_SECONDS = 0.4;

/**
 * Of three rising numbers, the first two never part at the same bit as the last two. So the takes
 * rotate without a count, which a render that starts in mid-song could not know.
 */
function takeOf(strokes, index) {
  const { pitch, time } = strokes[index];
  let previous = time - ROTATION_SECONDS;
  for (let i = index - 1; i >= 0 && strokes[i].time > previous; i--) {
    if (strokes[i].pitch === pitch) previous = strokes[i].time;
  }
  return Math.clz32(toFrames(previous) ^ toFrames(time)) % TAKES.length;
}

function ringOf(strokes, index, { chokedBy }) {
  const { pitch, time } = strokes[index];
  const hold = LONGEST_STROKE - MERGE_SECONDS;
  let later = 0;
  for (let i = index + 1; i < strokes.length && strokes[i].time < time + hold; i++) {
    const next = strokes[i];
    if (next.time > time + CHOKE_SECONDS && chokedBy?.includes(next.pitch)) {
      return { rise: 0, hold: next.time - time, release: CHOKE_SECONDS };
    }
    if (next.pitch === pitch && ++later === STROKES_RINGING) {
      return { rise: 0, hold: next.time - time, release: MERGE_SECONDS };
    }
  }
  return { rise: 0, hold, release: MERGE_SECONDS };
}

function swellOf({ duration }, { crest, release }) {
  const rise = crest * duration;
  return { rise, hold: rise, release: duration - rise + release };
}

/** An upper bound on how long the drum `note` sounds, in seconds. It needs no other notes. */
export function getMaxDrumSeconds(note, bank) {
  const { name, swell } = DRUMS_BY_KEY.get(note.pitch);
  if (swell) return note.duration + swell.release;
  const { samples, sampleRate } = bank.getNamedClip(note.sound, name);
  return samples.length / sampleRate / MIN_PLAYBACK_RATE;
}

/**
 * @param {object[]} strokes The drum notes around it, in order of time.
 * @returns {import('./voices.js').Playing}
 */
export function playDrum(strokes, index, { bank, cache }) {
  const note = strokes[index];
  const drum = DRUMS_BY_KEY.get(note.pitch);
  const take = drum.swell ? toFrames(note.time) % TAKES.length : takeOf(strokes, index);
  const layerIndex = VELOCITY_LAYERS.findIndex(({ maxVelocity }) => note.velocity <= maxVelocity);
  const wave = cache.getWave(note.sound, note.pitch, layerIndex * TAKES.length + take, () => {
    const { cutoff } = VELOCITY_LAYERS[layerIndex];
    const { semitones, brightness, decay } = TAKES[take];
    const clip = bank.getNamedClip(note.sound, drum.name);
    return { clip, semitones, cutoff: cutoff * brightness, decay: drum.swell ? Infinity : decay };
  });
  const { rise, hold, release } = drum.swell
    ? swellOf(note, drum.swell)
    : ringOf(strokes, index, drum);
  return { wave, decibels: drum.decibels, busName: drum.busName, rise, hold, release };
}
