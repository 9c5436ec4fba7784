import { getOrCreate } from './cache.js';

// A pattern is a string. `|` separates bars and a space separates beats. The characters of a beat
// divide it equally: `x xx xxx xxxx` is a quarter, two eighths, a triplet and four sixteenths.
// `.` is a rest, `-` extends the previous hit, and each `~` at the end of a bar ties the last hit
// half a beat into the next bar. Every other character is a symbol that the player interprets.

/** @typedef {{beat: number, length: number, symbol: string}} Hit In beats, from 0. */

const TIE_BEATS = 0.5;

/** For a pattern of each beat count, the indexes of the beats that act as the four beats of 4/4. */
const TO_COMMON_TIME = { 2: [0, 1, 0, 1], 3: [0, 1, 0, 2], 4: [0, 1, 2, 3], 5: [0, 1, 3, 4] };

/** For a bar of each beat count, the indexes of the beats of 4/4 that fill it. */
const FROM_COMMON_TIME = {
  2: [0, 1],
  3: [0, 1, 3],
  4: [0, 1, 2, 3],
  5: [0, 1, 1, 2, 3],
  6: [0, 1, 1, 2, 1, 3],
  7: [0, 1, 2, 1, 0, 1, 3],
};

function parseHits(beats, tieCount) {
  const hits = [];
  let openHit;
  beats.forEach((symbols, beatIndex) => {
    const getBeat = (index) => (beatIndex * symbols.length + index) / symbols.length;
    Array.from(symbols).forEach((symbol, index) => {
      if (symbol === '.') openHit = undefined;
      else if (symbol !== '-') {
        openHit = { beat: getBeat(index), length: 0, symbol };
        hits.push(openHit);
      }
      if (openHit) openHit.length = getBeat(index + 1) - openHit.beat;
    });
  });
  if (openHit) openHit.length += tieCount * TIE_BEATS;
  return hits;
}

function parseBar(text) {
  const untied = text.replace(/~+$/, '');
  return { beats: untied.split(' '), tieCount: text.length - untied.length };
}

/** Drops the hits from `endBeat` on, and shortens those that cross it. */
const truncateHits = (hits, endBeat) =>
  hits
    .filter(({ beat }) => beat < endBeat)
    .map((hit) => ({ ...hit, length: Math.min(hit.length, endBeat - hit.beat) }));

function fitHits(bars, barIndex, beatCount) {
  const writtenBeatCount = bars[0].beats.length;
  if (writtenBeatCount === 4 && beatCount === 8) {
    const secondHalf = fitHits(bars, 2 * barIndex + 1, 4);
    const shifted = secondHalf.map((hit) => ({ ...hit, beat: hit.beat + 4 }));
    return [...fitHits(bars, 2 * barIndex, 4), ...shifted];
  }
  if (writtenBeatCount === 4 && beatCount === 2) {
    const { beats, tieCount } = bars[Math.floor(barIndex / 2) % bars.length];
    return barIndex % 2 ? parseHits(beats.slice(2), tieCount) : parseHits(beats.slice(0, 2), 0);
  }

  const { beats, tieCount } = bars[barIndex % bars.length];
  const wholeBeatCount = Math.ceil(beatCount);
  const commonTimeBeats = TO_COMMON_TIME[writtenBeatCount].map((index) => beats[index]);
  const fittedBeats =
    writtenBeatCount === wholeBeatCount
      ? beats
      : FROM_COMMON_TIME[wholeBeatCount].map((index) => commonTimeBeats[index]);
  const hits = parseHits(fittedBeats, tieCount);
  return beatCount === wholeBeatCount ? hits : truncateHits(hits, beatCount);
}

const parsedPatterns = new Map();

const parsePattern = (pattern) =>
  getOrCreate(parsedPatterns, pattern, () => ({
    bars: pattern.split('|').map(parseBar),
    cyclesByBeatCount: new Map(),
  }));

export const countBars = (pattern) => parsePattern(pattern).bars.length;

export const countBeats = (pattern) => parsePattern(pattern).bars[0].beats.length;

/** @returns {Hit[]} Bar `barIndex` of the repeating `pattern`, fitted to `beatCount`. Read-only. */
export function getHits(pattern, barIndex, beatCount) {
  const { bars, cyclesByBeatCount } = parsePattern(pattern);
  // In 2/4 a written bar is spread over two, so a cycle is up to twice as long as the pattern.
  const cycle = getOrCreate(cyclesByBeatCount, beatCount, () => []);
  const index = barIndex % (2 * bars.length);
  cycle[index] ??= fitHits(bars, index, beatCount);
  return cycle[index];
}

/** @returns {Hit[]} The hits of `pattern` in the bar of `context`, up to any held chord. */
export function getBarHits(pattern, context, barIndex = context.patternBar) {
  const hits = getHits(pattern, barIndex, context.beatCount);
  return context.holdBeat < context.beatCount ? truncateHits(hits, context.holdBeat) : hits;
}

/** Selects the pattern that a part plays in the bar of `context`. */
export function selectPattern({ patterns, turnarounds, leadIns, isImprovised }, context) {
  const { variant } = context;
  if (turnarounds && context.isPhraseEnd) return turnarounds[variant % turnarounds.length];
  if (leadIns && context.hasLeadIn) return leadIns[variant % leadIns.length];
  if (isImprovised) return patterns[Math.floor(context.phraseChoice * patterns.length)];
  if (variant === 0 || patterns.length === 1) return patterns[0];
  return patterns[1 + (variant % (patterns.length - 1))];
}
