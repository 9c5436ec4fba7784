/**
 * @typedef {object} Figure One or two bars that the band plays on the final chord.
 * @property {string} bass A riff.
 * @property {string|object} comp A chord pattern, which the `extra` role doubles.
 * @property {Object<string, string>} drums A groove.
 * @property {string} [cadence] A pattern of `1` for the final chord and `5` for its dominant.
 */

/**
 * @typedef {object} Ending
 * @property {Figure} [figure] Played if the song ends in the style's meter. Otherwise, and at a
 *   fermata, the band holds the chord.
 * @property {string} holdStroke The chord stroke that starts a held chord.
 * @property {Object<string, string>} holdDrums The drum symbols that start a held chord.
 * @property {boolean} [hasRitardando]
 */

const JAZZ_HOLD = { holdStroke: 'r', holdDrums: { crash: 'o', kick: 'o' } };
const LOUD_HOLD = { holdStroke: 'X', holdDrums: { crash: 'x', kick: 'X' } };
const SOFT_HOLD = { holdStroke: 'r', holdDrums: { ride: 'x', cymbalSwell: 'o', kick: 'g' } };
const GUITAR_HOLD = { holdStroke: 'r', holdDrums: { guitarSlap: 'x' } };
const MANDOLIN_HOLD = { holdStroke: 'r', holdDrums: { mandolinChop: 'x' } };
const PERCUSSION_HOLD = { holdStroke: 'X', holdDrums: { crash: 'o', lowConga: 'X' } };

/** @type {Object<string, Ending>} */
export const ENDINGS = {
  ballad: { ...SOFT_HOLD, hasRitardando: true },
  arpeggio: {
    ...SOFT_HOLD,
    hasRitardando: true,
    figure: {
      bass: '1 - - 5|1 - - -',
      comp: { chords: 'x - 12 34|r - - -', low: '1 - - -|1 - - -' },
      drums: {
        ride: 'x . . .|x . . .',
        cymbalSwell: '. . o -|. . . .',
        kick: 'o . . .|g . . .',
      },
    },
  },
  ellington: {
    ...JAZZ_HOLD,
    figure: {
      bass: '1. .3 4 b|56 <8 - -',
      comp: 'X. . . .|. .X - -',
      drums: {
        kick: 'x . . .|. .x . .',
        snare: 'x . . .|.o x. . .',
        footHat: '. x . x|. . . .',
        crash: '. . . .|. .o . .',
      },
    },
  },
  basie: {
    ...JAZZ_HOLD,
    figure: {
      bass: '1. . . .|. . .1 -',
      comp: 'X. t. . t.|.t . .X -',
      drums: {
        kick: 'x . . .|. . .x .',
        chokedCymbal: 'x . . .|. . . .',
        footHat: '. o . o|. o . .',
        snare: '. . . .|. . x. .',
        crash: '. . . .|. . .o .',
      },
    },
  },
  bebop: {
    ...JAZZ_HOLD,
    figure: {
      bass: '1. .5 . >|1. .1 - -',
      comp: 'X. .x . >|X. .X - -',
      drums: {
        kick: 'x .o . o|x .x . .',
        snare: '. o. ggo x|x o. . .',
        ride: 'X .x . x|X . . .',
        crash: '. . . .|. .o . .',
      },
    },
  },
  jazzWaltz: {
    ...JAZZ_HOLD,
    figure: {
      bass: '1 -5 -|1 - -',
      comp: 'x -x -|r - -',
      drums: {
        ride: 'x .x .|X . .',
        snare: '. . ggo|. . .',
        kick: 'o .o .|o . .',
        cymbalSwell: '. . .|o - -',
      },
    },
  },
  fiveFour: {
    ...JAZZ_HOLD,
    figure: {
      cadence: '1 - - 5 -|1 - - - -',
      bass: '1 - . 1. 1.|1 - - - -',
      comp: 'x. .x . X. X.|r - - - -',
      drums: {
        ride: 'x .x . x x|. . . . .',
        snare: '. . ggo x x|. . . . .',
        kick: 'o .o . o o|x . . . .',
        crash: '. . . . .|o . . . .',
      },
    },
  },
  trad: {
    ...JAZZ_HOLD,
    figure: {
      cadence: '1 - - -|- 5 1 -',
      bass: '1 3 4 b|5. 1. 1. .',
      comp: 'X. . x. x.|x. X. X. .',
      drums: {
        snare: 'x z x z|x x X .',
        kick: 'x . o .|o o x .',
        chokedCymbal: '. . . .|. . X .',
      },
    },
  },
  gypsy: {
    ...GUITAR_HOLD,
    figure: {
      cadence: '1 - - 5|1 - - -',
      bass: '1. .1 . 1|1. .1 - -',
      comp: 'X. .U . xux|X. .X - -',
      drums: { guitarSlap: 'x .x . x|X .X . .' },
    },
  },
  musette: {
    ...GUITAR_HOLD,
    figure: {
      cadence: '1 - 5|1 - -',
      bass: '1. . 1.|1 - -',
      comp: 'xux uxu X.|X - -',
      drums: { guitarSlap: 'x . x|X . .' },
    },
  },
  blues: {
    ...LOUD_HOLD,
    figure: {
      bass: '1. 33 44 bb|5 >1 - -',
      comp: 'X. . . .|. >X - -',
      drums: {
        kick: 'X . . .|x .X . .',
        snare: 'X . . .|ooo x. . .',
        footHat: '. x x x|. . . .',
        crash: '. . . .|. .x . .',
      },
    },
  },
  dooWop: {
    ...JAZZ_HOLD,
    hasRitardando: true,
    figure: {
      cadence: '1 - 5 -|1 - - -',
      bass: '1 3-5 1 www|1 - - -',
      comp: 'xpp xpp xxx X|r - - -',
      drums: {
        closedHat: 'xoo xoo . .|. . . .',
        kick: 'x . x x|x . . .',
        snare: '. x goo x..|. . . .',
        floorTom: '. . goo .ox|. . . .',
        crash: '. . . .|o . . .',
      },
    },
  },
  slowBlues: {
    ...JAZZ_HOLD,
    hasRitardando: true,
    figure: {
      bass: '1 3 5 >|1 - - -',
      comp: 'X ppp xxx >|r - - -',
      drums: {
        kick: 'x o o x|x . . .',
        snare: 'x ggg ooo x..|. . . .',
        floorTom: '. ggg ooo .ox|. . . .',
        crash: '. . . .|x . . .',
      },
    },
  },
  shaveAndAHaircut: {
    ...MANDOLIN_HOLD,
    figure: {
      cadence: '1 - - -|- 5 1 -',
      bass: '1 ss l s|. 1. 1 -',
      comp: { chords: 'X. . . .|. X. X -', low: '8 55 6 5|. 1. 1 -' },
      drums: { mandolinChop: 'X . . .|. X X .' },
    },
  },
  bluegrassWaltz: {
    ...MANDOLIN_HOLD,
    hasRitardando: true,
    figure: {
      bass: '1 - 5|1 - -',
      comp: { chords: 'p . .|r - -', low: '12 35 65|1 - -' },
      drums: { mandolinChop: '. o o|x . .' },
    },
  },
  country: {
    ...JAZZ_HOLD,
    figure: {
      bass: '1. w w w|1 - - -',
      comp: { chords: 'X. . . .|r - - -', low: '1. w w w|1 - - -' },
      drums: { kick: 'x . . .|x . . .', snare: 'x o o x|. . . .', crash: '. . . .|o . . .' },
    },
  },
  jig: {
    holdStroke: 'X',
    holdDrums: { floorTom: 'X' },
    figure: {
      cadence: '1 5|1 -',
      bass: '1 1|1 -',
      comp: 'Xux X-u|X -',
      drums: { floorTom: 'xoo xox|X .' },
    },
  },
  rock: {
    ...LOUD_HOLD,
    figure: {
      bass: '1 -1 - 11|1 - - -',
      comp: 'X -X - xx|X - - -',
      drums: {
        kick: 'X .X . xx|X . . .',
        crash: 'o .o . .|x . . .',
        snare: '. x. .x xx..|. . . .',
        floorTom: '. . . ..xx|. . . .',
      },
    },
  },
  funk: {
    ...LOUD_HOLD,
    figure: {
      bass: '1-.1 ..1- .5-. 7-8-|1. . . .',
      comp: 'X..X ..X. .X.. x.x.|X. . . .',
      drums: {
        kick: 'X..x ..x. .x.. x.x.|X . . .',
        snare: 'xggx ggxg gxgg xoxo|X . . .',
        chokedCymbal: '. . . .|X . . .',
      },
    },
  },
  reggae: {
    ...LOUD_HOLD,
    figure: {
      bass: '1 .1 5 3|1 - - -',
      comp: 'X. . x. x.|X - - -',
      drums: {
        kick: 'x . x .|x . . .',
        highTimbale: 'x .o xoo x.|. . . .',
        crash: '. . . .|x . . .',
      },
    },
  },
  bossa: {
    ...SOFT_HOLD,
    figure: {
      bass: '1 -5 - >|1 -1 - -',
      comp: 'x -x - >|x. .r - -',
      drums: {
        crossStick: 'x .x . x|x . . .',
        kick: 'o .g . g|o .o . .',
        ride: 'o .o . o|. .x . .',
      },
    },
  },
  samba: {
    ...JAZZ_HOLD,
    figure: {
      bass: '1 .1 . 5|.5 . 1. .',
      comp: 'X. .X . X.|.X . X. .',
      drums: {
        snare: 'xg gx gg xg|gx gg X .',
        surdo: 'x .x . x|.x . X .',
        chokedCymbal: '. . . .|. . x .',
      },
    },
  },
  mambo: {
    ...PERCUSSION_HOLD,
    figure: {
      cadence: '1 - 5 -|1 - - -',
      bass: '1 1. 11 .5|1. .1 . 1.',
      comp: 'o X. xX .x|X. .X . X.',
      drums: {
        highTimbale: 'o x ox oo|X .x . X',
        lowConga: 'x x .x .|x .x . X',
        chokedCymbal: '. . . .|. . . x',
      },
    },
  },
  chaChaCha: {
    ...PERCUSSION_HOLD,
    figure: {
      cadence: '1 - - 5|1 - - -',
      bass: '1 3 5. 11|1. . . .',
      comp: 'X. x. x. X.X.|X. . . .',
      drums: {
        cowbell: 'x x x xx|X . . .',
        highTimbale: '. . . xx|X . . .',
        openConga: 'x . . xx|X . . .',
      },
    },
  },
  afroCuban: {
    ...PERCUSSION_HOLD,
    figure: {
      bass: '1-1 -5- 5-8 -5-|1 - - -',
      comp: 'X.x .x. X.x .x.|X - - -',
      drums: {
        rideBell: 'x.x .x. x.x .x.|. . . .',
        lowTom: '.o. o.o .o. o.x|. . . .',
        kick: 'x . x .|X . . .',
        crash: '. . . .|x . . .',
      },
    },
  },
  tango: {
    holdStroke: 'x',
    holdDrums: { bodySlap: 'x' },
    figure: {
      cadence: '1 5 1 -',
      bass: '1. 1. 1. .',
      comp: { chords: 'x. X. p. .', low: '1. 1. 1. .' },
      drums: { bodySlap: 'x X g .' },
    },
  },
};
