import { transposeChord } from '../theory/transpose.js';

// Optional fields are left out when they do not apply, never set to false, null or undefined, so
// that two equal charts are deeply equal. Nothing changes a song in place.

/**
 * @typedef {object} Chord
 * @property {string} root `A` to `G`, then `b` or `#` if any.
 * @property {string} quality One of QUALITIES (`''` is the major triad), or else free text.
 * @property {string} [bass]
 */

/**
 * @typedef {object} ChordSlot A slot with no root that is not a rest carries on the chord before
 *   it: as a slash, over a new bass, or unseen (to hold an alternate or a fermata).
 * @property {number} beat From 1, in the meter's lower number. It may be fractional.
 * @property {string} [root]
 * @property {string} [quality] There whenever `root` is.
 * @property {string} [bass]
 * @property {true} [isRest] N.C.
 * @property {true} [isSlash]
 * @property {Chord} [alternate] Drawn small above the slot and never played.
 * @property {true} [fermata]
 */

/**
 * @typedef {object} Measure Its index is its place in the song's list, from 0.
 * @property {ChordSlot[]} chords In beat order. With none, the chord before goes on.
 * @property {string} [timeSig] A change of meter, from this measure on.
 * @property {string} [sectionLabel] A letter; `i` is the intro and `v` the verse.
 * @property {true} [doubleStart] It opens with a double bar line.
 * @property {'double'|'final'} [closingLine]
 * @property {true} [repeatStart]
 * @property {true} [repeatEnd]
 * @property {number} [repeatCount] Total passes of the repeat that this measure lies in.
 * @property {number} [ending] An ending starts here. 0 is a bracket that is only drawn.
 * @property {true} [segno]
 * @property {true} [coda] The song's last coda sign is the landing place; the others leave.
 * @property {true} [fine]
 * @property {{from: 'start'|'segno', to: 'coda'|'fine'|1|2|3}} [jump] Taken as the measure ends.
 * @property {true} [end] The last pass stops here.
 * @property {'bar'|'pairFirst'|'pairSecond'} [simile] Drawn as a repeat sign, with `chords` empty:
 *   a copy of the measure before, or for each of a pair, of the one two before.
 * @property {string} [text] Under the measure.
 * @property {string} [textAbove]
 */

/**
 * @typedef {object} Song The chart alone. Its id, dates and settings are in a library entry.
 * @property {string} title As it is shown: `The Blue Room`.
 * @property {string} composer As it is shown, or `''`.
 * @property {string} styleId
 * @property {string} styleLabel Printed in place of the style's name, or `''`.
 * @property {string} key
 * @property {string} timeSig The opening meter.
 * @property {number} tempo
 * @property {number} repeats
 * @property {Measure[]} measures
 */

export const hasChords = (song) =>
  song.measures.some((measure) => measure.chords.some((slot) => slot.root));

/** The song with every chord moved to `key`. */
export function transposeSong(song, key) {
  if (key === song.key) return song;
  const measures = song.measures.map((measure) => ({
    ...measure,
    chords: measure.chords.map((slot) => transposeChord(slot, song.key, key)),
  }));
  return { ...song, key, measures };
}
