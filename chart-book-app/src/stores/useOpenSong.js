import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { withUnlockedStyle } from '../music/band/styleChoice.js';
import { findExercise } from '../music/chart/exercises.js';
import { settingsFor, soundingKeyOf } from '../music/chart/songSettings.js';
import { readRecord } from '../music/formats/record.js';
import { displayedKey } from '../music/theory/keys.js';
import { usePlaylists, usePreferences, useSongs } from './hooks.js';
import { selectRecord, selectSettingChanges } from './songStore.js';

/**
 * @typedef {object} OpenSong
 * @property {string} id
 * @property {import('../music/chart/song.js').Song} song As written.
 * @property {import('../music/chart/songSettings.js').SongSettings} settings
 * @property {boolean} isExercise
 * @property {string|undefined} pinnedKey
 * @property {string} soundingKey Before any practice shift.
 * @property {string} displayKey Before any practice shift.
 * @property {Function} changeSettings
 */

/** @returns {OpenSong|null} A song or an exercise, or null if it is gone or cannot be read. */
export function useOpenSong(id, playlistId) {
  const exercise = findExercise(id);
  const record = useSongs((state) => selectRecord(state, id));
  // As text, so that a change counts once and not again when its write comes back.
  const changes = useSongs((state) =>
    JSON.stringify({ ...selectSettingChanges(state, id), updatedAt: undefined })
  );
  const changeSettings = useSongs((state) => state.changeSettings);
  const pinnedKey = usePlaylists((state) => state.entries.get(playlistId)?.pinnedKeys?.[id]);
  const instrument = usePreferences((state) => state.globalTranspose);
  const unlockedAddons = usePreferences(useShallow((state) => state.unlockedAddons));

  const song = useMemo(() => record && readRecord(record).song, [record]);

  return useMemo(() => {
    if (!song) return null;
    const settings = withUnlockedStyle(settingsFor(song, JSON.parse(changes)), unlockedAddons);
    const soundingKey = soundingKeyOf(song, settings, pinnedKey);
    return {
      id,
      song,
      settings,
      isExercise: Boolean(exercise),
      pinnedKey,
      soundingKey,
      displayKey: displayedKey(soundingKey, { instrument, capo: settings.capo }),
      changeSettings: (values) => changeSettings(id, values),
    };
  }, [id, song, changes, exercise, pinnedKey, instrument, unlockedAddons, changeSettings]);
}
