import { chordText } from '../../src/music/theory/chords.js';
import { mod12, pitchClass } from '../../src/music/theory/pitches.js';
import { describeQuality } from '../../src/music/theory/qualities.js';
import { scalesFor } from '../../src/music/theory/scales.js';
import { shapesFor } from '../../src/music/theory/shapes.js';

// A second opinion on shapes and scales, which shares no table or rule with the code that finds them.

const OPEN_PITCHES = { guitar: [40, 45, 50, 55, 59, 64], ukulele: [67, 60, 64, 69] };

export const soundedPitches = (shape, instrument) =>
  shape.keys ??
  shape.frets.flatMap((fret, string) =>
    fret < 0 ? [] : [OPEN_PITCHES[instrument][string] + fret]
  );

/** A natural fifth, ninth or eleventh defines a chord only if its symbol has that number. */
function tonesOf({ root, quality }) {
  const { token, intervals, semitones } = describeQuality(quality);
  const all = semitones.map((step) => mod12(pitchClass(root) + step));
  const isNamed = {
    '1P': false,
    '5P': token === '5',
    '9M': /9|2/.test(token),
    '11P': /11|4/.test(token),
  };
  return { all, defining: all.filter((_, place) => isNamed[intervals[place]] ?? true) };
}

const failing = (checks) => Object.keys(checks).filter((fault) => checks[fault]);

function neckFaults({ frets, fingers, barres = [] }) {
  const pressed = frets.flatMap((fret, at) =>
    fret > 0 ? [{ fret, finger: fingers[at], at }] : []
  );
  const somePair = (test) => pressed.some((a) => pressed.some((b) => a !== b && test(a, b)));
  const isBarred = ({ fret, at }) =>
    barres.some((bar) => bar.fret === fret && bar.from <= at && at <= bar.to);
  return failing({
    'a fretted string has no finger': pressed.some(({ finger }) => ![1, 2, 3, 4].includes(finger)),
    'a finger presses nothing': fingers.some((finger, at) => finger !== 0 && frets[at] <= 0),
    'a finger is on two frets': somePair((a, b) => a.finger === b.finger && a.fret !== b.fret),
    'fingers cross': somePair((a, b) => a.finger < b.finger && a.fret > b.fret),
    'covers more than four frets': somePair((a, b) => a.fret - b.fret > 3),
    'a barre is not listed': somePair((a, b) => a.finger === b.finger && !isBarred(a)),
    'a barre covers a lower note': barres.some(({ fret, from, to }) =>
      frets.slice(from, to).some((under) => under < fret)
    ),
  });
}

function keyboardFaults({ keys, fingers, leftHandKeys = 0 }) {
  const rises = (values) => values.every((value, at) => at === 0 || value > values[at - 1]);
  const hands = (values) => [values.slice(0, leftHandKeys), values.slice(leftHandKeys)];
  const [left, right] = hands(fingers);
  return failing({
    'a key has no finger': keys.some((_, at) => ![1, 2, 3, 4, 5].includes(fingers[at])),
    'fingers cross': !rises(keys) || !rises(left.reverse()) || !rises(right),
    'a hand spans more than an octave': hands(keys).some((hand) => hand.at(-1) - hand[0] > 12),
  });
}

function noteFaults(chord, pitches, instrument) {
  const { all, defining } = tonesOf(chord);
  const bass = pitchClass(chord.bass ?? chord.root);
  const sounded = pitches.map(mod12);
  const room = instrument === 'ukulele' ? 4 : 5;
  // Four defining notes can take every finger that a guitarist has.
  const owesBass = instrument === 'piano' || (instrument === 'guitar' && defining.length < 4);
  const heldCount = defining.filter((tone) => sounded.includes(tone)).length;
  return failing({
    'has a foreign note': sounded.some((tone) => tone !== bass && !all.includes(tone)),
    'lacks a defining note': heldCount < Math.min(room, defining.length),
    'has the wrong bass': bass !== all[0] && owesBass && mod12(Math.min(...pitches)) !== bass,
  });
}

export function shapeFaults(chord, instrument) {
  const name = `${chordText(chord)} on ${instrument}`;
  const shapes = shapesFor(chord, instrument);
  if (!shapes.length) return [`${name} has no shape`];
  return shapes.flatMap((shape) =>
    [
      ...noteFaults(chord, soundedPitches(shape, instrument), instrument),
      ...(shape.keys ? keyboardFaults(shape) : neckFaults(shape)),
    ].map((fault) => `${name}, ${shape.keys ?? shape.frets}: ${fault}`)
  );
}

export function scaleFaults(chord, place) {
  const scales = scalesFor(chord, place);
  if (!scales.length) return [`${chordText(chord)} has no scale`];
  const needed = [pitchClass(chord.root), ...tonesOf(chord).defining];
  return scales
    .filter(({ notes }) => needed.some((tone) => !notes.map(pitchClass).includes(tone)))
    .map(({ name }) => `${name} lacks a defining note of ${chordText(chord)}`);
}
