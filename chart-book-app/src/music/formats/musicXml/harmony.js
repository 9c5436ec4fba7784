import { Interval, Note } from 'tonal';
import { describeQuality, isFreeText } from '../../theory/qualities.js';
import { xmlText } from './xmlText.js';

// Each kind, the notes that a chord must have to be of it, and those that it may drop or alter.
// A chord is of the last kind that fits.
const KINDS = [
  ['pedal', ''],
  ['power', '5P'],
  ['suspended-second', '2M', '5P'],
  ['major', '3M', '5P'],
  ['minor', '3m', '5P'],
  ['augmented', '3M 5A'],
  ['diminished', '3m 5d'],
  ['major-sixth', '3M 6M', '5P'],
  ['minor-sixth', '3m 6M', '5P'],
  ['major-seventh', '3M 7M', '5P'],
  ['major-ninth', '3M 7M 9M', '5P'],
  ['major-13th', '3M 7M 13M', '5P 9M 11P'],
  ['dominant', '3M 7m', '5P'],
  ['dominant-ninth', '3M 7m 9M', '5P'],
  ['dominant-11th', '7m 9M 11P', '3M 5P'],
  ['dominant-13th', '3M 7m 13M', '5P 9M 11P'],
  ['major-minor', '3m 7M', '5P'],
  ['minor-seventh', '3m 7m', '5P'],
  ['half-diminished', '3m 5d 7m'],
  ['minor-ninth', '3m 7m 9M', '5P'],
  ['minor-11th', '3m 7m 9M 11P', '5P'],
  ['minor-13th', '3m 7m 13M', '5P 9M 11P'],
  ['diminished-seventh', '3m 5d 7d'],
  ['suspended-fourth', '4P', '5P'],
].map(([name, needed, optional = '']) => ({
  name,
  needed: needed.match(/\S+/g) ?? [],
  intervals: `1P ${needed} ${optional}`.match(/\S+/g).map((interval) => Interval.get(interval)),
}));

// Score editors know these spellings, and not the signs that charts use.
const SPELLINGS = [
  [/^h7?$/, 'm7b5'],
  [/^h9$/, 'm9b5'],
  [/^2$/, 'sus2'],
  [/\^$/, '^7'],
  [/^-/, 'm'],
  [/^o/, 'dim'],
  [/\^/, 'maj'],
];

const spell = (quality) =>
  isFreeText(quality)
    ? quality
    : SPELLINGS.reduce((text, [from, to]) => text.replace(from, to), quality);

/** An altered degree counts from the kind's own note, and an added one from a dominant chord's. */
function degree(name, kind, intervals) {
  const { num, alt } = Interval.get(name);
  const own = kind.intervals.find((interval) => interval.num === num);
  if (own?.alt === alt) return '';
  const isAltered = own && !intervals.includes(own.name);
  const dominantAlt = num === 7 ? -1 : 0;
  return (
    `<degree print-object="no"><degree-value>${num}</degree-value>` +
    `<degree-alter>${alt - (isAltered ? own.alt : dominantAlt)}</degree-alter>` +
    `<degree-type>${isAltered ? 'alter' : 'add'}</degree-type></degree>`
  );
}

const written = new Map();

function kindAndDegrees(quality) {
  if (!written.has(quality)) {
    const { intervals } = describeQuality(quality);
    const kind = KINDS.findLast(({ needed }) => needed.every((name) => intervals.includes(name)));
    written.set(quality, [
      `<kind text="${xmlText(spell(quality))}">${kind.name}</kind>`,
      intervals.map((name) => degree(name, kind, intervals)).join(''),
    ]);
  }
  return written.get(quality);
}

function pitch(element, noteName) {
  const { letter, alt } = Note.get(noteName);
  const alter = alt ? `<${element}-alter>${alt}</${element}-alter>` : '';
  return `<${element}><${element}-step>${letter}</${element}-step>${alter}</${element}>`;
}

// Some editors print the root that the format demands, so the symbol is hidden and words are shown.
const noChord = (place) =>
  `<direction placement="above"><direction-type><words>N.C.</words></direction-type>${place}</direction>` +
  '<harmony print-object="no"><root><root-step text="">C</root-step></root>' +
  `<kind text="N.C.">none</kind>${place}</harmony>`;

/** A chord symbol, `offset` divisions after the start of the next note. */
export function harmony({ root, quality, bass, isRest }, offset, { isAlternate } = {}) {
  const place = offset ? `<offset sound="yes">${offset}</offset>` : '';
  if (isRest) return noChord(place);
  const [kind, degrees] = kindAndDegrees(quality);
  const symbol = pitch('root', root) + kind + (bass ? pitch('bass', bass) : '') + degrees;
  return `<harmony${isAlternate ? ' type="alternate" font-size="small"' : ''}>${symbol}${place}</harmony>`;
}
