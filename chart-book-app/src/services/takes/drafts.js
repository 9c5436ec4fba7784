import { bytesOf } from '../../music/formats/bytes.js';
import { openTakeFile } from '../../music/formats/takeFile.js';
import { measureTake } from '../../music/formats/takeLevels.js';
import { barLine, headLine, readTakeLog } from '../../music/formats/takeLog.js';
import { wavHeader } from '../../music/formats/wav.js';
import { SAMPLE_RATE } from '../../music/sound/frames.js';
import { takeFileName } from './shelf.js';

// A draft is a take that is being recorded: three files that only ever grow. The sound and the log
// are complete at every moment, so a draft outlives the app. The reserve holds the room that
// finishing the take will need, so that it can be finished on a full disk.
const LOG = '.log';
const RESERVE = '.reserve';
const ROOM_FOR_THE_BOOK = 512 * 1024;

const NO_SOUND_YET = { channels: 1, sampleRate: SAMPLE_RATE, frameCount: 0 };
const SHORTEST_TAKE_SECONDS = 1;

/** Adds to files in the order asked. After a write has failed it makes no more. */
function createAppender(shelf) {
  const sizes = {};
  let queue = Promise.resolve();
  return function append(name, bytes) {
    const offset = sizes[name] ?? 0;
    sizes[name] = offset + bytes.length;
    queue = queue.then(() => shelf.write(name, offset, bytes));
    return queue;
  };
}

/** @param {import('./shelf.js').Shelf} shelf */
export const createDrafts = (shelf) => ({
  unlessBusy: shelf.unlessBusy,

  async ids() {
    const logs = (await shelf.names()).filter((name) => name.endsWith(LOG));
    return logs.map((name) => name.slice(0, -LOG.length));
  },

  /** With a `recorderFile` in the head, the system writes the sound and `addSound` is not used. */
  async begin(id, head) {
    const append = createAppender(shelf);
    await append(id + LOG, headLine(head));
    await append(id + RESERVE, new Uint8Array(ROOM_FOR_THE_BOOK));
    if (!head.recorderFile) await append(takeFileName(id), wavHeader(NO_SOUND_YET));
    return {
      addSound: (samples) => append(takeFileName(id), bytesOf(samples)),
      addBar(bar) {
        const bytes = barLine(bar);
        return Promise.all([append(id + RESERVE, bytes), append(id + LOG, bytes)]);
      },
    };
  },

  /** Joins the log to the sound. Resolves to what is known of the take, or null if it is empty. */
  async seal(id) {
    await shelf.remove(id + RESERVE);
    const logFile = await shelf.open(id + LOG);
    const log = logFile ? await logFile.read(0, logFile.size) : new Uint8Array();
    const { head } = readTakeLog(log);
    if (head?.recorderFile) await shelf.collect(head.recorderFile, takeFileName(id));
    const bytes = head && (await shelf.open(takeFileName(id)));
    const file = bytes && (await openTakeFile(bytes));
    const durationSec = file ? file.frameCount / SAMPLE_RATE : 0;
    if (durationSec < SHORTEST_TAKE_SECONDS) {
      if (bytes) await shelf.remove(takeFileName(id));
      return null;
    }
    const levels = await measureTake(file);
    for (const write of file.sealingWrites(log)) await shelf.write(takeFileName(id), ...write);
    return { head, durationSec, ...levels };
  },

  /** For when the sealed take is in the book. Until then it is found again at each start. */
  close: (id) => shelf.remove(id + LOG),
});
