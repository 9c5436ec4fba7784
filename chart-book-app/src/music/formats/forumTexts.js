import { JUMP_WORDS, jumpOf } from './tokens.js';

/** A text's height runs from 00, under the row, to 74, over it. */
export const TOP_HEIGHT = 74;
const HEIGHT = /^\*(\d\d?)?/;

const LEADING_JUMP = new RegExp(`^${JUMP_WORDS.source}`, 'i');
const BARS_TO_LOOK_AHEAD = 3;

/** The fields of a Measure that a text commands, and the words left over to be shown. */
export function readCommand(words) {
  if (/^fine$/i.test(words)) return { command: { fine: true }, shown: '' };
  if (/^[1-9]\d{0,3}x$/i.test(words)) {
    return { command: { repeatCount: parseInt(words, 10) }, shown: '' };
  }
  const jump = LEADING_JUMP.exec(words);
  if (!jump) return { shown: words };
  return { command: { jump: jumpOf(jump) }, shown: words.slice(jump[0].length).trim() };
}

/** Puts a text's command on `commanded`, and its words on `labelled`. */
export function addText(text, commanded, labelled) {
  const [prefix = '', height = 0] = HEIGHT.exec(text) ?? [];
  const { command, shown } = readCommand(text.slice(prefix.length).trim().replace(/ {2,}/g, ' '));
  Object.assign(commanded, command);
  if (!shown) return;
  const field = height > TOP_HEIGHT / 2 ? 'textAbove' : 'text';
  labelled[field] = labelled[field] ? `${labelled[field]} ${shown}` : shown;
}

const isClosed = (measure) => measure.closingLine || measure.repeatEnd;

/** Where a jump whose words stand in the measure at `index` is taken. */
export function jumpingMeasure(measures, index) {
  const landing = measures.findLast((measure) => measure.coda);
  for (const measure of measures.slice(index, index + BARS_TO_LOOK_AHEAD + 1)) {
    const { sectionLabel, repeatStart, ending, jump } = measure;
    const startsAnew = sectionLabel || repeatStart || ending || jump || measure === landing;
    if (startsAnew && measure !== measures[index]) break;
    if (isClosed(measure)) return measure;
  }
  return measures[index];
}

/** The words of a jump are wide, so they often start a bar or two before the line they mean. */
export function moveJumpsToClosingLines(measures) {
  measures.forEach((measure, index) => {
    const { jump } = measure;
    if (!jump) return;
    delete measure.jump;
    jumpingMeasure(measures, index).jump = jump;
  });
}
