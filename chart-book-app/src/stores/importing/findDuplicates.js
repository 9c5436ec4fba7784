import { readFields } from '../../music/formats/record.js';
import { createTimeSlicer } from '../../utils/slices.js';

/**
 * @typedef {object} Duplicate The stored song that has the title and composer of a candidate.
 * @property {string} storedId
 * @property {string} storedRecord
 * @property {boolean} isSameChart Key, meter and measures are equal. Style and tempo may differ.
 */

const normalizeName = (name = '') =>
  name.normalize('NFC').toLowerCase().replace(/[‘’]/g, "'").replace(/\s+/g, ' ').trim();

function getComparisonKeys(record) {
  const { title, composer, key, timeSig, rowsStart } = readFields(record);
  const nameKey = `${normalizeName(title)}\n${normalizeName(composer)}`;
  // An irealb:// link always ends in a final bar line, which does not make the chart different.
  const rows = record.slice(rowsStart, /[|Z]/.test(record.at(-1)) ? -1 : undefined);
  return { nameKey, chartKey: `${nameKey}\n${key} ${timeSig}${rows}` };
}

/**
 * @param {import('./readBatch.js').Candidate[]} candidates
 * @param {Map<string, import('../bookItems.js').SongEntry>} entries
 * @returns {Promise<Map<string, Duplicate>>} By candidate id. An identical chart is preferred.
 */
export async function findDuplicates(candidates, entries, signal) {
  const yieldIfDue = createTimeSlicer(signal);
  const entriesByName = new Map();
  const entriesByChart = new Map();
  for (const entry of entries.values()) {
    if (!entry.record) continue;
    const { nameKey, chartKey } = getComparisonKeys(entry.record);
    entriesByName.set(nameKey, entry);
    entriesByChart.set(chartKey, entry);
    await yieldIfDue();
  }

  const duplicates = new Map();
  if (entriesByName.size === 0) return duplicates;
  for (const { id, record } of candidates) {
    const { nameKey, chartKey } = getComparisonKeys(record);
    const identicalEntry = entriesByChart.get(chartKey);
    const entry = identicalEntry ?? entriesByName.get(nameKey);
    if (entry) {
      const isSameChart = Boolean(identicalEntry);
      duplicates.set(id, { storedId: entry.id, storedRecord: entry.record, isSameChart });
    }
    await yieldIfDue();
  }
  return duplicates;
}

/** @returns {'skip'|'keepBoth'} */
export const getSuggestedResolution = ({ isSameChart }) => (isSameChart ? 'skip' : 'keepBoth');
