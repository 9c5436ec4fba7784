import { createArrangement } from './arrangement.js';
import { chanceFrom } from './chance.js';
import { createProgression } from './progression.js';

/**
 * @typedef {object} Span The beats of a bar that one chord lasts.
 * @property {number} start
 * @property {number} end
 * @property {import('./harmony.js').Harmony} [harmony] Undefined for N.C.
 * @property {boolean} isChange False if the chord continues from the previous bar.
 * @property {boolean} isHeld The chord is sustained, and the patterns stop.
 * @property {Span} [next] For the last span of a bar, the first span of the next bar.
 */

/**
 * @typedef {import('./arrangement.js').BarArrangement & object} BarContext The input of every
 *   player for one bar.
 * @property {number} barIndex
 * @property {import('./perform.js').PlayedBar} bar Without `time` and `notes`.
 * @property {number} beatCount The length of the bar in pattern beats.
 * @property {number} beatSeconds
 * @property {number} patternBar The bar of a multi-bar pattern to play, modulo its length. It does
 *   not reset at repeats or loop seams, so a clave keeps its direction.
 * @property {number} phraseChoice From 0 to 1, constant for two bars. Selects improvised patterns.
 * @property {Span[]} spans
 * @property {number} holdBeat The start of the first held span, or `beatCount` if there is none.
 * @property {boolean} isPhraseStart
 * @property {boolean} isPassEnd Whether the next bar starts another pass or the ending.
 * @property {boolean} hasLeadIn Whether to play a run into the chord of the next bar.
 * @property {boolean} allowsTie Whether a note may be tied into the next bar.
 * @property {import('./styles/endings.js').Figure} [figure] Replaces the patterns in the ending.
 */

const LEAD_IN_PROBABILITY = 0.5;
const GRID_STEPS_PER_BEAT = 12;
const THREE_TWO_CLAVE = /\b3\s*[-–:/]\s*2\b/;
/** Separates the random sequence of `phraseChoice` from those of the bars and the roles. */
const PHRASE_SEED = 101;

/** Removes rounding error from `beat`, so that a hit and a change on the same beat are equal. */
function snapToGrid(beat) {
  const snapped = Math.round(beat * GRID_STEPS_PER_BEAT) / GRID_STEPS_PER_BEAT;
  return Math.abs(snapped - beat) < 1e-3 ? snapped : beat;
}

const createSpans = ({ changes, beatCount }, startBeat, previousText) =>
  changes.map(({ offset, text, harmony, isHeld }, index) => ({
    start: startBeat + snapToGrid(offset * beatCount),
    end: startBeat + snapToGrid((changes[index + 1]?.offset ?? 1) * beatCount),
    harmony,
    isChange: index > 0 || text !== previousText,
    isHeld,
    next: undefined,
  }));

function createLinkedSpans(previous, current, next) {
  const spans = createSpans(current, 0, previous?.changes.at(-1).text);
  const nextBarSpans = next
    ? createSpans(next, current.beatCount, current.changes.at(-1).text)
    : [];
  spans.forEach((span, index) => {
    span.next = spans[index + 1] ?? nextBarSpans[0];
  });
  return spans;
}

/** A lead-in needs a whole bar of one chord, followed by a different bass note. */
function canLeadIn([span, ...laterSpans]) {
  const nextHarmony = span.next?.harmony;
  return laterSpans.length === 0 && Boolean(nextHarmony) && nextHarmony.bass !== span.harmony?.bass;
}

/** Clave patterns are written 2-3. A style label that says 3-2 starts them on their second bar. */
const getClaveOffset = ({ feel }, { styleLabel }) =>
  feel.hasClave && THREE_TWO_CLAVE.test(styleLabel) ? 1 : 0;

/** @returns {Generator<BarContext>} One for each bar of `timeline` from `startIndex`. */
export function* generateBarContexts(timeline, startIndex, seed) {
  const { style, chart, ending } = timeline;
  const progression = createProgression(timeline);
  const arrangement = createArrangement(timeline, seed);
  const claveOffset = getClaveOffset(style, chart.song);

  function readBar(barIndex) {
    if (barIndex === timeline.barCount) return undefined;
    const bar = timeline.getBar(barIndex);
    const beatCount = chart.beatCounts[bar.measure];
    return { bar, beatCount, changes: progression.analyzeBar(barIndex) };
  }

  let previous;
  let current = readBar(startIndex);
  for (let barIndex = startIndex; current; barIndex++) {
    const next = readBar(barIndex + 1);
    const { bar, beatCount } = current;
    const spans = createLinkedSpans(previous, current, next);
    const random = chanceFrom(seed, barIndex);
    const arranged = arrangement.arrangeBar(bar, random);
    const isBeforeEnding = Boolean(next?.bar.isEnding);
    const isEvenBar = arranged.barInPhrase % 2 === 1;

    // In V8, adding fields after a leading spread gives each object a hidden class of its own, which
    // slows every player that reads it.
    yield {
      barIndex,
      bar: next ? { nextMeasure: next.bar.measure, ...bar } : bar,
      ...arranged,
      beatCount,
      beatSeconds: (bar.duration - (bar.ringSeconds ?? 0)) / beatCount,
      patternBar: bar.isEnding ? bar.step - ending.startStep : barIndex + claveOffset,
      phraseChoice: chanceFrom(seed, Math.floor(barIndex / 2), PHRASE_SEED)(),
      spans,
      holdBeat: spans.find(({ isHeld }) => isHeld)?.start ?? beatCount,
      isPhraseStart: arranged.barInPhrase === 0 && barIndex > 0,
      isPhraseEnd: arranged.isPhraseEnd || isBeforeEnding,
      isPassEnd: next?.bar.pass !== bar.pass || isBeforeEnding,
      fillSize: isBeforeEnding ? 'long' : arranged.fillSize,
      hasLeadIn: isEvenBar && canLeadIn(spans) && random() < LEAD_IN_PROBABILITY,
      allowsTie: !isBeforeEnding,
      figure: bar.isEnding ? ending.figure : undefined,
    };
    previous = current;
    current = next;
  }
}
