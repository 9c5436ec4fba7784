import { edited, stampAfter } from '../utils/timestamps.js';

/**
 * @typedef {object} SongEntry A song as it is stored and backed up. A deleted one keeps only its
 *   id, dates and flag.
 * @property {string} id
 * @property {string} [record] The chart. An exercise has none: its chart is part of the app.
 * @property {true} [isExercise]
 * @property {string} createdAt
 * @property {string} updatedAt Moved by every change to the entry.
 * @property {string} [editedAt] Moved only when the record changes.
 * @property {boolean} deleted
 * @property {object} [settings] The changed fields of SongSettings, and their own `updatedAt`.
 * @property {{id: string}[]} [takes]
 */

/**
 * @typedef {object} Playlist
 * @property {string} id
 * @property {string} name
 * @property {string[]} songIds In playing order, each once.
 * @property {Object<string, string>} pinnedKeys By song id.
 * @property {number} position Playlists are listed by this, smallest first.
 * @property {string} updatedAt
 * @property {string} editedAt Moved only when the user changes its name, songs or keys.
 * @property {boolean} deleted
 */

export function newEntry(id) {
  const now = stampAfter();
  return { id, createdAt: now, updatedAt: now, deleted: false };
}

/** As `edited`, for a change to what the item is: a song's chart, or a playlist's contents. */
export function rewritten(item, changes) {
  const next = edited(item, changes);
  return { ...next, editedAt: next.updatedAt };
}

/** The storage change that gives a song this record, whether the song is new or stored. */
export const recordChange = (id, record) => [
  id,
  (stored = newEntry(id)) => rewritten(stored, { record, deleted: false }),
];

/** The entry with some settings changed. A field set to undefined goes back to its default. */
export function withSettings(entry, values) {
  const fields = Object.entries(edited(entry.settings ?? {}, values));
  return edited(entry, {
    settings: Object.fromEntries(fields.filter(([, value]) => value !== undefined)),
  });
}

/** The storage change that makes a playlist, last in the list. */
export const newPlaylistChange = (id, name, songIds, pinnedKeys = {}) => [
  id,
  () =>
    rewritten({
      id,
      name,
      songIds: [...new Set(songIds)],
      pinnedKeys,
      position: Date.now(),
      deleted: false,
    }),
];

/** The playlist without the songs in the set `ids`, or the same playlist if it holds none. */
export function withoutSongs(playlist, ids) {
  if (!playlist.songIds?.some((id) => ids.has(id))) return playlist;
  return edited(playlist, {
    songIds: playlist.songIds.filter((id) => !ids.has(id)),
    pinnedKeys: Object.fromEntries(
      Object.entries(playlist.pinnedKeys).filter(([id]) => !ids.has(id))
    ),
  });
}

export const tombstone = ({ id, createdAt, updatedAt }) =>
  edited({ id, updatedAt, ...(createdAt && { createdAt }) }, { deleted: true });

/** A copy of a map of items by id, with `items` put in. */
export function withItems(byId, items) {
  const next = new Map(byId);
  for (const item of items) next.set(item.id, item);
  return next;
}
