import { Key } from 'tonal';
import { isMinorKey, tonicOf } from '../theory/keys.js';

export const TICKS_PER_QUARTER = 480;

const STATUS = { noteOff: 0x80, noteOn: 0x90, control: 0xb0, program: 0xc0, meta: 0xff };
const META = { name: 0x03, end: 0x2f, tempo: 0x51, meter: 0x58, key: 0x59 };
const VOLUME_CONTROL = 7;
const CLOCKS_PER_QUARTER = 24;

const ascii = (text) => Array.from(text, (letter) => letter.charCodeAt(0));

const bigEndian = (value, length) =>
  Array.from({ length }, (_, index) => (value >>> (8 * (length - 1 - index))) & 0xff);

const meta = (type, data) => [STATUS.meta, type, data.length, ...data];

function pushVariableLength(bytes, value, moreFollows = 0) {
  if (value > 0x7f) pushVariableLength(bytes, value >>> 7, 0x80);
  bytes.push((value & 0x7f) | moreFollows);
}

/** Sharps are positive and flats negative. MIDI stops at seven, so D# major is written as Eb. */
function accidentalsOf(key) {
  const { alteration } = (isMinorKey(key) ? Key.minorKey : Key.majorKey)(tonicOf(key));
  return Math.abs(alteration) > 7 ? alteration - 12 * Math.sign(alteration) : alteration;
}

/** Collects the events of one channel. Notes must be added in the order in which they start. */
export function createTrack(channel) {
  const events = [];
  const releases = new Map();
  const add = (tick, data) => events.push({ tick, data });

  return {
    name: (text) => add(0, meta(META.name, ascii(text))),
    program: (program) => add(0, [STATUS.program | channel, program]),
    volume: (volume) => add(0, [STATUS.control | channel, VOLUME_CONTROL, volume]),
    tempo: (tick, microseconds) => add(tick, meta(META.tempo, bigEndian(microseconds, 3))),
    key: (tick, key) => add(tick, meta(META.key, [accidentalsOf(key) & 0xff, +isMinorKey(key)])),

    meter(tick, { upper, lower, isCompound }) {
      const clocksPerClick = CLOCKS_PER_QUARTER * (isCompound ? 1.5 : 1);
      add(tick, meta(META.meter, [upper, Math.log2(lower), clocksPerClick, 8]));
    },

    note(tick, ticks, pitch, velocity) {
      // A channel holds each pitch once: a late release would cut the new note short.
      const earlier = releases.get(pitch);
      if (earlier?.tick > tick) earlier.tick = tick;
      add(tick, [STATUS.noteOn | channel, pitch, velocity]);
      add(tick + ticks, [STATUS.noteOff | channel, pitch, 0]);
      releases.set(pitch, events.at(-1));
    },

    /** @returns {number[]} The track's bytes. It lasts at least until `endTick`. */
    close(endTick) {
      events.sort((a, b) => a.tick - b.tick);
      add(Math.max(endTick, events.at(-1).tick), meta(META.end, []));
      const bytes = [];
      let now = 0;
      for (const { tick, data } of events) {
        pushVariableLength(bytes, tick - now);
        bytes.push(...data);
        now = tick;
      }
      return bytes;
    },
  };
}

const chunk = (type, data) => [...ascii(type), ...bigEndian(data.length, 4)].concat(data);

export function fileBytes(tracks) {
  const header = [1, tracks.length, TICKS_PER_QUARTER].flatMap((field) => bigEndian(field, 2));
  const chunks = tracks.map((track) => chunk('MTrk', track));
  return new Uint8Array(chunk('MThd', header).concat(...chunks));
}
