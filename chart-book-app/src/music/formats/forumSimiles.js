import { soundingChords } from '../chart/soundingChords.js';
import { LIMITS } from '../limits.js';
import { refuse } from './failures.js';

/** A repeat sign cannot carry an alternate or a fermata, nor be drawn without its other half. */
function cannotStaySign({ simile, chords }, index, measures) {
  if (!simile) return false;
  if (simile === 'bar') return chords.length > 0;
  const [first, second] = measures.slice(simile === 'pairFirst' ? index : index - 1);
  const isPair = first.simile === 'pairFirst' && second?.simile === 'pairSecond';
  return !isPair || first.chords.length + second.chords.length > 0;
}

/** Writes out the chords of such bars, so that they sound the same and nothing is lost. */
export function settleSimiles(bars) {
  const { measures } = bars;
  const unsettled = measures.filter(cannotStaySign);
  if (unsettled.length === 0) return;
  const sounding = soundingChords(bars);
  for (const measure of unsettled) {
    const byBeat = new Map();
    for (const slot of [...sounding[measures.indexOf(measure)], ...measure.chords]) {
      byBeat.set(slot.beat, { ...byBeat.get(slot.beat), ...slot });
    }
    if (byBeat.size > LIMITS.chordsInMeasure) {
      refuse('tooManyChords', { limit: LIMITS.chordsInMeasure });
    }
    measure.chords = [...byBeat.values()].sort((a, b) => a.beat - b.beat);
    delete measure.simile;
  }
}
