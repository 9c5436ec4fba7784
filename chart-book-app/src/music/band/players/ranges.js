import { SOUNDS } from '../sounds.js';

/** E1 to G3. */
export const BASS_MIN_PITCH = 28;
export const BASS_MAX_PITCH = 55;
export const GUITAR_MIN_PITCH = 40;
export const KEYBOARD_MIN_PITCH = 36;

/** The lowest pitch of each chord sound that has no bass register. */
const TREBLE_MIN_PITCHES = {
  vibraphone: 48,
  accordion: 48,
  strings: 48,
  banjo: 50,
  mandolin: 55,
  ukulele: 55,
};

export const isFretted = (sound) => SOUNDS[sound].family === 'guitar';

export const hasBassRegister = (sound) => !(sound in TREBLE_MIN_PITCHES);

/** Returns the lowest pitch that a chord part plays on `sound`. */
export const getMinPitch = (sound) =>
  TREBLE_MIN_PITCHES[sound] ?? (isFretted(sound) ? GUITAR_MIN_PITCH : KEYBOARD_MIN_PITCH);
