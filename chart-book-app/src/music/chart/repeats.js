/**
 * @typedef {object} Repeat
 * @property {number} start The measure that it returns to.
 * @property {number[]} ends The measures that close it: one, or one for each ending but the last.
 * @property {number[]} endings Where each ending starts, by its number.
 * @property {number} [count] Total passes, where the chart says.
 */

const repeatFrom = (start) => ({ start, ends: [], endings: [] });

/**
 * Pairs up repeat signs and endings, which real charts often leave unbalanced.
 * @returns {{byEnd: Repeat[], byEnding: Repeat[]}} By the measure that closes it or starts an ending.
 */
export function findRepeats(measures) {
  const byEnd = [];
  const byEnding = [];
  let open = repeatFrom(0);
  const withEndings = [];
  measures.forEach(({ repeatStart, repeatEnd, repeatCount, ending }, index) => {
    // A later ending may lie far down the page, or open a repeat of its own.
    const earlier = ending > 1 && withEndings.findLast(({ endings }) => endings.length === ending);
    if (repeatStart) open = repeatFrom(index);
    else if (earlier) open = earlier;
    if (ending) {
      const owner = earlier || open;
      if (owner.endings.length === 0) withEndings.push(owner);
      owner.endings[ending] ??= index;
      byEnding[index] = owner;
    }
    if (repeatCount) open.count = repeatCount;
    if (repeatEnd) {
      open.ends.push(index);
      byEnd[index] = open;
      open = repeatFrom(index + 1);
    }
  });
  return { byEnd, byEnding };
}

/** The endings that the repeat signs lead to. One more than these is reached only by a jump. */
const endingsInTurn = ({ ends, endings }) =>
  Math.max(2, Math.min(ends.length + 1, endings.length - 1));

export const passesOf = (repeat) => Math.max(repeat.count ?? 2, endingsInTurn(repeat));

/** Passes beyond the number of endings take the first. */
export const endingOfPass = (repeat, pass) =>
  Math.max(1, pass - passesOf(repeat) + endingsInTurn(repeat));
