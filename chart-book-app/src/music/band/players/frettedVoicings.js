import { holdsAll, toneSet } from '../../theory/chordTones.js';
import { describeQuality } from '../../theory/qualities.js';
import { shapePitches, shapesFor } from '../../theory/shapes.js';
import { transposeAbove } from '../harmony.js';
import { GUITAR_MIN_PITCH, getMinPitch } from './ranges.js';

/** These sounds have their own tuning. The others play guitar shapes. */
const FOUR_STRING_SOUNDS = ['ukulele', 'mandolin'];

const NINTH_QUALITIES = { 7: '9', '-7': '-9', '^7': '^9', '^': '^9', 6: '69', '7sus': '9sus' };
const SIXTH_QUALITIES = { '': '6', '-': '-6', 6: '69' };
const POWER_CHORD_QUALITIES = ['', '-', '5'];

const MIN_MOVABLE_SHAPES = 2;
const COSTS = { openString: 3, movableRank: 0.3, openShapeRank: 6, noExtension: 0.9 };

/** Returns the quality that adds `extensions` to the chord, if its scale allows them. */
function findExtendedQuality({ chord, scale, isSlash }, extensions) {
  if (isSlash) return undefined;
  const { token } = describeQuality(chord.quality);
  if (extensions === 'sixths') return scale.includes(9) ? SIXTH_QUALITIES[token] : undefined;
  if (extensions !== 'ninths') return undefined;
  if (scale.includes(2)) return NINTH_QUALITIES[token];
  return token === '7' && scale.includes(1) ? '7b9' : undefined;
}

/** Returns the top `minCount` strings, or more if the chord's notes in `pitches` need them. */
function selectTopStrings(pitches, { root, definingTones, tones }, minCount) {
  const requiredTones = toneSet(tones.length > 3 ? definingTones : tones, root) & toneSet(pitches);
  let count = minCount;
  while (!holdsAll(toneSet(pitches.slice(-count)), requiredTones)) count++;
  return pitches.slice(-count);
}

/** Returns the bass string and the defining tones above it. The other strings are damped. */
function selectShellStrings([bassPitch, ...upperPitches], { root, definingTones, fifth }) {
  const tones = definingTones.length > 1 ? definingTones : [...definingTones, fifth, 0];
  const selected = tones.map((tone) =>
    upperPitches.find((pitch) => pitch % 12 === (root + tone) % 12)
  );
  return [bassPitch, ...upperPitches.filter((pitch) => selected.includes(pitch))];
}

function selectStrings(pitches, harmony, strings, sound) {
  if (FOUR_STRING_SOUNDS.includes(sound)) return pitches;
  // A banjo in Chicago tuning has the top four strings of a guitar.
  if (sound === 'banjo') {
    const raise = (pitch) => (pitch < getMinPitch(sound) ? pitch + 12 : pitch);
    return selectTopStrings(pitches, harmony, 4).map(raise);
  }
  if (strings === 'upper') return selectTopStrings(pitches, harmony, pitches.length > 4 ? 4 : 3);
  if (strings === 'high') return selectTopStrings(pitches, harmony, 3);
  return strings === 'shell' ? selectShellStrings(pitches, harmony) : pitches;
}

function getShapeCost({ frets }, rank, { prefersOpenShapes }) {
  if (prefersOpenShapes) return rank * COSTS.openShapeRank;
  // The fretting hand cannot damp or slide an open string.
  return rank * COSTS.movableRank + (frets.includes(0) ? COSTS.openString : 0);
}

/** @returns {import('./voiceLeading.js').Voicing[]} From the shapes that the diagrams show. */
export function listFrettedVoicings(harmony, voicingType, sound) {
  const { chord } = harmony;
  const { strings, extensions } = voicingType;
  if (strings === 'power' && POWER_CHORD_QUALITIES.includes(chord.quality)) {
    const rootPitch = transposeAbove(GUITAR_MIN_PITCH, harmony.root);
    return [{ pitches: [rootPitch, rootPitch + 7, rootPitch + 12], cost: 0 }];
  }

  const instrument = FOUR_STRING_SOUNDS.includes(sound) ? sound : 'guitar';
  const listForQuality = (quality, extraCost) =>
    shapesFor({ ...chord, quality }, instrument).map((shape, rank) => ({
      pitches: [
        ...new Set(selectStrings(shapePitches(shape, instrument), harmony, strings, sound)),
      ],
      cost: getShapeCost(shape, rank, voicingType) + extraCost,
    }));
  const extendedQuality = findExtendedQuality(harmony, extensions);
  if (!extendedQuality) return listForQuality(chord.quality, 0);
  const extendedVoicings = listForQuality(extendedQuality, 0);
  // Finding shapes is the slowest step of composing, so the plain chord is only a fallback.
  const movableCount = extendedVoicings.filter(({ cost }) => cost < COSTS.openString).length;
  if (movableCount >= MIN_MOVABLE_SHAPES) return extendedVoicings;
  return [...extendedVoicings, ...listForQuality(chord.quality, COSTS.noExtension)];
}
