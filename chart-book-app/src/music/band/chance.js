const GOLDEN_STEP = 0x9e3779b9;

function scramble(value) {
  const once = Math.imul(value ^ (value >>> 16), 0x21f0aaad);
  const twice = Math.imul(once ^ (once >>> 15), 0x735a2d97);
  return (twice ^ (twice >>> 15)) >>> 0;
}

/** A source of numbers from 0 up to 1 that depends only on the whole numbers given. */
export function chanceFrom(...seeds) {
  let state = seeds.reduce((mixed, seed) => scramble(mixed + seed + GOLDEN_STEP), 0);
  return () => scramble((state = (state + GOLDEN_STEP) | 0)) / 2 ** 32;
}

/**
 * Random yes-or-no decisions whose count stays within about one of its expected value, so that a
 * short performance has the same proportions as a long one, and no long streaks.
 */
export function createBalancedChoice() {
  let deficit = 0;
  return {
    /** Whether to choose "yes" now, for it to occur at `rate`. */
    propose: (rate, random) => random() < rate + deficit,

    /** Records the outcome, which may differ from the proposal. */
    record(rate, isYes) {
      deficit = Math.max(-1, Math.min(1, deficit + rate - Number(isYes)));
    },
  };
}

export const pick = (chance, choices) => choices[Math.floor(chance() * choices.length)];

export const shuffled = (chance, items) =>
  items
    .map((item) => ({ item, place: chance() }))
    .sort((a, b) => a.place - b.place)
    .map(({ item }) => item);
