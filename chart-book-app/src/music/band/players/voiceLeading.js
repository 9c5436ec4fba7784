import { getOrCreate } from '../cache.js';
import { findMinimum } from './findMinimum.js';
import { listFrettedVoicings } from './frettedVoicings.js';
import { listKeyboardVoicings } from './keyboardVoicings.js';
import { isFretted } from './ranges.js';
import { VOICING_TYPES } from './voicingTypes.js';

/** @typedef {{pitches: number[], cost: number}} Voicing `pitches` are in downstroke order. */

const REGISTER_COST_PER_SEMITONE = 0.2;
const DEFAULT_TOP_MOTION_COST = 0.1;
const REPEATED_VOICING_COST = 3;
const MAX_RANDOM_COST = 0.7;
const REGISTER_SEMITONES_PER_ENERGY = 5;

/** Returns the mean semitones from each of `toPitches` to the nearest of `fromPitches`. */
function getMeanMotion(fromPitches, toPitches) {
  let total = 0;
  for (let toIndex = 0; toIndex < toPitches.length; toIndex++) {
    let minDistance = Infinity;
    for (let fromIndex = 0; fromIndex < fromPitches.length; fromIndex++) {
      const distance = Math.abs(toPitches[toIndex] - fromPitches[fromIndex]);
      if (distance < minDistance) minDistance = distance;
    }
    total += minDistance;
  }
  return total / toPitches.length;
}

function listVoicings(harmony, voicingType, { sound, state }) {
  state.voicingCache ??= new Map();
  const voicingsByHarmony = getOrCreate(state.voicingCache, voicingType, () => new Map());
  return getOrCreate(voicingsByHarmony, harmony, () =>
    isFretted(sound)
      ? listFrettedVoicings(harmony, voicingType, sound)
      : listKeyboardVoicings(harmony, voicingType)
  );
}

/**
 * Returns the pitches for `harmony` that move least from the player's previous voicing. A repeated
 * chord keeps its voicing, except with probability `part.revoiceRate` where no slide leads to it.
 * @param {import('../ensemble.js').Player} player
 */
export function selectVoicing(harmony, player) {
  const { part, context, state, random } = player;
  const voicingType = VOICING_TYPES[part.voicing];
  const previousPitches = state.pitches;
  const isRepeat = state.harmony === harmony && state.voicingType === voicingType;
  const mayRevoice = part.revoiceRate && !state.followsSlide;
  if (isRepeat && !(mayRevoice && random() < part.revoiceRate)) return previousPitches;

  const { topMotionCost = DEFAULT_TOP_MOTION_COST } = voicingType;
  const idealTopPitch =
    voicingType.topPitch + (context.energy - 0.2) * REGISTER_SEMITONES_PER_ENERGY;
  function getCost({ pitches, cost }) {
    const topPitch = pitches.at(-1);
    const registerCost = Math.abs(topPitch - idealTopPitch) * REGISTER_COST_PER_SEMITONE;
    const ownCost = cost + registerCost + random() * MAX_RANDOM_COST;
    if (!previousPitches) return ownCost;
    if (isRepeat && pitches === previousPitches) return ownCost + REPEATED_VOICING_COST;
    const topMotion = Math.abs(topPitch - previousPitches.at(-1));
    return ownCost + topMotion * topMotionCost + getMeanMotion(previousPitches, pitches);
  }

  state.harmony = harmony;
  state.voicingType = voicingType;
  state.pitches = findMinimum(listVoicings(harmony, voicingType, player), getCost).pitches;
  return state.pitches;
}
