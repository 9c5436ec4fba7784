import { z } from 'zod';
import { readRecordHeader } from '../../music/formats/record.js';
import { RANGES } from '../../music/limits.js';
import { INSTRUMENT_SHIFTS } from '../../music/theory/keys.js';
import { mapInSlices } from '../../utils/mapInSlices.js';
import { SHARED_PREFERENCES } from '../preferenceStore.js';
import { isSame } from './mergeItems.js';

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

const nestedItems = { settings: z.looseObject({}), takes: z.array(z.unknown()) };
const record = z.string().refine(readRecordHeader);
const Exercise = item({ isExercise: z.literal(true) }, { record: z.never(), ...nestedItems });
const Song = item({ record, createdAt: time }, { editedAt: time, ...nestedItems })
  .or(Exercise)
  .or(Deleted);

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
 * Validates a book from a file or the server. Invalid items are dropped and counted as
 * `unreadable`. A song's settings and each of its takes count as items of their own, so that an
 * invalid one does not discard the chart.
 * @param {Map<string, object>} [options.storedSongs] By id. An equal song needs no validation.
 * @returns {Promise<{book: import('./mergeItems.js').Book, unreadable: number}>}
 */
export async function checkBook({ songs, playlists, settings }, { signal, storedSongs } = {}) {
  let unreadable = 0;

  function parseItem(schema, input) {
    const { data } = schema.safeParse(input);
    if (!data) unreadable++;
    return data;
  }

  const parseItems = (schema, inputs) =>
    inputs.map((input) => parseItem(schema, input)).filter(Boolean);

  function parseSong(input) {
    const storedSong = storedSongs?.get(input?.id);
    if (storedSong && isSame(storedSong, input)) return storedSong;
    const song = parseItem(Song, input);
    if (song?.settings) song.settings = parseItem(SongSettings, song.settings);
    if (song?.takes) song.takes = parseItems(Take, song.takes);
    return song;
  }

  const book = {
    songs: (await mapInSlices(songs, parseSong, { signal })).filter(Boolean),
    playlists: parseItems(Playlist, playlists),
    settings: settings ? parseItem(Settings, settings) : undefined,
  };
  return { book, unreadable };
}
