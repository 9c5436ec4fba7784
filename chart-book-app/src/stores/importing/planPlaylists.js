import { shortened } from '../../music/formats/checkSong.js';
import { LIMITS } from '../../music/limits.js';

const hasSameSongs = (playlist, songIds) =>
  playlist.songIds.length === songIds.length &&
  playlist.songIds.every((id, index) => id === songIds[index]);

function appendCopyNumber(name, copyNumber) {
  const suffix = ` (${copyNumber})`;
  return shortened(name, LIMITS.playlistNameLength - suffix.length) + suffix;
}

/** The first of `name`, `name (2)`, ... that is unused or already names a playlist of `songIds`. */
function findAvailableName(name, songIds, playlistsByName) {
  let availableName = name;
  for (let copyNumber = 2; playlistsByName.has(availableName); copyNumber++) {
    if (hasSameSongs(playlistsByName.get(availableName), songIds)) break;
    availableName = appendCopyNumber(name, copyNumber);
  }
  return availableName;
}

/** A skipped song keeps its own settings, so the sender's key is pinned in the playlist instead. */
const getPinnedKeys = (operations) =>
  Object.fromEntries(
    operations
      .filter(({ type, candidate }) => type === 'skip' && candidate.chosenKey)
      .map(({ songId, candidate }) => [songId, candidate.chosenKey])
  );

/**
 * The playlists of a Batch, reduced to the selected songs. A stored playlist is never modified.
 * @param {import('./planSongs.js').SongOperation[]} operations
 * @returns {{id: string, name: string, songIds: string[], pinnedKeys: object, isNew?: true}[]}
 */
export function planPlaylists(batchPlaylists, operations, { storedPlaylists, newId }) {
  const operationsById = new Map(
    operations.map((operation) => [operation.candidate.id, operation])
  );
  const playlistsByName = new Map(storedPlaylists.map((playlist) => [playlist.name, playlist]));
  const plannedPlaylists = new Set();
  for (const { name: sourceName, candidateIds } of batchPlaylists) {
    const members = candidateIds.map((id) => operationsById.get(id)).filter(Boolean);
    if (members.length === 0) continue;
    const songIds = [...new Set(members.map(({ songId }) => songId))];
    const name = findAvailableName(sourceName, songIds, playlistsByName);
    if (!playlistsByName.has(name)) {
      const pinnedKeys = getPinnedKeys(members);
      playlistsByName.set(name, { id: newId(), name, songIds, pinnedKeys, isNew: true });
    }
    plannedPlaylists.add(playlistsByName.get(name));
  }
  return [...plannedPlaylists];
}
