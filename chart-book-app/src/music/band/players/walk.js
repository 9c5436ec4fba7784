import { createBalancedChoice } from '../chance.js';
import { isChordTone, transposeAbove } from '../harmony.js';
import { BASS_MAX_PITCH, BASS_MIN_PITCH } from './ranges.js';
import { searchWalkingLine } from './walkSearch.js';

/**
 * @typedef {object} WalkSettings Rates are probabilities, from 0 to 1.
 * @property {number} [noteLength] In beats.
 * @property {number} [halfStepRate] Of reaching a new chord by half step.
 * @property {number} [inversionRate] Of starting a new chord on its third or fifth. With 0, every
 *   bar starts on the bass note.
 * @property {number} [stepCost] Above 0 it favors arpeggios, and below 0 scales.
 * @property {number} [skipRate] Of adding an eighth note after a beat.
 * @property {number} [dropRate] Of replacing a beat with a falling triplet.
 * @property {number} [contourSemitones] How far the register rises and falls over several bars.
 */
const DEFAULT_SETTINGS = {
  noteLength: 1,
  halfStepRate: 0.48,
  inversionRate: 0.32,
  stepCost: 0,
  skipRate: 0,
  dropRate: 0,
  contourSemitones: 5,
};

const CENTER_PITCH = 39;
const PHRASE_START_PITCH = 36;
const MAX_TARGET_PITCH = BASS_MAX_PITCH - 3;
/** Prime, so that the contour falls differently on each chorus. */
const CONTOUR_PERIOD_BARS = 7;
const REGISTER_COST_PER_SEMITONE = 0.22;
const SAME_CHORD_INVERSION_RATE = 0.7;
const MAX_SEGMENT_NOTES = 4;
const ORNAMENT_ACCENT = 0.8;
const MIN_ORNAMENTED_NOTE_SECONDS = 0.28;

/** Returns the beats of the notes of `span`, in groups of at most MAX_SEGMENT_NOTES. */
function splitIntoSegments({ start, end, isHeld }, noteLength) {
  if (isHeld) return [[start]];
  const beats = [start];
  const minLength = noteLength * 0.75;
  const secondBeat = Math.ceil((start + minLength) / noteLength) * noteLength;
  for (let beat = secondBeat; beat <= end - minLength; beat += noteLength) beats.push(beat);
  const segmentCount = Math.ceil(beats.length / MAX_SEGMENT_NOTES);
  const size = Math.ceil(beats.length / segmentCount);
  return Array.from({ length: segmentCount }, (_, index) =>
    beats.slice(index * size, (index + 1) * size)
  );
}

/** Lists the pitches on which `harmony` may start. The nearest to `centerPitch` costs 0. */
function listTargets({ root, bass, third = 7, fifth }, isInversion, centerPitch) {
  const tones = isInversion ? [root + third, root + (fifth === 7 ? fifth : third)] : [bass];
  const pitches = tones
    .map((tone) => transposeAbove(BASS_MIN_PITCH, tone))
    .flatMap((pitch) => [pitch, pitch + 12, pitch + 24])
    .filter((pitch) => pitch <= MAX_TARGET_PITCH);
  const distances = pitches.map((pitch) => Math.abs(pitch - centerPitch));
  const minDistance = Math.min(...distances);
  return pitches.map((pitch, index) => ({
    pitch,
    cost: (distances[index] - minDistance) * REGISTER_COST_PER_SEMITONE,
  }));
}

const startsPhrase = (span, context) => context.isPhraseEnd && span.start === context.beatCount;

/**
 * The bass note starts each pass, each phrase of the first pass, a slash chord, a held chord and a
 * one-note chord.
 */
function canInvert(targetSpan, context, { inversionRate, noteLength }) {
  const { harmony, isHeld, start, end } = targetSpan;
  if (inversionRate === 0 || isHeld || harmony.chord.bass) return false;
  if (startsPhrase(targetSpan, context) && (context.isPassEnd || context.bar.pass === 0)) {
    return false;
  }
  return end - start >= 2 * noteLength;
}

/** Neither two new chords in a row nor two segments of one chord start away from the bass note. */
function chooseInversion(isNewChord, { inversionRate }, { state, random }) {
  if (!isNewChord) return !state.isLastSegmentInverted && random() < SAME_CHORD_INVERSION_RATE;
  if (state.isLastChangeInverted) return false;
  const isInversion = state.inversions.propose(inversionRate, random);
  state.inversions.record(inversionRate, isInversion);
  return isInversion;
}

/** Returns the pitches of one segment of `span`, and stores the note after it in `state`. */
function planSegment(span, noteCount, isSpanEnd, settings, player) {
  const { context, state, random } = player;
  const { halfStepRate } = settings;
  const targetSpan = isSpanEnd && span.next?.harmony ? span.next : span;
  const isNewChord = targetSpan !== span && targetSpan.isChange;
  const isInversion =
    canInvert(targetSpan, context, settings) && chooseInversion(isNewChord, settings, player);
  state.isLastSegmentInverted = isInversion;
  if (isNewChord) state.isLastChangeInverted = isInversion;

  const contour = Math.sin((2 * Math.PI * context.barIndex) / CONTOUR_PERIOD_BARS);
  const centerPitch = startsPhrase(targetSpan, context)
    ? PHRASE_START_PITCH
    : CENTER_PITCH + contour * settings.contourSemitones + context.energy * 2;
  const segment = {
    harmony: span.harmony,
    noteCount,
    firstPitch: state.targetPitch ?? transposeAbove(CENTER_PITCH - 6, span.harmony.bass),
    previousPitch: state.previousPitch,
    targets: listTargets(targetSpan.harmony, isInversion, centerPitch),
    prefersHalfStep: isNewChord
      ? state.halfSteps.propose(halfStepRate, random)
      : random() < halfStepRate / 2,
    stepCost: settings.stepCost,
  };
  const pitches = searchWalkingLine(segment, random);
  const targetPitch = pitches.pop();
  if (isNewChord)
    state.halfSteps.record(halfStepRate, Math.abs(targetPitch - pitches.at(-1)) === 1);
  state.previousPitch = pitches.at(-1);
  state.rootPitch = targetPitch;
  state.targetPitch = isSpanEnd && !span.next?.harmony ? undefined : targetPitch;
  return pitches;
}

/** Returns the highest chord tone at least a minor third below `pitch`. */
function findChordToneBelow(harmony, pitch) {
  let result = pitch - 3;
  while (!isChordTone(harmony, result)) result--;
  return result;
}

/** Divides `event` equally among `pitches`. */
const subdivideEvent = (event, pitches) =>
  pitches.map((pitch, index) => ({
    beat: event.beat + (index * event.length) / pitches.length,
    length: event.length / pitches.length,
    pitch,
    accent: index === 0 ? event.accent : ORNAMENT_ACCENT,
  }));

/** Returns `event` alone, as a falling triplet, or with a skip note before `nextPitch`. */
function addOrnament(event, nextPitch, harmony, settings, { context, random }) {
  if (event.length * context.beatSeconds < MIN_ORNAMENTED_NOTE_SECONDS) return [event];
  const density = 0.6 + context.energy;
  if (random() < settings.dropRate * density && isChordTone(harmony, event.pitch)) {
    const middlePitch = findChordToneBelow(harmony, event.pitch);
    const lowPitch = findChordToneBelow(harmony, middlePitch);
    const leap = Math.abs(nextPitch - lowPitch);
    if (lowPitch >= BASS_MIN_PITCH && leap > 0 && leap <= 7) {
      return subdivideEvent(event, [event.pitch, middlePitch, lowPitch]);
    }
  }
  if (random() >= settings.skipRate * density) return [event];
  const [mainNote, skipNote] = subdivideEvent(event, [event.pitch, event.pitch]);
  return [mainNote, random() < 0.5 ? { ...skipNote, touch: 'dead' } : skipNote];
}

/**
 * Plays one bar of a walking line. Each chord's notes are chosen with the note that they lead to.
 * @param {WalkSettings} walkSettings
 * @param {import('../ensemble.js').Player} player
 * @returns {import('../ensemble.js').NoteEvent[]}
 */
export function playWalk(walkSettings, player) {
  const { part, context, state } = player;
  const settings = { ...DEFAULT_SETTINGS, ...walkSettings };
  state.inversions ??= createBalancedChoice();
  state.halfSteps ??= createBalancedChoice();
  const events = [];
  for (const span of context.spans.filter(({ harmony }) => harmony)) {
    const maxLength = span.isHeld ? Infinity : (part.maxLength ?? Infinity);
    splitIntoSegments(span, settings.noteLength).forEach((beats, segmentIndex, segments) => {
      const endBeat = segments[segmentIndex + 1]?.[0] ?? span.end;
      const pitches = planSegment(span, beats.length, endBeat === span.end, settings, player);
      beats.forEach((beat, index) => {
        const length = Math.min((beats[index + 1] ?? endBeat) - beat, maxLength);
        const event = { beat, length, pitch: pitches[index], accent: index % 2 ? 1.01 : 0.98 };
        const nextPitch = pitches[index + 1] ?? state.targetPitch;
        if (span.isHeld || length !== settings.noteLength) events.push(event);
        else events.push(...addOrnament(event, nextPitch, span.harmony, settings, player));
      });
    });
  }

  // A riff in the previous bar may have tied its last note over this bar's first.
  const { tiedBeats = 0 } = state;
  state.tiedBeats = 0;
  state.endsInApproach = true;
  return events.filter(({ beat }) => beat >= tiedBeats);
}
