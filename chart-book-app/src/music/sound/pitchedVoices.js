import { Midi } from 'tonal';
import { SOUNDS } from '../band/sounds.js';
import { SOUND_DECIBELS, selectBus } from './balance.js';

/** From soft to loud. A layer's cutoff is `overtones` times the note's frequency, plus `hertz`. */
const VELOCITY_LAYERS = [
  { overtones: 3, hertz: 700 },
  { overtones: 6, hertz: 2000 },
  { overtones: Infinity, hertz: 0 },
];

// The highest velocity of each layer. A role's unaccented notes fall in one layer, so that velocity
// jitter does not change their tone.
const CHORD_LAYER_LIMITS = [54, 84, Infinity];
const BASS_LAYER_LIMITS = [54, 72, Infinity];

const PALM_MUTE = { overtones: 2, hertz: 500, decay: 0.11 };
const DEAD_DECIBELS = -7;

// Cache layers that follow the indexes of VELOCITY_LAYERS.
const MUTED_LAYER = VELOCITY_LAYERS.length;
const DEAD_LAYER = MUTED_LAYER + 1;

/** The seconds that a note takes to stop once it is let go. */
const RELEASES = {
  keys: 0.2,
  guitar: 0.09,
  bass: 0.07,
  organ: 0.05,
  'jazz-organ': 0.05,
  accordion: 0.09,
  vibraphone: 0.4,
  strings: 0.5,
};

function selectLayer({ role, velocity, touch }) {
  if (touch === 'muted') return MUTED_LAYER;
  const limits = role === 'bass' ? BASS_LAYER_LIMITS : CHORD_LAYER_LIMITS;
  return limits.findIndex((maxVelocity) => velocity <= maxVelocity);
}

function getPitchedWave(note, { bank, cache }) {
  const { sound, pitch } = note;
  const layer = selectLayer(note);
  return cache.getWave(sound, pitch, layer, () => {
    const tone = layer === MUTED_LAYER ? PALM_MUTE : VELOCITY_LAYERS[layer];
    const clip = bank.findNearestClip(sound, pitch);
    const cutoff = tone.overtones * Midi.midiToFreq(pitch) + tone.hertz;
    return { clip, semitones: pitch - clip.pitch, cutoff, decay: tone.decay };
  });
}

/** Each string of a scratch gets a different speed, so that together they do not sound hollow. */
function getDeadNoteWave({ sound, pitch }, { bank, cache }) {
  return cache.getWave(sound, pitch, DEAD_LAYER, () => {
    const clip = bank.getNamedClip(sound, 'dead');
    if (clip) return { clip, semitones: (pitch % 11) * 0.7 - 3.5 };
    const nearest = bank.findNearestClip(sound, pitch);
    return { clip: nearest, semitones: pitch - nearest.pitch, decay: 0.02 };
  });
}

/** @returns {import('./voices.js').Playing} */
export function playPitched(note, sources) {
  const isDead = note.touch === 'dead';
  return {
    wave: isDead ? getDeadNoteWave(note, sources) : getPitchedWave(note, sources),
    decibels: SOUND_DECIBELS[note.sound] + (isDead ? DEAD_DECIBELS : 0),
    busName: selectBus(note),
    rise: 0,
    hold: note.duration,
    release: RELEASES[note.sound] ?? RELEASES[SOUNDS[note.sound].family],
  };
}

export const LONGEST_RELEASE = Math.max(...Object.values(RELEASES));
