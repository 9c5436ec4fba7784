import { bell, highPass, highShelf, lowPass } from './filters.js';
import { RATE } from './signal.js';

/**
 * @typedef {object} Stroke An unpitched sound, mixed from notes of the sound font.
 * @property {object[]} layers Notes, each with a `gain` and `delay`, and shaped like the whole.
 * @property {number} seconds
 * @property {number} [gainDb] Its level relative to the loudness that all clips share.
 * @property {number[][]} [filters]
 * @property {number} [skip] Seconds dropped from the start.
 * @property {number} [soften] Seconds over which the attack is faded in.
 * @property {number} [hold] With `decay`, how a hand damps it.
 * @property {number} [decay]
 * @property {number} [loop] With `isHeld`, the seconds that repeat while it lasts.
 */

const [STANDARD, ROOM, POWER, JAZZ, BRUSH] = [0, 8, 16, 32, 40];
const CABASA = { kit: STANDARD, key: 69 };

const hit = (kit, key, seconds, details) => ({ layers: [{ kit, key }], seconds, ...details });
const standard = (key, seconds, details) => hit(STANDARD, key, seconds, details);
const metal = (key, seconds, details) =>
  standard(key, seconds, { filters: [highPass(280)], ...details });

/** Clashing notes stopped at once have a string's colour and no pitch. A cabasa is the pick. */
export const dampedStrings = (preset, keys, { scrape, from, spread = 0.001, decay = 0.013 }) => ({
  layers: [
    ...keys.map((key, i) => ({ ...preset, key, onsetLevel: 0.3, delay: i * spread, decay })),
    {
      ...CABASA,
      gain: scrape,
      onsetLevel: 0.5,
      decay: 1.5 * decay,
      filters: [lowPass(2500), lowPass(4000)],
    },
  ],
  seconds: 0.2,
  filters: [highPass(from)],
});

/** Many strokes at uneven distances blur into a steady wash, which can be held. */
const wash = (kit, keys, filters) => ({
  layers: Array.from({ length: 64 }, (_, i) => ({
    kit,
    key: keys[i % keys.length],
    delay: 0.04 * (i + ((i * i * Math.SQRT2) % 1)),
    soften: 0.12,
  })),
  seconds: 2.6,
  skip: 1,
  loop: 1,
  isHeld: true,
  filters,
});

const toms = (kit, details) => ({
  floorTom: hit(kit, 41, 1.1, details),
  lowTom: hit(kit, 45, 1, details),
  highTom: hit(kit, 48, 0.9, details),
});

const BEATER = [highPass(40), bell(2500, 4)];
const JAZZ_KICK = hit(JAZZ, 36, 0.45, { gainDb: -2, filters: [highPass(45)] });
const BRUSHED = { soften: 0.006 };

const STROKES = {
  cymbals: {
    closedHat: metal(42, 0.3),
    footHat: metal(44, 0.3),
    openHat: metal(46, 1.6),
    crash: metal(49, 3),
    ride: metal(51, 3),
    rideBell: metal(53, 2.2),
    splash: metal(55, 1.8),
    chokedCymbal: metal(57, 0.4, { hold: 0.13, decay: 0.025 }),
    cymbalSwell: wash(STANDARD, [49, 51, 57, 59], [highPass(280), highShelf(6000, -4)]),
  },
  'hand-drums': {
    crossStick: standard(37, 0.3),
    clap: standard(39, 0.4),
    tambourine: standard(54, 0.6),
    cowbell: standard(56, 0.5),
    highBongo: standard(60, 0.35),
    lowBongo: standard(61, 0.4),
    mutedConga: standard(62, 0.3),
    openConga: standard(63, 0.6),
    lowConga: standard(64, 0.7),
    highTimbale: standard(65, 0.8),
    lowTimbale: standard(66, 0.9),
    agogo: standard(67, 0.6),
    shaker: standard(82, 0.25),
    maracas: standard(70, 0.25),
    shortGuiro: standard(73, 0.25),
    longGuiro: standard(74, 0.6),
    claves: standard(75, 0.3),
    highBlock: standard(76, 0.3),
    lowBlock: standard(77, 0.3),
    mutedTriangle: metal(80, 0.25),
    openTriangle: metal(81, 1.6),
    brushSweep: wash(BRUSH, [40], [highPass(400)]),
    mandolinChop: dampedStrings({ program: 25, bank: 16 }, [57, 63, 68, 74, 79, 85], {
      scrape: 1.3,
      from: 260,
      spread: 0.0015,
      decay: 0.018,
    }),
    guitarSlap: dampedStrings({ program: 25 }, [43, 49, 54, 60, 65, 71], {
      scrape: 1.4,
      from: 130,
      spread: 0.002,
      decay: 0.02,
    }),
    bodySlap: {
      layers: [
        { kit: STANDARD, key: 62, gain: 0.7, filters: [lowPass(2500)] },
        { program: 24, key: 43, decay: 0.025 },
        { program: 24, key: 54, decay: 0.02, gain: 0.6 },
      ],
      seconds: 0.25,
    },
    surdo: {
      layers: [
        { kit: STANDARD, key: 41, filters: [lowPass(1200)] },
        { kit: STANDARD, key: 87, gain: 0.6 },
      ],
      seconds: 0.9,
    },
    shell: {
      layers: [
        { kit: STANDARD, key: 31 },
        { kit: STANDARD, key: 65, gain: 0.6, decay: 0.03, filters: [highPass(1500)] },
      ],
      seconds: 0.2,
    },
  },
  'jazz-kit': { kick: JAZZ_KICK, snare: hit(JAZZ, 38, 0.5), ...toms(JAZZ) },
  'brush-kit': {
    kick: JAZZ_KICK,
    snare: hit(BRUSH, 38, 0.45),
    clap: hit(BRUSH, 39, 0.45),
    closedHat: metal(42, 0.3, BRUSHED),
    ride: metal(59, 3, BRUSHED),
    ...toms(BRUSH, BRUSHED),
  },
  'studio-kit': {
    kick: hit(STANDARD, 36, 0.45, { filters: BEATER }),
    snare: standard(38, 0.55),
    ...toms(STANDARD),
  },
  'rock-kit': {
    kick: hit(ROOM, 36, 0.5, { filters: BEATER }),
    snare: hit(POWER, 38, 0.7),
    ...toms(POWER),
  },
};

/** By file name. */
export const STROKE_RECIPES = Object.fromEntries(
  Object.entries(STROKES).map(([name, strokes]) => [name, { rate: RATE, strokes }])
);
