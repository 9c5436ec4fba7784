import { endingOfPass, findRepeats, passesOf } from '../../chart/repeats.js';

/** The passes that take an ending: `1, 2, 3` for the first of a repeat played four times. */
function passesThrough(ending, repeat) {
  if (!ending) return '';
  const passes = Array.from({ length: passesOf(repeat) }, (_, index) => index + 1);
  return passes.filter((pass) => endingOfPass(repeat, pass) === ending).join(', ') || ending;
}

/** A bracket runs to its repeat sign. One that has none stays open over a single measure. */
function bracketEnd(measures, start) {
  for (let index = start; index < measures.length; index++) {
    const { ending, repeatStart, repeatEnd } = measures[index];
    if (index > start && (repeatStart || ending !== undefined)) break;
    if (repeatEnd) return { index, type: 'stop' };
  }
  return { index: start, type: 'discontinue' };
}

function barLine(location, style, ...signs) {
  if (!style && !signs.some(Boolean)) return '';
  const content = `<bar-style>${style || 'regular'}</bar-style>${signs.join('')}`;
  return `<barline location="${location}">${content}</barline>`;
}

function closingStyle({ repeatEnd, closingLine }, next) {
  if (repeatEnd || closingLine === 'final') return 'light-heavy';
  if (closingLine === 'double' || next?.doubleStart) return 'light-light';
  return next ? '' : 'light-heavy';
}

/** The `{left, right}` bar lines of each measure, with their repeats and endings. */
export function barLinesOf(measures) {
  const { byEnd, byEnding } = findRepeats(measures);
  const bracketEnds = [];

  return measures.map((measure, index) => {
    const { ending, repeatStart, repeatEnd } = measure;
    let bracket;
    if (ending !== undefined) {
      const number = passesThrough(ending, byEnding[index]);
      const end = bracketEnd(measures, index);
      bracket = `<ending number="${number}" type="start"/>`;
      bracketEnds[end.index] = `<ending number="${number}" type="${end.type}"/>`;
    }
    const forward = repeatStart && '<repeat direction="forward"/>';
    const backward =
      repeatEnd && `<repeat direction="backward" times="${passesOf(byEnd[index])}"/>`;
    const style = closingStyle(measure, measures[index + 1]);
    return {
      left: barLine('left', repeatStart && 'heavy-light', bracket, forward),
      right: barLine('right', style, bracketEnds[index], backward),
    };
  });
}
