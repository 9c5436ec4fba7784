import { LONG_LAYOUT, SEQUENCES, SHORT_LINES, SHORT_WINDOWS, shortLayout } from './layouts.js';

const NO_ATTACK = -1;
/** An attack is treble this many times stronger than of late, and strong enough to be heard. */
const ATTACK_RATIO = 2.8;
const FAINTEST_ATTACK = 40 * SHORT_LINES;
const FORGETTING = 0.8;

function trebleOf(samples, from) {
  let sum = 0;
  let previous = samples[from - 1];
  for (let i = from, end = from + SHORT_LINES; i < end; i++) {
    const sample = samples[i];
    sum += sample > previous ? sample - previous : previous - sample;
    previous = sample;
  }
  return sum;
}

/** A long window would smear a drum's noise ahead of the stroke, so attacks get eight short ones. */
export function createWindowSwitch() {
  const shortLayouts = Array.from({ length: SHORT_WINDOWS }, (_, attack) => shortLayout(attack));
  let recentTreble = 0;
  let nextAttack = NO_ATTACK;
  let wasShort = false;

  function findAttack(samples, from) {
    let attack = NO_ATTACK;
    for (let part = 0; part < SHORT_WINDOWS; part++) {
      const treble = trebleOf(samples, from + part * SHORT_LINES);
      const isAttack = treble > Math.max(ATTACK_RATIO * recentTreble, FAINTEST_ATTACK);
      if (isAttack && attack === NO_ATTACK) attack = part;
      recentTreble = FORGETTING * recentTreble + (1 - FORGETTING) * treble;
    }
    return attack;
  }

  /** Chooses a packet's windows. The next packet is searched for an attack from the index `ahead`. */
  return function chooseWindows(samples, ahead) {
    const attack = nextAttack;
    nextAttack = findAttack(samples, ahead);
    const followsShort = wasShort;
    wasShort = attack !== NO_ATTACK || (followsShort && nextAttack !== NO_ATTACK);

    if (wasShort) return { sequence: SEQUENCES.short, layout: shortLayouts[Math.max(attack, 0)] };
    if (nextAttack !== NO_ATTACK) return { sequence: SEQUENCES.start, layout: LONG_LAYOUT };
    return { sequence: followsShort ? SEQUENCES.stop : SEQUENCES.long, layout: LONG_LAYOUT };
  };
}
