import { tonesByImportance } from '../chordTones.js';
import { mod12, pitchClass } from '../pitches.js';
import { describeQuality } from '../qualities.js';

const RIGHT_HAND_KEYS = 4;
const LOWEST_THUMB = 55;
const LOWEST_BASS = 41;
const MIDDLE_C = 60;
const GAP_BETWEEN_HANDS = 3;
const LEFT_FINGERS = [[], [5], [5, 1], [5, 2, 1]];

/** Pitch classes as the closest rising pitches, the first at or above `floor`. */
function stack(tones, floor) {
  let pitch = floor;
  return tones.map((tone) => (pitch += mod12(tone - pitch)));
}

/** The gap under the little finger decides, as in the usual fingerings of the inversions. */
function rightFingers(keys) {
  const topGap = keys.at(-1) - keys.at(-2);
  if (keys.length === 2) return [1, 5];
  if (keys.length === 3) return [1, topGap <= 2 ? 4 : topGap >= 5 ? 2 : 3, 5];
  return keys.length === 4 ? [1, 2, topGap <= 2 ? 4 : 3, 5] : [1, 2, 3, 4, 5];
}

/** The left hand takes a slash bass, or the root, fifth and seventh that the right cannot. */
function shareBetweenHands(chord) {
  const root = pitchClass(chord.root);
  const { intervals, semitones } = describeQuality(chord.quality);
  const all = semitones.map((step) => mod12(root + step));
  const bass = pitchClass(chord.bass ?? chord.root);
  if (bass === root) {
    const left = all
      .filter((_, place) => /^[157]\D/.test(intervals[place]))
      .slice(0, Math.max(0, all.length - RIGHT_HAND_KEYS));
    return { left, right: all.filter((tone) => !left.includes(tone)) };
  }
  if (all.length <= RIGHT_HAND_KEYS) return { left: [bass], right: all };
  const { tones, neededCount } = tonesByImportance(chord);
  const room = neededCount - 1 > RIGHT_HAND_KEYS ? 5 : RIGHT_HAND_KEYS;
  const kept = tones.filter((tone) => tone !== bass).slice(0, room);
  return { left: [bass], right: [...all.slice(1), root].filter((tone) => kept.includes(tone)) };
}

function withLeftHand(left, keys) {
  const fingers = rightFingers(keys);
  if (!left.length) return { keys, fingers };
  const ceiling = Math.min(MIDDLE_C, keys[0] - GAP_BETWEEN_HANDS);
  const low = stack(left, 0);
  const lift = Math.floor((ceiling - low.at(-1)) / 12) * 12;
  const both = [...low.map((pitch) => pitch + lift), ...keys];
  return {
    keys: both[0] < LOWEST_BASS ? both.map((pitch) => pitch + 12) : both,
    fingers: [...LEFT_FINGERS[left.length], ...fingers],
    leftHandKeys: left.length,
  };
}

/** The chord in close position around middle C, and then each inversion of the right hand. */
export function keyboardShapes(chord) {
  const { left, right } = shareBetweenHands(chord);
  const close = [...right].sort((a, b) => mod12(a - right[0]) - mod12(b - right[0]));
  return close.map((_, turn) =>
    withLeftHand(left, stack([...close.slice(turn), ...close.slice(0, turn)], LOWEST_THUMB))
  );
}
