import * as z from 'zod';
import { TIME_SIGNATURES } from '../chart/meter.js';
import { playOrder } from '../chart/playOrder.js';
import { LIMITS, RANGES, clamp } from '../limits.js';
import { KEY_NAME } from './tokens.js';

const DEFAULT_TITLE = 'Untitled';

/** Cuts a name to the length that the app's own forms allow, and never through an emoji. */
export const shortened = (name, length) =>
  name.length > length ? name.slice(0, length).replace(/[\ud800-\udbff]$/, '') : name;

// Without a count or a jump no song within the written limit can pass the played one.
const isPlayable = (song) =>
  !song.measures.some((measure) => measure.repeatCount || measure.jump || measure.ending > 3) ||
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
