import { defineGenre } from './defineGenre.js';
import { ENDINGS } from './endings.js';

const TOM_FILLS = [
  { snare: 'xoxo ....', highTom: '. xo..', floorTom: '. ..xx' },
  { snare: 'x.xx ....', lowTom: '. x.x.', floorTom: '. ...x' },
  { snare: '.x Xoxx', kick: 'x .' },
  {
    closedHat: 'xo . . .',
    snare: '. X.xo . .',
    highTom: '. . xox. .',
    lowTom: '. . ...o x...',
    floorTom: '. . . .oxx',
  },
];

const STRAIGHT_ROCK = {
  id: 'straight-rock',
  name: 'Straight Rock',
  timeSig: '4/4',
  tempo: 120,
  ending: ENDINGS.rock,
  preview: { key: 'A', bars: 'A|A|G|D|A|A|G|D' },
  bass: {
    sound: 'picked-bass',
    patterns: ['11 11 11 11', '11 11 11 11|11 11 11 51', '11 11 11 11|11 11 18 11'],
    leadIns: ['11 11 11 1w', '11 11 11 ww'],
  },
  drums: {
    sound: 'rock-kit',
    patterns: [
      { closedHat: 'Xo Xo Xo Xo', snare: '. X . X', kick: 'X . xx .' },
      { closedHat: 'Xo Xo Xo Xo', snare: '. X . X', kick: 'X .x x .' },
      {
        closedHat: 'Xo Xo Xo X.',
        openHat: '. . . .x',
        snare: '. X . X',
        kick: 'X . xx .|X .x .x .',
      },
    ],
    fills: TOM_FILLS,
    phraseAccent: { crash: 'x' },
    lifted: {
      patterns: [
        { openHat: 'xo xo xo xo', snare: '. X . X', kick: 'X .x xx .' },
        { ride: 'Xx Xx Xx Xx', snare: '. X . X', kick: 'Xx . xx .x' },
      ],
    },
  },
  comp: {
    sound: 'overdriven-guitar',
    voicing: 'power',
    strumSeconds: 0.003,
    patterns: ['Mm mm Mm mm', 'xm mx mm xm', 'xm mm mm mm|Mm mm mx mm'],
    lifted: { patterns: ['Xx xx Xx xx', 'X -X -x Xx', 'X - -x xx|Xx xX -x Xx'] },
  },
  extra: {
    sound: 'organ',
    voicing: 'pad',
    patterns: ['p - - -'],
    lifted: { patterns: ['x - - -'] },
  },
};

const POP_ROCK = {
  id: 'pop-rock',
  name: 'Pop Rock',
  timeSig: '4/4',
  tempo: 108,
  ending: ENDINGS.rock,
  bass: {
    sound: 'finger-bass',
    maxAnticipation: 0.5,
    patterns: ['1 -1 1 -', '1 -1 1 -1~~~|1 -1 1 -', '1 -1 1 -|1 -1 11 -'],
    turnarounds: ['1 -1 11 ww'],
  },
  drums: {
    sound: 'studio-kit',
    patterns: [
      { closedHat: 'xo xo xo xo', snare: '. X . X', kick: 'X .x x .' },
      { closedHat: 'xo xo xo xo', snare: '. X . X', kick: 'X .x x .x|o .x x .' },
      { closedHat: 'xo xo xo xo', snare: '. X..g . X', kick: 'X .x x .|X .x xx .' },
    ],
    fills: [{ snare: '..xo x.xx', closedHat: 'x .' }, ...TOM_FILLS],
    phraseAccent: { crash: 'o' },
    lifted: {
      patterns: [
        {
          ride: 'xo xo xo xo',
          tambourine: 'ogog xgog ogog xgog',
          snare: '. X . X',
          kick: 'X .x x .',
        },
        {
          ride: 'xo xo xo xo',
          tambourine: 'oo Xo oo Xo',
          snare: '. X . X',
          kick: 'X .x x .x|o .x x .',
        },
        {
          ride: 'xo xo xo xo',
          tambourine: 'oo Xo oo Xo',
          snare: '. X . X',
          kick: 'X .x x .|X .x xx .',
        },
      ],
      phraseAccent: { crash: 'x' },
    },
  },
  comp: {
    sound: 'bright-piano',
    voicing: 'pedalTop',
    maxAnticipation: 0.5,
    patterns: [
      { chords: 'x -x - p|x -s - x', low: '1 - 1 -' },
      { chords: 'x -x - px~~~|x -x - p', low: '1 - 1 -1~~~|1 - 1 -' },
      { chords: 'x p1 x p1|x -s -x -', low: '1 - 1 -' },
    ],
    lifted: {
      patterns: [
        { chords: 'Xp px pp xp|Xp ps -p xp', low: '1 -1 1 -' },
        { chords: 'Xp px pp xX~~|xp px pp xp', low: '1 -1 1 -1~~~|1 -1 1 -' },
        { chords: 'X xp X xp|X ps -x -p', low: '1 -1 1 -' },
      ],
    },
  },
};

const HALF_TIME_ROCK = {
  id: 'half-time-rock',
  name: 'Half-Time Rock',
  timeSig: '4/4',
  tempo: 140,
  ending: ENDINGS.rock,
  preview: { key: 'G', bars: 'E-|C|G|D|E-|C|D|D' },
  bass: {
    sound: 'picked-bass',
    patterns: ['1 - - -1', '1 - - -a|1 -1 - -1', '1 - - -5'],
    leadIns: ['1 - - -w'],
    lifted: { patterns: ['1 -1 - -1', '1 -1 - 11'] },
  },
  drums: {
    sound: 'rock-kit',
    patterns: [
      { ride: 'X x X x', snare: '. . X .', kick: 'X . . .o' },
      { ride: 'X x X xo', snare: '. . X .', kick: 'X . . .o|X .x . .o' },
    ],
    fills: [
      { snare: 'X. .', highTom: '.x x.', floorTom: '. .X' },
      { snare: 'X xx', floorTom: '. xx' },
      { snare: 'X.xx ....', floorTom: '. xxx.' },
    ],
    phraseAccent: { crash: 'x' },
    lifted: {
      patterns: [
        { openHat: 'X x X x', ride: 'x x x x', snare: '. . X .|. . X .g', kick: 'X .x . .x' },
      ],
    },
  },
  comp: {
    sound: 'clean-guitar',
    voicing: 'open',
    isSustained: true,
    strumSeconds: 0.012,
    patterns: [
      { chords: '.2 34 23 43~', low: '1 - - -' },
      { chords: '.1 24 -3 24~', low: '1 - - -' },
      { chords: 'x -3 42 34~', low: '1 - - -' },
    ],
    lifted: {
      patterns: [
        { chords: 'X2 3x 23 42~', low: '1 - - -' },
        { chords: 'X -4 32 t3~', low: '1 - - -' },
      ],
    },
  },
};

const ROCK_AND_ROLL = {
  id: 'rock-and-roll',
  name: 'Rock and Roll',
  timeSig: '4/4',
  tempo: 164,
  feel: { swing: 1.3 },
  ending: ENDINGS.blues,
  preview: { key: 'A', bars: 'A|A|D|D|E7|D|A|A' },
  bass: {
    sound: 'upright-bass',
    isBluesy: true,
    restartsOnChange: true,
    patterns: ['1 3 5 6|8 6 5 3', '1 3 5 65|1 3 5 3', '1 3x 5 6x|8 6x 5 3x'],
    turnarounds: ['1 w w w'],
  },
  drums: {
    sound: 'studio-kit',
    patterns: [
      { ride: 'xo xo xo xo', snare: '. X . X', kick: 'x . x .' },
      { ride: 'xo xo xo xo', snare: '. Xx . X', kick: 'x . x .' },
    ],
    fills: [
      { snare: 'xx xX' },
      { snare: 'Xo oo xx xX', floorTom: '. oo oo xx', kick: 'x x x x' },
      { snare: 'xox X.', kick: 'x .x' },
    ],
    phraseAccent: { crash: 'o' },
    lifted: {
      patterns: [{ ride: 'Xx Xx Xx Xx', snare: '. Xx . X', clap: '. oo . o', kick: 'x o x o' }],
    },
  },
  comp: {
    sound: 'bright-piano',
    voicing: 'treble',
    maxLength: 0.4,
    patterns: ['xp xp xp xp', 'Xp pX pp Xp', 'xp xp xp xp|<x px xp xp'],
    turnarounds: ['xp xp xpp xpx'],
  },
  extra: {
    sound: 'clean-guitar',
    voicing: 'close',
    maxLength: 0.42,
    patterns: ['55 65 55 65', '55 66 55 66'],
  },
};

const DISCO = {
  id: 'disco',
  name: 'Disco',
  timeSig: '4/4',
  tempo: 120,
  ending: ENDINGS.funk,
  preview: { key: 'A-', bars: 'A-7|A-7|D-7|D-7|F^7|E-7|A-7|A-7' },
  bass: {
    sound: 'finger-bass',
    maxLength: 0.4,
    patterns: ['18 18 18 18', '1-88 1-88 1-88 1-88', '18 18 18 18|18 18 1-88 58'],
    leadIns: ['18 18 18 cc'],
  },
  drums: {
    sound: 'studio-kit',
    patterns: [
      { kick: 'X X X X', snare: '. x . x', closedHat: 'o o o o', openHat: '.x .x .x .x' },
      {
        kick: 'X X X X',
        snare: '. x . x',
        closedHat: 'oo.. oo.. oo.. oo..',
        openHat: '.x .x .x .x',
      },
    ],
    fills: [{ snare: 'o.oo xoxx' }, { highTom: 'xx.x ....', lowTom: '. .x..', snare: '. x.xx' }],
    phraseAccent: { crash: 'o' },
    lifted: {
      patterns: [
        {
          kick: 'X X X X',
          snare: '. x . x',
          clap: '. x . x',
          closedHat: 'oo.. oo.. oo.. oo..',
          openHat: '.X .X .X .X',
          openConga: '. ...o . ..oo',
        },
      ],
    },
  },
  comp: {
    sound: 'clean-guitar',
    voicing: 'high',
    strumSeconds: 0.003,
    patterns: ['xkxU kkxk kUkk xUkk', 'xkkU kkxk xkkU kkxU', 'x-kU xkkU kkxU kUkk'],
  },
  extra: {
    sound: 'strings',
    voicing: 'pad',
    patterns: ['p - - -'],
    lifted: { voicing: 'treble', patterns: ['x - - -', 'x - - -|x -. X. .X'] },
  },
};

export const ROCK_AND_POP_STYLES = defineGenre(
  {
    genre: 'Rock and Pop',
    alternativeSounds: {
      comp: [
        'clean-guitar',
        'overdriven-guitar',
        'steel-guitar',
        'bright-piano',
        'grand-piano',
        'electric-piano',
      ],
      extra: ['organ', 'strings', 'electric-piano', 'clean-guitar', 'overdriven-guitar'],
      bass: ['finger-bass', 'picked-bass', 'fretless-bass'],
      drums: ['rock-kit', 'studio-kit'],
    },
    preview: { key: 'D', bars: 'D|A|B-|G|D|A|G|A' },
  },
  [STRAIGHT_ROCK, POP_ROCK, HALF_TIME_ROCK, ROCK_AND_ROLL, DISCO]
);
