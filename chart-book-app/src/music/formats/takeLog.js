import { utf8 } from './bytes.js';

// The log of a take is lines of JSON, so it can be added to while recording and read even when it
// was cut off. The first line describes the take. Each other line is a bar that the band played.

export const TAKE_VERSION = 1;

// Clocks disagree by a few milliseconds from one reading to the next. A step larger than this that
// lasts is real: the band or the microphone stalled.
const REAL_STEP_SECONDS = 0.03;

const toMicroseconds = (seconds) => Math.round(seconds * 1e6) / 1e6;

const line = (entry) => utf8(`${JSON.stringify(entry)}\n`);

export const headLine = (head) => line({ version: TAKE_VERSION, ...head });

function packNote({ role, sound, pitch, velocity, time, duration, gainDb = 0, touch }) {
  const packed = [role, sound, pitch, velocity, toMicroseconds(time), toMicroseconds(duration)];
  return touch ? [...packed, gainDb, touch] : [...packed, gainDb];
}

/** `lead` is how many seconds into the microphone's sound the band's own time began. */
export const barLine = ({ lead, mixer, notes }) =>
  line({ lead: toMicroseconds(lead), mixer, notes: notes.map(packNote) });

const median = (values) => values.sort((a, b) => a - b)[values.length >> 1];

/** One lead for each unbroken stretch, so that the band keeps the time that it played in. */
function steadyLeads(leads) {
  const stretches = [];
  let anchor;
  leads.forEach((lead, index) => {
    const first = Math.max(0, Math.min(index - 1, leads.length - 3));
    const nearby = median(leads.slice(first, first + 3));
    if (!stretches.length || Math.abs(nearby - anchor) > REAL_STEP_SECONDS) {
      anchor = nearby;
      stretches.push([]);
    }
    stretches.at(-1).push(lead);
  });
  return stretches.flatMap((stretch) => stretch.fill(median(stretch)));
}

const unpackNote = ([role, sound, pitch, velocity, time, duration, gainDb, touch], lead) => ({
  role,
  sound,
  pitch,
  velocity,
  time: time + lead,
  duration,
  gainDb,
  touch,
});

/**
 * @returns {{head?: object, bars: {mixer: object, notes: object[]}[]}} The notes are timed from
 *   the start of the microphone's sound. A log of another version gives only its head.
 */
export function readTakeLog(bytes) {
  const lines = new TextDecoder().decode(bytes).split('\n').slice(0, -1);
  const head = lines.length ? JSON.parse(lines.shift()) : undefined;
  const entries = head?.version === TAKE_VERSION ? lines.map((text) => JSON.parse(text)) : [];
  const leads = steadyLeads(entries.map(({ lead }) => lead));
  const bars = entries.map(({ mixer, notes }, index) => ({
    mixer,
    notes: notes.map((note) => unpackNote(note, leads[index])).filter(({ time }) => time >= 0),
  }));
  return { head, bars: bars.filter(({ notes }) => notes.length) };
}
