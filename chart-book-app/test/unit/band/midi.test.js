import assert from 'node:assert/strict';
import test from 'node:test';
import { parseMidi } from 'midi-file';
import { STYLES } from '../../../src/music/band/styles.js';
import { settingsFor } from '../../../src/music/chart/songSettings.js';
import { encodeMidi, writeMidi } from '../../../src/music/formats/midi.js';
import { typedSong } from '../../fakes/charts.js';
import { performSong } from '../../fakes/performances.js';
import { BLUES_IN_F, plainSong } from '../../fakes/songs.js';

const BLUES = plainSong(BLUES_IN_F, { key: 'F', tempo: 120, repeats: 1 });
const DEFAULTS = settingsFor(BLUES);
const DRUM_CHANNEL = 9;

const exportMidi = (song, changes) => parseMidi(writeMidi(song, settingsFor(song, changes)));

/** Returns the events of `type` in `track`, each with its absolute `tick`. */
function listEvents(track, type) {
  let tick = 0;
  return track
    .map((event) => {
      tick += event.deltaTime;
      return { ...event, tick };
    })
    .filter((event) => event.type === type);
}

const listFirstValues = ({ tracks }, type, field) =>
  tracks.map((track) => listEvents(track, type)[0][field]);

const listTempos = ({ tracks }) =>
  listEvents(tracks[0], 'setTempo').map((event) => Math.round(6e7 / event.microsecondsPerBeat));

test('a trio is a format 1 file with exactly three named tracks', () => {
  const midi = exportMidi(BLUES);
  assert.equal(midi.header.format, 1);
  assert.deepEqual(listFirstValues(midi, 'trackName', 'text'), ['Chords', 'Bass', 'Drums']);
});

test('a style with an extra role has four tracks', () => {
  assert.equal(exportMidi(BLUES, { styleId: 'disco' }).tracks.length, 4);
});

test('the first track holds the tempo', () => {
  assert.deepEqual(listTempos(exportMidi(BLUES)), [120]);
});

test('practice tempo changes are written', () => {
  const practice = { ...DEFAULTS.practice, tempoStep: 5, tempoMax: 110 };
  assert.deepEqual(
    listTempos(exportMidi(BLUES, { tempo: 100, repeats: 4, practice })),
    [100, 105, 110]
  );
});

test('a dotted-quarter tempo is written in quarters', () => {
  assert.deepEqual(listTempos(exportMidi(plainSong('C|G', { timeSig: '6/8', tempo: 80 }))), [120]);
});

test('each meter is written at the tick of its bar', () => {
  const { header, tracks } = exportMidi(typedSong('[ C | T34 F | T78 G | T44 C Z'), { repeats: 1 });
  const meters = listEvents(tracks[0], 'timeSignature').map(
    ({ numerator, denominator, tick }) =>
      `${numerator}/${denominator} at ${tick / header.ticksPerBeat}`
  );
  assert.deepEqual(meters, ['4/4 at 0', '3/4 at 4', '7/8 at 7', '4/4 at 10.5']);
});

test('the key signature is that of the sounding key', () => {
  assert.equal(listEvents(exportMidi(BLUES, { key: 'A' }).tracks[0], 'keySignature')[0].key, 3);
});

test('each track has the program of its selected sound', () => {
  const midi = exportMidi(BLUES, { sounds: { 'medium-swing': { comp: 'vibraphone' } } });
  assert.deepEqual(listFirstValues(midi, 'programChange', 'programNumber'), [11, 32, 32]);
});

test('the mixer sets the volume of each track', () => {
  const mixer = {
    ...DEFAULTS.mixer,
    comp: { volume: 100, muted: false },
    bass: { volume: 80, muted: true },
  };
  assert.deepEqual(
    listFirstValues(exportMidi(BLUES, { mixer }), 'controller', 'value'),
    [127, 0, 102]
  );
});

test('the bass track has the pitches of the performance', () => {
  const notes = performSong(BLUES).flatMap((bar) =>
    bar.notes.filter(({ role }) => role === 'bass')
  );
  const noteOns = listEvents(exportMidi(BLUES).tracks[1], 'noteOn');
  assert.deepEqual(
    noteOns.map(({ noteNumber }) => noteNumber),
    notes.map(({ pitch }) => pitch)
  );
});

test('the count-in is left out', () => {
  assert.deepEqual(exportMidi(BLUES, { countIn: true }), exportMidi(BLUES));
});

test('encodeMidi yields the time of each bar', () => {
  assert.deepEqual(
    [...encodeMidi(BLUES, DEFAULTS)],
    performSong(BLUES).map(({ time }) => time)
  );
});

const FILES = STYLES.map(({ id }) => ({
  id,
  ...exportMidi(plainSong('F7|Bb7|G-7 C7'), { styleId: id }),
}));

test('in every style the drums are General MIDI keys on channel 10', () => {
  const isGeneralMidiDrum = ({ channel, noteNumber }) =>
    channel === DRUM_CHANNEL && noteNumber >= 35 && noteNumber <= 81;
  for (const { id, tracks } of FILES) {
    assert.ok(listEvents(tracks.at(-1), 'noteOn').every(isGeneralMidiDrum), id);
  }
});

test('in every style each note is released before its pitch is struck again', () => {
  for (const { id, tracks } of FILES) {
    const heldNotes = new Set();
    for (const { type, channel, noteNumber } of tracks.flat()) {
      const key = `${channel} ${noteNumber}`;
      if (type === 'noteOff') heldNotes.delete(key);
      if (type !== 'noteOn') continue;
      assert.ok(!heldNotes.has(key), id);
      heldNotes.add(key);
    }
    assert.equal(heldNotes.size, 0, id);
  }
});

test('in every style each track ends with endOfTrack', () => {
  const lastTypes = FILES.flatMap(({ tracks }) => tracks.map((track) => track.at(-1).type));
  assert.deepEqual([...new Set(lastTypes)], ['endOfTrack']);
});
