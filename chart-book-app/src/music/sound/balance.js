import { GAIN_BITS } from './frames.js';
import { WAVE_HEADROOM } from './wave.js';

/** The places in the stereo image. Only the centre, which is for the low end, is kept dry. */
export const SEATS = { centre: 0, farLeft: 1, left: 2, right: 3, farRight: 4 };

const MASTER_DECIBELS = -20;
const USUAL_VELOCITY = 90;
const VELOCITY_CURVE = 1.6;
const USUAL_VOLUME = 80;
const VOLUME_CURVE = 1.5;

/** All clips start equally loud, so these make up for how many notes sound and how long they last. */
export const SOUND_DECIBELS = {
  'grand-piano': -3,
  'bright-piano': -3,
  'electric-piano': -4,
  'fm-piano': -4,
  vibraphone: -4,
  organ: -6,
  'jazz-organ': -6,
  accordion: -6,
  strings: -7,
  'nylon-guitar': -4,
  'steel-guitar': -5,
  'jazz-guitar': -4,
  'clean-guitar': -4,
  'overdriven-guitar': -5,
  banjo: -4,
  mandolin: -4,
  ukulele: -4,
  'upright-bass': 0,
  'finger-bass': -1,
  'picked-bass': -1,
  'fretless-bass': -1,
  'organ-bass': -1,
};

export function volumeOf(mixer, role) {
  const { volume = USUAL_VOLUME, muted = false } = mixer?.[role] ?? {};
  return muted ? 0 : (volume / USUAL_VOLUME) ** VOLUME_CURVE;
}

export function gainOf(velocity, decibels, volume) {
  const level = 10 ** ((MASTER_DECIBELS + decibels) / 20) / WAVE_HEADROOM;
  const force = (velocity / USUAL_VELOCITY) ** VELOCITY_CURVE;
  return (level * force * volume * (1 << GAIN_BITS) + 0.5) | 0;
}

/** A chord is spread from its low notes to its high, leaning left. The extra part mirrors it. */
const SEATS_BY_REGISTER = {
  comp: [SEATS.right, SEATS.left, SEATS.farLeft],
  extra: [SEATS.right, SEATS.farRight, SEATS.farRight],
  bass: [SEATS.centre, SEATS.centre, SEATS.centre],
};

export function seatOf({ role, pitch }) {
  const [low, middle, high] = SEATS_BY_REGISTER[role] ?? SEATS_BY_REGISTER.comp;
  if (pitch < 57) return low;
  return pitch < 66 ? middle : high;
}
