/**
 * Where the word at `place` starts when a bar of a record holds `count` of them. They get whole
 * beats, and the earlier ones take what is spare. More words than beats share the bar equally.
 * Stored records depend on this rule: changing it needs a new version of the record.
 */
export function impliedBeat(place, count, { upper, pulses, isCompound }) {
  const beats = isCompound && count <= pulses ? pulses : upper;
  if (count > beats) return 1 + (place * upper) / count;
  const start = place * Math.floor(beats / count) + Math.min(place, beats % count);
  return 1 + (start * upper) / beats;
}
