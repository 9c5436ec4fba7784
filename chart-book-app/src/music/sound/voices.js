import { SOUNDS } from '../band/sounds.js';
import { gainOf, volumeOf } from './balance.js';
import { DRUMS_BY_KEY } from './drumKit.js';
import { LONGEST_STROKE, playDrum } from './drumVoices.js';
import { BLOCK_FRAMES, toFrames } from './frames.js';
import { LONGEST_RELEASE, playPitched } from './pitchedVoices.js';

/**
 * @typedef {object} Playing How a note is played, with its times in seconds from its start.
 * @property {import('./wave.js').Wave} wave
 * @property {number} decibels
 * @property {number} seat
 * @property {number} rise How long it takes to swell to its full level.
 * @property {number} hold When it begins to fade.
 * @property {number} release How long it then fades.
 */

/**
 * @typedef {object} Voice A note as the mixer sees it, in frames of the performance.
 * @property {import('./wave.js').Wave} wave
 * @property {number} gain
 * @property {number} seat
 * @property {number} start
 * @property {number} crest Where it reaches its full level.
 * @property {number} stop Where it begins to fade.
 * @property {number} fade The length of that fade.
 * @property {number} end Where the fade or the wave runs out.
 */

function createVoice(note, { wave, decibels, seat, rise, hold, release }, volume) {
  const start = toFrames(note.time);
  const stop = toFrames(note.time + hold);
  const fade = toFrames(release);
  return {
    wave,
    gain: gainOf(note.velocity, decibels + (note.gainDb ?? 0), volume * wave.clip.gain),
    seat,
    start,
    crest: toFrames(note.time + rise),
    stop,
    fade,
    end: Math.min(stop + fade, start + wave.length) | 0,
  };
}

const isStroke = (note) => SOUNDS[note.sound].family === 'kit';

/** @returns {Voice[]} Those that sound between two frames, in the order in which they start. */
export function voicesBetween(notes, from, to, mixer, sources) {
  const voices = [];
  function add(note, ring, play) {
    if (toFrames(note.time + note.duration + ring) + BLOCK_FRAMES < from) return;
    const volume = volumeOf(mixer, note.role);
    if (volume) voices.push(createVoice(note, play(), volume));
  }

  const strokes = [];
  for (const note of notes) {
    if (toFrames(note.time) >= to) continue;
    if (!isStroke(note)) add(note, LONGEST_RELEASE, () => playPitched(note, sources));
    else if (DRUMS_BY_KEY.has(note.pitch)) strokes.push(note);
  }
  strokes.sort((a, b) => a.time - b.time || a.velocity - b.velocity);
  strokes.forEach((note, i) => add(note, LONGEST_STROKE, () => playDrum(strokes, i, sources)));

  return voices.filter(({ end }) => end > from).sort((a, b) => a.start - b.start);
}

/** Whether two lists of voices sound the same between two frames. */
export function soundAlike(these, those, from, to) {
  const [ours, theirs] = [these, those].map((voices) =>
    voices.filter(({ start, end }) => start < to && end > from)
  );
  const matches = (a, b) =>
    a.wave === b.wave &&
    a.gain === b.gain &&
    a.seat === b.seat &&
    a.start === b.start &&
    a.crest === b.crest &&
    ((a.stop >= to && b.stop >= to) || (a.stop === b.stop && a.fade === b.fade));
  return ours.length === theirs.length && ours.every((voice, i) => matches(voice, theirs[i]));
}
