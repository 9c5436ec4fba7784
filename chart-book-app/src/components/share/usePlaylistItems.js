import { useEffect, useState } from 'react';
import { settingsFor, soundingKeyOf } from '../../music/chart/songSettings.js';
import { readRecord } from '../../music/formats/record.js';
import { useStores } from '../../stores/hooks.js';
import { selectRecord, selectSettingChanges } from '../../stores/songStore.js';
import { mapInSlices } from '../../utils/mapInSlices.js';

function loadItem(id, songState, pinnedKey) {
  const record = selectRecord(songState, id);
  const song = record && readRecord(record).song;
  if (!song) return null;
  const settings = settingsFor(song, selectSettingChanges(songState, id));
  return { song, settings, soundingKey: soundingKeyOf(song, settings, pinnedKey) };
}

/** The songs of `playlist` as `{song, settings, soundingKey}`, or null while they are parsed. */
export function usePlaylistItems({ songIds, pinnedKeys }) {
  const { songs } = useStores();
  const [items, setItems] = useState(null);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    mapInSlices(songIds, (id) => loadItem(id, songs.getState(), pinnedKeys[id]), { signal }).then(
      (loadedItems) => setItems(loadedItems.filter(Boolean)),
      (error) => {
        if (!signal.aborted) throw error;
      }
    );
    return () => controller.abort();
  }, [songs, songIds, pinnedKeys]);

  return items;
}
