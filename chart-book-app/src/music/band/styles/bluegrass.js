import { MIN_ROOT_ABOVE_FIFTH, defineGenre } from './defineGenre.js';
import { ENDINGS } from './endings.js';

const BLUEGRASS = {
  id: 'bluegrass',
  name: 'Bluegrass',
  timeSig: '4/4',
  tempo: 220,
  feel: { isInTwo: true },
  ending: ENDINGS.shaveAndAHaircut,
  bass: {
    sound: 'upright-bass',
    minRoot: MIN_ROOT_ABOVE_FIFTH,
    patterns: ['1 -. s -.', '1 -. s -.|1 -. 5 -.'],
    leadIns: ['1 -. w w', '1 w w w'],
  },
  drums: {
    sound: 'string-chop',
    lagSeconds: -0.004,
    patterns: [{ mandolinChop: '. x . x' }, { mandolinChop: '. x . x|. x .g x' }],
    fills: [{ mandolinChop: '.o Xo' }, { mandolinChop: 'go X' }],
    lifted: { patterns: [{ mandolinChop: '. X . X' }, { mandolinChop: '.g X .g X' }] },
  },
  comp: {
    sound: 'steel-guitar',
    voicing: 'open',
    strumSeconds: 0.004,
    patterns: [
      { chords: '. x . x', low: '1 - s -' },
      { chords: '. x . xu', low: '1 - s -' },
      { chords: '. xu . x', low: '1 - 5 -' },
    ],
    leadIns: [
      { chords: '. x . .', low: '1 - w w' },
      { chords: 'p . . .', low: '1 w w w' },
    ],
    turnarounds: [{ chords: 'p . . .', low: '1 2< 35 65' }],
  },
  extra: {
    sound: 'banjo',
    voicing: 'open',
    isSustained: true,
    patterns: ['23 42 34 24', '13 24 13 24', '23 41 43 24'],
    lifted: { voicing: 'high' },
  },
};

const BLUEGRASS_WALTZ = {
  id: 'bluegrass-waltz',
  name: 'Bluegrass Waltz',
  timeSig: '3/4',
  tempo: 120,
  feel: { swing: 1.4 },
  ending: ENDINGS.bluegrassWaltz,
  bass: {
    sound: 'upright-bass',
    minRoot: MIN_ROOT_ABOVE_FIFTH,
    restartsOnChange: true,
    patterns: ['1 - .|s - .', '1 - .|5 - .'],
    leadIns: ['1 w w'],
  },
  drums: {
    sound: 'string-chop',
    patterns: [{ mandolinChop: '. x x' }, { mandolinChop: '. x x|. xg x' }],
    fills: [{ mandolinChop: 'xo xo' }, { mandolinChop: 'ogo X' }],
    lifted: { patterns: [{ mandolinChop: '. Xg x' }, { mandolinChop: '.g X x' }] },
  },
  comp: {
    sound: 'steel-guitar',
    voicing: 'open',
    isSustained: true,
    restartsOnChange: true,
    patterns: [
      { chords: '. x p', low: '1 - -|s - -' },
      { chords: '. x p|. x pu', low: '1 - -|s - -' },
    ],
    leadIns: [{ chords: 'p . .', low: '1 w w' }],
    lifted: { patterns: [{ chords: '. xu xu', low: '1 - -|s - -' }] },
  },
};

export const BLUEGRASS_STYLES = defineGenre(
  {
    genre: 'Bluegrass',
    alternativeSounds: {
      comp: ['steel-guitar', 'nylon-guitar', 'banjo', 'mandolin'],
      extra: ['banjo', 'mandolin', 'steel-guitar'],
      bass: ['upright-bass', 'finger-bass'],
      drums: ['string-chop', 'brush-kit'],
    },
    preview: { key: 'G', bars: 'G|G|C|C|D|D|G|G' },
  },
  [BLUEGRASS, BLUEGRASS_WALTZ]
);
