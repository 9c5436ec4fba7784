import { bell, highPass, highShelf, lowPass } from './filters.js';
import { RATE } from './signal.js';
import { dampedStrings } from './strokeRecipes.js';

/**
 * @typedef {object} PitchedRecipe
 * @property {number} program With `bank` and `velocity`, what the sound font is asked to play.
 * @property {[number, number]} range The lowest and highest key to cut.
 * @property {number} rate
 * @property {number} seconds How much of each note is kept.
 * @property {number} loop The seconds at its end that repeat under a longer note.
 * @property {boolean} [isHeld] It does not fade while the key is down.
 * @property {number} [onsetLevel] The share of its peak at which a note is taken to start.
 * @property {number} [attack] The seconds kept before that point.
 * @property {number} [transpose] Semitones added to the key that is sent to the synthesiser.
 * @property {number} [drive] The input gain of the saturator.
 * @property {number} compressionRatio Above 1, it slows the decay.
 * @property {{gain: number, decay: number}} [attackEmphasis] See `emphasizeAttack`.
 * @property {number[][]} filters
 * @property {{dead: import('./strokeRecipes.js').Stroke}} [strokes]
 */

const USUAL = { rate: RATE / 2, seconds: 2.2, loop: 0.7, compressionRatio: 1, filters: [] };
const HELD = { isHeld: true, seconds: 2.6, loop: 1.4 };

const keys = (program, details) => ({ ...USUAL, program, range: [36, 96], ...details });

const guitar = (program, details) => ({
  ...USUAL,
  program,
  range: [40, 88],
  onsetLevel: 0.25,
  attack: 0.003,
  strokes: { dead: dampedStrings({ program }, [52, 58, 63, 69, 76], { scrape: 1.2, from: 250 }) },
  ...details,
});

const bass = (program, details) => ({
  ...USUAL,
  program,
  range: [25, 67],
  onsetLevel: 0.3,
  attack: 0.004,
  strokes: { dead: dampedStrings({ program }, [38, 43, 49, 56], { scrape: 0.25, from: 70 }) },
  ...details,
});

const PIANO = { range: [24, 102], seconds: 3.6, loop: 1, compressionRatio: 1.35 };
const ORGAN = { ...HELD, onsetLevel: 0.25, attack: 0.003, drive: 0.8 };

/** @type {Object<string, PitchedRecipe>} By sound id. */
export const PITCHED_RECIPES = {
  'grand-piano': keys(0, { ...PIANO, velocity: 96, filters: [highShelf(2000, 4)] }),
  'bright-piano': keys(1, { ...PIANO, velocity: 110, filters: [highShelf(2000, 3)] }),
  'electric-piano': keys(4, { velocity: 110, filters: [highShelf(1200, 4)] }),
  'fm-piano': keys(5),
  vibraphone: keys(11, { range: [48, 93], compressionRatio: 1.5 }),
  organ: keys(16, { ...ORGAN, filters: [highPass(150), highShelf(600, 10)] }),
  'jazz-organ': keys(17, { ...ORGAN, filters: [highPass(150), highShelf(1200, 4)] }),
  accordion: keys(21, { ...HELD, range: [42, 90], onsetLevel: 0.33, attack: 0.008 }),
  strings: keys(48, { ...HELD, onsetLevel: 0.3, attack: 0.025 }),

  'nylon-guitar': guitar(24, {
    compressionRatio: 1.35,
    filters: [highPass(80), highShelf(2000, 3)],
  }),
  'steel-guitar': guitar(25, { rate: RATE, compressionRatio: 1.25, filters: [highPass(80)] }),
  'jazz-guitar': guitar(26, { filters: [highPass(90), highShelf(1500, 4)] }),
  'clean-guitar': guitar(27, { filters: [highPass(90)] }),
  'overdriven-guitar': guitar(29, { filters: [highPass(80), lowPass(6000)] }),
  banjo: guitar(105, { rate: RATE, range: [46, 85], seconds: 1.6, loop: 0.5 }),
  mandolin: guitar(25, { bank: 16, rate: RATE, range: [52, 91], seconds: 1.6, loop: 0.5 }),
  ukulele: guitar(24, { bank: 8, range: [55, 88], seconds: 1.6, loop: 0.5 }),

  'upright-bass': bass(32, {
    drive: 2.2,
    compressionRatio: 1.2,
    filters: [highPass(45), highShelf(280, 11), lowPass(3500)],
  }),
  'finger-bass': bass(33, { drive: 2, filters: [highPass(35), bell(750, 8)] }),
  'picked-bass': bass(34, { drive: 1.4, filters: [bell(800, 4)] }),
  'fretless-bass': bass(35, { drive: 1.4, filters: [bell(700, 4)] }),
  // The preset's lowest drawbar is an octave below its key, hence the transposition.
  'organ-bass': bass(17, {
    ...HELD,
    transpose: 12,
    drive: 1.6,
    // An organist taps a pedal at the start of each left-hand bass note.
    attackEmphasis: { gain: 2, decay: 0.045 },
    filters: [bell(600, 4), lowPass(1500)],
  }),
};
