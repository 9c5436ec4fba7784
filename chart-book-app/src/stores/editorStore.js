import { createStore } from 'zustand/vanilla';
import { styleById } from '../music/band/styles.js';
import { createDraft } from '../music/chart/edit/draft.js';
import { createBlankSong } from '../music/chart/edit/forms.js';
import { getSelectedBars } from '../music/chart/edit/measures.js';
import { moveCursor } from '../music/chart/edit/moves.js';
import { validateSong } from '../music/chart/edit/validation.js';
import { readRecord, readRecordHeader, writeRecord } from '../music/formats/record.js';
import { LIMITS } from '../music/limits.js';
import { withItems } from './bookItems.js';
import { createSaver } from './saving.js';

const NEW_SONG_ID = 'new';

const CLOSED_STATE = {
  /** Route key of the screen that owns the draft. */
  screenKey: null,
  songId: undefined,
  /** The stored song, or a blank song. */
  original: null,
  /** @type {import('../music/chart/edit/draft.js').Draft|null} */
  draft: null,
  undoStack: [],
  redoStack: [],
  lastUndoGroup: undefined,
  validationError: null,
  isSaving: false,
};

const parseSong = (item) => item?.record && readRecord(item.record).song;

/** Returns a settings patch that clears each player setting overriding a changed song field. */
function getSettingResets(song, original) {
  const isChanged = {
    tempo: song.tempo !== original.tempo,
    repeats: song.repeats !== original.repeats,
    styleId: song.styleId !== original.styleId,
    chosenKey: song.key !== original.key,
    loop: song.measures.length !== original.measures.length,
  };
  const fields = Object.keys(isChanged).filter((field) => isChanged[field]);
  return fields.length ? Object.fromEntries(fields.map((field) => [field, undefined])) : undefined;
}

export function createEditorStore({ storage }, { notices, songs }) {
  const saveChanges = createSaver(storage, notices);
  let draftItems = new Map();

  /** Stores `song` as the draft for `songId`. A null `song` clears the stored draft. */
  const persistDraft = (songId, song) => {
    const id = songId ?? NEW_SONG_ID;
    return saveChanges({
      drafts: [[id, () => (song ? { id, songId, record: writeRecord(song) } : { id })]],
    });
  };

  const store = createStore((set, get) => {
    function commitState(fields) {
      set({ lastUndoGroup: undefined, validationError: null, ...fields });
      const { songId, draft, original } = get();
      persistDraft(songId, draft.song === original ? null : draft.song);
    }

    return {
      ...CLOSED_STATE,
      /** Copied bars. Not reset when another song is opened. */
      clipboard: [],
      /** @type {{songId?: string, title: string}[]} */
      storedDrafts: [],

      /** Opens `songId`, or a new song if it is undefined, resuming any stored draft. */
      openDraft(screenKey, songId) {
        if (get().screenKey === screenKey) return;
        const original =
          parseSong(songs.getState().entries.get(songId)) ?? createBlankSong(styleById());
        const storedSong = parseSong(draftItems.get(songId ?? NEW_SONG_ID));
        set({
          ...CLOSED_STATE,
          screenKey,
          songId,
          original,
          draft: createDraft(storedSong ?? original),
        });
        if (storedSong) notices.getState().show('editor.resumed');
      },

      closeDraft(screenKey) {
        if (get().screenKey === screenKey) set(CLOSED_STATE);
      },

      /**
       * Applies `change` (Draft => Draft). Consecutive edits with the same `undoGroup` undo as one.
       */
      applyEdit(change, undoGroup) {
        const { draft, undoStack, lastUndoGroup } = get();
        const next = change(draft);
        if (next.song.measures.length > LIMITS.writtenMeasures) {
          notices
            .getState()
            .showFailure('editor.tooManyMeasures', { limit: LIMITS.writtenMeasures });
        } else if (next.song === draft.song) {
          set({ draft: next, lastUndoGroup: undefined });
        } else {
          const isSameGroup = undoGroup && undoGroup === lastUndoGroup;
          commitState({
            draft: next,
            undoStack: isSameGroup ? undoStack : [...undoStack, draft],
            redoStack: [],
            lastUndoGroup: undoGroup,
          });
        }
        return get().draft;
      },

      undo() {
        const { draft, undoStack, redoStack } = get();
        if (undoStack.length)
          commitState({
            draft: undoStack.at(-1),
            undoStack: undoStack.slice(0, -1),
            redoStack: [...redoStack, draft],
          });
      },

      redo() {
        const { draft, undoStack, redoStack } = get();
        if (redoStack.length)
          commitState({
            draft: redoStack.at(-1),
            undoStack: [...undoStack, draft],
            redoStack: redoStack.slice(0, -1),
          });
      },

      copySelection() {
        const clipboard = getSelectedBars(get().draft);
        if (!clipboard.length) return;
        set({ clipboard });
        notices.getState().show('editor.copied', { count: clipboard.length });
      },

      /** Resolves to the song id, or to null if validation or the write fails. */
      async saveDraft() {
        const { songId, draft, original, isSaving } = get();
        if (isSaving) return null;
        const { title, composer, styleLabel } = draft.song;
        const song = {
          ...draft.song,
          title: title.trim(),
          composer: composer.trim(),
          styleLabel: styleLabel.trim(),
        };
        const validationError = validateSong(song, original);
        if (validationError) {
          set({
            validationError,
            draft: validationError.measure ? moveCursor(draft, validationError.measure - 1) : draft,
          });
          return null;
        }
        set({ isSaving: true });
        // A draft whose song was deleted during editing is saved as a new song.
        const { entries, saveSong } = songs.getState();
        const saveOptions = entries.get(songId)?.record && {
          id: songId,
          settings: getSettingResets(song, original),
        };
        const id = await saveSong(song, saveOptions);
        if (id) await persistDraft(songId, null);
        else set({ isSaving: false });
        return id;
      },

      discardDraft: () => persistDraft(get().songId, null),
    };
  });

  storage.subscribe('drafts', (items) => {
    draftItems = withItems(draftItems, items);
    const storedDrafts = [...draftItems.values()]
      .filter(({ record }) => record)
      .map(({ songId, record }) => ({ songId, title: readRecordHeader(record)?.title }));
    store.setState({ storedDrafts });
  });

  return store;
}
