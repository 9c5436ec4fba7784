import { DRUM_KEYS } from '../band/drumKeys.js';

/**
 * @typedef {object} Drum
 * @property {string} name Its stroke in the bank.
 * @property {number} decibels
 * @property {import('./balance.js').BusName} busName
 * @property {number[]} [chokedBy] The keys whose strokes stop its ring.
 * @property {{crest: number, release: number}} [swell] For a stroke that lasts as long as its note:
 *   the share of that time in which it grows, and the seconds that it rings afterwards.
 */

const chokedBy = (...names) => ({ chokedBy: names.map((name) => DRUM_KEYS[name]) });

const KIT = {
  kick: [-1, 'dry'],
  snare: [0, 'center'],
  crossStick: [-5, 'center'],
  clap: [-4, 'center'],
  floorTom: [-1, 'left'],
  lowTom: [-2, 'center'],
  highTom: [-2, 'right'],
  closedHat: [-6, 'right'],
  footHat: [-7, 'right'],
  openHat: [-7.5, 'right', chokedBy('closedHat', 'footHat', 'openHat')],
  ride: [-8, 'right'],
  rideBell: [-7, 'right'],
  crash: [-3, 'left', chokedBy('chokedCymbal')],
  splash: [-6, 'left'],
  chokedCymbal: [-5, 'left'],
  cymbalSwell: [-8, 'right', { swell: { crest: 1, release: 1.6 } }],
  brushSweep: [-11, 'center', { swell: { crest: 0.4, release: 0.25 } }],
  tambourine: [-7, 'left'],
  cowbell: [-7, 'center'],
  agogo: [-9, 'left'],
  highBongo: [-6, 'left'],
  lowBongo: [-6, 'left'],
  mutedConga: [-7, 'center'],
  openConga: [-3, 'center', chokedBy('mutedConga')],
  lowConga: [-3, 'right'],
  highTimbale: [-4, 'center'],
  lowTimbale: [-4, 'left'],
  shell: [-10, 'right'],
  surdo: [-2, 'center'],
  shaker: [-9.5, 'right'],
  maracas: [-11, 'right'],
  shortGuiro: [-11, 'right'],
  longGuiro: [-11, 'right', chokedBy('shortGuiro')],
  claves: [-8, 'left'],
  highBlock: [-7, 'center'],
  lowBlock: [-7, 'center'],
  mutedTriangle: [-12, 'right'],
  openTriangle: [-11, 'right', chokedBy('mutedTriangle')],
  mandolinChop: [-3, 'right'],
  guitarSlap: [-4, 'right'],
  bodySlap: [-4, 'center'],
};

/** @type {Map<number, Drum>} By key. */
export const DRUMS_BY_KEY = new Map(
  Object.entries(KIT).map(([name, [decibels, busName, details]]) => [
    DRUM_KEYS[name],
    { name, decibels, busName, ...details },
  ])
);
