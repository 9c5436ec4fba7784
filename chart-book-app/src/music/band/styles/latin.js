import { MIN_ROOT_ABOVE_FIFTH, defineGenre } from './defineGenre.js';
import { ENDINGS } from './endings.js';

/** Son clave and cáscara, both 2-3, with the conga's heel, toe and slap strokes. */
const SON_TIMELINE = {
  claves: '. x x .|x .x . x',
  shell: 'X x ox .o|X ox .x .o',
  mutedConga: 'gg xg gg .|gg x. .g .',
};

const CHA_CHA_TIMELINE = { cowbell: 'x o x o', longGuiro: 'X . X .', shortGuiro: '. xx . xx' };

const STANDARD_BELL = { rideBell: 'x.o .ox .o. x.o', footHat: 'x x x x' };

const SON_MONTUNO = {
  id: 'son-montuno',
  name: 'Son Montuno',
  timeSig: '4/4',
  tempo: 180,
  feel: { hasClave: true, isInTwo: true },
  ending: ENDINGS.mambo,
  preview: { key: 'C-', bars: 'C-|F-|G7|F-|C-|F-|G7|G7' },
  bass: {
    sound: 'upright-bass',
    minRoot: MIN_ROOT_ABOVE_FIFTH,
    maxAnticipation: 1,
    patterns: ['. .5 - 1~~~', '. .s - 1~~~', '. .5 - 1~~~|. .s -5 1~~~'],
  },
  drums: {
    sound: 'percussion',
    patterns: [
      { ...SON_TIMELINE, openConga: '. . . xx', lowConga: '. . . .|. .x x .' },
      { ...SON_TIMELINE, openConga: '. . . xx|. . . x', lowConga: '. . . .|. .x o .o' },
    ],
    fills: [
      { highTimbale: 'xo .x', lowTimbale: '. x.' },
      { highTimbale: '.x ooX' },
      { highBongo: 'xo x.', lowBongo: '. .x' },
    ],
    lifted: {
      layer: { cowbell: 'x g x gg|x gg x gg', kick: '. . . .|. .o . .' },
      phraseAccent: { splash: 'x' },
    },
  },
  comp: {
    sound: 'bright-piano',
    voicing: 'high',
    maxAnticipation: 0.5,
    patterns: ['o iq -i -o~|.i -q -i -O', 'o io -i -o~|.x -x -i -O', 'o 23 qi -o~|.i -o -q -O'],
    lifted: { voicing: 'treble' },
  },
};

const CHA_CHA_CHA = {
  id: 'cha-cha-cha',
  name: 'Cha-Cha-Chá',
  timeSig: '4/4',
  tempo: 120,
  ending: ENDINGS.chaChaCha,
  preview: { key: 'G', bars: 'A-7|D7|A-7|D7|B-7 E7|A-7 D7|G6|G6' },
  bass: {
    sound: 'upright-bass',
    minRoot: MIN_ROOT_ABOVE_FIFTH,
    maxAnticipation: 0.5,
    patterns: ['1 -5 - 1', '1 -s - n', '1 -5 - 1|1 -5 - ss'],
    leadIns: ['1 -5 - c'],
  },
  drums: {
    sound: 'percussion',
    patterns: [
      { ...CHA_CHA_TIMELINE, mutedConga: 'gg xg gg .', openConga: '. . . xx' },
      {
        ...CHA_CHA_TIMELINE,
        mutedConga: 'gg x. .g .',
        lowConga: '. .o o .',
        openConga: '. . . xx',
      },
    ],
    fills: [{ highTimbale: 'x z' }, { highTimbale: 'x.oo x.', lowTimbale: '. .x' }],
    phraseAccent: { highTimbale: 'x' },
    lifted: { layer: { lowTimbale: '. g . o', kick: 'o .o . .' }, phraseAccent: { splash: 'x' } },
  },
  comp: {
    sound: 'grand-piano',
    voicing: 'high',
    patterns: [
      { chords: 'X. x. X. x.|x. .x .x .', low: '.1 .5 .1 .5|1 . 5 .' },
      { chords: 'X. .x X. .x', low: '.1 5. .1 5.' },
      { chords: 'X. X. .x .x|.x .x . x.', low: '1. . 5. .' },
    ],
    lifted: { voicing: 'block' },
  },
};

const BOLERO = {
  id: 'bolero',
  name: 'Bolero',
  timeSig: '4/4',
  tempo: 80,
  feel: { isInTwo: true },
  ending: { ...ENDINGS.ballad, holdDrums: { maracas: 'z', lowConga: 'o', cymbalSwell: 'o' } },
  preview: { key: 'A-', bars: 'A-|D-|Bh7|E7' },
  bass: {
    sound: 'upright-bass',
    minRoot: MIN_ROOT_ABOVE_FIFTH,
    patterns: ['1 - 5 s', '1 - 3 5', '1 - s n'],
    leadIns: ['1 - 5 w'],
  },
  drums: {
    sound: 'percussion',
    patterns: [
      { maracas: 'x..ooo xo xo xo', highBongo: 'og gg og .g', lowBongo: '. . . o' },
      { maracas: 'x.oo xo xo xo', highBongo: 'o.gg gg og .g', lowBongo: '. . . o' },
    ],
    fills: [
      { highBongo: 'o.oo xo..', lowBongo: '. ..x.' },
      { highBongo: 'ogo x..', lowBongo: '. .oo' },
    ],
    lifted: { layer: { openConga: '. . .o .o', lowConga: '. . . o', claves: 'o .o . o|. o o .' } },
  },
  comp: {
    sound: 'nylon-guitar',
    voicing: 'open',
    isSustained: true,
    patterns: [
      { chords: '.2 34 23 43', low: '1 - - -' },
      { chords: '.2 t2 13 t3', low: '1 - - -' },
      { chords: '..23 43 t2 t2', low: '1 - - -' },
    ],
    lifted: {
      patterns: [
        { chords: '..uu pu .u .u', low: '1 - 5 s' },
        { chords: 'r2 34 .t .t', low: '1 - 3 5' },
      ],
    },
  },
};

const AFRO_CUBAN = {
  id: 'afro-cuban-12-8',
  name: 'Afro-Cuban 12/8',
  timeSig: '12/8',
  tempo: 112,
  ending: ENDINGS.afroCuban,
  preview: { key: 'F-', bars: 'F-7|F-7|Db^7|Eb7' },
  bass: {
    sound: 'upright-bass',
    patterns: ['1-5 -8- 5 1', '1-5 -8- 1-5 -8-', '1 5 8-5 -1-'],
    leadIns: ['1-5 -8- 5 --c'],
  },
  drums: {
    sound: 'jazz-kit',
    patterns: [
      { ...STANDARD_BELL, kick: 'o . . ..g', crossStick: '. x . .', highTom: '. . . oo.' },
      {
        ...STANDARD_BELL,
        kick: 'o . . ..g',
        crossStick: '..o . ..o .',
        highTom: '. .oo . .',
        floorTom: '. . . .oo',
      },
    ],
    fills: [
      { highTom: 'xo. o..', floorTom: '..o .xx' },
      { snare: 'x.o .x.', lowTom: '.o. o.x' },
    ],
    phraseAccent: { crash: 'o' },
    lifted: { layer: { shaker: 'x.o x.o x.o x.o', openConga: '. .oo . .', lowConga: '. . . .oo' } },
  },
  comp: {
    sound: 'grand-piano',
    voicing: 'fourths',
    revoiceRate: 0.25,
    patterns: ['x-. ..x --. x-.', 'x.p ..x -p. x-.', 'x-p .px --. x-.'],
  },
};

const TANGO = {
  id: 'tango',
  name: 'Tango',
  timeSig: '4/4',
  tempo: 120,
  feel: { isInTwo: true },
  ending: ENDINGS.tango,
  preview: { key: 'D-', bars: 'D-|A7|A7|D-|G-|D-|A7|D-' },
  bass: {
    sound: 'upright-bass',
    minRoot: MIN_ROOT_ABOVE_FIFTH,
    beatAccents: [1.08, 0.94, 1.08, 0.94],
    patterns: ['1. s. 1. s.|1. s. 1. s.<<', '1 .5 -. 1.', '1. 1. 5. s.<<'],
  },
  drums: {
    sound: 'string-chop',
    patterns: [
      { bodySlap: 'x . o .' },
      { bodySlap: 'x .o . o' },
      { bodySlap: 'x . o .', guitarSlap: '. . . .g' },
    ],
    fills: [{ guitarSlap: '. ggoo' }, { bodySlap: 'o .o', guitarSlap: '.g .' }],
    lifted: { layer: { guitarSlap: 'o . . .' } },
  },
  comp: {
    sound: 'grand-piano',
    voicing: 'close',
    maxLength: 0.35,
    patterns: [
      { chords: 'X x X x', low: '1. . 1. .' },
      { chords: 'X .X . X', low: '1. .5 . 1.' },
      { chords: 'X x X x|xX . X p', low: '1. . 5. .' },
    ],
  },
  extra: {
    sound: 'accordion',
    voicing: 'high',
    patterns: ['X. . x. .', 'X. .X . X.', 'X. . x. .|pX . x -'],
    lifted: { patterns: ['x - - -|X. x. X. .p', 'X -X - X.', 'x - X. .|pX . x -'] },
  },
};

const CALYPSO = {
  id: 'calypso',
  name: 'Calypso',
  timeSig: '4/4',
  tempo: 192,
  feel: { isInTwo: true },
  ending: ENDINGS.samba,
  preview: { key: 'C', bars: 'C|F|G7|C|C|F|G7|C' },
  bass: {
    sound: 'finger-bass',
    minRoot: 31,
    maxAnticipation: 0.5,
    patterns: ['1 -3 - 5', '1 -5 - 3', '1 -3 - 5|1 . 5 3'],
    leadIns: ['1 -5 - n'],
  },
  drums: {
    sound: 'jazz-kit',
    patterns: [
      {
        kick: 'x . x .',
        crossStick: 'x .x . .',
        highTom: '. . . xo|. . . .',
        lowTom: '. . . .|. . . x',
        closedHat: '.o xo .o x.',
      },
      {
        kick: 'x . x .',
        crossStick: 'x .x . x|.o .x . .',
        floorTom: '. . . .|. . . xo',
        closedHat: '.o xo .o x.',
      },
    ],
    fills: [
      { highTom: 'xo .o', floorTom: '. x.' },
      { snare: 'x .x . .', highTom: '.o o. oo .', floorTom: '. . . xx' },
    ],
    phraseAccent: { splash: 'x' },
    lifted: { layer: { cowbell: 'o gg o gg' } },
  },
  comp: {
    sound: 'clean-guitar',
    voicing: 'high',
    strumSeconds: 0.003,
    patterns: ['.U xU .U x.', '.U .U .U xu', 'kU kU kU x.'],
  },
};

export const LATIN_STYLES = defineGenre(
  {
    genre: 'Latin',
    alternativeSounds: {
      comp: [
        'grand-piano',
        'bright-piano',
        'electric-piano',
        'vibraphone',
        'nylon-guitar',
        'steel-guitar',
      ],
      extra: ['accordion', 'strings', 'nylon-guitar'],
      bass: ['upright-bass', 'finger-bass', 'fretless-bass'],
      drums: ['jazz-kit', 'studio-kit'],
    },
  },
  [SON_MONTUNO, CHA_CHA_CHA, BOLERO, AFRO_CUBAN, TANGO, CALYPSO]
);
