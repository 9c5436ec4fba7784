import { z } from 'zod';
import { readRecordHeader } from '../../music/formats/record.js';
import { RANGES } from '../../music/limits.js';
import { INSTRUMENT_SHIFTS } from '../../music/theory/keys.js';
import { createBreather } from '../../utils/slices.js';
import { SHARED_PREFERENCES } from '../preferenceStore.js';

const id = z.string().regex(/^[\w-]{1,100}$/);
const time = z.iso.datetime({ offset: true });
const key = z.string().regex(/^[A-G][#b]?-?$/);
const within = ({ min, max }) => z.number().min(min).max(max);
const byName = (value) => z.record(z.string(), value);

// Fields that are not named pass through, so that what a later version stored is not stripped.
const dated = (required, optional = {}) =>
  z
    .looseObject(optional)
    .partial()
    .extend({ updatedAt: time, ...required });

const item = (required, optional) =>
  dated({ id, ...required }, { deleted: z.literal(false), ...optional });

const Deleted = z.object({
  id,
  createdAt: time.optional(),
  updatedAt: time,
  deleted: z.literal(true),
});

const SongSettings = dated(
  {},
  {
    chosenKey: key.nullable(),
    numbers: z.boolean(),
    capo: within(RANGES.capo).int(),
    styleId: z.string(),
    tempo: within(RANGES.tempo),
    repeats: within(RANGES.repeats).int(),
    mixer: byName(z.looseObject({ volume: within(RANGES.volume) })),
    sounds: byName(byName(z.string())),
    practice: z.looseObject({
      tempoStep: within({ ...RANGES.tempoStep, min: 0 }),
      tempoEvery: within(RANGES.practiceEvery),
      tempoMax: within(RANGES.tempo),
      keyMode: z.enum(['off', 'semitone', 'fourth', 'random']),
      keyEvery: within(RANGES.practiceEvery),
    }),
    loop: z.looseObject({ startMeasure: z.int().min(0), endMeasure: z.int().min(0) }).nullable(),
  }
);

const Take = item({ name: z.string(), createdAt: time, durationSec: z.number() }).or(Deleted);

// Settings that make no sense are dropped, and do not cost the chart.
const practised = { settings: SongSettings.catch(undefined), takes: z.array(Take) };
const record = z.string().refine(readRecordHeader);
const Song = z.union([
  item({ record, createdAt: time }, { editedAt: time, ...practised }),
  item({ isExercise: z.literal(true) }, { record: z.never(), ...practised }),
  Deleted,
]);

const Playlist = item(
  {
    name: z.string(),
    songIds: z.array(id).transform((ids) => [...new Set(ids)]),
    pinnedKeys: byName(key),
    position: z.number(),
  },
  { editedAt: time }
).or(Deleted);

const Settings = dated(
  { id: z.literal(SHARED_PREFERENCES).default(SHARED_PREFERENCES) },
  {
    globalTranspose: z.enum(Object.keys(INSTRUMENT_SHIFTS)),
    diagramInstrument: z.enum(['guitar', 'ukulele', 'piano']),
    shapeChoices: byName(z.unknown()),
    unlockedAddons: z.array(z.string()),
    measuresPerRow: z.int().min(1).max(16),
    chordSpelling: z.enum(['symbols', 'letters']),
  }
);

/**
 * Keeps the items of a book from outside that the app can use, and counts the others.
 * @returns {Promise<{book: import('./mergeItems.js').Book, unreadable: number}>}
 */
export async function checkBook({ songs, playlists, settings }, signal) {
  const breathe = createBreather(signal);
  let unreadable = 0;

  async function usable(schema, items) {
    const kept = [];
    for (const unchecked of items) {
      const { data } = schema.safeParse(unchecked);
      if (data) kept.push(data);
      else unreadable++;
      await breathe();
    }
    return kept;
  }

  const book = {
    songs: await usable(Song, songs),
    playlists: await usable(Playlist, playlists),
    settings: (await usable(Settings, settings ? [settings] : []))[0],
  };
  return { book, unreadable };
}
