import { meterOf, timeSigsOf } from '../chart/meter.js';
import { soundingChords } from '../chart/soundingChords.js';
import { keyDistance } from '../theory/keys.js';
import { mod12, pitchClass } from '../theory/pitches.js';
import { describeQuality } from '../theory/qualities.js';
import { DRUM_KEYS } from './drumKeys.js';
import { planPasses } from './passes.js';
import { soundsFor } from './styles.js';

function* timedBars(song, options) {
  const passes = planPasses(song, options);
  const timeSigs = timeSigsOf(song);
  const { from = {} } = options;
  let time = options.startTime ?? 0;
  let pass = Math.min(from.pass ?? 0, passes.length - 1);
  let step = from.step ?? Math.max(0, passes[pass].order.indexOf(from.measure));
  const barAt = (extra) => {
    const { tempo, key, order } = passes[pass];
    const measure = order[step] ?? order.at(-1);
    const timeSig = timeSigs[measure];
    const { pulses, upper, isCompound } = meterOf(timeSig);
    const duration = (pulses * 60) / tempo;
    const beats = isCompound ? pulses : upper;
    const bar = { measure, pass, step, time, duration, tempo, timeSig, beats, key, ...extra };
    const nextKey = passes[pass + 1]?.key ?? key;
    if (nextKey !== key && order.length - step <= 4) bar.nextKey = nextKey;
    time += duration;
    return bar;
  };
  if (!song.measures.length) return;
  if (options.countIn) yield barAt({ measure: null, isCountIn: true });
  for (; pass < passes.length; pass++, step = 0) {
    for (; step < passes[pass].order.length; step++) yield barAt();
    if (pass === passes.length - 1) yield barAt({ isEnding: true });
  }
}

export function* perform(song, options) {
  const sounds = soundsFor(options);
  const chords = soundingChords(song);
  for (const bar of timedBars(song, options)) {
    const notes = [];
    const length = bar.duration / bar.beats;
    const shift = keyDistance(song.key, bar.key);
    for (let beat = 0; beat < (bar.isEnding ? 1 : bar.beats); beat++) {
      const time = bar.time + beat * length;
      const add = (role, pitch, velocity) =>
        notes.push({
          role,
          sound: sounds[role] ?? sounds.drums,
          pitch,
          velocity,
          time,
          duration: length * 0.9,
        });
      if (bar.isCountIn) {
        add('click', DRUM_KEYS.crossStick, 100);
        continue;
      }
      add('drums', DRUM_KEYS.ride, 76);
      if (beat % 2) add('drums', DRUM_KEYS.footHat, 70);
      const chord = chords[bar.measure].findLast((each) => each.beat <= beat + 1);
      if (chord.isRest) continue;
      add('bass', 36 + mod12(pitchClass(chord.bass ?? chord.root) + shift), 88);
      if (beat % 2) continue;
      for (const tone of describeQuality(chord.quality).semitones)
        add('comp', 55 + mod12(pitchClass(chord.root) + shift + tone - 55), 68);
    }
    yield { ...bar, notes };
  }
}

export function performanceSeconds(song, options) {
  let seconds = 0;
  for (const bar of timedBars(song, options)) seconds += bar.duration;
  return seconds;
}
