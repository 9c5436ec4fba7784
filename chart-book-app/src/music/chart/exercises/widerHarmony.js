// By group and name: title, style, key, tempo, bars as in a record, and any meter but 4/4.
export const WIDER_HARMONY = {
  modalVamps: {
    'dorian-vamp': ['Dorian Vamp', 'classic-funk', 'E-', 98, '{ E-7 | E-7 | A9 | A9 }'],
    'lydian-vamp': [
      'Lydian Vamp',
      'even-ballad',
      'F',
      72,
      '[ F^7#11 | x | G/F | x | Ab^7#11 | x | Bb/Ab | x',
    ],
    'phrygian-vamp': [
      'Phrygian Vamp',
      'afro-cuban-12-8',
      'E-',
      104,
      '{ E7b9sus | F^7/E | E7b9sus | D-7/E }',
      '12/8',
    ],
    'shifting-dorian': [
      'Shifting Dorian',
      'medium-up-swing',
      'G-',
      168,
      '[ *A G-11 | x | x | x | G-11 | x | x | x ] [ *B Bb-11 | x | x | x | Ab-11 | x | x | x',
    ],
  },
  latin: {
    'bossa-changes': [
      'Bossa Nova Changes',
      'bossa-nova',
      'D',
      126,
      `[ *A D^9 | D69 | Fo7 | x | E-9 | A13 | A-9 | D7b9 ]
       [ *B G^7 | G-6 | F#-7 | B7b13 | E9 | E-9 A7b9 | D69 | A7#5`,
    ],
    'samba-changes': [
      'Samba Changes',
      'samba',
      'G',
      184,
      `[ *A G69 | E7b9 | A-7 | D9 | F#h7 | B7b9 | E-7 | D-7 G7 ]
       [ *B C^7 | F9 | B-7 | E7b9 | A13 | A-7 D9 | G69 | G69`,
    ],
    'minor-montuno': ['Minor Montuno', 'son-montuno', 'C-', 164, '{ C- | F- | G7 | F- G7 }'],
    'andalusian-bolero': [
      'Andalusian Bolero',
      'bolero',
      'D-',
      80,
      `[ *A D- | C | Bb | A7 | D- | C | Bb | A7 ]
       [ *B G-7 | C7 | F^7 | Bb^7 | Eh7 | A7b9 | D- | D-`,
    ],
  },
  substitutions: {
    'tritone-substitution': [
      'Tritone Substitution',
      'medium-swing',
      'C',
      126,
      '[ D-7 | G7 | C^7 | A7 | D-7 | Db7#11 | C^7 | Eb7#11 | D-7 G7 | Ab-7 Db7 | C^7 | C6',
    ],
    'back-door': [
      'The Back-Door Cadence',
      'slow-swing',
      'Eb',
      92,
      '[ Eb^7 | Bb-7 Eb7 | Ab^7 | Ab-7 Db7 | Eb^7 | Ab-7 | Db9#11 | Eb6',
    ],
    'side-slipping': [
      'Side-Slipping ii–Vs',
      'medium-up-swing',
      'F',
      160,
      `[ Ab-7 Db7 | G-7 C7 | F^7 | x | C#-7 F#7 | C-7 F7 | Bb^7 | x
       | Bb-7 Eb7 | A-7 D7 | Ab-7 Db7 | G-7 C7 | F^7 | Gb^7 | F^7 | F6`,
    ],
  },
  majorThirds: {
    'three-tonics': [
      'Three Tonics',
      'slow-bossa',
      'C',
      96,
      '[ C^7 | x | x | Eb7 | Ab^7 | x | x | B7 | E^7 | x | x | G7',
    ],
    'major-third-cadence': [
      'Major-Third Cadence',
      'medium-swing',
      'C',
      120,
      '[ D-7 | G7 | C^7 | x | D-7 Eb7 | Ab^7 B7 | E^7 G7 | C^7',
    ],
    'major-third-cycles': [
      'Major-Third Cycles in Four Keys',
      'medium-up-swing',
      'C',
      176,
      `[ *A C^7 Eb7 | Ab^7 B7 | E^7 G7 | C^7 C7 | F^7 Ab7 | Db^7 E7 | A^7 C7 | F^7 F7 ]
       [ *B Bb^7 Db7 | Gb^7 A7 | D^7 F7 | Bb^7 Bb7 | Eb^7 F#7 | B^7 D7 | G^7 Bb7 | Eb^7 G7`,
    ],
  },
};
