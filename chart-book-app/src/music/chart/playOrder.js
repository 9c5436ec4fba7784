import { LIMITS } from '../limits.js';
import { endingOfPass, findRepeats, passesOf } from './repeats.js';

/** After a jump: the ending that it names, or the one that holds its sign, or else the last. */
function endingAfterJump(measures, repeat, { to }) {
  if (repeat.endings[to] !== undefined) return to;
  const last = endingOfPass(repeat, passesOf(repeat));
  for (let number = 1; number < last; number++) {
    const ending = measures.slice(repeat.endings[number], repeat.ends[number - 1] + 1);
    if (ending.some((measure) => measure[to])) return number;
  }
  return last;
}

/** Follows repeats, endings and jumps from the measure at `start` to the end of the form. */
function walk(measures, start, landing) {
  const { byEnd, byEnding } = findRepeats(measures);
  const segno = measures.findIndex((measure) => measure.segno);
  const canLeave = measures.findIndex((measure) => measure.coda) < landing;
  const passes = new Map();
  const jumpsTaken = new Set();
  let jump = null;

  function enter(index) {
    const repeat = byEnding[index];
    if (repeat?.endings[1] !== index) return index;
    const number = jump
      ? endingAfterJump(measures, repeat, jump)
      : endingOfPass(repeat, passes.get(repeat) ?? 1);
    const ending = repeat.endings[number];
    return ending >= index ? ending : (repeat.ends[0] ?? index - 1) + 1;
  }

  function after(index) {
    const measure = measures[index];
    const isBoundForCoda = jump?.to === 'coda' && canLeave;
    if (measure.fine && jump && !isBoundForCoda) return measures.length;
    if (measure.coda && index < landing && isBoundForCoda) {
      // The coda's own repeats have not been played yet.
      jump = null;
      return landing;
    }
    const repeat = byEnd[index];
    const pass = passes.get(repeat) ?? 1;
    if (repeat && !jump && pass < passesOf(repeat)) {
      passes.set(repeat, pass + 1);
      return repeat.start;
    }
    if (!measure.jump || jumpsTaken.has(index)) return index + 1;
    jumpsTaken.add(index);
    jump = measure.jump;
    return jump.from === 'segno' && segno >= 0 ? segno : 0;
  }

  const order = [];
  for (let index = enter(start); index < measures.length; index = enter(after(index))) {
    if (order.push(index) > LIMITS.playedMeasures) break;
  }
  return order;
}

/** For an outro the form is left at the last coda sign that it passes outside a first ending. */
function upToLeavingSign(measures, form) {
  const repeats = findRepeats(measures).byEnding;
  const isInFirstEnding = (index) =>
    repeats.some(({ endings, ends }) => endings[1] <= index && index <= ends[0]);
  const step = form.findLastIndex((index) => measures[index].coda && !isInFirstEnding(index));
  return step < 0 ? form : form.slice(0, step + 1);
}

function wholeOrder(measures, isLastPass) {
  const landing = measures.findLastIndex((measure) => measure.coda);
  const order = walk(measures, 0, landing);
  const isOutro = landing > 0 && !measures.some((measure) => measure.jump?.to === 'coda');
  if (!isOutro) return order;
  const arrival = order.indexOf(landing);
  const form = arrival < 0 ? order : order.slice(0, arrival);
  if (!isLastPass) return form;
  const outro = arrival < 0 ? walk(measures, landing, landing) : order.slice(arrival);
  return upToLeavingSign(measures, form)
    .concat(outro)
    .slice(0, LIMITS.playedMeasures + 1);
}

/**
 * The written measures of one pass through a song, as indexes in the order that they are played.
 * Only the last pass takes an outro coda and stops at END. A loop is played straight through.
 * An order longer than the limit is cut one measure past it, so that callers can tell.
 */
export function playOrder({ measures }, { isLastPass = true, stopsAtEnd = isLastPass, loop } = {}) {
  if (loop && loop.startMeasure < measures.length) {
    return [...measures.keys()].slice(loop.startMeasure, loop.endMeasure + 1);
  }
  const order = wholeOrder(measures, isLastPass);
  const end = stopsAtEnd ? order.findLastIndex((index) => measures[index].end) : -1;
  return end < 0 ? order : order.slice(0, end + 1);
}
