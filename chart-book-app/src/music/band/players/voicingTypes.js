import {
  selectAddNineTones,
  selectEleventhTones,
  selectPopTones,
  selectRootlessTones,
  selectShellTones,
  selectWrittenTones,
} from './toneSelection.js';

/**
 * @typedef {object} VoicingType It has fields for keyboards and for fretted instruments, so that a
 *   part stays idiomatic on any of its sounds.
 * @property {number} topPitch The pitch near which the highest note stays.
 * @property {number} [topMotionCost] The cost for each semitone that the highest note moves.
 * @property {Function} selectTones Keyboards: a function from toneSelection.js.
 * @property {'dropTwo'|'fourths'|'block'} [spacing] Keyboards: close position if undefined.
 * @property {'all'|'upper'|'high'|'shell'|'power'} strings Fretted: the strings played.
 * @property {boolean} [prefersOpenShapes] Fretted: otherwise movable shapes are preferred.
 * @property {'ninths'|'sixths'} [extensions] Fretted: the notes added to plain chords.
 */

const JAZZ = { selectTones: selectRootlessTones, strings: 'upper', extensions: 'ninths' };
const WRITTEN = { selectTones: selectWrittenTones };
const OPEN_SHAPES = { ...WRITTEN, strings: 'all', prefersOpenShapes: true };

/** @type {Object<string, VoicingType>} */
export const VOICING_TYPES = {
  rootless: { ...JAZZ, topPitch: 66 },
  spread: { ...JAZZ, topPitch: 70, spacing: 'dropTwo' },
  block: { ...JAZZ, topPitch: 72, spacing: 'block' },
  fourths: { ...JAZZ, topPitch: 70, spacing: 'fourths' },
  ninths: { ...JAZZ, topPitch: 72, strings: 'high' },
  elevenths: { ...JAZZ, selectTones: selectEleventhTones, topPitch: 70, spacing: 'dropTwo' },
  shell: { selectTones: selectShellTones, topPitch: 63, strings: 'shell' },
  pompe: { ...WRITTEN, topPitch: 66, strings: 'all', extensions: 'sixths' },
  close: { ...WRITTEN, topPitch: 68, strings: 'upper' },
  high: { ...WRITTEN, topPitch: 74, strings: 'high' },
  treble: { ...WRITTEN, topPitch: 81, strings: 'high' },
  pad: { ...WRITTEN, topPitch: 74, strings: 'upper', spacing: 'dropTwo', topMotionCost: 0.5 },
  power: { ...WRITTEN, topPitch: 62, strings: 'power' },
  open: { ...OPEN_SHAPES, topPitch: 67 },
  pedalTop: { ...OPEN_SHAPES, topPitch: 71, topMotionCost: 0.8 },
  pop: { ...OPEN_SHAPES, selectTones: selectPopTones, topPitch: 68, topMotionCost: 0.5 },
  addNine: { ...OPEN_SHAPES, selectTones: selectAddNineTones, topPitch: 72, spacing: 'dropTwo' },
};
