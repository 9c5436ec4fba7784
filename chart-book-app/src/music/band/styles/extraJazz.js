import { MIN_ROOT_ABOVE_FIFTH, defineGenre } from './defineGenre.js';
import { ENDINGS } from './endings.js';
import {
  BRUSH_FILLS,
  FAST_SWING_FILLS,
  FEATHERED_KICK,
  HAT_ON_TWO_AND_FOUR,
  JAZZ_SOUNDS,
  SWING_FILLS,
} from './jazzVocabulary.js';

const BLUES_PREVIEW = { key: 'F', bars: 'F7|Bb7|F7|D7|G-7|C7|F7|F7' };

const HARD_BOP_SHUFFLE = {
  id: 'hard-bop-shuffle',
  name: 'Hard Bop Shuffle',
  timeSig: '4/4',
  tempo: 132,
  feel: { swing: 2, isSwingFixed: true },
  ending: ENDINGS.blues,
  preview: BLUES_PREVIEW,
  bass: {
    sound: 'upright-bass',
    minRoot: 31,
    isBluesy: true,
    patterns: [
      {
        walk: {
          inversionRate: 0,
          stepCost: 0.4,
          halfStepRate: 0.65,
          skipRate: 0.08,
          contourSemitones: 2,
        },
      },
    ],
    leadIns: ['1 4 b5 c', '1 7 5 c', '1 <3 5 c'],
  },
  drums: {
    sound: 'jazz-kit',
    patterns: [
      { ride: 'x Xo x Xo', snare: 'gg xg gg xg', footHat: '. X . X', ...FEATHERED_KICK },
      { ride: 'xo Xo xo Xo', snare: '.g xg .g xg', footHat: '. X . X', kick: 'g f g fo' },
    ],
    fills: [
      { snare: 'z z', kick: 'o o' },
      { snare: 'gg zz zz zz', kick: 'g g o o' },
      { snare: 'zz xxX' },
    ],
    phraseAccent: { crash: 'x', kick: 'x' },
    lifted: { layer: { snare: '. X . X' }, anticipationAccent: { kick: 'x' } },
  },
  comp: {
    sound: 'grand-piano',
    voicing: 'block',
    isImprovised: true,
    maxAnticipation: 0.5,
    patterns: [
      'x. . n -x|x. . . .',
      'X -x . .|x. . nx .',
      'x - . nx|.X . . .x~~',
      'g. .x . .|x nx . .',
      'X. .X - .<|x. . n x.',
    ],
  },
};

const ORGAN_TRIO = {
  id: 'organ-trio',
  name: 'Organ Trio',
  timeSig: '4/4',
  tempo: 126,
  feel: { swing: 2.3 },
  ending: ENDINGS.blues,
  preview: BLUES_PREVIEW,
  bass: {
    sound: 'organ-bass',
    patterns: [
      {
        walk: {
          inversionRate: 0.1,
          halfStepRate: 0.68,
          stepCost: -0.3,
          skipRate: 0.07,
          contourSemitones: 3,
        },
      },
    ],
  },
  drums: {
    sound: 'jazz-kit',
    patterns: [
      { ride: 'X Xo X Xo', crossStick: '. . . X', ...HAT_ON_TWO_AND_FOUR },
      { ride: 'X X X Xo', crossStick: '. . . X|. .o . X', ...HAT_ON_TWO_AND_FOUR },
    ],
    overlays: [{ kick: '. .g . .' }, { snare: '.? . .? .' }],
    fills: SWING_FILLS,
    phraseAccent: { crash: 'o', kick: 'o' },
    anticipationAccent: { kick: 'o' },
    lifted: { layer: { crossStick: '. x . .', snare: '.g . .g .' } },
  },
  comp: {
    sound: 'jazz-organ',
    voicing: 'rootless',
    isImprovised: true,
    maxAnticipation: 0.5,
    revoiceRate: 0.3,
    patterns: [
      'p - - -|X. .X . .',
      'X. .x . .|p - x -',
      'x. .X . .p~~~~|. . x -',
      'X. .x . .|X. .x . .',
      'p - - -x~|. .X . .',
    ],
    lifted: { voicing: 'spread' },
  },
};

const MODAL_SWING = {
  id: 'modal-swing',
  name: 'Modal Swing',
  timeSig: '4/4',
  tempo: 200,
  feel: { swing: 1.9 },
  ending: ENDINGS.bebop,
  preview: { key: 'D-', bars: 'D-7|D-7|D-7|D-7|Eb-7|Eb-7|D-7|D-7' },
  bass: {
    sound: 'upright-bass',
    minRoot: 31,
    patterns: ['1 -1 - 5|1 -8 - 5', { walk: { inversionRate: 0, stepCost: -1.2 } }],
    turnarounds: [{ walk: { inversionRate: 0, stepCost: -1.2 } }],
    lifted: {
      patterns: [
        { walk: { inversionRate: 0.5, stepCost: -1.2, halfStepRate: 0.25, contourSemitones: 8 } },
      ],
    },
  },
  drums: {
    sound: 'jazz-kit',
    isImprovised: true,
    patterns: [
      {
        ride: 'x xX x xX',
        snare: '.gg . .gg .|.gg ..g g.. .gg',
        kick: '. ..o . g|. g ..o .',
        ...HAT_ON_TWO_AND_FOUR,
      },
      {
        ride: 'x xX . xo|x xo x xX',
        snare: '..g g.. .gg ..g|g.. .gg . .g.',
        kick: '. ..o . .|..g . g ..o',
        ...HAT_ON_TWO_AND_FOUR,
      },
      { ride: 'x xo xX x', snare: '.?g . .g. .?g', kick: 'g . ..o .', ...HAT_ON_TWO_AND_FOUR },
    ],
    fills: [
      { snare: 'oo. o..', floorTom: '. .x.', kick: '..o ..x' },
      {
        snare: 'go. ... xo. ...',
        highTom: '. oo. . .',
        floorTom: '. . . xx.',
        kick: '..o ..o ..o ..x',
      },
    ],
    phraseAccent: { crash: 'o', kick: 'x' },
    lifted: { anticipationAccent: { kick: 'x', crash: 'o' } },
  },
  comp: {
    sound: 'grand-piano',
    voicing: 'fourths',
    isImprovised: true,
    maxAnticipation: 0.5,
    revoiceRate: 0.85,
    patterns: [
      'F -x . x.|.x . x. .',
      'F - x -x|x. .x . .x~',
      'F x. .x .|x -x . .',
      'F -x .x .x~~|. .x . x.',
    ],
  },
};

const EVEN_EIGHTHS_JAZZ = {
  id: 'even-eighths-jazz',
  name: 'Even-Eighths Jazz',
  timeSig: '4/4',
  tempo: 138,
  ending: ENDINGS.arpeggio,
  preview: { key: 'D', bars: 'D^7|Bb^7#11|D^7|C9sus|B-7|G^7|A9sus|D^7' },
  bass: {
    sound: 'upright-bass',
    minRoot: 31,
    isImprovised: true,
    maxAnticipation: 0.5,
    patterns: [
      '1 - -5 -|1 -5 8 -w',
      '1 -5 - -1~~~|. .5 3 n',
      '1 - - 58|1 - -3 -',
      '1 -1 - 5|1 - - ww',
      '1 - 5 -8|1 - - -',
    ],
  },
  drums: {
    sound: 'jazz-kit',
    isImprovised: true,
    patterns: [
      { ride: 'x xo .x o|xo .x o xo', kick: 'g . . .|. .g . .', footHat: '. o . .|. . o .' },
      { ride: 'xo x xo .x|.o x xo x', kick: 'g . . .g|. . . .', footHat: '. . . o' },
      { ride: 'x .x oo x|x oo .x .o', kick: 'g .g . .|g . . .', footHat: '. o . o|. . . o' },
      { ride: 'xo ox .o x|x x .x oo', kick: 'g . .g .', footHat: '. . o .|. o . .' },
    ],
    overlays: [
      { crossStick: '. .o . .' },
      { snare: '.? . .g ?' },
      { crossStick: '. . . o', snare: '. ?? . .' },
      { highTom: '. . .g .' },
    ],
    fills: [
      { snare: 'gg .o', highTom: '. o.', ride: 'x .' },
      { cymbalSwell: 'x -' },
      { snare: '.o g.', floorTom: '. .o', ride: 'x x' },
    ],
    phraseAccent: { ride: 'X', kick: 'o' },
    lifted: {
      layer: { rideBell: '. . . .|. .o . .' },
      anticipationAccent: { kick: 'o', splash: 'o' },
    },
  },
  comp: {
    sound: 'grand-piano',
    voicing: 'fourths',
    isImprovised: true,
    isSustained: true,
    maxAnticipation: 0.5,
    patterns: [
      'x - - -x~~~~|. . -t -',
      'r - -2 34|-x - - -p~~~',
      'x -p - -x~~~|. .2 4 3',
      '.x - - t|x - -p -',
    ],
  },
};

const DOUBLE_TIME_BALLAD = {
  id: 'double-time-ballad',
  name: 'Double-Time Ballad',
  timeSig: '4/4',
  tempo: 62,
  feel: { swing: 2.3, swingsSixteenths: true },
  ending: ENDINGS.ballad,
  preview: { key: 'Eb', bars: 'F-7 Bb7|Eb^7 C7|F-7 Bb7' },
  bass: {
    sound: 'upright-bass',
    patterns: [{ walk: { noteLength: 0.5, inversionRate: 0.12, skipRate: 0.04 } }],
  },
  drums: {
    sound: 'brush-kit',
    patterns: [
      { snare: 'g.og g.og g.og g.og', brushSweep: 'x x x x', footHat: '.x .x .x .x' },
      { snare: 'g.og g.o. g.og ggog', brushSweep: 'x x x x', footHat: '.x .x .x .x' },
    ],
    overlays: [{ kick: '...g . . .' }, { kick: '. . ...g .' }],
    fills: [{ snare: 'g.oo .oox' }, ...BRUSH_FILLS],
    phraseAccent: { ride: 'x' },
    lifted: {
      patterns: [
        { ride: 'x.Xo x.Xo x.Xo x.Xo', snare: '...? .?.. ...g .?..', footHat: '.x .x .x .x' },
      ],
    },
  },
  comp: {
    sound: 'grand-piano',
    voicing: 'rootless',
    isImprovised: true,
    maxAnticipation: 0.25,
    revoiceRate: 0.5,
    patterns: [
      'x--p . x--p .|.x.. p..x - .',
      'x ...p - .p..|x..p . .x.. ...x~~',
      '.x-- . p..p .|x -..x - ..p.',
      'x..p ...x - .|...x . p--p .',
    ],
    lifted: { voicing: 'spread' },
  },
};

const LATIN_AND_SWING = {
  id: 'latin-and-swing',
  name: 'Latin and Swing',
  timeSig: '4/4',
  tempo: 184,
  feel: { bridge: { swing: 2 } },
  ending: ENDINGS.bebop,
  preview: { key: 'C', bars: 'C^7|C^7|C-7|C-7|D7|Db^7|C^7|A7|D-7|G7|C^7|A7|D-7|G7|C^7|C^7' },
  bass: {
    sound: 'upright-bass',
    maxAnticipation: 0.5,
    patterns: ['1 -5 - 8|1 -5 -8 5', '1 -5 8 5|1 -5 - c'],
    bridge: { patterns: [{ walk: { stepCost: -0.3, inversionRate: 0.2 } }] },
  },
  drums: {
    sound: 'jazz-kit',
    patterns: [
      {
        rideBell: 'x o oo .o|x oo .o .o',
        crossStick: '. x . .',
        highTom: '. . . oo',
        kick: 'g .o . .',
        ...HAT_ON_TWO_AND_FOUR,
      },
      {
        rideBell: 'x o oo .o|x oo .o .o',
        crossStick: '. x . .',
        highTom: '. . . oo|. . . .',
        floorTom: '. . . .|. .o . oo',
        kick: 'g .o . .',
        ...HAT_ON_TWO_AND_FOUR,
      },
    ],
    fills: [{ snare: 'xo .', highTom: '. x.', floorTom: '. .x' }, ...FAST_SWING_FILLS],
    phraseAccent: { crash: 'o', kick: 'x' },
    lifted: { layer: { openConga: '. . . oo', mutedConga: 'gg og gg .' } },
    bridge: {
      layer: undefined,
      patterns: [{ ride: 'x Xo x Xo', ...HAT_ON_TWO_AND_FOUR }],
      overlays: [{ snare: '. .o . .?' }, { snare: '.g . . .', kick: '. .o . .' }],
    },
  },
  comp: {
    sound: 'grand-piano',
    voicing: 'spread',
    maxAnticipation: 0.5,
    patterns: ['x -x . x.|.x .x - .', 'x. .x - .x~|.p .x . x.'],
    bridge: {
      voicing: 'rootless',
      isImprovised: true,
      revoiceRate: 0.4,
      patterns: ['x. .x . .|.x . . .', '.x . . .x~|. .x . .', 'x - . .x~~|. . x. .'],
    },
  },
};

const FIVE_FOUR_SWING = {
  id: 'five-four-swing',
  name: 'Five-Four Swing',
  timeSig: '5/4',
  tempo: 168,
  feel: { swing: 2.1 },
  ending: ENDINGS.fiveFour,
  preview: { key: 'D-', bars: 'D-7|D-7|G-7|G-7|Bb^7|A7|D-7|D-7' },
  bass: {
    sound: 'upright-bass',
    minRoot: MIN_ROOT_ABOVE_FIFTH,
    patterns: ['1 - . s s', '1 - . 5 n', '1 - -1 5 c'],
    turnarounds: [{ walk: { inversionRate: 0 } }],
    lastChorus: { patterns: ['1 -5 - 1 c', { walk: { inversionRate: 0 } }] },
  },
  drums: {
    sound: 'jazz-kit',
    patterns: [
      { ride: 'X xo x X xo', kick: 'o . . . .', footHat: '. x . . x' },
      { ride: 'X xo x Xo x', kick: 'o . . g .', footHat: '. x . . x' },
    ],
    overlays: [{ snare: '.g . g . .?' }, { snare: '. .g . .g .' }, { snare: '.? . .gg . g' }],
    fills: [
      { snare: 'x .o', kick: '.o o' },
      { snare: 'ggo ...', floorTom: '. x.o' },
    ],
    phraseAccent: { ride: 'X', kick: 'x' },
    lifted: { phraseAccent: { crash: 'o', kick: 'x' } },
  },
  comp: {
    sound: 'grand-piano',
    voicing: 'rootless',
    patterns: [
      { chords: '.x . x. x. x.|.x .x . x. x.', low: '1. .1 . . .|1. . . . .' },
      { chords: 'x. .x . x x.', low: '1. . . . .' },
      { chords: '.x -. .p x. x.', low: '1. . 5. . .' },
    ],
    lifted: { voicing: 'spread' },
  },
};

const STRIDE = {
  id: 'stride',
  name: 'Stride',
  timeSig: '4/4',
  tempo: 156,
  feel: { swing: 2.2, isInTwo: true },
  ending: ENDINGS.trad,
  preview: { key: 'C', bars: 'C6|E7|A7|A7|D7|G7|C6|C6' },
  bass: {
    sound: 'upright-bass',
    minRoot: MIN_ROOT_ABOVE_FIFTH,
    patterns: ['1 . s .', '1 . 3 .|1 . s .', '1 . s .|1 . 1 .'],
    leadIns: ['1 . w w'],
  },
  drums: {
    sound: 'brush-kit',
    patterns: [
      { snare: 'g o g o', brushSweep: 'x x x x', ...HAT_ON_TWO_AND_FOUR },
      { snare: 'g o g og', brushSweep: 'x x x x', ...HAT_ON_TWO_AND_FOUR },
    ],
    fills: [
      { snare: 'oo x', kick: '. o' },
      { snare: 'ggo .', chokedCymbal: '. o' },
    ],
    lifted: { layer: { snare: '. xg . xg', kick: 'g . g .' } },
  },
  comp: {
    sound: 'grand-piano',
    voicing: 'close',
    patterns: [
      { chords: 'T x. . x.', low: '1 . s .' },
      { chords: '. x. . x.|T x. . xp', low: '1 . 3 .|1 . s .' },
      { chords: 'T x. . x.|. x. T x.', low: '1 . s .|1 . 1 .' },
    ],
    leadIns: [{ chords: 'T x. . .', low: '1 . w w' }],
    lifted: { voicing: 'high' },
  },
};

export const EXTRA_JAZZ_STYLES = defineGenre(
  { genre: 'Extra Jazz', addonId: 'jazz-styles', alternativeSounds: JAZZ_SOUNDS },
  [
    HARD_BOP_SHUFFLE,
    ORGAN_TRIO,
    MODAL_SWING,
    EVEN_EIGHTHS_JAZZ,
    DOUBLE_TIME_BALLAD,
    LATIN_AND_SWING,
    FIVE_FOUR_SWING,
    STRIDE,
  ]
);
