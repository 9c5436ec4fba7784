import { pick } from '../chance.js';
import { DRUM_KEYS } from '../drumKeys.js';
import { countBeats, getBarHits, getHits } from '../patterns.js';

// A groove maps names in DRUM_KEYS to patterns. `X` is an accent, `x` a plain stroke, `o` a soft
// one, `g` a ghost note, `?` an optional ghost note, `f` a feathered stroke and `z` a press roll.
const STROKE_ACCENTS = { X: 1.18, x: 1, o: 0.76, g: 0.44, '?': 0.46, f: 0.3, z: 0.74 };

const OPTIONAL_STROKE_PROBABILITY = 0.45;
const ROLL_BOUNCE_COUNT = 4;
const MAX_ROLL_BOUNCE_SECONDS = 0.032;
const FILL_CRESCENDO_PER_BEAT = 0.06;

const TIMEKEEPING_DRUMS = ['closedHat', 'openHat', 'ride', 'rideBell', 'shell'];
/** A fill on any of these interrupts all of them, since it takes both sticks. */
const STICK_DRUMS = [
  ...TIMEKEEPING_DRUMS,
  ...['snare', 'crossStick', 'highTom', 'lowTom', 'floorTom', 'highTimbale', 'lowTimbale'],
];

/** By a part's default sound: the drums that replace its strokes when another sound is selected. */
const SUBSTITUTE_DRUMS = {
  'brush-kit': { brushSweep: 'ride' },
  'string-chop': { mandolinChop: 'snare', guitarSlap: 'snare', bodySlap: 'kick' },
  percussion: {
    claves: 'crossStick',
    shell: 'closedHat',
    cowbell: 'rideBell',
    maracas: 'closedHat',
    longGuiro: 'openHat',
    shortGuiro: 'closedHat',
    highTimbale: 'snare',
    lowTimbale: 'lowTom',
    surdo: 'kick',
    lowBlock: 'crossStick',
  },
};

/** @typedef {import('../patterns.js').Hit & {drum: string, gain: number}} Stroke */

function listGrooveStrokes(groove, context) {
  const strokes = [];
  for (const drum in groove) {
    for (const { beat, length, symbol } of getBarHits(groove[drum], context)) {
      strokes.push({ drum, beat, length, symbol, gain: 1 });
    }
  }
  return strokes;
}

/** `symbolsByDrum` holds one symbol for each drum, all played at `beat`. */
const listUnisonStrokes = (symbolsByDrum, beat, length) =>
  Object.entries(symbolsByDrum).map(([drum, symbol]) => ({ drum, beat, length, symbol, gain: 1 }));

/** Replaces the end of `strokes` with `fill`. A short fill is the last beat of a long one. */
function applyFill(strokes, fill, { beatCount, fillSize }) {
  const drums = Object.keys(fill);
  const fillBeats = countBeats(fill[drums[0]]);
  const playedBeats = Math.min(fillSize === 'long' ? fillBeats : 1, Math.ceil(beatCount) - 1);
  const startBeat = beatCount - playedBeats;
  const fillStrokes = drums
    .flatMap((drum) =>
      getHits(fill[drum], 0, fillBeats).map(({ beat, length, symbol }) => {
        const gain = 1 - FILL_CRESCENDO_PER_BEAT * (fillBeats - 1 - beat);
        return { drum, beat: beat + beatCount - fillBeats, length, symbol, gain };
      })
    )
    .filter(({ beat }) => beat >= startBeat);
  const usesSticks = drums.some((drum) => STICK_DRUMS.includes(drum));
  const isInterrupted = ({ drum, beat }) =>
    beat >= startBeat && (drum in fill || (usesSticks && STICK_DRUMS.includes(drum)));
  return [...strokes.filter((stroke) => !isInterrupted(stroke)), ...fillStrokes];
}

/** Adds `accent` on beat 0. A crash replaces the timekeeping stroke there. */
function applyPhraseAccent(strokes, accent) {
  const isReplaced = ({ drum, beat }) =>
    beat === 0 && 'crash' in accent && TIMEKEEPING_DRUMS.includes(drum);
  return [...listUnisonStrokes(accent, 0, 1), ...strokes.filter((stroke) => !isReplaced(stroke))];
}

function listBarStrokes(groove, { part, ending, context, random }, isChordAnticipated) {
  const { beatCount, holdBeat, energy } = context;
  let strokes = listGrooveStrokes(groove, context);
  if (part.layer) strokes.push(...listGrooveStrokes(part.layer, context));
  if (holdBeat < beatCount) {
    return [...strokes, ...listUnisonStrokes(ending.holdDrums, holdBeat, beatCount - holdBeat)];
  }
  if (part.overlays && random() < 0.4 + energy * 0.6) {
    strokes.push(...listGrooveStrokes(pick(random, part.overlays), context));
  }
  if (part.phraseAccent && context.isPhraseStart) {
    strokes = applyPhraseAccent(strokes, part.phraseAccent);
  }
  if (part.fills && context.fillSize) return applyFill(strokes, pick(random, part.fills), context);
  if (part.anticipationAccent && isChordAnticipated && random() < 0.2 + energy * 0.7) {
    strokes.push(...listUnisonStrokes(part.anticipationAccent, beatCount - 0.5, 0.5));
  }
  return strokes;
}

function createRollBounces(event, beatSeconds) {
  const availableSeconds = (event.length * beatSeconds) / (ROLL_BOUNCE_COUNT + 2);
  const spacing = Math.min(MAX_ROLL_BOUNCE_SECONDS, availableSeconds);
  return Array.from({ length: ROLL_BOUNCE_COUNT }, (_, index) => ({
    ...event,
    accent: STROKE_ACCENTS.g,
    delay: event.delay + (index + 1) * spacing,
  }));
}

/**
 * Plays one bar of `groove` with the part's layer, overlays, accents and fills.
 * @param {import('../ensemble.js').Player} player
 * @param {boolean} isChordAnticipated Whether the comping part ties a chord into the next bar.
 * @returns {import('../ensemble.js').NoteEvent[]}
 */
export function playDrums(groove, player, isChordAnticipated) {
  const { part, sound, context, random } = player;
  const substitutes = sound === part.sound ? undefined : SUBSTITUTE_DRUMS[part.sound];
  const strokes = listBarStrokes(groove, player, isChordAnticipated);
  const events = [];
  for (const { drum, beat, length, symbol, gain } of strokes) {
    if (symbol === '?' && random() >= OPTIONAL_STROKE_PROBABILITY) continue;
    const pitch = DRUM_KEYS[substitutes?.[drum] ?? drum];
    const accent = gain * STROKE_ACCENTS[symbol];
    const duplicate = events.find((event) => event.beat === beat && event.pitch === pitch);
    if (duplicate) {
      duplicate.accent = Math.max(duplicate.accent, accent);
      continue;
    }
    const event = { beat, length, pitch, accent, delay: part.drumLagSeconds?.[drum] ?? 0 };
    events.push(event);
    if (symbol === 'z') events.push(...createRollBounces(event, context.beatSeconds));
  }
  return events;
}
