import { MIN_ROOT_ABOVE_FIFTH, defineGenre } from './defineGenre.js';
import { ENDINGS } from './endings.js';

const COUNTRY_TWO_BEAT = {
  id: 'country-two-beat',
  name: 'Country Two-Beat',
  timeSig: '4/4',
  tempo: 168,
  feel: { isInTwo: true },
  ending: ENDINGS.country,
  bass: {
    sound: 'finger-bass',
    minRoot: MIN_ROOT_ABOVE_FIFTH,
    patterns: ['1 -. s -.', '1 -. s -.|1 -1 s -.', '1 -. 5 -.|1 -. s -s'],
    leadIns: ['1 w w w', '1 -. w w'],
  },
  drums: {
    sound: 'studio-kit',
    patterns: [
      { kick: 'x . x .', crossStick: '. x . x', closedHat: 'o xo o xo' },
      { kick: 'x . x .', crossStick: '. x . x', closedHat: 'oo xo oo xo' },
    ],
    fills: [{ snare: '.o xo' }, { snare: 'oo x.', lowTom: '. .x' }],
    phraseAccent: { ride: 'X' },
    lifted: {
      patterns: [{ kick: 'x . x .', snare: '. x . x', ride: 'x xo x xo', footHat: '. o . o' }],
      phraseAccent: { crash: 'o' },
    },
  },
  comp: {
    sound: 'steel-guitar',
    voicing: 'open',
    strumSeconds: 0.005,
    patterns: [
      { chords: '. xu . xu', low: '1 - s -' },
      { chords: '. x . xu', low: '1 - s -' },
      { chords: '. xu .u xu', low: '1 - 3 -|1 - s -' },
    ],
    leadIns: [
      { chords: 'p . . .', low: '1 w w w' },
      { chords: '. xu . .', low: '1 - w w' },
    ],
  },
};

const COUNTRY_SHUFFLE = {
  id: 'country-shuffle',
  name: 'Country Shuffle',
  timeSig: '4/4',
  tempo: 124,
  feel: { swing: 2, isSwingFixed: true },
  ending: ENDINGS.country,
  bass: {
    sound: 'upright-bass',
    restartsOnChange: true,
    maxLength: 0.85,
    patterns: ['1 3 5 3|1 5 6 5', '1 3 6 5|8 6 5 3', '1 1 3 5|6 5 3 5'],
    leadIns: ['1 w w w', '1 5 w w'],
  },
  drums: {
    sound: 'brush-kit',
    patterns: [
      { snare: 'og og og og', crossStick: '. X . X', kick: 'x . x .', footHat: '. o . o' },
      { snare: 'og og og oo', crossStick: '. X . X', kick: 'x . x .g', footHat: '. o . o' },
    ],
    fills: [{ snare: 'xo xox' }, { snare: 'oox x..', lowTom: '. ..x' }],
    phraseAccent: { ride: 'X' },
    lifted: {
      patterns: [
        { ride: 'xo xo xo xo', snare: '.g og .g og', crossStick: '. X . X', kick: 'x g x g' },
      ],
    },
  },
  comp: {
    sound: 'bright-piano',
    voicing: 'close',
    patterns: ['.x .x .x .x', '.x .X .x .X'],
    turnarounds: ['.x .x g ttt'],
    lifted: { voicing: 'high' },
  },
  extra: { sound: 'steel-guitar', voicing: 'open', patterns: ['l X. l X.', 'l X. l Xu'] },
};

const TRAIN_BEAT = {
  id: 'train-beat',
  name: 'Train Beat',
  timeSig: '4/4',
  tempo: 116,
  feel: { swing: 1.1, swingsSixteenths: true, isSwingFixed: true },
  ending: ENDINGS.country,
  preview: { key: 'E', bars: 'E|E7|A|B7' },
  bass: {
    sound: 'upright-bass',
    minRoot: MIN_ROOT_ABOVE_FIFTH,
    maxLength: 0.7,
    patterns: ['1 s 1 s', '1 s 1 s|1 5 1 s', '1x sx 1x sx'],
    leadIns: ['1 s 1w ww', '1 s 1 ww'],
  },
  drums: {
    sound: 'brush-kit',
    patterns: [
      { snare: 'ogXg ogXg ogXg ogXg', kick: 'x x x x', footHat: '.o .o .o .o' },
      { snare: 'ogXg ogXg ogXg oxXg', kick: 'x x x x', footHat: '.o .o .o .o' },
    ],
    fills: [
      { snare: 'XggX ggXg', kick: 'x..x ..x.' },
      { snare: 'ogXg xx..', floorTom: '. ..xx' },
      { snare: 'oXgX gXX.' },
    ],
    phraseAccent: { crash: 'o' },
    lifted: { layer: { tambourine: '.o .o .o .o' } },
  },
  comp: {
    sound: 'clean-guitar',
    voicing: 'close',
    lowLineTouch: 'muted',
    strumSeconds: 0.003,
    patterns: [
      { chords: '..Mm ..Mm ..Mm ..Mm', low: '1 s 1 s' },
      { chords: '..M. ..Mm ..M. ..Mm', low: '1 s 1 s' },
    ],
    leadIns: [
      { chords: '..Mm ..Mm . .', low: '1 s 1w ww' },
      { chords: '..Mm ..Mm ..Mm .', low: '1 s 1 ww' },
    ],
    lifted: { patterns: [{ chords: '..xm ..xm ..xm ..xu', low: '1 s 1 s' }] },
  },
};

const COUNTRY_WALTZ = {
  id: 'country-waltz',
  name: 'Country Waltz',
  timeSig: '3/4',
  tempo: 96,
  feel: { swing: 2, isSwingFixed: true },
  ending: ENDINGS.ballad,
  bass: {
    sound: 'upright-bass',
    minRoot: MIN_ROOT_ABOVE_FIFTH,
    patterns: ['1 - s', '1 - n', '1 - 3|1 - s'],
    leadIns: ['1 w w', '1 - w'],
  },
  drums: {
    sound: 'brush-kit',
    patterns: [
      { kick: 'x . .', snare: '. o o', brushSweep: 'x . .' },
      { kick: 'x . .', snare: '. og o', brushSweep: 'x . .' },
    ],
    fills: [{ snare: 'og oox' }, { snare: 'x.o ...', lowTom: '. o.o' }],
    phraseAccent: { ride: 'x' },
    lifted: { patterns: [{ kick: 'x . .g', snare: '. x x', ride: 'x xo x', footHat: '. o o' }] },
  },
  comp: {
    sound: 'steel-guitar',
    voicing: 'open',
    isSustained: true,
    restartsOnChange: true,
    strumSeconds: 0.009,
    patterns: [
      { chords: '. xu p', low: '1 - -|s - -' },
      { chords: '. xu pu', low: '1 - -|s - -' },
      { chords: '. xu p|.u xu p', low: '1 - -|5 - -' },
    ],
  },
};

const FOLK_STRUM = {
  id: 'folk-strum',
  name: 'Folk Strum',
  timeSig: '4/4',
  tempo: 104,
  ending: ENDINGS.arpeggio,
  preview: { key: 'G', bars: 'G|E-|C|D' },
  bass: {
    sound: 'upright-bass',
    minRoot: 31,
    patterns: ['1 - 1 -', '1 - 1 -|1 - 1 5', '1 - 1 -1'],
    leadIns: ['1 - 1 w'],
  },
  drums: {
    sound: 'brush-kit',
    patterns: [
      { shaker: 'xo xo xo xo', snare: '. o . o', kick: 'o . o .' },
      { shaker: 'xo xo xo x.oo', snare: '. o . o', kick: 'o . o .g' },
    ],
    fills: [{ snare: '.g oo' }, { snare: '.o o.', floorTom: '. .o' }],
    phraseAccent: { ride: 'x' },
    lifted: {
      patterns: [
        { shaker: 'Xo xo Xo xo', snare: '. x . x', tambourine: '. o . o', kick: 'x .g x .' },
      ],
    },
  },
  comp: {
    sound: 'steel-guitar',
    voicing: 'open',
    isSustained: true,
    strumSeconds: 0.008,
    patterns: ['x Xu -u xu', 'x Xu -u xu|x Xu xu xu', 'l Xu -u Xu'],
    turnarounds: ['x Xu xu Xu'],
    lifted: { patterns: ['xu Xu -U Xu', 'x Xu xu Xu|xu Xu -U Xu'] },
  },
};

const FOLK_JIG = {
  id: 'folk-jig',
  name: 'Folk Jig',
  timeSig: '6/8',
  tempo: 108,
  feel: { lilt: { period: 1, onsets: [0, 0.38, 0.68] } },
  ending: ENDINGS.jig,
  preview: { key: 'D', bars: 'D|D|G|D|B-|G|A|D' },
  bass: {
    sound: 'upright-bass',
    minRoot: MIN_ROOT_ABOVE_FIFTH,
    patterns: ['1-. s-.', '1 -', '1-. s-.|1-. 5-1'],
    leadIns: ['1-. w-w'],
    lifted: { patterns: ['1-. s-.', '1-1 s-.'] },
  },
  drums: {
    sound: 'brush-kit',
    patterns: [{ floorTom: 'xgg xgg' }, { floorTom: 'xgo xgg|xgg xgo' }],
    fills: [
      { floorTom: 'xgg x..', lowTom: '. .ox' },
      { floorTom: 'xgo .ox', highTom: '. x..' },
    ],
    lifted: { patterns: [{ floorTom: 'Xgo xgo', tambourine: '. o' }] },
  },
  comp: {
    sound: 'steel-guitar',
    voicing: 'open',
    isSustained: true,
    strumSeconds: 0.004,
    patterns: ['Xul xul', 'Xul xul|X-l xul', 'Xul Xup'],
    turnarounds: ['X-U xuX'],
    lifted: { patterns: ['Xup Xup', 'Xup xuX|-ul Xup'] },
  },
};

export const COUNTRY_AND_FOLK_STYLES = defineGenre(
  {
    genre: 'Country and Folk',
    alternativeSounds: {
      comp: [
        'steel-guitar',
        'nylon-guitar',
        'clean-guitar',
        'ukulele',
        'mandolin',
        'banjo',
        'bright-piano',
      ],
      extra: ['steel-guitar', 'clean-guitar', 'mandolin'],
      bass: ['upright-bass', 'finger-bass', 'picked-bass'],
      drums: ['brush-kit', 'studio-kit', 'jazz-kit'],
    },
    preview: { key: 'C', bars: 'C|C|F|F|G7|G7|C|C' },
  },
  [COUNTRY_TWO_BEAT, COUNTRY_SHUFFLE, TRAIN_BEAT, COUNTRY_WALTZ, FOLK_STRUM, FOLK_JIG]
);
