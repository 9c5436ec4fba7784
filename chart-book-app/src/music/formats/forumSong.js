import { findNearestStyle } from '../band/styleMatching.js';
import { attempt, refuse } from './failures.js';
import { readForumBars } from './forumBars.js';
import { keyOfNumber, readComposerField, shownTitle } from './forumNames.js';
import { unpackChart } from './forumPacking.js';
import { AMBIGUOUS_JOIN, JOIN, withoutJoins } from './linkBody.js';
import { KEY_NAME, USUAL_REPEATS, readKey } from './tokens.js';

const INSERTED_BREAK = new RegExp(`${JOIN}+|<br ?/?>`, 'g');
const JOIN_BEFORE_CAPITAL = new RegExp(`${AMBIGUOUS_JOIN}(?=[A-Z])`, 'g');

/** Removes joins from a text `field`. An ambiguous join before a capital letter was a space. */
function normalizeField(field = '') {
  if (!field.includes(JOIN)) return field.trim();
  return withoutJoins(field.replace(JOIN_BEFORE_CAPITAL, ' ')).trim();
}

const readJoinedChart = (field, separator) =>
  readForumBars(unpackChart(field.replace(INSERTED_BREAK, separator)));

/**
 * Parses a chart `field` that may contain line breaks. An inserted or missing character usually
 * makes a packed chart invalid, so each break is tried as nothing and then as a space. If an
 * ambiguous break gives two different valid charts, the song is rejected.
 */
function readChartField(field) {
  const chart = attempt(() => readJoinedChart(field, ''));
  if (chart.failure) return readJoinedChart(field, ' ');
  if (field.includes(AMBIGUOUS_JOIN)) {
    const spacedChart = attempt(() => readJoinedChart(field, ' '));
    const isDifferent = JSON.stringify(spacedChart) !== JSON.stringify(chart);
    if (!spacedChart.failure && isDifferent) refuse('ambiguousBreak');
  }
  return chart;
}

/** One song of a forum link, from its fields as text. One with no `chart` was cut off. */
export function readForumSong(fields) {
  const title = shownTitle(normalizeField(fields.title));
  return attempt(() => {
    const { timeSig, measures } = readChartField(fields.chart ?? refuse('cutOff'));
    const styleLabel = normalizeField(fields.label);
    const style = findNearestStyle({
      playbackStyle: normalizeField(fields.playbackStyle),
      label: styleLabel,
      timeSig,
    });
    const named = readKey(normalizeField(fields.key));
    const key = KEY_NAME.test(named) ? named : 'C';
    const playbackKey = parseInt(normalizeField(fields.playbackKey), 10);
    const song = {
      title,
      composer: readComposerField(normalizeField(fields.composer)),
      styleId: style.id,
      styleLabel,
      key,
      timeSig,
      tempo: parseInt(normalizeField(fields.tempo), 10) || style.tempo,
      repeats: parseInt(normalizeField(fields.repeats), 10) || USUAL_REPEATS,
      measures,
    };
    return Number.isSafeInteger(playbackKey)
      ? { song, chosenKey: keyOfNumber(playbackKey, key) }
      : { song };
  }, title);
}
