import { DRUM_KEYS } from '../band/drumKeys.js';
import { SEATS } from './balance.js';

/**
 * @typedef {object} Drum
 * @property {string} name Its stroke in the bank.
 * @property {number} decibels
 * @property {number} seat
 * @property {number[]} [chokedBy] The keys whose strokes stop its ring.
 * @property {{crest: number, release: number}} [swell] For a stroke that lasts as long as its note:
 *   the share of that time in which it grows, and the seconds that it rings afterwards.
 */

const { centre, farLeft, left, right, farRight } = SEATS;

const chokedBy = (...names) => ({ chokedBy: names.map((name) => DRUM_KEYS[name]) });

const KIT = {
  kick: [-1, centre],
  snare: [0, left],
  crossStick: [-5, left],
  clap: [-4, left],
  floorTom: [-1, farLeft],
  lowTom: [-2, left],
  highTom: [-2, farRight],
  closedHat: [-6, farRight],
  footHat: [-7, right],
  openHat: [-7.5, farRight, chokedBy('closedHat', 'footHat', 'openHat')],
  ride: [-8, farRight],
  rideBell: [-7, farRight],
  crash: [-3, farLeft, chokedBy('chokedCymbal')],
  splash: [-6, farLeft],
  chokedCymbal: [-5, farLeft],
  cymbalSwell: [-8, farRight, { swell: { crest: 1, release: 1.6 } }],
  brushSweep: [-11, right, { swell: { crest: 0.4, release: 0.25 } }],
  tambourine: [-7, farLeft],
  cowbell: [-7, right],
  agogo: [-9, farLeft],
  highBongo: [-6, farLeft],
  lowBongo: [-6, farLeft],
  mutedConga: [-7, right],
  openConga: [-3, right, chokedBy('mutedConga')],
  lowConga: [-3, farRight],
  highTimbale: [-4, left],
  lowTimbale: [-4, farLeft],
  shell: [-10, farRight],
  surdo: [-2, right],
  shaker: [-9.5, farRight],
  maracas: [-11, farRight],
  shortGuiro: [-11, farRight],
  longGuiro: [-11, farRight, chokedBy('shortGuiro')],
  claves: [-8, farLeft],
  highBlock: [-7, right],
  lowBlock: [-7, right],
  mutedTriangle: [-12, farRight],
  openTriangle: [-11, farRight, chokedBy('mutedTriangle')],
  mandolinChop: [-3, farRight],
  guitarSlap: [-4, farRight],
  bodySlap: [-4, right],
};

/** @type {Map<number, Drum>} By key. */
export const DRUMS_BY_KEY = new Map(
  Object.entries(KIT).map(([name, [decibels, seat, details]]) => [
    DRUM_KEYS[name],
    { name, decibels, seat, ...details },
  ])
);
