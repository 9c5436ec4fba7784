import { Midi } from 'tonal';
import { SOUNDS } from '../band/sounds.js';
import { SOUND_DECIBELS, seatOf } from './balance.js';

/** A softer note is duller: its cutoff is so many overtones up, and so many hertz more. */
const TONES = [
  { upTo: 54, overtones: 3, hertz: 700 },
  { upTo: 84, overtones: 6, hertz: 2000 },
  { upTo: Infinity, overtones: Infinity, hertz: 0 },
];
const PALM_MUTE = { overtones: 2, hertz: 500, decay: 0.11 };
const DEAD_DECIBELS = -7;

// Cache layers that follow the indexes of TONES.
const MUTED_LAYER = TONES.length;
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

function ringingWave({ sound, pitch, velocity, touch }, { bank, cache }) {
  const layer = touch === 'muted' ? MUTED_LAYER : TONES.findIndex(({ upTo }) => velocity <= upTo);
  return cache.getWave(sound, pitch, layer, () => {
    const tone = layer === MUTED_LAYER ? PALM_MUTE : TONES[layer];
    const clip = bank.findNearestClip(sound, pitch);
    const cutoff = tone.overtones * Midi.midiToFreq(pitch) + tone.hertz;
    return { clip, semitones: pitch - clip.pitch, cutoff, decay: tone.decay };
  });
}

/** Each string of a scratch gets a different speed, so that together they do not sound hollow. */
function deadWave({ sound, pitch }, { bank, cache }) {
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
    wave: isDead ? deadWave(note, sources) : ringingWave(note, sources),
    decibels: SOUND_DECIBELS[note.sound] + (isDead ? DEAD_DECIBELS : 0),
    seat: seatOf(note),
    rise: 0,
    hold: note.duration,
    release: RELEASES[note.sound] ?? RELEASES[SOUNDS[note.sound].family],
  };
}

export const LONGEST_RELEASE = Math.max(...Object.values(RELEASES));
