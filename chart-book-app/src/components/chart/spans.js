export const isSameSpan = (a, b) =>
  a?.startMeasure === b?.startMeasure && a?.endMeasure === b?.endMeasure;

export function spanHolds(span, index) {
  'worklet';
  return Boolean(span) && index >= span.startMeasure && index <= span.endMeasure;
}

/** A span of measures as musicians count it, for texts. */
export const barNumbersOf = ({ startMeasure, endMeasure }) => ({
  first: startMeasure + 1,
  last: endMeasure + 1,
  count: endMeasure - startMeasure + 1,
});
