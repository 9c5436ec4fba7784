import { keyDistance, shiftKey } from '../theory/keys.js';

/**
 * @typedef {object} SongSettings How one musician reads and practises a song. A stored value holds
 *   only what was changed; the chart itself is untouched by any of it.
 * @property {string|null} chosenKey From the Transpose sheet. The band follows it.
 * @property {boolean} numbers
 * @property {number} capo
 * @property {string} styleId
 * @property {number} tempo
 * @property {boolean} [isTempoChosen] The musician set the tempo, so a change of style keeps it.
 * @property {number} repeats
 * @property {Object<string, {volume: number, muted: boolean}>} mixer By role.
 * @property {Object<string, Object<string, string>>} sounds Sound ids, by style id and role.
 * @property {PracticeSettings} practice
 * @property {{startMeasure: number, endMeasure: number}|null} loop Indexes, both included.
 */

/**
 * @typedef {object} PracticeSettings
 * @property {number} tempoStep 0 is off.
 * @property {number} tempoEvery
 * @property {number} tempoMax
 * @property {'off'|'semitone'|'fourth'|'random'} keyMode
 * @property {number} keyEvery
 */

export const ROLES = ['comp', 'extra', 'bass', 'drums'];
export const DEFAULT_VOLUME = 80;

const UNCHANGED = {
  chosenKey: null,
  numbers: false,
  capo: 0,
  mixer: Object.fromEntries(ROLES.map((role) => [role, { volume: DEFAULT_VOLUME, muted: false }])),
  sounds: {},
  practice: { tempoStep: 0, tempoEvery: 1, tempoMax: 300, keyMode: 'off', keyEvery: 1 },
  loop: null,
};

/** @returns {SongSettings} Every field: what was changed, over the song's own and the defaults. */
export const settingsFor = ({ styleId, tempo, repeats }, changes = {}) => ({
  ...UNCHANGED,
  styleId,
  tempo,
  repeats,
  ...changes,
});

/** The key that the band starts in. It stays in the song's mode if that was changed since. */
export const soundingKeyOf = ({ key }, settings, pinnedKey) =>
  shiftKey(key, keyDistance(key, pinnedKey ?? settings?.chosenKey ?? key));
