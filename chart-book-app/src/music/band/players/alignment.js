/** @typedef {import('../patterns.js').Hit & {span: import('../barContext.js').Span}} AlignedHit */

/**
 * @typedef {object} AlignmentRules
 * @property {number} maxAnticipation How many beats early the next chord may be played.
 * @property {number} maxDownbeatDelay How many beats late the bar's first chord may be played.
 * @property {number} maxMidBarDelay Likewise for the other chords.
 * @property {number} [maxLength] Shortens longer hits, in beats.
 * @property {boolean} [allowsEmptyBar] A bar on an unchanged chord may have no hits.
 * @property {string} insertedSymbol Played on a chord that the pattern misses.
 * @property {string} approachSymbols Symbols that take the chord that starts as they end.
 * @property {(symbol: string) => number} getWeight Hits state a chord once their weights sum to 1.
 */

const EPSILON = 1e-6;
const MIN_ANTICIPATED_CHORD_BEATS = 1.5;

/** In beats. A hit nearer than this to an off-beat change would sound as a flam with it. */
const MIN_DISTANCE_TO_CHANGE = 0.2;

const isOffBeat = (beat) => beat % 1 !== 0;

const collidesWithChange = ({ beat }, spans) =>
  spans.some(
    ({ start }) =>
      isOffBeat(start) && beat !== start && Math.abs(beat - start) < MIN_DISTANCE_TO_CHANGE
  );

/** Whether `hit`, which starts in `span`, plays the chord of the next span. */
function isAnticipation(hit, nextHit, span, context, rules) {
  const { next } = span;
  const isLastSpan = span.end === context.beatCount;
  if (!next?.harmony || next.isHeld || hit.beat === span.start) return false;
  if (isLastSpan && !context.allowsTie) return false;
  const overlap = hit.beat + hit.length - span.end;
  if (rules.approachSymbols.includes(hit.symbol)) return overlap > -EPSILON;
  if (overlap > EPSILON && !next.isChange) return true;
  if (next.end - next.start < MIN_ANTICIPATED_CHORD_BEATS) return false;
  if (span.end - hit.beat > rules.maxAnticipation + EPSILON || isOffBeat(span.end)) return false;
  return overlap > EPSILON || (!isLastSpan && isOffBeat(hit.beat) && nextHit?.beat !== span.end);
}

/** Assigns each hit to a span and ends it with that span. Hits under N.C. or a tie are dropped. */
function assignSpans(hits, context, rules, tiedBeats) {
  const aligned = [];
  let span = context.spans[0];
  hits.forEach((hit, index) => {
    while (hit.beat >= span.end) span = span.next;
    if (hit.beat < tiedBeats - EPSILON || !span.harmony) return;
    if (collidesWithChange(hit, context.spans)) return;
    const owner = isAnticipation(hit, hits[index + 1], span, context, rules) ? span.next : span;
    const length = Math.min(hit.length, owner.end - hit.beat);
    aligned.push({ beat: hit.beat, length, symbol: hit.symbol, span: owner });
  });
  return aligned;
}

/** Whether the `aligned` hits fail to state the chord of `span` in time. */
function isSpanMissed(span, aligned, writtenHits, rules) {
  const statingHits = aligned.filter((hit) => hit.span === span && rules.getWeight(hit.symbol) > 0);
  const weight = statingHits.reduce((sum, hit) => sum + rules.getWeight(hit.symbol), 0);
  if (weight < 1) return true;
  const delay = statingHits[0].beat - span.start;
  if (delay <= 0) return false;
  const isSustainedAcross = writtenHits.some(
    ({ beat, length }) => beat < span.start && beat + length > span.start + EPSILON
  );
  // A chord written off the beat is an accent, and a sustained note must change with the chord.
  if (isOffBeat(span.start) || isSustainedAcross) return true;
  return delay > (span.start === 0 ? rules.maxDownbeatDelay : rules.maxMidBarDelay);
}

/** Inserts a hit at the start of `span`. It replaces any hit there, and lasts until the next. */
function insertHit(aligned, span, symbol) {
  const before = aligned
    .filter((hit) => hit.beat < span.start)
    .map((hit) => ({ ...hit, length: Math.min(hit.length, span.start - hit.beat) }));
  const after = aligned.filter((hit) => hit.beat > span.start);
  const length = Math.min(after[0]?.beat ?? span.end, span.end) - span.start;
  return [...before, { beat: span.start, length, symbol, span }, ...after];
}

/**
 * Aligns one bar of `hits` with the chords, so that each chord sounds and none overlaps the next.
 * @param {AlignmentRules} rules
 * @param {{tiedBeats?: number}} state `tiedBeats` is how far the last hit extends into the next
 *   bar. It is read and then updated.
 * @returns {AlignedHit[]}
 */
export function alignHits(hits, context, rules, state) {
  const { tiedBeats = 0 } = state;
  let aligned = assignSpans(hits, context, rules, tiedBeats);
  for (const span of context.spans) {
    const isTiedIn = span.start === 0 && tiedBeats > 0;
    const isContinued =
      !span.isChange && !span.isHeld && (aligned.length > 0 || rules.allowsEmptyBar);
    if (span.harmony && !isTiedIn && !isContinued && isSpanMissed(span, aligned, hits, rules)) {
      aligned = insertHit(aligned, span, rules.insertedSymbol);
    }
  }

  const lastHit = aligned.at(-1);
  const overlap = lastHit ? lastHit.beat + lastHit.length - context.beatCount : 0;
  state.tiedBeats = overlap > EPSILON ? overlap : 0;
  for (const hit of aligned) {
    if (hit.length > rules.maxLength && !hit.span.isHeld) hit.length = rules.maxLength;
  }
  return aligned;
}
