import { compressDecay } from './compressor.js';
import { equalise, highPass } from './filters.js';
import { closeLoop } from './loops.js';
import { attackLevel, measurePitch } from './measure.js';
import {
  LATEST_ONSET_SECONDS,
  RATE,
  damp,
  emphasizeAttack,
  fadeIn,
  framesIn,
  halveRate,
  peakOf,
  saturate,
  trimOnset,
  trimTail,
} from './signal.js';
import { recordNote } from './soundFont.js';

const SEMITONES_APART = 3;
const NOTE_ATTACK_SECONDS = 0.35;
const STROKE_ATTACK_SECONDS = 0.1;
const RUMBLE = highPass(28);
const FULL_SCALE = 32767;

const hasDiedAway = (samples) => peakOf(samples.subarray(-2000)) < peakOf(samples) / 500;

/** Fills 16 bits with the sound. Its `gain` brings it to the same loudness as every other. */
function toClip(sound, level, { rate, loop, isHeld }) {
  const stored = rate === RATE ? sound : halveRate(sound);
  const isLooped = loop && !hasDiedAway(stored);
  const looping = isLooped && closeLoop(stored, { seconds: loop, isHeld, rate });
  const kept = isLooped ? stored : trimTail(stored);
  const peak = peakOf(kept);
  const samples = new Int16Array(kept.length);
  for (let i = 0; i < kept.length; i++) samples[i] = Math.round((kept[i] / peak) * FULL_SCALE);
  return { samples, gain: peak / level, ...looping };
}

function cutNote(synth, recipe, key) {
  const synthNote = { ...recipe, key: key + (recipe.transpose ?? 0) };
  const recorded = trimOnset(recordNote(synth, synthNote, recipe.seconds), recipe);
  const driven = recipe.drive ? saturate(recorded, recipe.drive) : recorded;
  const filtered = equalise(driven, [RUMBLE, ...recipe.filters]);
  const compressed = compressDecay(filtered, recipe.compressionRatio);
  const sound = recipe.attackEmphasis
    ? emphasizeAttack(compressed, recipe.attackEmphasis)
    : compressed;
  const pitch = measurePitch(sound, key);
  return { pitch, ...toClip(sound, attackLevel(sound, NOTE_ATTACK_SECONDS), recipe) };
}

function shape(sound, { filters, skip = 0, soften = 0, ...damping }) {
  const kept = equalise(sound, filters).subarray(framesIn(skip));
  return damp(fadeIn(kept, framesIn(soften)), damping);
}

function mixLayers(synth, { layers, seconds }) {
  const mix = new Float32Array(framesIn(seconds));
  for (const { gain = 1, delay = 0, ...layer } of layers) {
    const recorded = recordNote(synth, layer, seconds - delay + LATEST_ONSET_SECONDS);
    const sound = shape(trimOnset(recorded, layer), layer);
    const scale = gain / peakOf(sound);
    const start = framesIn(delay);
    for (let i = start; i < mix.length; i++) mix[i] += sound[i - start] * scale;
  }
  return equalise(mix, [RUMBLE]);
}

function cutStroke(synth, name, recipe) {
  const sound = shape(mixLayers(synth, recipe), recipe);
  const level = attackLevel(sound, STROKE_ATTACK_SECONDS) / 10 ** ((recipe.gainDb ?? 0) / 20);
  return { name, ...toClip(sound, level, recipe) };
}

/** @returns {import('../../src/music/formats/bankFile.js').Clip[]} */
export function cutClips(synth, { range, strokes = {}, ...recipe }) {
  const clips = Object.entries(strokes).map(([name, stroke]) =>
    cutStroke(synth, name, { ...stroke, rate: recipe.rate })
  );
  if (range) {
    for (let key = range[0]; key <= range[1]; key += SEMITONES_APART) {
      clips.push(cutNote(synth, recipe, key));
    }
  }
  return clips;
}
