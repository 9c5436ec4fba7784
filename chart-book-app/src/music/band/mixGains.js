import { MIX_GAIN_TABLE } from './mixGainTable.js';

/** The calibrated gain, in dB, of `soundId` when it plays `role` in the style `styleId`. */
export const getMixGainDb = (styleId, role, soundId) =>
  MIX_GAIN_TABLE[styleId]?.[role]?.[soundId] ?? 0;
