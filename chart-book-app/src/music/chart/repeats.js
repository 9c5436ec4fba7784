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
  const withEndings = [];
  let open = repeatFrom(0);
  measures.forEach(({ repeatStart, repeatEnd, repeatCount, ending }, index) => {
    // A later ending may lie far down the page, or inside a repeat of its own.
    const earlier = ending > 1 && withEndings.findLast(({ endings }) => endings.length === ending);
    if (repeatStart) open = repeatFrom(index);
    else if (earlier && !measures[open.start].repeatStart) open = earlier;
    else if (ending === 1 && open.ends.length > 0) open = repeatFrom(open.ends.at(-1) + 1);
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

export const passesOf = (repeat) =>
  Math.max(repeat.count ?? 2, repeat.endings.length > 0 ? endingsInTurn(repeat) : 1);

/** Passes beyond the number of endings take the first. */
export const endingOfPass = (repeat, pass) =>
  Math.max(1, pass - passesOf(repeat) + endingsInTurn(repeat));
