import * as z from 'zod';
import { TIME_SIGNATURES } from '../chart/meter.js';
import { playOrder } from '../chart/playOrder.js';
import { LIMITS, RANGES, clamp } from '../limits.js';
import { KEY_NAME } from './tokens.js';

const DEFAULT_TITLE = 'Untitled';

/** Cuts a name to the length that the app's own forms allow, and never through an emoji. */
export const shortened = (name, length) =>
  name.length > length ? name.slice(0, length).replace(/[\ud800-\udbff]$/, '') : name;

// Plain repeats, up to three endings and an outro play a measure at most this many times.
const MAX_PLAIN_PLAY_COUNT = 5;

/** An upper bound on the length of the play order, which is much cheaper than computing it. */
function getMaxPlayedCount(measures) {
  let count = measures.length * MAX_PLAIN_PLAY_COUNT;
  for (const { repeatCount, jump, ending } of measures) {
    if (repeatCount) count *= repeatCount;
    if (ending > 3) count *= ending;
    if (jump) count *= 2;
  }
  return count;
}

const isPlayable = (song) =>
  getMaxPlayedCount(song.measures) <= LIMITS.playedMeasures ||
  playOrder(song).length <= LIMITS.playedMeasures;

const ranged = (range, code) => z.number(code).overwrite((value) => clamp(value, range));
const key = z.string().regex(KEY_NAME, 'badKey');

// Each message is the code of a Failure.
const SHARED_SONG = z.object({
  song: z
    .object({
      title: z.string().overwrite((title) => shortened(title || DEFAULT_TITLE, LIMITS.titleLength)),
      composer: z.string(),
      styleId: z.string(),
      styleLabel: z.string(),
      key,
      timeSig: z.enum(TIME_SIGNATURES, 'badMeter'),
      tempo: ranged(RANGES.tempo, 'badTempo'),
      repeats: ranged(RANGES.repeats, 'badRepeats'),
      measures: z.custom((measures) => measures.length > 0, 'noBars'),
    })
    .refine(isPlayable, { error: 'tooLongToPlay', params: { limit: LIMITS.playedMeasures } }),
  chosenKey: key.optional(),
});

/** A song that has been read, with its values brought into range, or the failure that refuses it. */
export function checkSong(shared) {
  const { data, error } = SHARED_SONG.safeParse(shared);
  if (data) return data.chosenKey === data.song.key ? { song: data.song } : data;
  const [{ message, params }] = error.issues;
  return { failure: { code: message, ...params, title: shared.song.title } };
}
