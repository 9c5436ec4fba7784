import { EVEN_BALANCE } from '../../music/formats/takeMix.js';
import { edited } from '../../utils/timestamps.js';

/**
 * @typedef {object} Take What a song's entry holds of a take, with the fields of a TakeMix. A
 *   deleted one keeps only its id, `updatedAt` and flag.
 * @property {string} id
 * @property {string} name
 * @property {string} createdAt
 * @property {string} updatedAt
 * @property {number} durationSec
 * @property {number[]} waveform
 */

const holds = (takes, id) => takes.some((take) => take.id === id);

/** Puts takes into the book, changes them and deletes them. */
export function keepingSlice({ takeFiles }, { notices, preferences, songs }, get) {
  const { changeTakes, takesOf } = songs.getState();

  const replace = (songId, id, update) =>
    changeTakes(songId, (takes) => takes.map((take) => (take.id === id ? update(take) : take)));

  async function enter(id, { head: { songId, name, createdAt }, ...measured }) {
    const offsetMs = preferences.getState().takeOffsetMs;
    const mix = { withBand: true, balance: EVEN_BALANCE, offsetMs };
    const take = edited({ id, name, createdAt, ...measured, ...mix });
    const withTake = (takes) => (holds(takes, id) ? takes : [...takes, take]);
    if (!(await changeTakes(songId, withTake))) throw new Error('The book could not be stored');
    // Its song may have been deleted in the meantime.
    if (!holds(takesOf([songId]), id)) await takeFiles.remove(id);
  }

  return {
    /** Makes a draft a take, and resolves to its name, if it had any sound. A failure keeps it. */
    async keepDraft(id) {
      const sealed = await takeFiles.drafts.seal(id);
      if (sealed) await enter(id, sealed);
      await takeFiles.drafts.close(id);
      return sealed?.head.name;
    },

    /** Keeps what was being recorded when the app last died or ran out of room. */
    async recoverDrafts() {
      const { drafts } = takeFiles;
      const { show, showFailure } = notices.getState();
      // A shelf that cannot be listed holds nothing that could be read.
      for (const id of await drafts.ids().catch(() => [])) {
        await drafts
          .unlessBusy(id, () => get().keepDraft(id))
          .then((name) => name && show('takes.recovered', { name }))
          .catch(() => showFailure('takes.ended.waitingForRoom'));
      }
    },

    /** Resolves to whether the change was stored. New takes start from the last offset set. */
    changeTake(songId, id, values) {
      if ('offsetMs' in values) preferences.getState().change({ takeOffsetMs: values.offsetMs });
      return replace(songId, id, (take) => (take.deleted ? take : edited(take, values)));
    },

    async deleteTake(songId, id) {
      if (get().chosenId === id) get().stopListening();
      const tombstone = ({ updatedAt }) => edited({ id, updatedAt }, { deleted: true });
      if (await replace(songId, id, tombstone)) await takeFiles.remove(id);
    },
  };
}
