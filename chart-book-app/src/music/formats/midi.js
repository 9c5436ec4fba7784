import { NEAREST_MIDI_DRUM } from '../band/drumKeys.js';
import { perform } from '../band/perform.js';
import { SOUNDS } from '../band/sounds.js';
import { soundsFor } from '../band/styles.js';
import { meterOf } from '../chart/meter.js';
import { ROLES } from '../chart/songSettings.js';
import { TICKS_PER_QUARTER, createTrack, fileBytes } from './midiTrack.js';

const CHANNELS = { comp: 0, extra: 1, bass: 2, drums: 9 };
const TRACK_NAMES = { comp: 'Chords', extra: 'Extra', bass: 'Bass', drums: 'Drums' };

/** General MIDI cannot damp a string, so a damped note is written short and soft instead. */
const DAMPED = {
  muted: { ticks: TICKS_PER_QUARTER / 4, force: 0.9 },
  dead: { ticks: TICKS_PER_QUARTER / 16, force: 0.55 },
};

function openTrack(role, sound, { volume, muted }) {
  const track = createTrack(CHANNELS[role]);
  track.name(TRACK_NAMES[role]);
  track.program(SOUNDS[sound].program);
  track.volume(muted ? 0 : Math.round(volume * 1.27));
  return track;
}

/** Returns the duration of a bar's beats, without the sustain of a final chord. */
const getMetricSeconds = ({ duration, ringSeconds = 0 }) => duration - ringSeconds;

const quarterMicroseconds = (bar) =>
  Math.round((getMetricSeconds(bar) * 1e6) / meterOf(bar.timeSig).quarters);

function writeChanges(track, tick, bar, before) {
  if (bar.timeSig !== before?.timeSig) track.meter(tick, meterOf(bar.timeSig));
  if (bar.key !== before?.key) track.key(tick, bar.key);
  if (!before || quarterMicroseconds(bar) !== quarterMicroseconds(before))
    track.tempo(tick, quarterMicroseconds(bar));
}

function writeNotes(tracks, barTick, barTicks, bar) {
  const ticksPerSecond = barTicks / getMetricSeconds(bar);
  for (const { role, pitch, velocity, time, duration, touch } of bar.notes) {
    const damped = DAMPED[touch];
    tracks[role].note(
      barTick + Math.round((time - bar.time) * ticksPerSecond),
      Math.min(Math.ceil(duration * ticksPerSecond), damped?.ticks ?? Infinity),
      role === 'drums' ? (NEAREST_MIDI_DRUM[pitch] ?? pitch) : pitch,
      Math.ceil(velocity * (damped?.force ?? 1))
    );
  }
}

/**
 * Encodes a format 1 Standard MIDI File with a track for each role. Tempo, meter and key are in the
 * first. It yields the time of each bar in seconds, so that callers can pause or cancel.
 * @param {import('../band/perform.js').PerformOptions} options
 * @returns {Generator<number, Uint8Array>}
 */
export function* encodeMidi(song, options) {
  const sounds = soundsFor(options);
  const roles = ROLES.filter((role) => sounds[role]);
  const tracks = Object.fromEntries(
    roles.map((role) => [role, openTrack(role, sounds[role], options.mixer[role])])
  );
  let tick = 0;
  let before;
  for (const bar of perform(song, { ...options, countIn: false })) {
    const barTicks = meterOf(bar.timeSig).quarters * TICKS_PER_QUARTER;
    writeChanges(tracks[roles[0]], tick, bar, before);
    writeNotes(tracks, tick, barTicks, bar);
    tick += barTicks;
    before = bar;
    yield bar.time;
  }
  return fileBytes(roles.map((role) => tracks[role].close(tick)));
}

/** Runs `encodeMidi` to completion, and returns the bytes of the file. */
export function writeMidi(song, options) {
  const encoder = encodeMidi(song, options);
  let result = encoder.next();
  while (!result.done) result = encoder.next();
  return result.value;
}
