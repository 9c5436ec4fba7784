import { getOrCreate } from './cache.js';
import { chanceFrom } from './chance.js';
import { analyzeForm } from './form.js';

/**
 * @typedef {object} BarArrangement The decisions that all parts share in one bar.
 * @property {number} barInPhrase From 0.
 * @property {boolean} isPhraseEnd
 * @property {number} energy From 0 to 1. It raises velocity, register and density.
 * @property {('lifted'|'bridge'|'lastChorus')[]} overrideNames The part overrides that apply.
 * @property {number} variant 0 selects each part's main pattern, and any other value a variation.
 * @property {'long'|'short'} [fillSize]
 */

const FIRST_CHORUS_ENERGY = 0.2;
const LAST_CHORUS_ENERGY = 0.65;
/** The choruses in between cycle through these, building and resetting as behind several solos. */
const MIDDLE_CHORUS_ENERGIES = [0.4, 0.55, 0.7, 0.3, 0.45, 0.65, 0.25];
const BRIDGE_ENERGY_GAIN = 0.3;
const MAX_ENERGY = 0.8;
const MIN_LIFTED_ENERGY = 0.5;

/** The probability of a one-bar variation in each bar of a four-bar group. */
const VARIATION_PROBABILITIES = [0, 0.2, 0, 0.7];
const SHORT_FILL_PROBABILITY_PER_ENERGY = 0.6;
/** Divisible by 1 to 6, so that `variant % variationCount` is uniform. */
const VARIANT_COUNT = 60;

function getChorusEnergy(chorusIndex, isLastChorus) {
  if (chorusIndex === 0) return FIRST_CHORUS_ENERGY;
  if (isLastChorus) return LAST_CHORUS_ENERGY;
  return MIDDLE_CHORUS_ENERGIES[(chorusIndex - 1) % MIDDLE_CHORUS_ENERGIES.length];
}

const drawVariant = (random) => 1 + Math.floor(random() * VARIANT_COUNT);

/** Phrases alternate between the main pattern and one variation, and swap in each chorus. */
function selectVariant({ phraseIndex, barInPhrase }, chorusIndex, seed, random) {
  if (random() < VARIATION_PROBABILITIES[barInPhrase % 4]) return drawVariant(random);
  if ((chorusIndex + phraseIndex) % 2 === 0) return 0;
  return drawVariant(chanceFrom(seed, chorusIndex, phraseIndex, VARIANT_COUNT));
}

function selectFillSize({ barInPhrase, isPhraseEnd }, energy, random) {
  if (isPhraseEnd) return 'long';
  const isGroupEnd = barInPhrase % 4 === 3;
  return isGroupEnd && random() < energy * SHORT_FILL_PROBABILITY_PER_ENERGY ? 'short' : undefined;
}

/** Plans the dynamics, variations and fills of the bars of a timeline. */
export function createArrangement({ chart, passes }, seed) {
  const formsByOrder = new Map();
  const getForm = ({ order }) =>
    getOrCreate(formsByOrder, order, () => analyzeForm(chart.song, order));
  const getChorusIndex = (pass) => Math.floor(pass / getForm(passes[0]).passesPerChorus);

  /** @returns {BarArrangement} */
  function arrangeBar({ pass, step }, random) {
    const { passesPerChorus, positions } = getForm(passes[pass]);
    const barInChorus = (pass % passesPerChorus) * passes[pass].order.length + step;
    const position = positions[Math.min(barInChorus, positions.length - 1)];
    const chorusIndex = getChorusIndex(pass);
    const isLastChorus = chorusIndex > 0 && chorusIndex === getChorusIndex(passes.length - 1);
    const bridgeGain = position.isBridge ? BRIDGE_ENERGY_GAIN : 0;
    const energy = Math.min(MAX_ENERGY, getChorusEnergy(chorusIndex, isLastChorus) + bridgeGain);

    const overrideNames = [];
    if (energy >= MIN_LIFTED_ENERGY) overrideNames.push('lifted');
    // A one-phrase form, such as a blues, gets its contrast from every second chorus.
    if (position.isBridge ?? chorusIndex % 2 === 1) overrideNames.push('bridge');
    if (isLastChorus) overrideNames.push('lastChorus');

    return {
      barInPhrase: position.barInPhrase,
      isPhraseEnd: position.isPhraseEnd,
      energy,
      overrideNames,
      variant: selectVariant(position, chorusIndex, seed, random),
      fillSize: selectFillSize(position, energy, random),
    };
  }

  return { arrangeBar };
}
