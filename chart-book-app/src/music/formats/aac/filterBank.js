import { PACKET_FRAMES, SEQUENCES, SHORT_LINES, SHORT_WINDOWS } from './layouts.js';
import { createMdct } from './mdct.js';

/** The short windows sit in the middle of the long one, with this much left on either side. */
const MARGIN = (PACKET_FRAMES - SHORT_LINES) / 2;

const sineRise = (length) =>
  Array.from({ length }, (_, i) => Math.sin((Math.PI * (i + 0.5)) / (2 * length)));

const shapeOf = (rise, fall) => Float64Array.from([...rise, ...[...fall].reverse()]);

export function createFilterBank() {
  const gentle = sineRise(PACKET_FRAMES);
  const quick = sineRise(SHORT_LINES);
  const steep = [...Array(MARGIN).fill(0), ...quick, ...Array(MARGIN).fill(1)];
  const shapes = {
    [SEQUENCES.long]: shapeOf(gentle, gentle),
    [SEQUENCES.start]: shapeOf(gentle, steep),
    [SEQUENCES.short]: shapeOf(quick, quick),
    [SEQUENCES.stop]: shapeOf(steep, gentle),
  };
  const longMdct = createMdct(PACKET_FRAMES);
  const shortMdct = createMdct(SHORT_LINES);
  const shortSpectra = new Float64Array(PACKET_FRAMES);

  /** Fills `spectrum`, in the order in which it is sent, from two packets' worth of samples. */
  return function analyse(samples, { sequence, layout: { lineOrder } }, spectrum) {
    if (sequence !== SEQUENCES.short) return longMdct(samples, shapes[sequence], spectrum);
    for (let at = 0; at < SHORT_WINDOWS * SHORT_LINES; at += SHORT_LINES) {
      shortMdct(samples.subarray(MARGIN + at), shapes[sequence], shortSpectra.subarray(at));
    }
    for (let i = 0; i < lineOrder.length; i++) spectrum[i] = shortSpectra[lineOrder[i]];
  };
}
