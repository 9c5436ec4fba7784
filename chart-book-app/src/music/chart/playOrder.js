import { LIMITS } from '../limits.js';
import { endingOfPass, findRepeats, passesOf } from './repeats.js';

function loopOrder(measures, { startMeasure, endMeasure }) {
  const length = Math.min(endMeasure, measures.length - 1) - startMeasure + 1;
  return Array.from({ length }, (_, step) => startMeasure + step);
}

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

/**
 * The written measures of one pass through a song, as indexes in the order that they are played.
 * Only the last pass takes an outro coda and obeys END. A loop is played straight through.
 * An order longer than the limit is cut one measure past it, so that callers can tell.
 */
export function playOrder({ measures }, { isLastPass = true, stopsAtEnd = isLastPass, loop } = {}) {
  if (loop && loop.startMeasure < measures.length) return loopOrder(measures, loop);

  const { byEnd, byEnding } = findRepeats(measures);
  const landing = measures.findLastIndex((measure) => measure.coda);
  const isOutro = landing > 0 && !measures.some((measure) => measure.jump?.to === 'coda');
  const passes = new Map();
  const jumpsTaken = new Set();
  const order = [];
  let jump = null;

  function enterEnding(index) {
    const repeat = byEnding[index];
    if (repeat?.endings[1] !== index) return index;
    const number = jump
      ? endingAfterJump(measures, repeat, jump)
      : endingOfPass(repeat, passes.get(repeat) ?? 1);
    return repeat.endings[number] ?? (repeat.ends[0] ?? index - 1) + 1;
  }

  function after(index) {
    const measure = measures[index];
    const repeat = byEnd[index];
    if (measure.fine && jump && jump.to !== 'coda') return measures.length;
    if (measure.coda && index < landing && jump?.to === 'coda') {
      jump = null;
      return landing;
    }
    const pass = passes.get(repeat) ?? 1;
    if (repeat && !jump && pass < passesOf(repeat)) {
      passes.set(repeat, pass + 1);
      return repeat.start;
    }
    if (measure.jump && !jumpsTaken.has(index)) {
      jumpsTaken.add(index);
      jump = measure.jump;
      return jump.from === 'segno'
        ? Math.max(
            0,
            measures.findIndex(({ segno }) => segno)
          )
        : 0;
    }
    return index + 1;
  }

  let index = enterEnding(0);
  while (index < measures.length && order.length <= LIMITS.playedMeasures) {
    if (isOutro && !isLastPass && index === landing) break;
    order.push(index);
    index = enterEnding(after(index));
  }
  if (!isLastPass) return order;
  const leave = isOutro ? order.findLastIndex((at) => at < landing && measures[at].coda) : -1;
  const tail = order.indexOf(landing);
  const played =
    leave >= 0 && tail > leave ? [...order.slice(0, leave + 1), ...order.slice(tail)] : order;
  const end = !stopsAtEnd ? -1 : played.findLastIndex((at) => measures[at].end);
  return end < 0 ? played : played.slice(0, end + 1);
}
