// Drum material and sound choices that the jazz styles share.

export const JAZZ_SOUNDS = {
  comp: ['grand-piano', 'electric-piano', 'jazz-guitar', 'vibraphone', 'jazz-organ'],
  bass: ['upright-bass', 'finger-bass', 'fretless-bass', 'organ-bass'],
  drums: ['jazz-kit', 'brush-kit'],
};

export const HAT_ON_TWO_AND_FOUR = { footHat: '. x . x' };

export const FEATHERED_KICK = { kick: 'f f f f' };

export const SWING_FILLS = [
  { snare: '.o ox', kick: 'o .', ride: 'x .' },
  { snare: 'ggo o.x', kick: '. .o.' },
  { snare: '.o o..', highTom: '. .o.', floorTom: '. ..x', ride: 'x .' },
  { snare: 'x. z', kick: '.o .', ride: 'x .' },
  { snare: '.o .o ggo ...', highTom: '. . . oo.', kick: '. o . ..o', ride: 'x x . .' },
];

export const FAST_SWING_FILLS = [
  { snare: 'ox .x', kick: '. o.' },
  { snare: '.o x.', kick: '. .x', ride: 'x .X' },
  { snare: '.o ox .o .', highTom: '. . . o.', floorTom: '. . . .x', kick: 'o . o .' },
];

export const BRUSH_FILLS = [
  { snare: 'g.g ogo' },
  { cymbalSwell: 'o -' },
  { snare: '..g o..', lowTom: '. .go' },
];
