import { findNearestStyle } from '../band/styleMatching.js';
import { attempt, refuse } from './failures.js';
import { readForumBars } from './forumBars.js';
import { keyOfNumber, readComposerField, shownTitle } from './forumNames.js';
import { unpackChart } from './forumPacking.js';
import { JOIN, withoutJoins } from './linkBody.js';
import { KEY_NAME, USUAL_REPEATS, readKey } from './tokens.js';

const INSERTED_BREAK = new RegExp(`${JOIN}|<br ?/?>`, 'g');

const tidy = (field = '') => withoutJoins(field).trim();

/**
 * One character more or less turns a packed chart to nonsense. So where mail or a forum broke the
 * link, the chart is read with the break closed up, and failing that with a space in its place.
 */
function readChartField(field) {
  const read = (filler) => readForumBars(unpackChart(field.replace(INSERTED_BREAK, filler)));
  const closedUp = attempt(() => read(''));
  return closedUp.failure ? read(' ') : closedUp;
}

/** One song of a forum link, from its fields as text. One with no `chart` was cut off. */
export function readForumSong(fields) {
  const title = shownTitle(tidy(fields.title));
  return attempt(() => {
    const { timeSig, measures } = readChartField(fields.chart ?? refuse('cutOff'));
    const styleLabel = tidy(fields.label);
    const style = findNearestStyle({
      playbackStyle: tidy(fields.playbackStyle),
      label: styleLabel,
      timeSig,
    });
    const named = readKey(tidy(fields.key));
    const key = KEY_NAME.test(named) ? named : 'C';
    const playbackKey = parseInt(tidy(fields.playbackKey), 10);
    const song = {
      title,
      composer: readComposerField(tidy(fields.composer)),
      styleId: style.id,
      styleLabel,
      key,
      timeSig,
      tempo: parseInt(tidy(fields.tempo), 10) || style.tempo,
      repeats: parseInt(tidy(fields.repeats), 10) || USUAL_REPEATS,
      measures,
    };
    return Number.isSafeInteger(playbackKey)
      ? { song, chosenKey: keyOfNumber(playbackKey, key) }
      : { song };
  }, title);
}
