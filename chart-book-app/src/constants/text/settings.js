export default {
  subtitle: 'For every song in your book',
  groups: { instrument: 'Your instrument', charts: 'Charts', diagrams: 'Chord diagrams' },
  globalTranspose: {
    label: 'Instrument transposition',
    choices: { C: 'C', Eb: 'E♭', Bb: 'B♭', F: 'F', G: 'G' },
    notes: {
      C: 'Piano, guitar, bass, flute and voice. Charts are shown at concert pitch.',
      Eb: 'Alto and baritone sax. Charts are shown a major sixth above the band.',
      Bb: 'Trumpet, clarinet, tenor and soprano sax. Charts are shown a tone above the band.',
      F: 'French horn and cor anglais. Charts are shown a fifth above the band.',
      G: 'Alto flute. Charts are shown a fourth above the band.',
    },
  },
  chordSpelling: {
    label: 'Chord spelling',
    choices: { symbols: 'C-7, C△7', letters: 'Cm7, Cmaj7' },
  },
  measuresPerRow: {
    label: 'Measures per row',
    choices: { 2: '2', 3: '3', 4: '4', 6: '6', 8: '8' },
  },
  paperChart: { label: 'Paper chart', detail: 'Dark chords on a light page' },
  diagramInstrument: {
    label: 'Default instrument',
    choices: { guitar: 'Guitar', ukulele: 'Ukulele', piano: 'Piano' },
  },
  leftHanded: { label: 'Left-handed', detail: 'Mirrors guitar and ukulele diagrams' },
  addons: { label: 'Add-ons', detail: 'Free packs of styles, scales and chords' },
  credits: { label: 'Credits', detail: 'The sounds, fonts and shapes inside' },
};
