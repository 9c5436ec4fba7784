import { moveByScaleSteps } from '../harmony.js';
import { getBarHits } from '../patterns.js';
import { alignHits } from './alignment.js';
import { getMinPitch, hasBassRegister, isFretted } from './ranges.js';
import { playRiff } from './riff.js';
import { CHORD_STROKES } from './strokes.js';
import { selectVoicing } from './voiceLeading.js';

const DEFAULT_STRUM_SECONDS = 0.006;
const GRACE_NOTE_SECONDS = 0.07;
const GRACE_NOTE_ACCENT = 0.8;
const TOP_NOTE_ACCENT = 1.05;
const LOW_LINE_ACCENTS = { fretted: 1.15, keyboard: 0.92 };

const isSlide = ({ symbol }) => symbol === '<' || symbol === '>';

const getStrokeWeight = (symbol) => CHORD_STROKES[symbol].weight;

/** Plays the chord itself in place of each slide that no chord follows, as in some odd meters. */
function replaceUnresolvedSlides(hits, beatCount) {
  return hits.map((hit, index) => {
    if (!isSlide(hit)) return hit;
    const nextHit = hits[index + 1];
    const isResolved = nextHit
      ? nextHit.span === hit.span && nextHit.beat - hit.beat <= 1 && !isSlide(nextHit)
      : hit.span.start === beatCount;
    return isResolved ? hit : { ...hit, symbol: 'p' };
  });
}

/** Delays the last of `events`, and precedes it with the scale tone below. */
function addGraceNote(events, harmony, beatSeconds) {
  const topEvent = events.at(-1);
  const pitch = moveByScaleSteps(harmony, topEvent.pitch, -1);
  const length = GRACE_NOTE_SECONDS / beatSeconds;
  if (topEvent.length < 3 * length || events.some((event) => event.pitch === pitch)) return events;
  return [
    ...events.slice(0, -1),
    { ...topEvent, pitch, length, accent: GRACE_NOTE_ACCENT },
    { ...topEvent, delay: GRACE_NOTE_SECONDS },
  ];
}

function getNoteLength({ beat, length, span }, stroke, { part, sound, context }) {
  // A keyboard cannot palm-mute, so it plays a muted stroke short instead.
  if (stroke.touch) return isFretted(sound) ? length : length / 2;
  if (!part.isSustained || stroke.weight === 0) return length;
  return Math.max(length, Math.min(span.end, context.beatCount) - beat);
}

function playStroke(hit, player) {
  const { part, sound, ending, context } = player;
  const { harmony, isHeld } = hit.span;
  const stroke = CHORD_STROKES[isHeld ? ending.holdStroke : hit.symbol];
  const hasFrets = isFretted(sound);
  const select = (hasFrets && stroke.selectFretted) || stroke.select;
  const minPitch = getMinPitch(sound);
  const voicing = selectVoicing(harmony, player);
  const pitches = select(voicing, harmony).filter((pitch) => pitch >= minPitch);

  const strumSeconds = hasFrets ? (part.strumSeconds ?? DEFAULT_STRUM_SECONDS) : 0;
  const noteSpacing = stroke.rollSeconds ?? strumSeconds;
  const length = getNoteLength(hit, stroke, player);
  // Each note of a larger chord is softer, which evens out the loudness of the strokes.
  const accent = stroke.accent * (1.16 - 0.04 * pitches.length);
  const lastIndex = pitches.length - 1;
  const events = pitches.map((pitch, index) => ({
    beat: hit.beat,
    length,
    pitch,
    accent: index === lastIndex ? accent * TOP_NOTE_ACCENT : accent,
    delay: noteSpacing * (stroke.isUpstroke ? lastIndex - index : index),
    touch: hasFrets ? stroke.touch : undefined,
    harmony,
  }));
  const hasGraceNote = stroke.hasGraceNote && !hasFrets;
  return hasGraceNote ? addGraceNote(events, harmony, context.beatSeconds) : events;
}

/** Ends each event where its pitch is struck again, or where a later chord is anticipated. */
function trimOverlaps(events) {
  events.sort((a, b) => a.beat - b.beat);
  events.forEach((event, index) => {
    for (let laterIndex = index + 1; laterIndex < events.length; laterIndex++) {
      const later = events[laterIndex];
      if (later.beat >= event.beat + event.length) break;
      const isNewChord = event.harmony && later.harmony && later.harmony !== event.harmony;
      if (later.pitch === event.pitch || isNewChord) event.length = later.beat - event.beat;
    }
  });
  return events.filter(({ length }) => length > 0);
}

/** Plays a riff with a pianist's left hand, or on the bass strings of a guitar. */
function playLowLine(pattern, { part, sound, context, state }) {
  if (!pattern || !hasBassRegister(sound)) {
    state.lowLine = undefined;
    return [];
  }
  const minPitch = getMinPitch(sound);
  const lowPart = {
    minPitch,
    maxPitch: minPitch + 24,
    minRoot: minPitch,
    rootRange: 11,
    rootMargin: 0,
    maxAnticipation: part.maxAnticipation,
    restartsOnChange: part.restartsOnChange,
  };
  state.lowLine ??= {};
  const hasFrets = isFretted(sound);
  const accent = hasFrets ? LOW_LINE_ACCENTS.fretted : LOW_LINE_ACCENTS.keyboard;
  const touch = hasFrets ? part.lowLineTouch : undefined;
  return playRiff(pattern, { part: lowPart, context, state: state.lowLine }).map((event) => ({
    ...event,
    accent: event.accent * accent,
    touch,
  }));
}

/**
 * Plays one bar of chords on a keyboard or a fretted instrument.
 * @param {string|{chords: string, low: string}} pattern Chord strokes, with an optional low riff.
 * @param {import('../ensemble.js').Player} player
 * @returns {import('../ensemble.js').NoteEvent[]}
 */
export function playChords(pattern, player) {
  const { part, context, state } = player;
  const rules = {
    maxAnticipation: part.maxAnticipation ?? 0,
    maxDownbeatDelay: 1.5,
    maxMidBarDelay: 1,
    maxLength: part.maxLength,
    allowsEmptyBar: part.isImprovised,
    insertedSymbol: part.insertedStroke ?? 'x',
    approachSymbols: '<>O',
    getWeight: getStrokeWeight,
  };
  const hits = alignHits(getBarHits(pattern.chords ?? pattern, context), context, rules, state);
  const events = playLowLine(pattern.low, player);
  for (const hit of replaceUnresolvedSlides(hits, context.beatCount)) {
    events.push(...playStroke(hit, player));
    state.followsSlide = isSlide(hit);
  }
  return part.isSustained || pattern.low ? trimOverlaps(events) : events;
}
