import { MIN_ROOT_ABOVE_FIFTH, defineGenre } from './defineGenre.js';
import { ENDINGS } from './endings.js';

const GYPSY_SWING = {
  id: 'gypsy-swing',
  name: 'Gypsy Swing',
  timeSig: '4/4',
  tempo: 200,
  feel: { swing: 1.8, isInTwo: true },
  ending: ENDINGS.gypsy,
  bass: {
    sound: 'upright-bass',
    minRoot: MIN_ROOT_ABOVE_FIFTH,
    maxLength: 0.9,
    patterns: ['1 . s .|1 . 5 .', '1 . s .|1 . n .', '1 . 5 .|1 . s .x'],
    leadIns: ['1 . 5 c', '1 . n .'],
    turnarounds: [{ walk: { inversionRate: 0, halfStepRate: 0.7 } }],
    lastChorus: { leadIns: [{ walk: { inversionRate: 0, stepCost: 0.5 } }] },
  },
  drums: {
    sound: 'string-chop',
    patterns: [{ guitarSlap: '. x . x' }, { guitarSlap: '. x . x|. x . xg' }],
    fills: [{ guitarSlap: '.o X' }, { guitarSlap: 'ogo X' }],
    lifted: { patterns: [{ guitarSlap: 'g X g X' }, { guitarSlap: 'g Xg g Xg' }] },
  },
  comp: {
    sound: 'steel-guitar',
    voicing: 'pompe',
    strumSeconds: 0.004,
    patterns: ['l. X.. l. X..', 'l. X.. l. X..|l. X.. l. X.u', 'l. X.u l. X..'],
    turnarounds: ['l. X.. xux X..', 'l. X.U . X..'],
    lifted: { patterns: ['l. X.u l. X.u', 'l. X.. l. X.u|l. X.U l. X..'] },
  },
};

const GYPSY_WALTZ = {
  id: 'gypsy-waltz',
  name: 'Gypsy Waltz',
  timeSig: '3/4',
  tempo: 190,
  feel: { swing: 1.15 },
  ending: ENDINGS.musette,
  bass: {
    sound: 'upright-bass',
    minRoot: MIN_ROOT_ABOVE_FIFTH,
    restartsOnChange: true,
    patterns: ['1 . .|s . .', '1 . .|5 . .'],
    turnarounds: ['1 w w', '1 . c'],
    lifted: { leadIns: ['1 . c', '1 . n', '1 w w'] },
  },
  drums: {
    sound: 'string-chop',
    patterns: [{ guitarSlap: '. x o' }, { guitarSlap: '. x o|. xg o' }],
    fills: [{ guitarSlap: 'og x' }, { guitarSlap: 'x oo' }],
    lifted: { patterns: [{ guitarSlap: '. X x', bodySlap: 'g . .' }] },
  },
  comp: {
    sound: 'steel-guitar',
    voicing: 'pompe',
    strumSeconds: 0.004,
    patterns: ['l X. x.', 'l X. x.|l xu x.', 'l X. x.|lu X. x.'],
    turnarounds: ['xup upu X.', 'pupu xuxu X.'],
  },
};

const GYPSY_BOSSA = {
  id: 'gypsy-bossa',
  name: 'Gypsy Bossa',
  timeSig: '4/4',
  tempo: 144,
  feel: { isInTwo: true },
  ending: ENDINGS.gypsy,
  bass: {
    sound: 'upright-bass',
    minRoot: MIN_ROOT_ABOVE_FIFTH,
    patterns: ['1 -s s -', '1 -5 5 -', '1 -s s -|1 -5 5 1'],
    leadIns: ['1 -5 5 c'],
  },
  drums: {
    sound: 'string-chop',
    patterns: [
      { bodySlap: 'o .g o .', guitarSlap: '. x . x' },
      { bodySlap: 'o .o . .', guitarSlap: '. x .g x' },
    ],
    fills: [{ bodySlap: 'oo .x', guitarSlap: '. x.' }, { guitarSlap: 'o.gg xo' }],
    lifted: { patterns: [{ bodySlap: 'o .o o .', guitarSlap: '. x . x', shaker: 'xo ox oo xo' }] },
  },
  comp: {
    sound: 'steel-guitar',
    voicing: 'pompe',
    strumSeconds: 0.004,
    patterns: ['Xu kU lu Xk', 'Xu kU ku Xu', 'Xk kU lu Xu|lU kU lu Xk'],
    turnarounds: ['Xu kU x.uu Xu'],
  },
};

export const GYPSY_JAZZ_STYLES = defineGenre(
  {
    genre: 'Gypsy Jazz',
    alternativeSounds: {
      comp: ['steel-guitar', 'nylon-guitar', 'jazz-guitar', 'accordion'],
      bass: ['upright-bass', 'fretless-bass'],
      drums: ['string-chop', 'brush-kit'],
    },
    preview: { key: 'A-', bars: 'A-6|A-6|D-6|D-6|E7|E7|A-6|A-6' },
  },
  [GYPSY_SWING, GYPSY_WALTZ, GYPSY_BOSSA]
);
