import { stampAfter } from '../../utils/timestamps.js';
import { withoutSongs } from '../bookItems.js';
import { SHARED_PREFERENCES } from '../preferenceStore.js';
import { isSame, mergePlaylist, mergeSettings, mergeSong } from './mergeItems.js';

const isLive = (item) => Boolean(item) && !item.deleted;

export const takeIdsOf = (songs) =>
  songs.flatMap((song) => song?.takes?.filter(isLive) ?? []).map((take) => take.id);

export const countItems = ({ songs, playlists }) => ({
  songs: songs.filter((song) => song.record).length,
  playlists: playlists.filter(isLive).length,
});

/** @returns {import('./mergeItems.js').Book} */
export const bookOnDevice = ({ songs, playlists, preferences }) => ({
  songs: [...songs.getState().entries.values()],
  playlists: [...playlists.getState().entries.values()],
  settings: preferences.getState().stored[SHARED_PREFERENCES],
});

function changeBetween(before, after) {
  if (!isLive(before)) return isLive(after) ? 'Added' : null;
  if (!isLive(after)) return 'Deleted';
  return isSame({ ...before, updatedAt: after.updatedAt }, after) ? null : 'Updated';
}

/** Counts by name, such as `{songsAdded: 12, playlistsUpdated: 1, settings: 1}`. */
function countChanges(merges) {
  const counts = {};
  for (const { collection, stored, merged } of merges) {
    const change = merged !== stored && changeBetween(stored, merged);
    if (!change) continue;
    const isSetting = collection === 'preferences' || merged.isExercise;
    const name = isSetting ? 'settings' : collection + change;
    counts[name] = (counts[name] ?? 0) + 1;
  }
  return counts;
}

/** The items that lost to a later deletion, dated so that merging them again undoes it. */
const deletedSince = (merges, wanted) =>
  merges
    .filter(({ collection, incoming, merged }) => {
      return collection === wanted && isLive(incoming) && !isLive(merged);
    })
    .map(({ incoming, merged }) => ({ ...incoming, updatedAt: stampAfter(merged.updatedAt) }));

/**
 * Merges a checked book into the device's in one write.
 * Resolves to `{counts, deletedSince}`: what changed, and a book of what stayed deleted.
 */
export async function mergeIntoDevice({ storage, takeFiles }, stores, book) {
  const onDevice = bookOnDevice(stores);
  const deletedSongs = new Set(onDevice.songs.filter((song) => song.deleted).map(({ id }) => id));
  const merges = [];

  const changesOf = (collection, items, merge) =>
    items.map((incoming) => [
      incoming.id,
      (stored) => {
        const merged = merge(stored, incoming);
        merges.push({ collection, stored, incoming, merged });
        return merged;
      },
    ]);

  function mergeAndNoteSong(stored, incoming) {
    const merged = mergeSong(stored, incoming);
    if (merged.deleted) deletedSongs.add(merged.id);
    else deletedSongs.delete(merged.id);
    return merged;
  }

  // Storage changes the songs first, so every deleted one is known by the time of the playlists.
  const dropDeletedSongs = ({ id }) => [
    id,
    (stored) => stored && withoutSongs(stored, deletedSongs),
  ];

  await storage.change({
    songs: changesOf('songs', book.songs, mergeAndNoteSong),
    playlists: [
      ...changesOf('playlists', book.playlists, mergePlaylist),
      ...[...onDevice.playlists, ...book.playlists].map(dropDeletedSongs),
    ],
    preferences: changesOf('preferences', book.settings ? [book.settings] : [], mergeSettings),
  });

  const keptTakes = new Set(takeIdsOf(merges.map(({ merged }) => merged)));
  const oldTakes = takeIdsOf(merges.map(({ stored }) => stored));
  await Promise.allSettled(
    oldTakes.filter((id) => !keptTakes.has(id)).map((id) => takeFiles.remove(id))
  );

  return {
    counts: countChanges(merges),
    deletedSince: {
      songs: deletedSince(merges, 'songs'),
      playlists: deletedSince(merges, 'playlists'),
    },
  };
}
