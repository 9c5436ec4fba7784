import { MIN_ROOT_ABOVE_FIFTH, defineGenre } from './defineGenre.js';
import { ENDINGS } from './endings.js';

const BOSSA_FEET = { kick: 'o .g o .g', footHat: '. o . o' };
const SAMBA_FEET = { kick: 'o .o x .o', footHat: '. o . o' };

const BOSSA_NOVA = {
  id: 'bossa-nova',
  name: 'Bossa Nova',
  timeSig: '4/4',
  tempo: 132,
  feel: { isInTwo: true },
  ending: ENDINGS.bossa,
  bass: {
    sound: 'upright-bass',
    minRoot: MIN_ROOT_ABOVE_FIFTH,
    patterns: ['1 -s s -a', '1 -1 s -s', '1 -s s -|1 -1 s -a'],
    leadIns: ['1 -s s -c', '1 -1 s -a'],
  },
  drums: {
    sound: 'brush-kit',
    patterns: [
      { snare: 'gf gg gf gg', crossStick: '. x .x .|x .x . x', ...BOSSA_FEET },
      { snare: 'gf gg gf gg', crossStick: 'o x .x .|.x .x . x', ...BOSSA_FEET },
      { snare: 'gg fg gf gg', crossStick: '. x .x .o|. .x . x', ...BOSSA_FEET },
    ],
    layer: { shaker: 'og oo og oo' },
    fills: [
      { crossStick: '.x .x', snare: 'g. o.' },
      { snare: 'go go' },
      { snare: 'go g.', lowTom: '. .o' },
    ],
    phraseAccent: { ride: 'x' },
    lifted: { layer: { ride: 'xo oo xo oo' } },
  },
  comp: {
    sound: 'nylon-guitar',
    voicing: 'rootless',
    maxAnticipation: 0.5,
    strumSeconds: 0.002,
    patterns: [
      'x x. .x -x~|.p -x -. x',
      'x - -x -x~~~|. .x -. x',
      'x. x -x -|x -x -. x.',
      '.x -x -. xx~~|. x -x -',
    ],
    lifted: {
      patterns: ['x x. .x .x~|.x .x -. x', 'x. x. .x -x~|.x -x -. xx~~', '.x x. .x .x~|.x -. x. x'],
    },
  },
};

const SLOW_BOSSA = {
  id: 'slow-bossa',
  name: 'Slow Bossa',
  timeSig: '4/4',
  tempo: 96,
  feel: { isInTwo: true },
  ending: ENDINGS.ballad,
  preview: { key: 'C', bars: 'C^7|A7b13|D-7|G7' },
  bass: {
    sound: 'upright-bass',
    minRoot: MIN_ROOT_ABOVE_FIFTH,
    patterns: ['1 - s -', '1 - s -|1 - s -a', '1 - n -'],
    lifted: { patterns: ['1 - s -a', '1 -1 s -|1 - s -c'] },
  },
  drums: {
    sound: 'brush-kit',
    patterns: [
      {
        shaker: 'xo oo xo oo',
        brushSweep: 'x - x -',
        crossStick: '. . . .|. .o . .',
        kick: 'g . g .',
      },
      {
        shaker: 'xo oo xo oo',
        brushSweep: 'x - x -',
        crossStick: '. o . .|. . . o',
        kick: 'g . g .f',
      },
    ],
    fills: [{ cymbalSwell: 'o -' }, { snare: '.g go' }],
    phraseAccent: { ride: 'o' },
    lifted: { layer: { ride: 'o .o . o|. o .o .', footHat: '. o . o' } },
  },
  comp: {
    sound: 'grand-piano',
    voicing: 'spread',
    isImprovised: true,
    maxAnticipation: 0.5,
    revoiceRate: 0.35,
    patterns: [
      '.x - -p -|-x - - -x~~~',
      'r - -p -x~~~|. .p - -',
      '.x - - -p~~~|. .x - -',
      'x -p - -|.x - -p -',
    ],
  },
};

const SAMBA = {
  id: 'samba',
  name: 'Samba',
  timeSig: '4/4',
  tempo: 200,
  // The third and fourth of each four eighths come early.
  feel: { isInTwo: true, lilt: { period: 2, onsets: [0, 0.25, 0.48, 0.725] } },
  ending: ENDINGS.samba,
  bass: {
    sound: 'finger-bass',
    minRoot: MIN_ROOT_ABOVE_FIFTH,
    beatAccents: [0.86, 0.95, 1.12, 0.95],
    patterns: ['1 . s -', '1 .x s -a', '1 .1 s -|1 . s -x'],
    leadIns: ['1 . s -c'],
  },
  drums: {
    sound: 'jazz-kit',
    patterns: [
      { closedHat: 'xg ox xg ox', crossStick: 'x x .x .x|.x .x . x', ...SAMBA_FEET },
      { closedHat: 'xg ox xg ox', crossStick: 'x x xx .x|.x .x .x x', ...SAMBA_FEET },
      { closedHat: 'xg ox xg ox', crossStick: '. x .x .x|.x . x x', ...SAMBA_FEET },
    ],
    fills: [
      { snare: 'xg gx' },
      { snare: 'gx gx gx g.', floorTom: '. . . .x' },
      { highTom: '.x o.', floorTom: '. .x' },
    ],
    phraseAccent: { crash: 'o' },
    lifted: { layer: { surdo: 'g . x .|g . x .o', agogo: 'o o .o .o|.o .o . o' } },
  },
  comp: {
    sound: 'nylon-guitar',
    voicing: 'rootless',
    maxAnticipation: 0.5,
    strumSeconds: 0.002,
    maxLength: 0.7,
    patterns: ['x x .x .X~|.x .x . x', 'x x px .X~|.x .x .p x', 'p x .x .X~|.x . x x'],
  },
};

const BAIAO = {
  id: 'baiao',
  name: 'Baião',
  timeSig: '4/4',
  tempo: 208,
  feel: { isInTwo: true },
  ending: ENDINGS.samba,
  preview: { key: 'D', bars: 'D7|D7|G7|G7|C|A7|D|D' },
  bass: {
    sound: 'finger-bass',
    minRoot: 31,
    maxAnticipation: 0.5,
    patterns: ['1 -5 - -', '1 -5 - -|1 -5 - 8', '1 -5 - -|1 -5 - 3'],
    leadIns: ['1 -5 - w'],
  },
  drums: {
    sound: 'percussion',
    patterns: [
      {
        surdo: 'o .x . .',
        mutedTriangle: 'xo . xo .',
        openTriangle: '. Xo . Xo',
        lowBlock: '. . . o',
      },
      {
        surdo: 'o .x . .|o .x . o',
        mutedTriangle: 'xo . xo .',
        openTriangle: '. Xo . Xo',
        lowBlock: '. g . o|. g .o .',
      },
    ],
    fills: [{ surdo: '.o xo' }, { surdo: 'x .x . x', lowBlock: '.o o. oo .o' }],
    lifted: { layer: { agogo: 'o . o .|o .o . o', shaker: 'xo ox xo ox' } },
  },
  comp: {
    sound: 'accordion',
    voicing: 'close',
    maxAnticipation: 0.5,
    patterns: ['x .x -. x.', 'X. .X . xp', 'x .x -. x.|.p .x -. x.'],
    lifted: { maxLength: 0.4, patterns: ['Xp pX pp Xp', 'X. pX .p Xp'] },
  },
};

export const BRAZILIAN_STYLES = defineGenre(
  {
    genre: 'Brazilian',
    alternativeSounds: {
      comp: ['nylon-guitar', 'jazz-guitar', 'grand-piano', 'electric-piano', 'vibraphone'],
      bass: ['upright-bass', 'finger-bass', 'fretless-bass'],
      drums: ['brush-kit', 'jazz-kit', 'studio-kit'],
    },
    preview: { key: 'D', bars: 'D^7|D^7|E7|E7|E-7|A7|D^7|D^7' },
  },
  [BOSSA_NOVA, SLOW_BOSSA, SAMBA, BAIAO]
);
