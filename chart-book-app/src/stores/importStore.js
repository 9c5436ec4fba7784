import { createStore } from 'zustand/vanilla';
import { TOO_LARGE } from '../music/formats/readCharts.js';
import { newPlaylistChange } from './bookItems.js';
import { findDuplicates } from './importing/findDuplicates.js';
import { planPlaylists } from './importing/planPlaylists.js';
import { createSongChanges, planSongOperations } from './importing/planSongs.js';
import { readBatch } from './importing/readBatch.js';
import { createSaver } from './saving.js';

const INITIAL_STATE = {
  /** @type {'input'|'reading'|'preview'|'saving'|'done'} */
  phase: 'input',
  /** From 0 to 1, while reading. */
  progress: 0,
  // These three are a Batch. In the input phase, `failures` explains why the last input had no song.
  candidates: [],
  playlists: [],
  failures: [],
  /** @type {Map<string, import('./importing/findDuplicates.js').Duplicate>} */
  duplicates: new Map(),
  /** The selected duplicate candidates that await a resolution. The prompt shows the first. */
  unresolved: [],
  /** `{counts: {add, replace, skip}, songIds, playlists}` in the done phase. */
  summary: null,
};

const PROGRESS_INCREMENT = 0.05;

function summarizeImport(operations, playlists) {
  const counts = { add: 0, replace: 0, skip: 0 };
  for (const { type } of operations) counts[type]++;
  return { counts, songIds: operations.map(({ songId }) => songId), playlists };
}

// Nothing is stored until every prompt is answered, and then everything is stored in one write.
export function createImportStore({ storage, newId }, stores) {
  const save = createSaver(storage, stores.notices);
  const getEntries = () => stores.songs.getState().entries;
  let readController = null;
  let pendingSave = null;
  let comparedEntries = null;
  let selectedCandidates = [];
  let resolutions = new Map();

  return createStore((set, get) => {
    function resetState(overrides) {
      readController?.abort();
      selectedCandidates = [];
      set({ ...INITIAL_STATE, ...overrides });
    }

    function reportProgress(progress) {
      if (progress - get().progress >= PROGRESS_INCREMENT) set({ progress });
    }

    async function readText(text) {
      resetState({ phase: 'reading' });
      readController = new AbortController();
      const { signal } = readController;
      try {
        const batch = await readBatch(text, { newId, signal, onProgress: reportProgress });
        comparedEntries = getEntries();
        const duplicates = await findDuplicates(batch.candidates, comparedEntries, signal);
        if (signal.aborted) return;
        set({ ...batch, duplicates, phase: batch.candidates.length > 0 ? 'preview' : 'input' });
      } catch (error) {
        if (signal.aborted) return;
        resetState({ failures: [{ code: 'unreadable' }] });
        throw error;
      }
    }

    async function saveSelection() {
      const { playlists: batchPlaylists, duplicates: previewDuplicates } = get();
      const candidates = selectedCandidates;
      set({ phase: 'saving' });
      // Another tab may have changed the library since the preview.
      const duplicates =
        getEntries() === comparedEntries
          ? previewDuplicates
          : await findDuplicates(candidates, getEntries());
      const operations = planSongOperations(candidates, duplicates, resolutions);
      const storedPlaylists = stores.playlists.getState().list;
      const playlists = planPlaylists(batchPlaylists, operations, {
        storedPlaylists,
        entries: getEntries(),
        newId,
      });
      const isSaved = await save({
        songs: operations.flatMap(createSongChanges),
        playlists: playlists
          .filter(({ isNew }) => isNew)
          .map(({ id, name, songIds, pinnedKeys }) =>
            newPlaylistChange(id, name, songIds, pinnedKeys)
          ),
      });
      // The phase differs if the user has left the screen during the write.
      if (get().phase !== 'saving') return;
      set(
        isSaved
          ? { phase: 'done', summary: summarizeImport(operations, playlists) }
          : { phase: 'preview' }
      );
    }

    async function promptOrSave(unresolved) {
      set({ unresolved });
      if (unresolved.length > 0) return;
      pendingSave = saveSelection();
      await pendingSave;
    }

    return {
      ...INITIAL_STATE,

      /** @param {import('../services/readTextFile.js').TextInput} input Replaces any earlier one. */
      async loadInput({ text, failure }) {
        if (get().phase === 'saving') await pendingSave;
        if (failure)
          resetState({ failures: [failure === 'tooLarge' ? TOO_LARGE : { code: failure }] });
        else await readText(text);
      },

      /** Imports the candidates in the Set `ids`, after a prompt for each duplicate among them. */
      async importSongs(ids) {
        const { phase, candidates, duplicates } = get();
        if (phase !== 'preview') return;
        selectedCandidates = candidates.filter(({ id }) => ids.has(id));
        resolutions = new Map();
        // Differing charts come first, so that "Do this for all" can then skip the identical ones.
        const isSameChart = ({ id }) => duplicates.get(id).isSameChart;
        await promptOrSave(
          selectedCandidates
            .filter(({ id }) => duplicates.has(id))
            .sort((a, b) => isSameChart(a) - isSameChart(b))
        );
      },

      /** @param {'keepBoth'|'replace'|'skip'} resolution */
      async resolveDuplicate(resolution, { appliesToAll = false } = {}) {
        const { unresolved } = get();
        if (unresolved.length === 0) return;
        const count = appliesToAll ? unresolved.length : 1;
        for (const { id } of unresolved.slice(0, count)) resolutions.set(id, resolution);
        await promptOrSave(unresolved.slice(count));
      },

      dismissPrompt: () => set({ unresolved: [] }),

      /** Cancels reading and discards the preview. A write that has started still completes. */
      resetImport: () => resetState(),
    };
  });
}
