const family = (name, programs) =>
  Object.entries(programs).map(([id, program]) => [id, { id, family: name, program }]);

/** Every sound that a role can take, with its General MIDI program (a kit's is its drum set). */
export const SOUNDS = Object.fromEntries([
  ...family('keys', {
    'grand-piano': 0,
    'bright-piano': 1,
    'electric-piano': 4,
    'fm-piano': 5,
    vibraphone: 11,
    organ: 16,
    'jazz-organ': 17,
    accordion: 21,
    strings: 48,
  }),
  ...family('guitar', {
    'nylon-guitar': 24,
    'steel-guitar': 25,
    'jazz-guitar': 26,
    'clean-guitar': 27,
    'overdriven-guitar': 29,
    banjo: 105,
    mandolin: 25,
    ukulele: 24,
  }),
  ...family('bass', {
    'upright-bass': 32,
    'finger-bass': 33,
    'picked-bass': 34,
    'fretless-bass': 35,
    'organ-bass': 17,
  }),
  ...family('kit', {
    'jazz-kit': 32,
    'brush-kit': 40,
    'studio-kit': 0,
    'rock-kit': 16,
    percussion: 0,
    'string-chop': 0,
  }),
]);
