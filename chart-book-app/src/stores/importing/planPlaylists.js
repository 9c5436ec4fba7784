import { soundingKeyOf } from '../../music/chart/songSettings.js';
import { shortened } from '../../music/formats/checkSong.js';
import { LIMITS } from '../../music/limits.js';
import { getSongRow } from '../../utils/songRows.js';

/** Undefined if `entry` is not a stored song. */
function getSoundingKey(entry, pinnedKey) {
  const row = getSongRow(entry);
  return row ? soundingKeyOf(row, entry.settings, pinnedKey) : undefined;
}

/** A skipped song keeps its own settings, so the sender's key is pinned if it differs. */
function getPinnedKeys(operations, entries) {
  const pinnedKeys = {};
  for (const { songId, candidate } of operations.filter(({ type }) => type === 'skip')) {
    const entry = entries.get(songId);
    if (!candidate.chosenKey && !entry.settings?.chosenKey) continue;
    const senderKey = candidate.chosenKey ?? candidate.row.key;
    // A key chosen for a different chart is meaningless here: authors often leave the key at C.
    const hasSameWrittenKey = getSongRow(entry)?.key === candidate.row.key;
    if (hasSameWrittenKey && getSoundingKey(entry) !== getSoundingKey(entry, senderKey)) {
      pinnedKeys[songId] = senderKey;
    }
  }
  return pinnedKeys;
}

function hasSameSongsAndKeys(first, second, entries) {
  const getKey = (playlist, id) => getSoundingKey(entries.get(id), playlist.pinnedKeys[id]);
  const hasSameKey = (id) =>
    first.pinnedKeys[id] === second.pinnedKeys[id] || getKey(first, id) === getKey(second, id);
  return (
    first.songIds.length === second.songIds.length &&
    first.songIds.every((id, index) => id === second.songIds[index] && hasSameKey(id))
  );
}

function appendCopyNumber(name, copyNumber) {
  const suffix = ` (${copyNumber})`;
  return shortened(name, LIMITS.playlistNameLength - suffix.length) + suffix;
}

/** The first of `name`, `name (2)`, `name (3)` and so on that passes `isAvailable`. */
function findAvailableName(name, isAvailable) {
  let numberedName = name;
  for (let copyNumber = 2; !isAvailable(numberedName); copyNumber++) {
    numberedName = appendCopyNumber(name, copyNumber);
  }
  return numberedName;
}

/**
 * The playlists of a Batch, reduced to the selected songs. A stored playlist with the same name,
 * songs and keys is reused, and no stored playlist is modified.
 * @param {import('./planSongs.js').SongOperation[]} operations
 * @returns {{id: string, name: string, songIds: string[], pinnedKeys: object, isNew?: true}[]}
 */
export function planPlaylists(batchPlaylists, operations, { storedPlaylists, entries, newId }) {
  const operationsById = new Map(
    operations.map((operation) => [operation.candidate.id, operation])
  );
  const playlistsByName = new Map(storedPlaylists.map((playlist) => [playlist.name, playlist]));
  const plannedPlaylists = new Set();
  for (const batchPlaylist of batchPlaylists) {
    const members = batchPlaylist.candidateIds.map((id) => operationsById.get(id)).filter(Boolean);
    if (members.length === 0) continue;
    const contents = {
      songIds: [...new Set(members.map(({ songId }) => songId))],
      pinnedKeys: getPinnedKeys(members, entries),
    };
    const isAvailable = (name) =>
      !playlistsByName.has(name) ||
      hasSameSongsAndKeys(playlistsByName.get(name), contents, entries);
    const name = findAvailableName(batchPlaylist.name, isAvailable);
    if (!playlistsByName.has(name)) {
      playlistsByName.set(name, { id: newId(), name, ...contents, isNew: true });
    }
    plannedPlaylists.add(playlistsByName.get(name));
  }
  return [...plannedPlaylists];
}
