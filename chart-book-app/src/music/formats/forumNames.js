import { isMinorKey, shiftKey, tonicOf } from '../theory/keys.js';
import { mod12, pitchClass } from '../theory/pitches.js';

// Forum links keep names in the order they sort by: `Blue Room, The` and `Doe Jane`.

export const shownTitle = (stored) => stored.replace(/^(.+), (The|An?)$/i, '$2 $1');

export const storedTitle = (shown) => shown.replace(/^(The) (.+)$/, '$2, $1');

/** Its own inverse. A band called `The ...` is not a surname and a first name. */
export const swapNames = (name) => name.replace(/^(?!The )(\S+) (\S+)$/, '$2 $1');

/** A link names its playback key by the major key with the same signature, in semitones from C. */
export const keyNumber = (key) => mod12(pitchClass(tonicOf(key)) + (isMinorKey(key) ? 3 : 0));

export const keyOfNumber = (number, writtenKey) =>
  shiftKey(writtenKey, number - keyNumber(writtenKey));
