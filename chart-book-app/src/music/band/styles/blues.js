import { defineGenre } from './defineGenre.js';
import { ENDINGS } from './endings.js';

const BLUES_SHUFFLE = {
  id: 'blues-shuffle',
  name: 'Blues Shuffle',
  timeSig: '4/4',
  tempo: 116,
  feel: { swing: 2, isSwingFixed: true },
  ending: ENDINGS.blues,
  bass: {
    sound: 'finger-bass',
    isBluesy: true,
    restartsOnChange: true,
    patterns: ['1 3 5 6|7 6 5 3', '1 3 5 6|7 6 5 35', '1 3 5 65|7 6 5 3'],
    leadIns: ['1 3 5 c|7 6 5 c'],
    turnarounds: ['1 11 ww ww', '1 3 5 ccc'],
    lifted: {
      patterns: ['11 33 55 66|77 66 55 33', '11 33 55 66|88 77 66 55'],
      leadIns: ['11 33 55 cc|77 66 55 cc'],
    },
  },
  drums: {
    sound: 'studio-kit',
    patterns: [
      { closedHat: 'xo xo xo xo', snare: '.g Xg .g Xg', kick: 'x . x .' },
      { closedHat: 'xo xo xo xo', snare: 'gg Xg gg Xg', kick: 'x . x .o' },
    ],
    fills: [
      { snare: 'xoo xxX', kick: 'x x' },
      { snare: 'xox ...', highTom: '. xx.', floorTom: '. ..X' },
      { snare: 'x.o ooo xox xxX', floorTom: '. ggg ooo xxx', kick: 'x x x x' },
    ],
    phraseAccent: { crash: 'o' },
    lifted: {
      patterns: [
        { ride: 'xo Xo xo Xo', snare: 'gg Xg gg Xg', kick: 'x o x o', footHat: '. x . x' },
      ],
    },
  },
  comp: {
    sound: 'clean-guitar',
    voicing: 'close',
    maxLength: 0.42,
    patterns: ['55 66 55 66', '55 66 77 66', '55 65 55 66|55 66 77 65'],
  },
  extra: {
    sound: 'grand-piano',
    voicing: 'ninths',
    isImprovised: true,
    maxAnticipation: 0.5,
    revoiceRate: 0.3,
    patterns: ['x. .x . .|x. .x . .', '. x. . x.|. x. .<x .', 'g - . .x~~|. .x . .'],
    lifted: {
      patterns: ['.x .x .x .x~|. .x .x .', 'xtt ttt x. .|g. .x . .', 'X. .x . .<|x. .x . .'],
    },
  },
};

const SLOW_BLUES = {
  id: 'slow-blues',
  name: 'Slow Blues',
  timeSig: '12/8',
  tempo: 56,
  ending: ENDINGS.slowBlues,
  preview: { key: 'G', bars: 'G7|C7|G7|D7' },
  bass: {
    sound: 'finger-bass',
    isBluesy: true,
    restartsOnChange: true,
    patterns: ['1 1 3 5|1 5 7 5', '1 3 5 6|8 7 5 3', '1 1-1 5 7|8 5 3 5'],
    leadIns: ['1 3 5 <<<', '1 1 5 www'],
    turnarounds: ['1 1-1 111 <<<'],
  },
  drums: {
    sound: 'studio-kit',
    drumLagSeconds: { snare: 0.018 },
    patterns: [
      { ride: 'xoo xoo xoo xoo', snare: '. x . x', kick: 'x ..g x .', footHat: '. o . o' },
      { ride: 'xoo xoo xoo xoo', snare: '. x ..g x', kick: 'x ..o x ..o', footHat: '. o . o' },
    ],
    fills: [
      { snare: 'ggg ooo oox xxX', floorTom: 'ggg ggg ooo xxx', kick: 'x x x x' },
      { snare: '.gg ooo xxx x..', lowTom: '. . . .xX', ride: 'x . . .', kick: 'x o x x' },
    ],
    phraseAccent: { crash: 'o' },
    lifted: {
      patterns: [
        { ride: 'Xox Xox Xox Xox', snare: '. X ..g X', kick: 'x.o ..o x ..o', footHat: '. x . x' },
      ],
    },
  },
  comp: {
    sound: 'clean-guitar',
    voicing: 'rootless',
    strumSeconds: 0.011,
    patterns: ['x X.. ..< x->', 'x --. >x- --<', 'x-. X.. . X.>', 'r - ..> x-.'],
    turnarounds: ['x ppp xxx X->'],
  },
  extra: {
    sound: 'organ',
    voicing: 'pad',
    patterns: ['p - - -'],
    lifted: { voicing: 'spread', patterns: ['x - - -', 'x - --x -'] },
  },
};

export const BLUES_STYLES = defineGenre(
  {
    genre: 'Blues',
    alternativeSounds: {
      comp: ['clean-guitar', 'overdriven-guitar', 'steel-guitar', 'grand-piano', 'organ'],
      extra: ['grand-piano', 'bright-piano', 'electric-piano', 'organ', 'jazz-organ'],
      bass: ['finger-bass', 'upright-bass', 'picked-bass'],
      drums: ['studio-kit', 'jazz-kit', 'rock-kit', 'brush-kit'],
    },
    preview: { key: 'A', bars: 'A7|A7|D7|D7|E7|D7|A7|A7' },
  },
  [BLUES_SHUFFLE, SLOW_BLUES]
);
