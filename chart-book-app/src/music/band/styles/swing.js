import { MIN_ROOT_ABOVE_FIFTH, defineGenre } from './defineGenre.js';
import { ENDINGS } from './endings.js';
import {
  FAST_SWING_FILLS,
  FEATHERED_KICK,
  HAT_ON_TWO_AND_FOUR,
  JAZZ_SOUNDS,
  SWING_FILLS,
} from './jazzVocabulary.js';

const SLOW_SWING = {
  id: 'slow-swing',
  name: 'Slow Swing',
  timeSig: '4/4',
  tempo: 88,
  feel: { swing: 2.6 },
  ending: ENDINGS.basie,
  bass: {
    sound: 'upright-bass',
    patterns: [{ walk: { inversionRate: 0.15, skipRate: 0.08, dropRate: 0.14 } }],
  },
  drums: {
    sound: 'jazz-kit',
    patterns: [
      { ride: 'x Xo x Xo', ...HAT_ON_TWO_AND_FOUR, ...FEATHERED_KICK },
      { ride: 'x X x Xo|x Xo x Xo', ...HAT_ON_TWO_AND_FOUR, ...FEATHERED_KICK },
      { ride: 'x Xo x Xo|x Xo x xoo', ...HAT_ON_TWO_AND_FOUR, ...FEATHERED_KICK },
    ],
    overlays: [{ snare: '. .? . .?' }, { snare: '. . .?g .' }, { snare: '.g . . .' }],
    fills: [{ snare: 'ggg o.o', floorTom: '. .o.' }, ...SWING_FILLS],
    phraseAccent: { ride: 'X', kick: 'o' },
    lifted: { overlays: [{ crossStick: '. . . x', snare: '.? .? .? .' }] },
  },
  comp: {
    sound: 'grand-piano',
    voicing: 'rootless',
    isImprovised: true,
    maxAnticipation: 0.5,
    revoiceRate: 0.6,
    lagSeconds: 0.016,
    patterns: [
      'x - - -|x -p - -',
      'x -x - -|x - - .x~~~~',
      'r - - .p|x - p -',
      '.x - - -|x - -p -',
      'x - - .x~~~|. .p - -',
      'x - . .>|x - - .',
      'g - - p.|.x - - -',
    ],
    lifted: { voicing: 'spread' },
  },
};

const MEDIUM_SWING = {
  id: 'medium-swing',
  name: 'Medium Swing',
  timeSig: '4/4',
  tempo: 130,
  feel: { swing: 2.4 },
  ending: ENDINGS.ellington,
  bass: { sound: 'upright-bass', patterns: [{ walk: { skipRate: 0.045, dropRate: 0.03 } }] },
  drums: {
    sound: 'jazz-kit',
    isImprovised: true,
    patterns: [
      { ride: 'x Xo x Xo', ...HAT_ON_TWO_AND_FOUR },
      { ride: 'x Xo x Xo|x X x Xo', ...HAT_ON_TWO_AND_FOUR },
      { ride: 'x Xo x X|x Xo x Xo', ...HAT_ON_TWO_AND_FOUR },
      { ride: 'x Xo x Xo|x Xo xo X', ...HAT_ON_TWO_AND_FOUR },
      { ride: 'x X x Xo|x Xo x Xo', ...HAT_ON_TWO_AND_FOUR },
    ],
    overlays: [
      { snare: '. .g . .' },
      { snare: '.? . .g .' },
      { snare: '. .? . .g' },
      { snare: '. . .g .', kick: '. .g . .' },
      { snare: '.g . . g' },
      { snare: '. . .?g .' },
    ],
    fills: SWING_FILLS,
    phraseAccent: { ride: 'X', kick: 'o' },
    anticipationAccent: { kick: 'o', ride: 'x' },
    lifted: {
      overlays: [
        { snare: '.? .o . .?' },
        { snare: '.o . .g .', kick: '. .o . .' },
        { snare: '. .g .o .' },
        { crossStick: '. . . x', snare: '. .? . .' },
        { snare: '. .gg . .?', kick: '. . o .' },
        { snare: 'g .o . g' },
      ],
      phraseAccent: { crash: 'o', kick: 'o' },
    },
  },
  comp: {
    sound: 'grand-piano',
    voicing: 'rootless',
    isImprovised: true,
    maxAnticipation: 0.5,
    revoiceRate: 0.35,
    patterns: [
      'x -x . .|x -x . .',
      'x. .x . .|. .x . .x~~~',
      '.x . x. .|.x . . .x~~',
      'x - . .x~~|. .p . .',
      'x -p . .x~~~|. . . .',
      '.x . . .x~|. .x - .',
      '. .x . .x~~|. . x. .',
      'x. . .x .|.x - - .',
      'x - - .|. x. .x .',
      'x. .X . .>|x - . .',
    ],
    lifted: {
      patterns: [
        'X. .x . .x~|. .x . .X~~',
        '.x . x. .x~~|. .x . .',
        'x -X . p.|.x . x. .',
        '.x .x . .X~~~|. . .p .',
        'x. .x - .<|X. .x . .',
        '. x. .x .x~~|. .x . .x~',
        'g - .x .|.x . px .',
      ],
    },
    lastChorus: { voicing: 'spread' },
  },
};

const MEDIUM_UP_SWING = {
  id: 'medium-up-swing',
  name: 'Medium-Up Swing',
  timeSig: '4/4',
  tempo: 180,
  feel: { swing: 2.1 },
  ending: ENDINGS.bebop,
  bass: {
    sound: 'upright-bass',
    patterns: [
      { walk: { stepCost: -0.5, inversionRate: 0.36, contourSemitones: 7, skipRate: 0.015 } },
    ],
  },
  drums: {
    sound: 'jazz-kit',
    isImprovised: true,
    patterns: [
      { ride: 'x Xo x Xo', footHat: '. X . X' },
      { ride: 'x Xo xo X|x Xo x Xo', footHat: '. X . X' },
      { ride: 'x Xo x X|xo X x Xo', footHat: '. X . X' },
    ],
    overlays: [
      { snare: '.o . . .', kick: '. .o . .' },
      { snare: '. .o . .', kick: '. . .o .' },
      { snare: '. . .o .?', kick: '.g . . .' },
      { snare: '.g .g . o', kick: '. . . .o' },
      { snare: '. go . .' },
    ],
    fills: [{ snare: 'ggo x.', kick: '. .x' }, ...FAST_SWING_FILLS],
    phraseAccent: { ride: 'X', kick: 'o' },
    anticipationAccent: { snare: 'o', ride: 'x' },
    lifted: { phraseAccent: { crash: 'o', kick: 'x' } },
  },
  comp: {
    sound: 'grand-piano',
    voicing: 'rootless',
    isImprovised: true,
    maxAnticipation: 0.5,
    revoiceRate: 0.4,
    patterns: [
      '.x . . .X~|. .x . .x~',
      'x. .X . .|.x . . .x~',
      '. .x . .x~|. . .x .',
      '.x . .x .|. .X . .x~',
      'x. . . .X~|. .x . .',
      '.x .x . .x~|. . . .x~~',
      '. x. . .x~|. .x . .',
    ],
    lifted: { voicing: 'spread' },
  },
};

const UP_TEMPO_SWING = {
  id: 'up-tempo-swing',
  name: 'Up-Tempo Swing',
  timeSig: '4/4',
  tempo: 250,
  feel: { swing: 1.5 },
  ending: ENDINGS.bebop,
  bass: {
    sound: 'upright-bass',
    patterns: [{ walk: { stepCost: -1, inversionRate: 0.3, contourSemitones: 4 } }],
  },
  drums: {
    sound: 'jazz-kit',
    isImprovised: true,
    patterns: [
      { ride: 'x xo x xo', footHat: '. X . X' },
      { ride: 'x x x xo|x xo x x', footHat: '. X . X' },
      { ride: 'x xo x x|x x x xo', footHat: '. X . X' },
    ],
    overlays: [
      { snare: '. .? . .' },
      { snare: '. . g .' },
      { kick: '. . . .|. .o . .' },
      { snare: '.? . . ?' },
    ],
    fills: FAST_SWING_FILLS,
    phraseAccent: { ride: 'X', kick: 'o' },
    lifted: { anticipationAccent: { kick: 'x' }, phraseAccent: { crash: 'o', kick: 'x' } },
  },
  comp: {
    sound: 'grand-piano',
    voicing: 'shell',
    isImprovised: true,
    maxAnticipation: 0.5,
    revoiceRate: 0.5,
    patterns: [
      'X . . .|. .x . .',
      'x - . .X~~|. . . .',
      '.X . . .|x - . .',
      '. .X . .|x . . .x~~',
      'x - - .|. X . .',
      'x .x . .|.X . . .',
    ],
  },
};

const TWO_FEEL_SWING = {
  id: 'two-feel-swing',
  name: 'Two-Feel Swing',
  timeSig: '4/4',
  tempo: 140,
  feel: { swing: 2.4 },
  ending: ENDINGS.basie,
  bass: {
    sound: 'upright-bass',
    minRoot: MIN_ROOT_ABOVE_FIFTH,
    patterns: ['1 - n -|1 - s -c', '1 -1 n -|1 - n -', '1 - 3 c|1 - n -', '1 - s -|1 -x 5 c'],
    leadIns: ['1 - 5 c', '1 - w w'],
    turnarounds: [{ walk: { inversionRate: 0 } }],
    bridge: { patterns: [{ walk: { inversionRate: 0.15, skipRate: 0.04 } }], leadIns: undefined },
  },
  drums: {
    sound: 'jazz-kit',
    patterns: [
      { openHat: 'o .g o .g', closedHat: '. x . x', ...HAT_ON_TWO_AND_FOUR },
      { openHat: 'o . o .g|o .g o .g', closedHat: '. xo . x|. x . x', ...HAT_ON_TWO_AND_FOUR },
    ],
    overlays: [{ kick: 'f . f .' }, { kick: 'f . f .', snare: '. . .? .' }],
    fills: [
      { snare: '.g oo', openHat: 'o .' },
      { snare: 'ggg o.', kick: '. .o' },
    ],
    phraseAccent: { kick: 'o' },
    bridge: {
      patterns: [{ ride: 'x Xo x Xo', ...HAT_ON_TWO_AND_FOUR }],
      overlays: [{ snare: '. .g . .?' }, { snare: '.? . .g .' }],
    },
  },
  comp: {
    sound: 'grand-piano',
    voicing: 'rootless',
    isImprovised: true,
    maxAnticipation: 0.5,
    revoiceRate: 0.3,
    patterns: [
      '. x. . .|. p. .p .',
      '.p . . .|. .x . .',
      '. .x . .|p - . .',
      'p. .p . .|. x. . .',
      '. p. . p.|.x . . .',
      '.x - . .p~~|. . . .',
    ],
    bridge: { patterns: ['x -x . .|.x . . .x~~', 'x - . .x~~|. .x . .', '.x . x. .|x. .x . .'] },
  },
};

const FOUR_TO_THE_BAR = {
  id: 'four-to-the-bar',
  name: 'Four-to-the-Bar',
  timeSig: '4/4',
  tempo: 150,
  feel: { swing: 2.3 },
  ending: ENDINGS.basie,
  bass: {
    sound: 'upright-bass',
    maxLength: 0.92,
    patterns: [
      { walk: { stepCost: 1.1, inversionRate: 0.08, halfStepRate: 0.25, contourSemitones: 3 } },
    ],
  },
  drums: {
    sound: 'jazz-kit',
    patterns: [
      { openHat: 'o . o .', closedHat: '. Xo . Xo', kick: 'g f g f' },
      { openHat: 'o . o .g', closedHat: '. Xo . X', kick: 'g f g f' },
    ],
    fills: [
      { snare: 'oo x.', kick: 'f .x' },
      { snare: 'z x', kick: 'f o' },
      { snare: '.o .', floorTom: '. xo' },
    ],
    phraseAccent: { splash: 'o', kick: 'o' },
    lastChorus: {
      patterns: [
        { ride: 'x Xo x Xo', crossStick: '. . . x', kick: 'g f g f', ...HAT_ON_TWO_AND_FOUR },
      ],
    },
  },
  comp: {
    sound: 'jazz-guitar',
    voicing: 'shell',
    revoiceRate: 0.12,
    strumSeconds: 0.007,
    patterns: ['x. X. x. X.', 'x. X. x. X.|x. X. x. Xk', 'x X. x X.'],
  },
};

const JAZZ_WALTZ = {
  id: 'jazz-waltz',
  name: 'Jazz Waltz',
  timeSig: '3/4',
  tempo: 160,
  feel: { swing: 2.2 },
  ending: ENDINGS.jazzWaltz,
  bass: {
    sound: 'upright-bass',
    minRoot: MIN_ROOT_ABOVE_FIFTH,
    patterns: ['1 - -', '1 -n -', '1 - -|1 - n', '1 - -c|1 -s -'],
    turnarounds: [{ walk: { inversionRate: 0 } }],
    lifted: { patterns: ['1 -n -', '1 -s -|1 5 c', { walk: { inversionRate: 0 } }] },
    lastChorus: { patterns: [{ walk: { inversionRate: 0.15, skipRate: 0.03 } }] },
  },
  drums: {
    sound: 'jazz-kit',
    patterns: [
      { ride: 'X xo x', footHat: '. x .', kick: 'f . .' },
      { ride: 'X xo x|X x xo', footHat: '. x .', kick: 'f . .' },
      { ride: 'X xo x', footHat: '. x o', kick: 'f . .' },
    ],
    overlays: [{ snare: '.g . g' }, { snare: '. .g .' }, { snare: '. . .g', kick: '. .g .' }],
    fills: [
      { snare: '.o ggo', ride: 'x .' },
      { snare: 'o.o ...', lowTom: '. o.o' },
      { snare: '.o o', kick: 'o .o' },
    ],
    phraseAccent: { ride: 'X', kick: 'o' },
    anticipationAccent: { kick: 'o' },
  },
  comp: {
    sound: 'grand-piano',
    voicing: 'rootless',
    isImprovised: true,
    maxAnticipation: 0.5,
    revoiceRate: 0.4,
    patterns: [
      'x -x -|x -x -',
      'x. .x .|x. .x -',
      'x -x .|.x . p.',
      'x - -|x. .x -',
      'x. .x -|x - .x~~',
      'x - x~~|. x -',
    ],
    lifted: { voicing: 'spread' },
  },
};

const TRAD_JAZZ = {
  id: 'trad-jazz',
  name: 'Trad Jazz',
  timeSig: '4/4',
  tempo: 184,
  feel: { swing: 2, isInTwo: true },
  ending: ENDINGS.trad,
  preview: { key: 'F', bars: 'F|D7|G7|C7|F F7|Bb Bo7|F C7|F' },
  bass: {
    sound: 'upright-bass',
    minRoot: MIN_ROOT_ABOVE_FIFTH,
    patterns: ['1 . s .', '1 . 5 .|1 . s .', '1 . s .|1 . n .'],
    leadIns: ['1 . w w', '1 . s c'],
    turnarounds: ['1 w w w'],
    lastChorus: {
      maxLength: 0.7,
      patterns: [
        { walk: { stepCost: 1.4, inversionRate: 0, halfStepRate: 0.2, contourSemitones: 2 } },
      ],
      leadIns: undefined,
    },
  },
  drums: {
    sound: 'jazz-kit',
    patterns: [
      { snare: 'o z o z', kick: 'o . o .' },
      { snare: 'o z o z|o z og og', kick: 'o . o .' },
    ],
    fills: [
      { snare: 'oo .', chokedCymbal: '. x', kick: 'o x' },
      { highBlock: 'xo .', snare: '. o', chokedCymbal: '. x', kick: '. x' },
      { snare: 'ggo .', chokedCymbal: '. X', kick: 'o x' },
    ],
    bridge: {
      patterns: [
        { highBlock: 'o xo . xo|.o x oo x', lowBlock: '. . x .|x . . .', kick: 'o . o .' },
      ],
    },
    lastChorus: { patterns: [{ snare: 'o z o z', chokedCymbal: '. o . o', kick: 'o g o g' }] },
  },
  comp: {
    sound: 'banjo',
    voicing: 'close',
    patterns: ['x. X. x. X.', 'x. X. x. Xu', 'x. X. x. X.|x. Xu x. X.'],
    turnarounds: ['x. X. xux X.', 'x. xU .u X.'],
  },
};

export const SWING_STYLES = defineGenre(
  {
    genre: 'Swing',
    alternativeSounds: JAZZ_SOUNDS,
    preview: { key: 'F', bars: 'G-7|C7|F^7|D7|G-7|C7|F6|F6' },
  },
  [
    SLOW_SWING,
    MEDIUM_SWING,
    MEDIUM_UP_SWING,
    UP_TEMPO_SWING,
    TWO_FEEL_SWING,
    FOUR_TO_THE_BAR,
    JAZZ_WALTZ,
    TRAD_JAZZ,
  ]
);
