import { LIMITS } from '../limits.js';
import { PACKED_MARKER } from './forumPacking.js';
import { readForumSong } from './forumSong.js';
import { withoutJoins } from './linkBody.js';

const FIELDS_BEFORE_CHART = 6;
const FIELDS_IN_SONG = 10;
const GAP_BETWEEN_SONGS = 2;
const FIELDS_IN_PLAIN_SONG = 6;

/** Enough fields to show that a link is past the limit, and no more. */
const fieldsOf = (body) =>
  body.split('=', (LIMITS.importSongs + 1) * (FIELDS_IN_SONG + GAP_BETWEEN_SONGS));

const isBlank = (field) => withoutJoins(field).trim() === '';

const isPacked = (field) => withoutJoins(field.slice(0, 16)).startsWith(PACKED_MARKER);

const foundSong = (fields) => ({ read: () => readForumSong(fields) });

function packedSong(fields) {
  const [title, composer, , label, key, playbackKey, chart, playbackStyle, tempo, repeats] = fields;
  if (playbackStyle === undefined) return foundSong({ title });
  return foundSong({
    title,
    composer,
    label,
    key,
    playbackKey,
    chart,
    playbackStyle,
    tempo,
    repeats,
  });
}

/** The fields between packed charts hold blank or broken songs, and at the end the link's name. */
function* findInLeftovers(fields, mayBeName) {
  for (let at = 0; at < fields.length; at += FIELDS_IN_SONG) {
    while (at < fields.length && isBlank(fields[at])) at++;
    const song = fields.slice(at, at + FIELDS_IN_SONG);
    if (!song.slice(1).every(isBlank)) yield packedSong(song);
    else if (mayBeName && song.length > 0) yield { playlist: withoutJoins(song[0]) };
  }
}

/**
 * Songs are found by their charts and not by counting, so that a broken one costs no other.
 * @param {string} body The text after `irealb://`.
 * @returns {Iterable<import('./findCharts.js').Found>}
 */
export function* findInPackedLink(body) {
  const fields = fieldsOf(body);
  let taken = 0;
  for (let index = 0; index < fields.length; index++) {
    if (fields[index].length < PACKED_MARKER.length || !isPacked(fields[index])) continue;
    const start = index - FIELDS_BEFORE_CHART;
    if (start > taken + GAP_BETWEEN_SONGS)
      yield* findInLeftovers(fields.slice(taken, start), false);
    taken = start + FIELDS_IN_SONG;
    yield packedSong(start < 0 ? [fields[0]] : fields.slice(start, taken));
  }
  yield* findInLeftovers(fields.slice(taken), true);
}

/** Likewise for the text after `irealbook://`. */
export function* findInPlainLink(body) {
  const fields = fieldsOf(body);
  for (let at = 0; at < fields.length; at += FIELDS_IN_PLAIN_SONG) {
    while (at > 0 && at < fields.length - 1 && isBlank(fields[at])) at++;
    const [title, ...others] = fields.slice(at, at + FIELDS_IN_PLAIN_SONG);
    const [composer, label, fourth = '', fifth, chart] = others;
    const key = withoutJoins(fourth) === 'n' ? fifth : fourth;
    yield others.every(isBlank)
      ? { playlist: withoutJoins(title) }
      : foundSong({ title, composer, label, key, chart });
  }
}
