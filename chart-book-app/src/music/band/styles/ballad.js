import { MIN_ROOT_ABOVE_FIFTH, defineGenre } from './defineGenre.js';
import { ENDINGS } from './endings.js';
import { BRUSH_FILLS } from './jazzVocabulary.js';

const JAZZ_BALLAD = {
  id: 'jazz-ballad',
  name: 'Jazz Ballad',
  timeSig: '4/4',
  tempo: 60,
  feel: { swing: 2 },
  ending: ENDINGS.ballad,
  bass: {
    sound: 'upright-bass',
    minRoot: MIN_ROOT_ABOVE_FIFTH,
    patterns: ['1 -c n -|1 - s -c', '1 -1 n -c', '1 -a 5 -c', '1 - - -c|1 - n -'],
    leadIns: ['1 - 5 c', '1 - s -ww', '1 - 3 -c'],
    lifted: { patterns: ['1 -1 5 -c', '1 -5 3 c', '1 - 5 83c'] },
  },
  drums: {
    sound: 'brush-kit',
    patterns: [
      { brushSweep: 'x X x X', footHat: '. o . o', snare: 'f g f g' },
      { brushSweep: 'x X x X', footHat: '. o . o', snare: 'f g f gf' },
    ],
    fills: BRUSH_FILLS,
    phraseAccent: { ride: 'o' },
    lifted: {
      patterns: [
        { brushSweep: 'x X x X', footHat: '. x . x', snare: 'g og g og', kick: 'f . f .' },
      ],
    },
  },
  comp: {
    sound: 'grand-piano',
    voicing: 'spread',
    insertedStroke: 'r',
    isImprovised: true,
    isSustained: true,
    patterns: [
      'r - - v|r - p -',
      'r - v -|x -3 4 -',
      'x - -t -|r - - v',
      'r -v - -|r - p -v',
      'g - .23 4|r - v -',
    ],
    lifted: { patterns: ['r -p - v|x p r -t', 'g - r -v|r .23 4 p', 'r p x -v|r -t p -'] },
  },
};

const EVEN_BALLAD = {
  id: 'even-ballad',
  name: 'Even Ballad',
  timeSig: '4/4',
  tempo: 66,
  ending: ENDINGS.arpeggio,
  bass: {
    sound: 'upright-bass',
    minRoot: 31,
    patterns: ['1 - - -|1 - n -', '1 - - -5', '1 - 5 -'],
    leadIns: ['1 - - w', '1 - 5 ww'],
    lifted: { patterns: ['1 - -1 n', '1 -5 8 -w'] },
  },
  drums: {
    sound: 'brush-kit',
    patterns: [
      { snare: 'gf gf gf gf', brushSweep: 'x - x -', kick: 'g . . .' },
      { snare: 'gf fg gf gg', brushSweep: 'x - x -', kick: 'g . .f .' },
    ],
    fills: [{ cymbalSwell: 'x -' }, { cymbalSwell: 'o -', lowTom: '. gg' }],
    phraseAccent: { ride: 'x' },
    lifted: {
      patterns: [
        { ride: 'xo oo xo oo', snare: 'ff fg ff gf', brushSweep: 'x - x -', kick: 'g . .g .' },
      ],
    },
  },
  comp: {
    sound: 'grand-piano',
    voicing: 'addNine',
    insertedStroke: 'r',
    isSustained: true,
    patterns: [
      { chords: 't1 23 43 2.', low: '1 - - -' },
      { chords: '12 34 -3 24', low: '1 - - -' },
      { chords: 'r -2 31 42', low: '1 - - -' },
      { chords: '41 32 41 32', low: '1 - - -' },
    ],
    lifted: {
      patterns: [
        { chords: 'x1 2t 1t 23', low: '1 - - -' },
        { chords: 'r2 34 p2 t1', low: '1 - - -' },
      ],
    },
  },
};

const POP_BALLAD = {
  id: 'pop-ballad',
  name: 'Pop Ballad',
  timeSig: '4/4',
  tempo: 72,
  ending: ENDINGS.arpeggio,
  preview: { key: 'C', bars: 'C G/B|A- C/G|F|Gsus G' },
  bass: {
    sound: 'finger-bass',
    patterns: ['1 -1 1 -', '1 -1 1 -1', '1 -1 1 -|1 -1 - 1'],
    leadIns: ['1 -1 1 -w', '1 -1 1 5w'],
  },
  drums: {
    sound: 'studio-kit',
    patterns: [
      { closedHat: 'xo xo xo xo', crossStick: '. x . x', kick: 'x .o x .' },
      { closedHat: 'xo xo xo x.og', crossStick: '. x . x', kick: 'x .o x .o' },
      { closedHat: 'xo x.og xo xo', crossStick: '. x . x', kick: 'x .o x .|x .o . .' },
    ],
    fills: [
      { snare: '.g o.g.', lowTom: '. ...o', closedHat: 'x .' },
      { highTom: '..oo ....', lowTom: '. o...', floorTom: '. ..x.', closedHat: 'x .' },
      { cymbalSwell: 'x -', floorTom: '. oo' },
    ],
    phraseAccent: { ride: 'X' },
    lifted: {
      patterns: [
        { closedHat: 'Xo xo Xo xo', snare: '. x . x', kick: 'x .o x .' },
        { ride: 'xo xo xo xo', snare: '. x . x', kick: 'x .o x .o' },
        { ride: 'xo xo xo xo', snare: '. x..g . x', kick: 'x .o x .|x .o . .' },
      ],
      phraseAccent: { crash: 'o' },
    },
  },
  comp: {
    sound: 'grand-piano',
    voicing: 'pop',
    isSustained: true,
    patterns: [
      { chords: 'x p x p', low: '1 - - -' },
      { chords: 'x p1 x p1', low: '1 - - -' },
      { chords: 'x p x p2|x p1 x t1', low: '1 - - -' },
    ],
    lifted: {
      patterns: [
        { chords: 'x1 x1 x1 x1', low: '1 -1 1 -' },
        { chords: 'X x1 x x-21', low: '1 -5 1 -' },
      ],
    },
  },
};

const TWELVE_EIGHT_BALLAD = {
  id: '12-8-ballad',
  name: '12/8 Ballad',
  timeSig: '12/8',
  tempo: 60,
  ending: ENDINGS.dooWop,
  preview: { key: 'C', bars: 'C A-|F G7|C A-|D-7 G7' },
  bass: {
    sound: 'finger-bass',
    restartsOnChange: true,
    patterns: ['1 --1 3-3 5-3', '1 --3 5 --3', '1 --5 8-5 3-5'],
    leadIns: ['1 --1 3-5 www'],
  },
  drums: {
    sound: 'studio-kit',
    patterns: [
      { closedHat: 'xoo xoo xoo xoo', snare: '. X . X', kick: 'x ..o x .' },
      { closedHat: 'xoo xoo xoo xoo', snare: '. X . X', kick: 'x ..o x ..o' },
    ],
    fills: [
      { snare: 'goo xxx', floorTom: 'goo oox' },
      { snare: '.oo x..', lowTom: '. .x.', floorTom: '. ..x', closedHat: 'x .' },
    ],
    phraseAccent: { crash: 'o' },
    lifted: {
      patterns: [
        { ride: 'xoo xoo xoo xoo', footHat: '. x . x', snare: '. X . X', kick: 'x ..o x ..o' },
      ],
    },
  },
  comp: {
    sound: 'grand-piano',
    voicing: 'close',
    patterns: [
      { chords: 'xpp xpp xpp xpp', low: '1 - 1 -' },
      { chords: 'xpp xpp xpp xxx', low: '1 - - -' },
    ],
    lifted: { voicing: 'high' },
  },
};

export const BALLAD_STYLES = defineGenre(
  {
    genre: 'Ballad',
    alternativeSounds: {
      comp: [
        'grand-piano',
        'electric-piano',
        'fm-piano',
        'vibraphone',
        'nylon-guitar',
        'steel-guitar',
        'jazz-guitar',
      ],
      bass: ['upright-bass', 'finger-bass', 'fretless-bass'],
      drums: ['brush-kit', 'jazz-kit', 'studio-kit'],
    },
    preview: { key: 'Eb', bars: 'Eb^7 C-7|F-7 Bb7|G-7 C7|F-7 Bb7' },
  },
  [JAZZ_BALLAD, EVEN_BALLAD, POP_BALLAD, TWELVE_EIGHT_BALLAD]
);
