import { MIN_ROOT_ABOVE_FIFTH, defineGenre } from './defineGenre.js';
import { ENDINGS } from './endings.js';

const CLASSIC_FUNK = {
  id: 'classic-funk',
  name: 'Classic Funk',
  timeSig: '4/4',
  tempo: 104,
  ending: ENDINGS.funk,
  bass: {
    sound: 'finger-bass',
    isBluesy: true,
    beatAccents: [1.1, 1, 1.04, 1],
    patterns: [
      '1-.x ..8. .x5. 7.8x|1-.x ..8. .x5. .75.',
      '1-.1 ..x. 1.5. .78.|1-.1 ..x. 1.5. 7.5x',
      '1-8. .x.7 8.1. .x57|1-8. .x.7 8.1. ..cc',
    ],
  },
  drums: {
    sound: 'studio-kit',
    patterns: [
      { closedHat: 'xo xo xo xo', snare: '. X..g .g.? X..g', kick: 'X ..x. ..x. .' },
      { closedHat: 'xo xo xo xo', snare: '.?.. X.g. .g.g X..?', kick: 'X..x . x.x. .' },
      {
        closedHat: 'xo xo x. xo',
        openHat: '. . .o .',
        snare: '. X..g .g.. X.?g',
        kick: 'X.x. . x.x. .',
      },
    ],
    fills: [
      { snare: 'gxgg XgxX', kick: 'x.x. .' },
      { snare: '.xx. x...', kick: 'x..x ..x.', openHat: '. ..x.' },
      { snare: 'xggx ....', highTom: '. xo..', floorTom: '. ..x.' },
    ],
    phraseAccent: { crash: 'o' },
    lifted: { layer: { closedHat: '.g.g .g.g .g.. .g.g', tambourine: '. x . x' } },
  },
  comp: {
    sound: 'clean-guitar',
    voicing: 'ninths',
    strumSeconds: 0.003,
    patterns: ['Xkkk xkkU kkkk xUkk', 'XkkU kkxk kkkk xkkk', 'kkxU kkkU kk<x kkkk'],
    turnarounds: ['Xkkk xkkU xuxu xuX.'],
  },
};

const NEW_ORLEANS_FUNK = {
  id: 'new-orleans-funk',
  name: 'New Orleans Funk',
  timeSig: '4/4',
  tempo: 92,
  feel: { swing: 1.4, swingsSixteenths: true },
  ending: ENDINGS.funk,
  preview: { key: 'C', bars: 'C7|C7|F7|G7' },
  bass: {
    sound: 'finger-bass',
    isBluesy: true,
    patterns: [
      '1-.3 -.5. . ..7.|1-.3 -.5. . .',
      '1-.1 -.5. 7-.8 -.5.|1-.1 -.5. . .',
      '1-.5 -.8. . .57.',
    ],
    leadIns: ['1-.3 -.5. . .ccc'],
  },
  drums: {
    sound: 'jazz-kit',
    patterns: [
      {
        snare: 'xggx ggxg ggxg Xggg',
        kick: 'X..x ..x. . x.x.|X..x ..x. . X',
        footHat: '.x .x .x .x',
      },
      {
        snare: 'gggx ggxg gxgg Xgz-',
        kick: 'X..x ..x. x..x ..x.|X..x ..x. . X',
        footHat: '.x .x .x .x',
      },
      { snare: 'z-gx ggXg ggxg gXgg', kick: 'X..x ..x. . .xx.', footHat: '.x .x .x .x' },
    ],
    fills: [
      { snare: 'z-xg X...', kick: '. X', splash: '. x' },
      { snare: 'xgxx g...', floorTom: '. .xxx' },
    ],
    phraseAccent: { splash: 'x' },
    lifted: { layer: { cowbell: 'o..o ..o. ..o. o' } },
  },
  comp: {
    sound: 'organ',
    voicing: 'rootless',
    revoiceRate: 0.25,
    patterns: ['..p. . x..x .|..p. . .<x- .x..', '. x... . .|. x... x-.x ..x.', '.p.. x... g-.x .'],
    lifted: { voicing: 'ninths' },
  },
};

const SIXTIES_SOUL = {
  id: 'sixties-soul',
  name: 'Sixties Soul',
  timeSig: '4/4',
  tempo: 116,
  ending: ENDINGS.rock,
  preview: { key: 'C', bars: 'C|C|A-|A-|D-7|G7|C|C' },
  bass: {
    sound: 'finger-bass',
    minRoot: MIN_ROOT_ABOVE_FIFTH,
    patterns: ['1 -1 sl 1s|1 .s -l sc', '1 .5 65 1c', '11 .s l1 -s|1 -5 -3 cc'],
    leadIns: ['1 -1 5c cc', '1 .s l1 -c'],
  },
  drums: {
    sound: 'studio-kit',
    patterns: [
      { snare: 'o x o x', tambourine: '. X . X', closedHat: 'xo xo xo xo', kick: 'x .o x .o' },
      { snare: 'o x o x', tambourine: '. X . X', closedHat: 'xo xo xo xo', kick: 'x . .x .x' },
    ],
    fills: [{ highTom: 'x... .', snare: '..oo x.x.', kick: '. ...x' }, { snare: 'o.oo xoxx' }],
    phraseAccent: { crash: 'o' },
    lifted: { layer: { tambourine: 'oo .o oo .o', clap: '. o . o' } },
  },
  comp: {
    sound: 'clean-guitar',
    voicing: 'high',
    strumSeconds: 0.003,
    patterns: ['. X.. . X..', '. X.. . X..|. X.. . X.u.', '. X.. .k X..'],
  },
  extra: {
    sound: 'grand-piano',
    voicing: 'close',
    patterns: ['x -x - -', 'x -x - p'],
    lifted: { patterns: ['x x x x', 'x xp -x x'] },
  },
};

const NEO_SOUL = {
  id: 'neo-soul',
  name: 'Neo-Soul',
  timeSig: '4/4',
  tempo: 78,
  feel: { swing: 1.4, swingsSixteenths: true },
  ending: ENDINGS.ballad,
  preview: { key: 'Eb', bars: 'Ab^7|G-7 C7|F-11|Bb9sus' },
  bass: {
    sound: 'finger-bass',
    lagSeconds: 0.024,
    patterns: ['1 -..1 ..5- -..<', '1--. ..<5 -.1- -.|1 -. ..1- .5.c', '1-.1 - ..<8 -.5.'],
  },
  drums: {
    sound: 'studio-kit',
    drumLagSeconds: { closedHat: 0.02 },
    patterns: [
      { closedHat: 'xo xo xo x.og', crossStick: '. X . X', kick: 'x ...o ..x. .' },
      { closedHat: 'x.og xo x.og xo', crossStick: '. X . X', kick: 'x . ..x. .o..' },
      {
        closedHat: 'xo xo xo x.',
        openHat: '. . . .g',
        crossStick: '. X . X',
        kick: 'x..o . ...x .',
      },
    ],
    overlays: [{ snare: '. . .?.. ...?' }],
    fills: [
      { crossStick: '...o X.o.', kick: 'x. .o..' },
      { closedHat: 'ogogog x.', crossStick: '. X' },
    ],
    phraseAccent: { ride: 'x' },
    lifted: { layer: { shaker: 'ogog ogog ogog ogog', clap: '. g . o' } },
  },
  comp: {
    sound: 'electric-piano',
    voicing: 'elevenths',
    isImprovised: true,
    maxAnticipation: 0.5,
    revoiceRate: 0.5,
    lagSeconds: 0.014,
    patterns: [
      'g - -..p -|r - - -.x-~~~',
      'r - - -.>-|g - -.p. .',
      'x--. ...g - -|g - ..p- -',
      'g - - .t.t|r -..p - -',
    ],
  },
};

export const FUNK_AND_SOUL_STYLES = defineGenre(
  {
    genre: 'Funk and Soul',
    alternativeSounds: {
      comp: ['clean-guitar', 'jazz-guitar', 'electric-piano', 'fm-piano', 'organ', 'grand-piano'],
      extra: ['grand-piano', 'electric-piano', 'organ', 'vibraphone'],
      bass: ['finger-bass', 'picked-bass', 'fretless-bass'],
      drums: ['studio-kit', 'jazz-kit', 'rock-kit'],
    },
    preview: { key: 'E', bars: 'E9|E9|A9|E9' },
  },
  [CLASSIC_FUNK, NEW_ORLEANS_FUNK, SIXTIES_SOUL, NEO_SOUL]
);
