import { MIN_ROOT_ABOVE_FIFTH, defineGenre } from './defineGenre.js';
import { ENDINGS } from './endings.js';

const ONE_DROP = {
  id: 'one-drop',
  name: 'One Drop',
  timeSig: '4/4',
  tempo: 144,
  feel: { swing: 1.5, isHalfTime: true, isInTwo: true },
  bass: {
    sound: 'finger-bass',
    minRoot: 31,
    maxDownbeatDelay: 1,
    patterns: ['. 11 3 5.|1 -s 1 .', '. 1. 11 35|. 1. s1 .', '11 .1 5 3.|. 11 1 .'],
  },
  drums: {
    sound: 'studio-kit',
    patterns: [
      { kick: '. . X .', crossStick: '. . X .', closedHat: 'og xo og xo' },
      { kick: '. . X .', crossStick: '. . X .|. . X .o', closedHat: 'og xo og xo|og xo ogo x' },
      { kick: '. . X .', crossStick: '. . X .|. .o X .', closedHat: 'o xo o xo' },
    ],
    fills: [
      { highTimbale: '.o x.o', crossStick: 'X .' },
      { highTimbale: 'xoo x..', lowTom: '. ..x' },
      { crossStick: 'X.x .x.', openHat: '. ..x' },
    ],
    lifted: { layer: { shaker: 'oo xo oo xo', tambourine: '. . x .' } },
  },
  comp: {
    sound: 'clean-guitar',
    voicing: 'high',
    strumSeconds: 0.003,
    maxLength: 0.3,
    patterns: ['. X . X', '. X . X|. X . Xu', '. Xk . Xk'],
  },
  extra: {
    sound: 'organ',
    voicing: 'close',
    maxLength: 0.35,
    patterns: ['.l x. .l x.', '.l xl .l x.'],
    lifted: { patterns: ['.l xl .l xl'] },
  },
};

const STEPPERS = {
  id: 'steppers',
  name: 'Steppers',
  timeSig: '4/4',
  tempo: 144,
  feel: { isHalfTime: true, isInTwo: true },
  preview: { key: 'A-', bars: 'A-|A-|D-|D-|F|E-|A-|A-' },
  bass: {
    sound: 'finger-bass',
    minRoot: MIN_ROOT_ABOVE_FIFTH,
    patterns: ['11 11 s. ss|11 .1 5s 1.', '11 .1 11 s.|11 .1 55 s.', '1. 11 ss 1.'],
  },
  drums: {
    sound: 'studio-kit',
    patterns: [
      { kick: 'X x X x', crossStick: '. . X .', closedHat: 'ox o.xo ox o.xo' },
      {
        kick: 'X x X x',
        crossStick: '. . X .|.o . X .o',
        closedHat: 'ox xo ox x.',
        openHat: '. . . .o',
      },
    ],
    fills: [{ highTimbale: 'x.oo x.x.' }, { snare: 'xo .x', lowTom: '. x.' }],
    phraseAccent: { crash: 'o' },
    lifted: { layer: { snare: '. . x .', shaker: 'ox ox ox ox' } },
  },
  comp: {
    sound: 'clean-guitar',
    voicing: 'high',
    strumSeconds: 0.003,
    maxLength: 0.3,
    patterns: ['. XU . XU', '. XU . XU|. XU .k XU'],
  },
  extra: {
    sound: 'organ',
    voicing: 'close',
    maxLength: 0.3,
    patterns: ['.x .p .x .p'],
    lifted: { patterns: ['.l xl .l xl'] },
  },
};

const SKA = {
  id: 'ska',
  name: 'Ska',
  timeSig: '4/4',
  tempo: 124,
  feel: { swing: 1.2 },
  bass: {
    sound: 'upright-bass',
    restartsOnChange: true,
    maxLength: 0.75,
    patterns: ['1 5 3 5|8 5 3 5', '1 3 5 8|5 3 1 5', '1 11 3 5'],
    leadIns: ['1 3 5 w'],
  },
  drums: {
    sound: 'studio-kit',
    patterns: [
      { kick: '. X . X', crossStick: '. X . X', closedHat: 'gX gX gX gX' },
      {
        kick: '. X . X',
        crossStick: '. X . X|. X .o Xo',
        closedHat: 'gX gX gX g.',
        openHat: '. . . .x',
      },
    ],
    fills: [{ snare: '.x xox' }, { highTimbale: 'o.ox .xx.' }],
    phraseAccent: { splash: 'x' },
    lifted: {
      patterns: [
        {
          kick: '. X . X',
          crossStick: '. X . X',
          snare: '. o . o',
          closedHat: 'o o o o',
          openHat: '.x .x .x .x',
        },
      ],
    },
  },
  comp: {
    sound: 'clean-guitar',
    voicing: 'high',
    strumSeconds: 0.003,
    maxLength: 0.28,
    patterns: ['.U .U .U .U', 'kU kU kU kU'],
  },
};

export const REGGAE_STYLES = defineGenre(
  {
    genre: 'Reggae',
    ending: ENDINGS.reggae,
    alternativeSounds: {
      comp: ['clean-guitar', 'bright-piano', 'organ', 'ukulele'],
      extra: ['organ', 'jazz-organ', 'electric-piano', 'bright-piano'],
      bass: ['finger-bass', 'picked-bass', 'upright-bass'],
      drums: ['studio-kit', 'jazz-kit', 'rock-kit'],
    },
    preview: { key: 'A', bars: 'A|A|D|D|F#-|E|A|A' },
  },
  [ONE_DROP, STEPPERS, SKA]
);
