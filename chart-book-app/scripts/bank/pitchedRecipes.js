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
 * @property {number} [drive]
 * @property {number[][]} filters
 * @property {{dead: import('./strokeRecipes.js').Stroke}} [strokes]
 */

const USUAL = { rate: RATE / 2, seconds: 2.2, loop: 0.7, filters: [] };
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

const PIANO = { range: [24, 102], seconds: 3.6, loop: 1 };

/** @type {Object<string, PitchedRecipe>} By sound id. */
export const PITCHED_RECIPES = {
  'grand-piano': keys(0, { ...PIANO, velocity: 96, filters: [highShelf(2000, 4)] }),
  'bright-piano': keys(1, { ...PIANO, velocity: 110, filters: [highShelf(2000, 3)] }),
  'electric-piano': keys(4, { velocity: 110, filters: [highShelf(1200, 4)] }),
  'fm-piano': keys(5),
  vibraphone: keys(11, { range: [48, 93] }),
  organ: keys(16, HELD),
  'jazz-organ': keys(17, HELD),
  accordion: keys(21, { ...HELD, range: [42, 90], onsetLevel: 0.25, attack: 0.008 }),
  strings: keys(48, { ...HELD, onsetLevel: 0.3, attack: 0.025 }),

  'nylon-guitar': guitar(24, { filters: [highPass(80), highShelf(2000, 3)] }),
  'steel-guitar': guitar(25, { rate: RATE, filters: [highPass(80)] }),
  'jazz-guitar': guitar(26, { filters: [highPass(90), highShelf(1500, 4)] }),
  'clean-guitar': guitar(27, { filters: [highPass(90)] }),
  'overdriven-guitar': guitar(29, { filters: [highPass(80), lowPass(6000)] }),
  banjo: guitar(105, { rate: RATE, range: [46, 85], seconds: 1.6, loop: 0.5 }),
  mandolin: guitar(25, { bank: 16, rate: RATE, range: [52, 91], seconds: 1.6, loop: 0.5 }),
  ukulele: guitar(24, { bank: 8, range: [55, 88], seconds: 1.6, loop: 0.5 }),

  'upright-bass': bass(32, { drive: 1.2, filters: [bell(800, 7)] }),
  'finger-bass': bass(33, { drive: 1.2, filters: [bell(800, 6)] }),
  'picked-bass': bass(34, { drive: 1, filters: [bell(900, 4)] }),
  'fretless-bass': bass(35, { drive: 1, filters: [bell(700, 3)] }),
  'organ-bass': bass(17, { ...HELD, drive: 1, filters: [lowPass(900)] }),
};
