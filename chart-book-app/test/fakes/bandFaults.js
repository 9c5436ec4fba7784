import { DRUM_KEYS } from '../../src/music/band/drumKeys.js';
import { perform } from '../../src/music/band/perform.js';
import { meterOf } from '../../src/music/chart/meter.js';
import { settingsFor } from '../../src/music/chart/songSettings.js';
import { soundingChords } from '../../src/music/chart/soundingChords.js';
import { chordText } from '../../src/music/theory/chords.js';
import { MAJOR_KEYS } from '../../src/music/theory/keys.js';
import { mod12, pitchClass } from '../../src/music/theory/pitches.js';
import { describeQuality } from '../../src/music/theory/qualities.js';
import { plainSong } from './songs.js';

const PITCH_RANGES = { bass: [28, 57], comp: [36, 100], extra: [36, 100] };
const DRUM_PITCHES = new Set(Object.values(DRUM_KEYS));
const TIMING_TOLERANCE_SECONDS = 0.012;
/** The most that swing delays an off-beat change, and that a lilt advances a beat, in pulses. */
const MAX_SWING_DELAY = 0.24;
const MAX_LILT_ADVANCE = 0.06;
/** The ending may replace the chords of this many written bars. */
const MAX_REPLACED_BARS = 2;

/** [written tone, clashing tone], in semitones above the root. */
const CLASHES = [
  [3, 4],
  [4, 3],
  [10, 11],
  [11, 10],
  [1, 2],
  [2, 1],
];

/** A song with each of `qualities`, on changing roots, `chordsPerBar` to the bar. */
export function createQualitySong(qualities, chordsPerBar, fields) {
  const symbols = qualities.map((quality, index) => MAJOR_KEYS[(index * 5) % 12] + quality);
  const bars = [];
  while (symbols.length > 0) bars.push(symbols.splice(0, chordsPerBar).join(' '));
  return plainSong([...bars, 'C/E', 'F G7/B', 'C', 'C'].join('|'), fields);
}

const getEndTime = ({ time, duration }) => time + duration;

const isChordRole = ({ role }) => role === 'comp' || role === 'extra';

function isValidNote({ role, pitch, velocity, time, duration }, bar) {
  const isInRange =
    role === 'drums'
      ? DRUM_PITCHES.has(pitch)
      : Number.isInteger(pitch) && pitch >= PITCH_RANGES[role][0] && pitch <= PITCH_RANGES[role][1];
  const isInBar = time >= bar.time && time < getEndTime(bar);
  return isInRange && isInBar && velocity >= 1 && velocity <= 127 && duration > 0;
}

/** Lists when each distinct chord of `bar` sounds, in seconds. */
function listChordWindows(bar, barChords) {
  const { upper, pulses } = meterOf(bar.timeSig);
  const pulseSeconds = bar.duration / pulses;
  const chords = barChords.filter(
    (chord, index) => index === 0 || chordText(chord) !== chordText(barChords[index - 1])
  );
  const getPulse = (chord) => (chord ? ((chord.beat - 1) * pulses) / upper : pulses);
  return chords.map((chord, index) => {
    const start = bar.time + getPulse(chord) * pulseSeconds;
    const swingDelay = getPulse(chord) % 1 === 0 ? 0 : MAX_SWING_DELAY * pulseSeconds;
    const advance = MAX_LILT_ADVANCE * pulseSeconds + TIMING_TOLERANCE_SECONDS;
    const end = bar.time + getPulse(chords[index + 1]) * pulseSeconds;
    return {
      chord,
      pulseSeconds,
      fillsBar: chords.length === 1,
      earliestStart: start - advance,
      latestStart: start + swingDelay + TIMING_TOLERANCE_SECONDS,
      earliestEnd: end - advance,
      latestEnd: end + (getPulse(chords[index + 1]) % 1 === 0 ? 0 : MAX_SWING_DELAY * pulseSeconds),
    };
  });
}

/** Whether the same role moves on by a half step as `note` ends. */
const isPassingNote = (note, notes, pulseSeconds) =>
  notes.some(
    ({ role, pitch, time }) =>
      role === note.role &&
      [1, 11].includes(mod12(pitch - note.pitch)) &&
      time > note.time &&
      time < note.time + 1.1 * pulseSeconds
  );

/** A slash chord's bass note never clashes, nor does a sharp ninth on an altered dominant. */
function listClashingTones({ root, bass = root }, tones) {
  const allowedTones = [...tones, mod12(pitchClass(bass) - pitchClass(root))];
  if (tones.includes(10) && tones.includes(8)) allowedTones.push(3);
  return CLASHES.filter(
    ([written, clashing]) => tones.includes(written) && !allowedTones.includes(clashing)
  ).map(([, clashing]) => clashing);
}

function findChordFault(window, notes) {
  const { chord, pulseSeconds, earliestStart, latestStart, earliestEnd, latestEnd } = window;
  if (chord.isRest) {
    const overlaps = (note) => note.time < earliestEnd && getEndTime(note) > latestStart;
    return latestStart < earliestEnd && notes.some(overlaps) ? 'a pitched note sounds' : undefined;
  }

  const tones = describeQuality(chord.quality).semitones.map(mod12);
  const getTone = ({ pitch }) => mod12(pitch - pitchClass(chord.root));
  // A chord may be anticipated by up to one pulse.
  const heardNotes = notes.filter(
    (note) => note.time < latestEnd && getEndTime(note) > earliestStart - pulseSeconds
  );
  const statesBass = (note) =>
    chord.bass ? note.pitch % 12 === pitchClass(chord.bass) : tones.includes(getTone(note));
  const hasBass = heardNotes.some((note) => note.role === 'bass' && statesBass(note));
  if ((window.isChange || window.fillsBar) && !hasBass) return 'no bass note';
  const statedTones = new Set(heardNotes.filter(isChordRole).map(getTone));
  const isStated = tones.filter((tone) => statedTones.has(tone)).length >= 2;
  if (window.isChange && !isStated) return 'not stated by the chord parts';

  const clashingTones = listClashingTones(chord, tones);
  const clash = notes.find(
    (note) =>
      isChordRole(note) &&
      getEndTime(note) > latestStart &&
      note.time < earliestEnd - pulseSeconds / 2 &&
      clashingTones.includes(getTone(note)) &&
      !isPassingNote(note, notes, pulseSeconds)
  );
  return clash && `${clash.role} pitch ${clash.pitch} clashes`;
}

/**
 * Performs `song` with the settings in `changes`, and checks the notes against the chart.
 * @returns {string[]} Invalid notes, silent bars, and chords that are missed or contradicted.
 */
export function findBandFaults(song, changes) {
  const options = settingsFor(song, changes);
  const bars = [...perform(song, options)];
  const chordsByMeasure = soundingChords(song);
  const checkedBarCount = bars.findIndex(({ isEnding }) => isEnding) - MAX_REPLACED_BARS + 1;
  const faults = [];
  let previousText;
  bars.forEach((bar, barIndex) => {
    const addFault = (text) =>
      faults.push(`${options.styleId}, ${bar.timeSig}, bar ${barIndex + 1}: ${text}`);
    if (bar.notes.length === 0) addFault('silent');
    const invalidNote = bar.notes.find((note) => !isValidNote(note, bar));
    if (invalidNote) addFault(`invalid note ${JSON.stringify(invalidNote)}`);
    if (barIndex >= checkedBarCount) return;

    const nearbyNotes = [bars[barIndex - 1], bar, bars[barIndex + 1]]
      .flatMap((nearbyBar) => nearbyBar?.notes ?? [])
      .filter(({ role }) => role !== 'drums')
      .filter(({ touch }) => touch !== 'dead');
    for (const window of listChordWindows(bar, chordsByMeasure[bar.measure])) {
      const text = chordText(window.chord);
      const fault = findChordFault({ ...window, isChange: text !== previousText }, nearbyNotes);
      if (fault) addFault(`${text}: ${fault}`);
      previousText = text;
    }
  });
  return faults;
}
