/**
 * @typedef {object} Book What a backup holds, deleted items included.
 * @property {import('../bookItems.js').SongEntry[]} songs
 * @property {import('../bookItems.js').Playlist[]} playlists
 * @property {object} [settings] The preferences that follow the musician.
 */

const timeOf = (stamp) => (stamp ? Date.parse(stamp) : -Infinity);
const updatedAt = (item) => item?.updatedAt;
const editedAt = (item) => item.editedAt ?? item.updatedAt;

/** `second`, unless `first` is later by `stampOf`. */
const laterBy = (stampOf, first, second) =>
  timeOf(stampOf(first)) > timeOf(stampOf(second)) ? first : second;

const isObject = (value) => typeof value === 'object' && value !== null;

/** Equal as JSON, whatever the order of the keys. */
export function isSame(a, b) {
  if (!isObject(a) || !isObject(b)) return a === b;
  return a === b || Object.keys({ ...a, ...b }).every((key) => isSame(a[key], b[key]));
}

function mergeById(kept, others, merge) {
  const byId = new Map(kept.map((item) => [item.id, item]));
  for (const item of others) byId.set(item.id, merge(byId.get(item.id), item));
  return [...byId.values()];
}

/**
 * Makes the merge of two copies of an item. The newer wins, except in the fields that
 * `partsOf(older, newer)` gives. A result that is neither copy is dated just after both, so that it
 * replaces both wherever whole items are compared, as they are on the server.
 */
const newestExcept = (partsOf) => (kept, other) => {
  if (!kept || !other || isSame(kept, other)) return kept ?? other;
  const newer = laterBy(updatedAt, other, kept);
  const older = newer === kept ? other : kept;
  const parts = older.deleted || newer.deleted ? {} : partsOf(older, newer);
  const saved = Object.entries(parts).filter(([field, value]) => !isSame(value, newer[field]));
  const time = timeOf(newer.updatedAt);
  if (!saved.length && time > timeOf(older.updatedAt)) return newer;
  return { ...newer, ...Object.fromEntries(saved), updatedAt: new Date(time + 1).toISOString() };
};

/** A fader moved or a take recorded on an old copy does not undo an edit of the chart. */
export const mergeSong = newestExcept((older, newer) => {
  const chart = laterBy(editedAt, older, newer);
  const mergeTake = (kept, other) => laterBy(updatedAt, other, kept);
  return {
    record: chart.record,
    editedAt: chart.editedAt,
    settings: laterBy(updatedAt, older.settings, newer.settings),
    takes: older.takes ? mergeById(newer.takes ?? [], older.takes, mergeTake) : newer.takes,
  };
});

/** Moving a playlist among the others does not undo an edit of its songs. */
export const mergePlaylist = newestExcept((older, newer) => {
  const { name, songIds, pinnedKeys, ...set } = laterBy(editedAt, older, newer);
  return { name, songIds, pinnedKeys, editedAt: set.editedAt };
});

/** Only changed preferences are stored, so a new device overrides just those that were set on it. */
export const mergeSettings = newestExcept((older, newer) => ({
  ...older,
  ...newer,
  ...(older.shapeChoices && { shapeChoices: { ...older.shapeChoices, ...newer.shapeChoices } }),
  ...(older.unlockedAddons && {
    unlockedAddons: [...new Set([...(newer.unlockedAddons ?? []), ...older.unlockedAddons])],
  }),
}));

/** @returns {Book} */
export const mergeBooks = (kept, other) => ({
  songs: mergeById(kept.songs, other.songs, mergeSong),
  playlists: mergeById(kept.playlists, other.playlists, mergePlaylist),
  settings: mergeSettings(kept.settings, other.settings),
});
