import { isMinorKey, shiftKey } from '../keys.js';
import { familyOf, hasInterval, isDiatonic, rootMove, stepInKey } from './harmony.js';

const DOWN_A_FIFTH = 5;
const III = 4;

const fallsTo = (from, to, families) =>
  Boolean(from && to) && rootMove(from, to) === DOWN_A_FIFTH && families.includes(familyOf(to));

/** The major key that a ii-V, or a V-I to a chord from outside the home key, sets up. */
function keyOfCadence([two, five, one], homeKey) {
  if (familyOf(five) !== 'dominant' || fallsTo(five, one, ['minor', 'halfDiminished'])) return null;
  const key = shiftKey(five.root, DOWN_A_FIFTH);
  const hasTwo = fallsTo(two, five, ['dominant']) && familyOf(two) === 'minor';
  if (fallsTo(five, one, ['major'])) return hasTwo || !isDiatonic(one, homeKey) ? key : null;
  // Left unresolved, iii-VI is a turnaround and i-IV a Dorian vamp: both stay at home.
  const staysHome = hasTwo && stepInKey(two, homeKey) === (isMinorKey(homeKey) ? 0 : III);
  return hasTwo && hasInterval(two, '7m') && !staysHome ? key : null;
}

/**
 * The key of the moment for each of a row of chords. A cadence claims its own chords. One that
 * resolves keeps those after it while they fit, up to the home tonic, and takes in those before
 * it that fit no key so far.
 */
export function localKeys(chords, homeKey) {
  const keys = chords.map(() => homeKey);
  chords.forEach((five, at) => {
    const key = keyOfCadence([chords[at - 1], five, chords[at + 1]], homeKey);
    if (!key) return;
    const fits = (place) => chords[place] && isDiatonic(chords[place], key);
    keys[at] = key;
    if (!fallsTo(five, chords[at + 1], ['major'])) return;

    keys[at + 1] = key;
    for (let later = at + 2; fits(later) && stepInKey(chords[later], homeKey) !== 0; later++) {
      keys[later] = key;
    }
    const isAdrift = (place) => place === at - 1 || !isDiatonic(chords[place], keys[place]);
    for (let earlier = at - 1; fits(earlier) && isAdrift(earlier); earlier--) keys[earlier] = key;
  });
  return keys;
}
