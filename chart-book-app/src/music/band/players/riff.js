import { getDegreeSemitones } from '../harmony.js';
import { getBarHits } from '../patterns.js';
import { alignHits } from './alignment.js';
import { APPROACH_SYMBOLS, getApproachPitches } from './approaches.js';
import { BASS_MAX_PITCH, BASS_MIN_PITCH } from './ranges.js';
import { reduceLeaps, selectRootPitch } from './riffOctaves.js';

// Riff symbols, besides APPROACH_SYMBOLS:
//   1 to 8  degrees of the chord, upward from its root
//   s l t   the fifth, sixth and seventh below the root (sol, la, te)
//   b       the flat fifth, as a passing note
//   x       a dead note
const LOWER_DEGREES = { s: 5, l: 6, t: 7 };
const MELODIC_SYMBOLS = /[34678b]/;
const FLAT_FIFTH = 6;
/** Semitones above the lowest pitch, past which a fifth is played below its root instead. */
const MAX_FIFTH_HEIGHT = 20;

const ACCENTS = { downbeat: 1.03, plain: 0.98, pickup: 0.87, dead: 0.8 };

/** With `isMelodic`, a high fifth stays above the root, so that the line keeps its shape. */
function getSymbolPitch(symbol, harmony, rootPitch, part, isMelodic) {
  const { minPitch = BASS_MIN_PITCH, maxPitch = BASS_MAX_PITCH, isBluesy } = part;
  // A slash chord exists for its bass note, so the riff stays on that note.
  if (harmony.isSlash && symbol !== '8') return rootPitch;
  if (symbol === 'b') return rootPitch + FLAT_FIFTH;
  const degree = LOWER_DEGREES[symbol] ?? Number(symbol);
  const pitch = rootPitch + getDegreeSemitones(harmony, degree, isBluesy);
  const isHighFifth = degree === 5 && !isMelodic && pitch > minPitch + MAX_FIFTH_HEIGHT;
  const fitsBelow = symbol in LOWER_DEGREES && pitch - 12 >= minPitch;
  return pitch > maxPitch || isHighFifth || fitsBelow ? pitch - 12 : pitch;
}

function getAccent({ beat, length, symbol }, beatAccents = [1]) {
  const beatAccent = beatAccents[Math.floor(beat) % beatAccents.length];
  if (symbol === 'x') return ACCENTS.dead;
  if (beat % 1 !== 0 && length <= 0.5) return ACCENTS.pickup * beatAccent;
  return (beat === 0 ? ACCENTS.downbeat : ACCENTS.plain) * beatAccent;
}

/** Gives the hits of each mid-bar chord the symbols of `openingHits`, the start of the pattern. */
function restartOnChanges(hits, openingHits) {
  let indexInSpan = 0;
  return hits.map((hit, index) => {
    indexInSpan = hit.span === hits[index - 1]?.span ? indexInSpan + 1 : 0;
    return hit.span.start > 0 ? { ...hit, symbol: openingHits[indexInSpan]?.symbol ?? '1' } : hit;
  });
}

function getAlignedHits(pattern, { part, context, state }) {
  const rules = {
    maxAnticipation: part.maxAnticipation ?? 0,
    maxDownbeatDelay: part.maxDownbeatDelay ?? 0,
    maxMidBarDelay: 0,
    maxLength: part.maxLength,
    insertedSymbol: '1',
    approachSymbols: '',
    getWeight: (symbol) => (symbol === 'x' ? 0 : 1),
  };
  if (!part.restartsOnChange) return alignHits(getBarHits(pattern, context), context, rules, state);
  const hits = alignHits(getBarHits(pattern, context, state.barsOnChord), context, rules, state);
  return restartOnChanges(hits, getBarHits(pattern, context, 0));
}

/** Returns the bass note of the next bar, or undefined if that bar starts with no chord. */
function selectTargetPitch(events, { part, context, state }) {
  const nextHarmony = context.spans.at(-1).next?.harmony;
  if (!nextHarmony) return undefined;
  const nearRootPitch = selectRootPitch(nextHarmony, state.rootPitch, part);
  const lastPitch = events.findLast(({ pitch }) => pitch !== undefined)?.pitch;
  const followsLastPitch = state.endsInApproach || lastPitch - nearRootPitch > 12;
  return followsLastPitch ? selectRootPitch(nextHarmony, lastPitch, part, true) : nearRootPitch;
}

/** Sets the pitch of each approach note in `events`, working backward from its target. */
function resolveApproaches(events, hits, { part, state }) {
  for (let end = events.length; end > 0; end--) {
    if (events[end - 1].pitch !== undefined) continue;
    const { symbol, span } = hits[end - 1];
    let start = end - 1;
    while (hits[start - 1]?.symbol === symbol && events[start - 1].pitch === undefined) start--;
    const pitches = getApproachPitches(symbol, end - start, {
      harmony: span.harmony,
      fromPitch: events[start - 1]?.pitch ?? selectRootPitch(span.harmony, state.rootPitch, part),
      targetPitch: events[end]?.pitch ?? state.targetPitch ?? state.rootPitch,
      minPitch: part.minPitch ?? BASS_MIN_PITCH,
    });
    pitches.forEach((pitch, index) => {
      events[start + index].pitch = pitch;
    });
  }
}

/**
 * Plays one bar of a line written in degrees. The first note of each chord is its bass note.
 * @param {import('../ensemble.js').Player} player
 * @returns {import('../ensemble.js').NoteEvent[]}
 */
export function playRiff(pattern, player) {
  const { part, context, state } = player;
  const [firstSpan] = context.spans;
  const isRestart = firstSpan.isChange || state.endsInApproach;
  state.barsOnChord = isRestart ? 0 : (state.barsOnChord ?? 0) + 1;
  let statedSpan = state.tiedBeats > 0 || !isRestart ? firstSpan : undefined;
  const hits = getAlignedHits(pattern, player);
  const isMelodic = MELODIC_SYMBOLS.test(pattern);

  const events = hits.map((hit) => {
    const { beat, length, symbol, span } = hit;
    state.rootPitch = selectRootPitch(span.harmony, state.rootPitch, part);
    const event = { beat, length, pitch: undefined, accent: getAccent(hit, part.beatAccents) };
    if (symbol === 'x') return { ...event, pitch: state.rootPitch, touch: 'dead' };
    const isFirstOfChord = span !== statedSpan && (span.isChange || span === firstSpan);
    statedSpan = span;
    if (isFirstOfChord && symbol !== '8') event.pitch = state.rootPitch;
    else if (span.harmony.isSlash || !APPROACH_SYMBOLS.includes(symbol)) {
      event.pitch = getSymbolPitch(symbol, span.harmony, state.rootPitch, part, isMelodic);
    }
    return event;
  });

  state.endsInApproach = events.length > 0 && events.at(-1).pitch === undefined;
  state.targetPitch = selectTargetPitch(events, player);
  resolveApproaches(events, hits, player);
  reduceLeaps(events, state.targetPitch, part);
  state.rootPitch = state.targetPitch ?? state.rootPitch;
  state.previousPitch = events.at(-1)?.pitch;
  return events;
}
