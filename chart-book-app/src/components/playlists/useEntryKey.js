import { soundingKeyOf } from '../../music/chart/songSettings.js';
import { useSongs } from '../../stores/hooks.js';

/** Returns the sounding key of a playlist entry: `pinnedKey`, or else the song's own setting. */
export function useEntryKey(row, pinnedKey) {
  const chosenKey = useSongs((state) => state.entries.get(row.id)?.settings?.chosenKey);
  return soundingKeyOf(row, { chosenKey }, pinnedKey);
}
