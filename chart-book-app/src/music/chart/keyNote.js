import { displayedKey, printedKey, tonicOf } from '../theory/keys.js';

function readingOf(part, capo) {
  if (part === 'C') return capo ? 'capo' : 'concert';
  return capo ? 'partWithCapo' : 'part';
}

/** Says which key a chart is read in and, where that differs, which it sounds in. */
export function keyNote({ soundingKey, part = 'C', capo = 0, numbers }, t, separator = ' · ') {
  const read = displayedKey(soundingKey, { instrument: part, capo });
  const reading = readingOf(part, capo);
  return [
    t(`chart.key.${reading}`, { part: printedKey(part), capo, key: printedKey(read) }),
    numbers && t('chart.key.numbers', { tonic: printedKey(tonicOf(read)) }),
    reading !== 'concert' && t('chart.key.sounds', { key: printedKey(soundingKey) }),
  ]
    .filter(Boolean)
    .join(separator);
}
