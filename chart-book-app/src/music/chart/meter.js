export const TIME_SIGNATURES = '2/4 3/4 4/4 5/4 6/4 7/4 2/2 3/2 3/8 5/8 6/8 7/8 9/8 12/8'.split(
  ' '
);

/**
 * @typedef {object} Meter
 * @property {number} upper
 * @property {number} lower
 * @property {number} quarters The length of a measure in quarter notes.
 * @property {boolean} isCompound 6/8, 9/8 and 12/8, whose tempo counts dotted quarters.
 * @property {number} pulses The length of a measure in the notes that the tempo counts.
 */
function describeMeter(timeSig) {
  const [upper, lower] = timeSig.split('/').map(Number);
  const quarters = (upper * 4) / lower;
  const isCompound = lower === 8 && upper > 3 && upper % 3 === 0;
  return { upper, lower, quarters, isCompound, pulses: isCompound ? upper / 3 : quarters };
}

const METERS = new Map(TIME_SIGNATURES.map((timeSig) => [timeSig, describeMeter(timeSig)]));

/** @returns {Meter} */
export const meterOf = (timeSig) => METERS.get(timeSig);

/** The time signature in force in each written measure. */
export function timeSigsOf(song) {
  let timeSig = song.timeSig;
  return song.measures.map((measure) => (timeSig = measure.timeSig ?? timeSig));
}
