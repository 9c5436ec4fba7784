import { displayedKey } from '../../music/theory/keys.js';
import { usePlayer, usePreferences } from '../../stores/hooks.js';
import { heardBar } from '../chart/heardBar.js';

/**
 * An open song's keys at this moment, as practice moves the band through them. `nextKey` is the
 * key to be read next, in the last few bars before it comes.
 */
export function useLiveKeys({ id, settings, soundingKey: startingKey }) {
  const part = usePreferences((state) => state.globalTranspose);
  const { capo, practice } = settings;
  const practisedBar = (state) => (practice.keyMode === 'off' ? null : heardBar(state, id));
  const soundingKey = usePlayer((state) => practisedBar(state)?.key) ?? startingKey;
  const comingKey = usePlayer((state) => practisedBar(state)?.nextKey);
  const read = (key) => displayedKey(key, { instrument: part, capo });
  return {
    part,
    capo,
    soundingKey,
    displayKey: read(soundingKey),
    nextKey: comingKey && read(comingKey),
  };
}
