import { ROLES } from '../../chart/songSettings.js';

/**
 * @typedef {object} Style
 * @property {string} id
 * @property {string} name
 * @property {string} genre
 * @property {string} timeSig
 * @property {number} tempo
 * @property {string} [addonId]
 * @property {import('../feel.js').Feel} feel
 * @property {import('./endings.js').Ending} ending
 * @property {{key: string, bars: string}} preview The progression that the style picker plays.
 * @property {Part} bass
 * @property {Part} drums
 * @property {Part} comp
 * @property {Part} [extra]
 * @property {Object<string, string>} instruments The default sound id, by role.
 * @property {Object<string, string[]>} allowedSounds Sound ids by role, the default first.
 */

/**
 * @typedef {object} Part docs/band.md lists the optional fields of each role.
 * @property {string} sound The default sound id.
 * @property {(string|object)[]} patterns The main pattern, followed by its variations.
 * @property {Partial<Part>} [lifted] Overrides at high energy.
 * @property {Partial<Part>} [bridge] Overrides in a contrasting section.
 * @property {Partial<Part>} [lastChorus] Overrides in the last of several choruses.
 */

/**
 * Completes `styles` with the fields that they share.
 * @param {Partial<Style> & {alternativeSounds: Object<string, string[]>}} genreFields
 * @returns {Style[]}
 */
export function defineGenre({ alternativeSounds, ...sharedFields }, styles) {
  return styles.map((style) => {
    const instruments = {};
    const allowedSounds = {};
    for (const role of ROLES.filter((name) => style[name])) {
      instruments[role] = style[role].sound;
      allowedSounds[role] = [...new Set([style[role].sound, ...alternativeSounds[role]])];
    }
    return { feel: {}, ...sharedFields, ...style, instruments, allowedSounds };
  });
}

/** A1. With this `minRoot`, a bass has room for the fifth below every root. */
export const MIN_ROOT_ABOVE_FIFTH = 33;
