import { directionsOf, sectionName } from '../../music/chart/layout/directions.js';
import { spokenChord } from './spokenChord.js';

const spokenSlot = (slot, t, numbersKey) => [
  spokenChord(slot, t, numbersKey),
  slot.alternate && `${t('chart.spoken.alternate')} ${spokenChord(slot.alternate, t, numbersKey)}`,
  slot.fermata && t('chart.spoken.fermata'),
];

function spokenContent({ chords, simile }, index, t, numbersKey) {
  const copied = index + 1 - (simile === 'bar' ? 1 : 2);
  if (simile && copied > 0) return [t('chart.spoken.sameAs', { bar: copied })];
  if (!chords.length) return [t('chart.spoken.empty')];
  return chords.flatMap((slot) => spokenSlot(slot, t, numbersKey));
}

/** A measure for a screen reader, chords first: "Bar 9: B flat major seven, section B". */
export function spokenMeasure(measure, index, t, numbersKey) {
  const { sectionLabel, timeSig, ending, repeatCount } = measure;
  const flag = (name) => measure[name] && t(`chart.spoken.${name}`);
  const parts = [
    ...spokenContent(measure, index, t, numbersKey),
    sectionLabel && t('chart.spoken.section', { name: sectionName(sectionLabel, t) }),
    timeSig && t('chart.spoken.meter', { timeSig }),
    ending && t('chart.spoken.ending', { ending }),
    ...['repeatStart', 'segno', 'coda', 'repeatEnd'].map(flag),
    repeatCount && t('chart.spoken.times', { times: repeatCount }),
    ...directionsOf(measure, t),
    measure.textAbove,
    measure.text,
  ];
  return `${t('chart.bar', { bar: index + 1 })}: ${parts.filter(Boolean).join(', ')}`;
}
