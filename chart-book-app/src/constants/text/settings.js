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
  hearsEnteredChords: {
    label: 'Hear chords as you write',
    detail: 'The keypad plays each one on the piano',
  },
  diagramInstrument: {
    label: 'Default instrument',
    choices: { guitar: 'Guitar', ukulele: 'Ukulele', piano: 'Piano' },
  },
  leftHanded: { label: 'Left-handed', detail: 'Mirrors guitar and ukulele diagrams' },
  addons: { label: 'Add-ons', detail: 'Free packs of styles, scales and chords' },
  credits: {
    label: 'Credits',
    detail: 'The sounds, fonts and shapes inside',
    parts: {
      sounds: {
        title: 'Sounds',
        text: 'The instruments are cut from MuseScore General by S. Christian Collins, which builds on FluidR3 by Frank Wen and FluidR3Mono by Michael Cowgill. It is under the MIT licence, and parts are public domain or CC0.',
      },
      fonts: {
        title: 'Fonts',
        text: 'Chords are set in MuseJazz Text, copyright © 2016 Torsten Hämmerle and Abraham Lee, and signs in Leland, copyright © 2022 MuseScore BVBA. Both are under the SIL Open Font License 1.1.',
      },
      shapes: {
        title: 'Chord shapes',
        text: 'The familiar guitar and ukulele shapes come from chords-db, copyright © 2016 David Rubert, under the MIT licence whose terms are given below.',
      },
      icons: { title: 'Icons', text: 'The icons are from Lucide, under the ISC licence.' },
      aac: {
        title: 'AAC',
        text: 'The encoder’s code tables and band edges are those of the standard, ISO/IEC 14496-3.',
      },
    },
    notice: 'Copyright notice of the sounds',
  },
};
