// By group and name: title, style, key, tempo, bars as in a record, and any meter but 4/4.
export const JAZZ_CHANGES = {
  majorTwoFive: {
    'major-two-five': ['Major ii–V–I', 'medium-swing', 'C', 110, '{ D-7 | G7 | C^7 | C6 }'],
    'two-five-whole-steps': [
      'ii–V–I Down in Whole Steps',
      'medium-swing',
      'C',
      130,
      `[ *A D-7 | G7 | C^7 | x | C-7 | F7 | Bb^7 | x | Bb-7 | Eb7 | Ab^7 | x ]
       [ *B Ab-7 | Db7 | Gb^7 | x | F#-7 | B7 | E^7 | x | E-7 | A7 | D^7 | x`,
    ],
    'two-five-half-steps': [
      'ii–V–I Up in Half Steps',
      'bossa-nova',
      'C',
      120,
      `[ *A D-7 G7 | C^7 | Eb-7 Ab7 | Db^7 | E-7 A7 | D^7 | F-7 Bb7 | Eb^7 ]
       [ *B F#-7 B7 | E^7 | G-7 C7 | F^7 | Ab-7 Db7 | Gb^7 | A-7 D7 | G^7 ]
       [ *C Bb-7 Eb7 | Ab^7 | B-7 E7 | A^7 | C-7 F7 | Bb^7 | C#-7 F#7 | B^7`,
    ],
    'two-five-colours': [
      'ii–V–I with Extensions',
      'jazz-ballad',
      'Eb',
      66,
      '[ F-9 | Bb13 | Eb^9 | Eb69 | F-11 | Bb13b9 | Eb^7#11 | Eb69',
    ],
  },
  minorTwoFive: {
    'minor-two-five': ['Minor ii–V–i', 'medium-swing', 'A-', 108, '{ Bh7 | E7b9 | A-6 | A-6 }'],
    'relative-keys': [
      'Major and Relative Minor',
      'medium-swing',
      'D-',
      126,
      `[ *A G-7 | C7 | F^7 | F6 | Eh7 | A7b9 | D-6 | D-6 ]
       [ *B Eh7 | A7b9 | D-7 | Bb^7 | G-7 C7 | F^7 | Eh7 A7b9 | D-6`,
    ],
    'minor-line': [
      'The Falling Minor Line',
      'slow-bossa',
      'G-',
      96,
      '[ G- | G-^7 | G-7 | G-6 | Ah7 | D7b9 | G-69 | D7#5',
    ],
    'minor-two-five-fourths': [
      'Altered ii–V–i in Fourths',
      'medium-swing',
      'E-',
      138,
      `[ *A F#h7 | B7alt | E-69 | x | Bh7 | E7alt | A-69 | x | Eh7 | A7alt | D-69 | x ]
       [ *B Ah7 | D7alt | G-69 | x | Dh7 | G7alt | C-69 | x | Gh7 | C7alt | F-69 | x`,
    ],
  },
  turnarounds: {
    'one-six-two-five': [
      'I–vi–ii–V',
      'two-feel-swing',
      'C',
      126,
      '[ C^7 | A-7 | D-7 | G7 | E-7 | A-7 | D-7 G7 | C6',
    ],
    'three-six-two-five': [
      'iii–VI–ii–V',
      'medium-swing',
      'F',
      138,
      '[ A-7 | D7b9 | G-7 | C7 | A-7 D7b9 | G-7 C7b9 | F^7 | F6',
    ],
    'diminished-turnaround': [
      'Passing Diminished Chords',
      'gypsy-swing',
      'G',
      152,
      '[ G6 | G#o7 | A-7 | A#o7 | B-7 | Bbo7 | A-7 | D7',
    ],
  },
  cycles: {
    'diatonic-cycle': [
      'Fourths Within One Key',
      'bossa-nova',
      'G',
      120,
      '[ G^7 | C^7 | F#h7 | B-7 | E-7 | A-7 | D7 | G6',
    ],
    'dominant-cycle': [
      'Dominant Cycle',
      'medium-swing',
      'C',
      116,
      '[ C7 | F7 | Bb7 | Eb7 | Ab7 | Db7 | F#7 | B7 | E7 | A7 | D7 | G7',
    ],
    'major-cycle': [
      'Major-Seventh Cycle',
      'jazz-waltz',
      'C',
      138,
      `[ *A C^7 | x | F^7 | x | Bb^7 | x | Eb^7 | x | Ab^7 | x | Db^7 | x ]
       [ *B Gb^7 | x | B^7 | x | E^7 | x | A^7 | x | D^7 | x | G^7 | x`,
      '3/4',
    ],
  },
  rhythmChanges: {
    'rhythm-a': [
      'Rhythm Changes: The A Section',
      'four-to-the-bar',
      'Bb',
      126,
      '[ Bb6 G-7 | C-7 F7 | Bb6 G-7 | C-7 F7 | Bb6 Bb7 | Eb6 Eb-6 | C-7 F7 | Bb6',
    ],
    'rhythm-bridge': [
      'Rhythm Changes: The Bridge',
      'medium-swing',
      'Bb',
      144,
      '[ *A D7 | x | G7 | x | C7 | x | F7 | x ] [ *B A-7 | D7 | D-7 | G7 | G-7 | C7 | C-7 | F7',
    ],
    'rhythm-changes': [
      'Rhythm Changes',
      'medium-up-swing',
      'Bb',
      168,
      `{ *A Bb6 G7 | C-7 F7 | D-7 G7 | C-7 F7 | F-7 Bb7 | Eb6 Ab7 | N1 D-7 G7 | C-7 F7 }
       N2 C-7 F7 | Bb6 ]
       [ *B D7 | x | G7 | x | C7 | x | F7 | x ]
       [ *A Bb6 G7 | C-7 F7 | D-7 G7 | C-7 F7 | F-7 Bb7 | Eb6 Ab7 | C-7 F7 | Bb6`,
    ],
    'bebop-rhythm': [
      'Bebop Rhythm Changes',
      'up-tempo-swing',
      'Bb',
      220,
      `{ *A Bb6 Bo7 | C-7 C#o7 | D-7 G7b9 | C-7 F7 | F-7 Bb7 | Eb7 Eo7 | N1 Bb6/F G7 | C-7 F7 }
       N2 C-7 F7 | Bb6 ]
       [ *B A-7 | D7 | Ab-7 | Db7 | G-7 | C7 | F#-7 | B7 ]
       [ *A F#7 B7 | E7 A7 | D7 G7 | C7 F7 | F-7 Bb7 | Eb7 Eo7 | C-7 F7 | Bb6`,
    ],
  },
};
