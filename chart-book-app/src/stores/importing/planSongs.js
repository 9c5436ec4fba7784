import { recordChange, withSettings } from '../bookItems.js';
import { getSuggestedResolution } from './findDuplicates.js';

/**
 * @typedef {object} SongOperation
 * @property {'add'|'replace'|'skip'} type
 * @property {import('./readBatch.js').Candidate} candidate
 * @property {string} songId The library song that the candidate becomes, or is skipped for.
 */

// These settings override values of the old chart, or refer to its measures.
const CHART_SETTINGS_RESET = {
  styleId: undefined,
  tempo: undefined,
  isTempoChosen: undefined,
  repeats: undefined,
  loop: undefined,
};

/**
 * @param {Map<string, 'keepBoth'|'replace'|'skip'>} resolutions By candidate id.
 * @returns {SongOperation[]}
 */
export function planSongOperations(candidates, duplicates, resolutions) {
  const replacedIds = new Set();
  return candidates.map((candidate) => {
    const duplicate = duplicates.get(candidate.id);
    const resolution =
      duplicate && (resolutions.get(candidate.id) ?? getSuggestedResolution(duplicate));
    if (resolution === 'skip') return { type: 'skip', candidate, songId: duplicate.storedId };
    // A second replacement of one stored song would discard the first, so that candidate is added.
    if (resolution === 'replace' && !replacedIds.has(duplicate.storedId)) {
      replacedIds.add(duplicate.storedId);
      return { type: 'replace', candidate, songId: duplicate.storedId };
    }
    return { type: 'add', candidate, songId: candidate.id };
  });
}

/** The storage changes that carry out a SongOperation. */
export function createSongChanges({ type, candidate: { record, chosenKey }, songId }) {
  if (type === 'skip') return [];
  if (type === 'add' && !chosenKey) return [recordChange(songId, record)];
  return [
    recordChange(songId, record),
    [songId, (entry) => withSettings(entry, { ...CHART_SETTINGS_RESET, chosenKey })],
  ];
}
