import { readChartsInSteps } from '../../music/formats/readCharts.js';
import { writeRecord } from '../../music/formats/record.js';
import { createTimeSlicer } from '../../utils/slices.js';
import { getSongRow } from '../../utils/songRows.js';

/**
 * @typedef {object} Candidate A song that has been parsed and is not stored yet.
 * @property {string} id Assigned once, so that retrying a partly failed write adds no second copy.
 * @property {string} record
 * @property {string} [chosenKey]
 * @property {import('../../utils/songRows.js').SongRow} row
 */

/**
 * @typedef {object} Batch
 * @property {Candidate[]} candidates A song that occurs several times in the input is listed once.
 * @property {{name: string, candidateIds: string[]}[]} playlists
 * @property {import('../../music/formats/failures.js').Failure[]} failures
 */

/** @returns {Promise<Batch>} Parses `text` in time slices. Rejects once `signal` is aborted. */
export async function readBatch(text, { newId, signal, onProgress }) {
  const candidatesByContent = new Map();

  // Only the record is retained: it takes a tenth of the memory of the parsed song.
  function getCandidateId({ song, chosenKey }) {
    const record = writeRecord(song);
    const content = chosenKey ? `${chosenKey}\n${record}` : record;
    if (!candidatesByContent.has(content)) {
      const id = newId();
      candidatesByContent.set(content, { id, record, chosenKey, row: getSongRow({ id, record }) });
    }
    return candidatesByContent.get(content).id;
  }

  const yieldIfDue = createTimeSlicer(signal);
  const steps = readChartsInSteps(text, getCandidateId);
  let step = steps.next();
  while (!step.done) {
    onProgress(step.value);
    await yieldIfDue();
    step = steps.next();
  }

  const { songs: candidateIds, playlists, failures } = step.value;
  return {
    candidates: [...candidatesByContent.values()],
    playlists: playlists.map(({ name, start, count }) => ({
      name,
      candidateIds: candidateIds.slice(start, start + count),
    })),
    failures,
  };
}
