import { DEFAULT_VOLUME } from '../chart/songSettings.js';
import { GAIN_BITS } from './frames.js';

/**
 * @typedef {'dry'|'center'|'left'|'right'} BusName `dry` is centered and has no reverb, for the bass
 *   and the kick.
 */

/** The mixdown adds a side bus twice to its own channel and once to the other, a pan of 6 dB. */
const SIDE_BUS_GAIN = Math.sqrt(2 / (2 ** 2 + 1));
const BUS_GAINS = { dry: 1, center: 1, left: SIDE_BUS_GAIN, right: SIDE_BUS_GAIN };

const MASTER_DECIBELS = -20;
const REFERENCE_VELOCITY = 90;
const VELOCITY_CURVE = 1.6;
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

/** The linear gain that `mixer` gives to `role`. */
export function getRoleGain(mixer, role) {
  const { volume = DEFAULT_VOLUME, muted = false } = mixer?.[role] ?? {};
  return muted ? 0 : (volume / DEFAULT_VOLUME) ** VOLUME_CURVE;
}

/** Combines the factors of a voice's level into an integer with GAIN_BITS fractional bits. */
export function getVoiceGain(velocity, decibels, linearGain, busName) {
  const level = 10 ** ((MASTER_DECIBELS + decibels) / 20) * BUS_GAINS[busName];
  const velocityGain = (velocity / REFERENCE_VELOCITY) ** VELOCITY_CURVE;
  return (level * velocityGain * linearGain * (1 << GAIN_BITS) + 0.5) | 0;
}

/** Chord notes below this MIDI pitch are centered, and the others are panned. */
const MIN_PANNED_PITCH = 64;

/** @returns {BusName} */
export function selectBus({ role, pitch }) {
  if (role === 'bass') return 'dry';
  if (pitch < MIN_PANNED_PITCH) return 'center';
  return role === 'extra' ? 'right' : 'left';
}
