/** Every scale that is suggested, as intervals above its root. */
export const SCALE_INTERVALS = {
  ionian: '1P 2M 3M 4P 5P 6M 7M',
  dorian: '1P 2M 3m 4P 5P 6M 7m',
  phrygian: '1P 2m 3m 4P 5P 6m 7m',
  lydian: '1P 2M 3M 4A 5P 6M 7M',
  mixolydian: '1P 2M 3M 4P 5P 6M 7m',
  aeolian: '1P 2M 3m 4P 5P 6m 7m',
  locrian: '1P 2m 3m 4P 5d 6m 7m',

  melodicMinor: '1P 2M 3m 4P 5P 6M 7M',
  dorianFlat2: '1P 2m 3m 4P 5P 6M 7m',
  lydianAugmented: '1P 2M 3M 4A 5A 6M 7M',
  lydianDominant: '1P 2M 3M 4A 5P 6M 7m',
  mixolydianFlat6: '1P 2M 3M 4P 5P 6m 7m',
  locrianNatural2: '1P 2M 3m 4P 5d 6m 7m',
  altered: '1P 2m 3m 3M 5d 6m 7m',

  harmonicMinor: '1P 2M 3m 4P 5P 6m 7M',
  locrianNatural6: '1P 2m 3m 4P 5d 6M 7m',
  ionianSharp5: '1P 2M 3M 4P 5A 6M 7M',
  phrygianDominant: '1P 2m 3M 4P 5P 6m 7m',
  lydianSharp2: '1P 2A 3M 4A 5P 6M 7M',
  alteredDiminished: '1P 2m 3m 4d 5d 6m 7d',

  wholeTone: '1P 2M 3M 4A 5A 7m',
  halfWhole: '1P 2m 3m 3M 4A 5P 6M 7m',
  wholeHalf: '1P 2M 3m 4P 5d 6m 7d 7M',
  augmented: '1P 3m 3M 5P 5A 7M',

  majorPentatonic: '1P 2M 3M 5P 6M',
  minorPentatonic: '1P 3m 4P 5P 7m',
  suspendedPentatonic: '1P 2M 4P 5P 7m',
  majorBlues: '1P 2M 3m 3M 5P 6M',
  minorBlues: '1P 3m 4P 5d 5P 7m',
  dominantBlues: '1P 3m 3M 4P 5d 5P 7m',
  bebopMajor: '1P 2M 3M 4P 5P 6m 6M 7M',
  bebopDominant: '1P 2M 3M 4P 5P 6M 7m 7M',

  chromatic: '1P 2m 2M 3m 3M 4P 5d 5P 6m 6M 7m 7M',
};

const names = (text) => text.split(/\s+/);

/** What each family of chords may take, the usual choice first. A chord's notes narrow it down. */
export const FAMILY_SCALES = {
  major: names('ionian lydian majorPentatonic majorBlues mixolydian bebopMajor'),
  minor: names('dorian aeolian minorPentatonic minorBlues melodicMinor harmonicMinor phrygian'),
  dominant: names(`mixolydian bebopDominant lydianDominant halfWhole altered dominantBlues
    phrygianDominant wholeTone mixolydianFlat6`),
  suspended: names(`mixolydian suspendedPentatonic dorian ionian phrygian dorianFlat2
    mixolydianFlat6`),
  power: names('minorPentatonic majorPentatonic minorBlues mixolydian'),
  augmented: names('wholeTone lydianAugmented augmented ionianSharp5'),
  halfDiminished: names('locrian locrianNatural2 locrianNatural6'),
  diminished: names('wholeHalf alteredDiminished locrian'),
};
