import { SOUNDS } from '../band/sounds.js';
import { getRoleGain, getVoiceGain } from './balance.js';
import { DRUMS_BY_KEY } from './drumKit.js';
import { getMaxDrumSeconds, playDrum } from './drumVoices.js';
import { BLOCK_FRAMES, SAMPLE_RATE, roundUpFrames, toFrames } from './frames.js';
import { LONGEST_RELEASE, playPitched } from './pitchedVoices.js';

/**
 * @typedef {object} Playing How a note is played, with its times in seconds from its start.
 * @property {import('./wave.js').Wave} wave
 * @property {number} decibels
 * @property {import('./balance.js').BusName} busName
 * @property {number} rise How long it takes to swell to its full level.
 * @property {number} hold When it begins to fade.
 * @property {number} release How long it then fades.
 */

/**
 * @typedef {object} Voice A note as the mixer sees it, in frames of the performance.
 * @property {import('./wave.js').Wave} wave
 * @property {number} gain
 * @property {import('./balance.js').BusName} busName
 * @property {number} start Always even, so that its frame pairs align with those of a bus.
 * @property {number} crest Where it reaches its full level.
 * @property {number} stop Where it begins to fade.
 * @property {number} fade The length of that fade.
 * @property {boolean} hasSteppedFade Whether the fade changes gain only once per block.
 * @property {number} end Where the fade or the wave runs out.
 */

/** Drums are noise-like, so a fade at least this long can change gain once per block inaudibly. */
const MIN_STEPPED_FADE_SECONDS = 0.3;

const isDrumNote = (note) => SOUNDS[note.sound].family === 'kit';

function createVoice(note, { wave, decibels, busName, rise, hold, release }, roleGain) {
  const isDrum = isDrumNote(note);
  const start = roundUpFrames(toFrames(note.time), 2);
  // A later note sets a drum's `hold`. Rounding it up keeps that note from affecting earlier frames.
  const stop = roundUpFrames(toFrames(note.time + hold), isDrum ? BLOCK_FRAMES : 2);
  const fade = toFrames(release);
  return {
    wave,
    gain: getVoiceGain(
      note.velocity,
      decibels + (note.gainDb ?? 0),
      roleGain * wave.clip.gain,
      busName
    ),
    busName,
    start,
    crest: roundUpFrames(toFrames(note.time + rise), 2),
    stop,
    fade,
    hasSteppedFade: isDrum && release >= MIN_STEPPED_FADE_SECONDS,
    end: Math.min(stop + fade, start + wave.length) | 0,
  };
}

/** @returns {Voice[]} Those that sound between two frames, in the order in which they start. */
export function listVoices(notes, from, to, mixer, sources) {
  // The margin of one block covers rounding to frames.
  const earliestEnd = (from - BLOCK_FRAMES) / SAMPLE_RATE;
  const voices = [];
  const drumNotes = [];

  function addVoice(note, playing) {
    const roleGain = getRoleGain(mixer, note.role);
    if (roleGain > 0) voices.push(createVoice(note, playing, roleGain));
  }

  for (const note of notes) {
    if (toFrames(note.time) >= to) continue;
    if (isDrumNote(note)) {
      if (DRUMS_BY_KEY.has(note.pitch)) drumNotes.push(note);
    } else if (note.time + note.duration + LONGEST_RELEASE > earliestEnd) {
      addVoice(note, playPitched(note, sources));
    }
  }
  drumNotes.sort((a, b) => a.time - b.time || a.velocity - b.velocity);
  drumNotes.forEach((note, index) => {
    if (note.time + getMaxDrumSeconds(note, sources.bank) > earliestEnd) {
      addVoice(note, playDrum(drumNotes, index, sources));
    }
  });

  return voices.filter(({ end }) => end > from).sort((a, b) => a.start - b.start);
}

/** Whether two lists of voices give the same audio from `startFrame` to `endFrame`. */
export function areVoicesEqual(voicesA, voicesB, startFrame, endFrame) {
  const isInSpan = ({ start, end }) => start < endFrame && end > startFrame;
  const spanVoicesA = voicesA.filter(isInSpan);
  const spanVoicesB = voicesB.filter(isInSpan);
  const isEqual = (a, b) =>
    a.wave === b.wave &&
    a.gain === b.gain &&
    a.busName === b.busName &&
    a.start === b.start &&
    a.crest === b.crest &&
    ((a.stop >= endFrame && b.stop >= endFrame) || (a.stop === b.stop && a.fade === b.fade));
  return (
    spanVoicesA.length === spanVoicesB.length &&
    spanVoicesA.every((voice, index) => isEqual(voice, spanVoicesB[index]))
  );
}
