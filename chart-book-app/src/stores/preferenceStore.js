import { createStore } from 'zustand/vanilla';
import { edited } from '../utils/timestamps.js';
import { createSaver } from './saving.js';

/** The id of the stored item that follows the musician: it is a backup's `settings`. */
export const SHARED_PREFERENCES = 'shared';
const DEVICE_PREFERENCES = 'device';

const DEFAULTS = {
  [SHARED_PREFERENCES]: {
    globalTranspose: 'C',
    diagramInstrument: 'guitar',
    leftHanded: false,
    shapeChoices: {},
    unlockedAddons: [],
    measuresPerRow: 4,
    paperChart: false,
    chordSpelling: 'symbols',
    countIn: true,
  },
  [DEVICE_PREFERENCES]: {
    sortBy: 'title',
    recentSongIds: [],
    hearsEnteredChords: true,
    showDiagrams: false,
    showScales: false,
    paperSize: null,
    headphonesAdvised: false,
    takeOffsetMs: 0,
    backUpRecordings: false,
    backupAccount: null,
    lastBackupAt: null,
    acknowledgedDamage: [],
  },
};

const fieldsOf = (id, values) =>
  Object.fromEntries(Object.entries(values).filter(([field]) => field in DEFAULTS[id]));

export function createPreferenceStore({ storage }, { notices }) {
  const save = createSaver(storage, notices);
  let unsaved = {};

  const store = createStore((set) => ({
    ...DEFAULTS[SHARED_PREFERENCES],
    ...DEFAULTS[DEVICE_PREFERENCES],
    /** The stored items by id, as they are on the device. */
    stored: {},

    /** Takes effect at once. Resolves to whether it was also stored. */
    async change(values) {
      const waiting = { ...unsaved, ...values };
      unsaved = waiting;
      set(values);
      const preferences = Object.keys(DEFAULTS)
        .map((id) => [id, fieldsOf(id, waiting)])
        .filter(([, fields]) => Object.keys(fields).length)
        .map(([id, fields]) => [id, (item = { id }) => edited(item, fields)]);
      const isSaved = await save({ preferences });
      if (isSaved && unsaved === waiting) unsaved = {};
      return isSaved;
    },
  }));

  storage.subscribe('preferences', (items) => {
    for (const item of items) {
      store.setState(({ stored }) => ({
        ...fieldsOf(item.id, item),
        ...unsaved,
        stored: { ...stored, [item.id]: item },
      }));
    }
  });

  return store;
}
