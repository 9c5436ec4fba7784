import { isMinorKey, shiftKey, tonicOf } from '../theory/keys.js';
import { mod12, pitchClass } from '../theory/pitches.js';

// Forum links keep names in the order they sort by: `Blue Room, The` and `Doe Jane`.

export const shownTitle = (stored) =>
  stored.includes(',') ? stored.replace(/^(.+), (The|An?)$/i, '$2 $1') : stored;

export const storedTitle = (shown) => shown.replace(/^(The) (.+)$/, '$2, $1');

/** Its own inverse. A band called `The ...` is not a surname and a first name. */
function swapNames(name) {
  const match = /^(?!The )(\S+) (\S+)$/.exec(name);
  return match ? `${match[2]} ${match[1]}` : name;
}

// The format's default. An empty field would produce `===`, which other readers split songs on.
const UNKNOWN_COMPOSER = 'Composer Unknown';

export const readComposerField = (field) => (field === UNKNOWN_COMPOSER ? '' : swapNames(field));

export const writeComposerField = (composer) => swapNames(composer) || UNKNOWN_COMPOSER;

/** A link names its playback key by the major key with the same signature, in semitones from C. */
export const keyNumber = (key) => mod12(pitchClass(tonicOf(key)) + (isMinorKey(key) ? 3 : 0));

export const keyOfNumber = (number, writtenKey) =>
  shiftKey(writtenKey, number - keyNumber(writtenKey));
