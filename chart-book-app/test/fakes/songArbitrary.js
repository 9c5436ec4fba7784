import fc from 'fast-check';
import { TIME_SIGNATURES, meterOf } from '../../src/music/chart/meter.js';
import { MAJOR_KEYS, MINOR_KEYS } from '../../src/music/theory/keys.js';
import { QUALITIES } from '../../src/music/theory/qualities.js';

const ROOTS = [...'ABCDEFG'].flatMap((letter) => [letter, `${letter}b`, `${letter}#`]);
const TROUBLE = [
  '"',
  '\\',
  '|',
  '*',
  '=',
  '<b>',
  '&',
  '%41',
  '\n',
  ' ',
  '\ud83c',
  '“',
  '(C)',
  'XyQ',
];

/** Any text at all, leaning toward what some format treats specially. */
export const textArbitrary = fc.string({
  unit: fc.oneof(
    { weight: 4, arbitrary: fc.string({ minLength: 1, maxLength: 1 }) },
    fc.constantFrom(...TROUBLE),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 })
  ),
  minLength: 1,
  maxLength: 12,
});

const sometimes = (arbitrary, oneIn = 8) =>
  fc.oneof({ weight: oneIn - 1, arbitrary: fc.constant(undefined) }, arbitrary);

const flag = (oneIn) => sometimes(fc.constant(true), oneIn);

/** A plain object whose undefined fields are left out. */
const fieldsOf = (model) =>
  fc
    .record(model)
    .map((fields) => Object.fromEntries(Object.entries(fields).filter(([, v]) => v !== undefined)));

const note = fc.constantFrom(...ROOTS);

export const chordArbitrary = fieldsOf({
  root: note,
  quality: fc.oneof(
    { weight: 12, arbitrary: fc.constantFrom(...QUALITIES) },
    fc.constantFrom('m7', 'maj7', 'sus4', '6/9', '7(b9)'),
    textArbitrary
  ),
  bass: sometimes(note),
});

const slot = fc
  .tuple(
    fc.oneof(
      { weight: 10, arbitrary: chordArbitrary },
      fc.constantFrom({ isRest: true }, { isSlash: true }, {}),
      fieldsOf({ bass: note })
    ),
    fieldsOf({ alternate: sometimes(chordArbitrary, 12), fermata: flag(20) })
  )
  .map(([head, attached]) => ({ ...head, ...attached }));

const measureParts = fc.tuple(
  fc.array(fc.tuple(fc.nat(23), slot), { maxLength: 5 }),
  fc.boolean(),
  fieldsOf({
    timeSig: sometimes(fc.constantFrom(...TIME_SIGNATURES), 16),
    sectionLabel: sometimes(fc.constantFrom(...'ABCDivZ')),
    doubleStart: flag(),
    closingLine: sometimes(fc.constantFrom('double', 'final')),
    repeatStart: flag(),
    repeatEnd: flag(),
    repeatCount: sometimes(fc.integer({ min: 1, max: 9 }), 16),
    ending: sometimes(fc.nat(3)),
    segno: flag(16),
    coda: flag(12),
    fine: flag(16),
    jump: sometimes(
      fieldsOf({
        from: fc.constantFrom('start', 'segno'),
        to: fc.constantFrom('coda', 'fine', 1, 2, 3),
      }),
      16
    ),
    end: flag(30),
    simile: sometimes(fc.constantFrom('bar', 'pairFirst', 'pairSecond')),
    text: sometimes(textArbitrary),
    textAbove: sometimes(textArbitrary, 16),
  })
);

/** Puts slots on half beats of the bar, in order and no two on the same one. */
function placeSlots(placed, startsOnOne, { upper }) {
  const byHalfBeat = new Map(
    placed.map(([place, one], index) => [startsOnOne && !index ? 0 : place % (upper * 2), one])
  );
  return [...byHalfBeat]
    .sort(([a], [b]) => a - b)
    .map(([halfBeats, one]) => ({ beat: 1 + halfBeats / 2, ...one }));
}

/** Any Song that the model allows, musical or not: its signs need not pair up. */
export const songArbitrary = fieldsOf({
  title: textArbitrary,
  composer: fc.oneof(fc.constant(''), textArbitrary),
  styleId: fc.constantFrom('medium-swing', 'bossa-nova', 'pop-ballad'),
  styleLabel: fc.oneof(fc.constant(''), textArbitrary),
  key: fc.constantFrom(...MAJOR_KEYS, ...MINOR_KEYS, 'F#', 'D#-'),
  timeSig: fc.constantFrom(...TIME_SIGNATURES),
  tempo: fc.integer({ min: 40, max: 300 }),
  repeats: fc.integer({ min: 1, max: 99 }),
  measures: fc.array(measureParts, { minLength: 1, maxLength: 24, size: 'max' }),
}).map((song) => {
  let { timeSig } = song;
  const measures = song.measures.map(([placed, startsOnOne, marks]) => {
    timeSig = marks.timeSig ?? timeSig;
    return {
      chords: marks.simile ? [] : placeSlots(placed, startsOnOne, meterOf(timeSig)),
      ...marks,
    };
  });
  return { ...song, measures };
});
