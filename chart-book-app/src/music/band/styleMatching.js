import { meterOf } from '../chart/meter.js';
import { getOrCreate } from './cache.js';
import { STYLES, STYLES_BY_ID } from './styles/catalog.js';

/** [keywords, style id], for normalized labels. The first match wins, so specific rules lead. */
const KEYWORD_RULES = [
  [/latin.*swing|swing.*latin|bossa.*swing|afro.*swing/, 'latin-and-swing'],
  [/double time feel|ballad double/, 'double-time-ballad'],
  [/(gypsy|manouche).*(bossa|rumba|bolero)|flamenc/, 'gypsy-bossa'],
  [/g[yi]psy|manouche|django|musette|klezmer/, 'gypsy-swing'],
  [/western swing|country swing|big band|guitar trio|fox ?trot|quickstep/, 'four-to-the-bar'],
  [/(country|honky).*(shuffle|blues|tonk)|cowboy/, 'country-shuffle'],
  [/trad jazz|jazz trad|dixie|new orleans swing|charleston|second line|creole/, 'trad-jazz'],
  [/new orleans|\bnola\b/, 'new-orleans-funk'],
  [/stride|\brag(time)?\b/, 'stride'],
  [/blue note|hard bop/, 'hard-bop-shuffle'],
  [/\borgan\b/, 'organ-trio'],
  [/modal/, 'modal-swing'],
  [/ballad (even|melodic)|even ballad|long notes|rubato/, 'even-ballad'],
  [/\beven\b|straight (8|eigh)|\becm\b/, 'even-eighths-jazz'],

  [/slow bossa|bossa (lenta|ballad)|cancao|choro (lento|seren|serest)|toada|modinha/, 'slow-bossa'],
  [/bossa|\bmpb\b/, 'bossa-nova'],
  [/baiao|forro|xote|xaxado|afoxe|ijexa|maracatu|\bcoco\b/, 'baiao'],
  [/samba|chor(o|inho)|maxixe|frevo|march(a|inha)|pagode|partido|tango bras/, 'samba'],
  [/bra[sz]il/, 'bossa-nova'],
  [/bolero|bachata|latin ballad|beguine|rh?umba|cancion/, 'bolero'],
  [/\bcha\b|chacha|danzon|guajira|boogaloo|cumbia|latin (pop|rock)/, 'cha-cha-cha'],
  [/\bafro\b(?! ?(beat|pop|funk))|bembe|chacarera/, 'afro-cuban-12-8'],
  [/\bson\b|montuno|salsa|mambo|guaracha|timba|songo|guaguanco|\bcuba/, 'son-montuno'],
  [/tango|milonga|habanera/, 'tango'],
  [/calypso|\bsoca\b|merengue|cuarteto|\bmento\b|caribbean|zouk/, 'calypso'],
  [/latin/, 'bossa-nova'],

  [/stepper|\bdub\b/, 'steppers'],
  [/\bska\b/, 'ska'],
  [/regg[ae]|rock ?steady|one drop/, 'one-drop'],

  [/\bjig\b|tarantella/, 'folk-jig'],
  [/grass|fiddle|old ?time|clawhammer|\breel\b|breakdown|hoedown|hornpipe/, 'bluegrass'],
  [/\btrain\b/, 'train-beat'],
  [/country.*(ballad|folk)|slow country|folk|hymn|celtic|irish|traditional/, 'folk-strum'],
  [/country rock/, 'pop-rock'],
  [/country|pol[kc]a|sertane|ranchera|two beat/, 'country-two-beat'],

  [/slow (blues|shuffle)|blues ballad|slo mo|muddy/, 'slow-blues'],
  [/\b(12|6) 8\b|doo ?wop/, '12-8-ballad'],
  [/rock ?(n|and)? ?roll|rockabilly|boogie|twist|jive/, 'rock-and-roll'],
  [/funk|fusion|afro/, 'classic-funk'],
  [/neo soul|\br ?(n|and)? ?b\b|hip ?hop|smooth/, 'neo-soul'],
  [/(pop|rock|soul).*ballad|slow (rock|pop)|balada/, 'pop-ballad'],
  [/soul|motown|stax|gospel/, 'sixties-soul'],
  [/disco|house|dance/, 'disco'],
  [/jazz blues|swing blues|blues swing/, 'medium-swing'],
  [/shuffle|blues/, 'blues-shuffle'],
  [/half time/, 'half-time-rock'],
  [/\bpop\b/, 'pop-rock'],
  [/rock|punk|metal|grunge/, 'straight-rock'],

  [/ballad/, 'jazz-ballad'],
  [/\bvals|pasillo/, 'gypsy-waltz'],
  [/two (feel|four)|\b2 feel|in (two|2)\b/, 'two-feel-swing'],
  [/med(ium)? (up|fast)|bright/, 'medium-up-swing'],
  [/\bup\b|uptempo|fast|bop|double time/, 'up-tempo-swing'],
  [/slow/, 'slow-swing'],
  [/swing|jazz/, 'medium-swing'],
];

/**
 * Replacements for a style whose meter differs from the song's, by meter class and then by style
 * id or genre. A style without an entry is kept, and its patterns are fitted to the meter.
 */
const METER_REPLACEMENTS = {
  duple: {
    'jazz-waltz': 'medium-swing',
    'gypsy-waltz': 'gypsy-swing',
    'bluegrass-waltz': 'bluegrass',
    'country-waltz': 'country-two-beat',
  },
  triple: {
    Swing: 'jazz-waltz',
    'Extra Jazz': 'jazz-waltz',
    'even-eighths-jazz': 'even-eighths-jazz',
    Blues: 'jazz-waltz',
    'Gypsy Jazz': 'gypsy-waltz',
    Bluegrass: 'bluegrass-waltz',
    'Country and Folk': 'country-waltz',
    'afro-cuban-12-8': 'jazz-waltz',
    samba: 'gypsy-waltz',
    tango: 'gypsy-waltz',
  },
  quintuple: { Swing: 'five-four-swing' },
  compound: {
    Ballad: '12-8-ballad',
    'jazz-ballad': 'jazz-ballad',
    'jazz-waltz': 'slow-swing',
    'gypsy-waltz': 'folk-jig',
    Blues: 'slow-blues',
    Bluegrass: 'folk-jig',
    'Country and Folk': 'folk-jig',
    'Rock and Pop': '12-8-ballad',
    'Funk and Soul': '12-8-ballad',
    Brazilian: 'afro-cuban-12-8',
    Latin: 'afro-cuban-12-8',
  },
};

const DEFAULT_STYLE_ID = 'medium-swing';
/** Bounds the time that KEYWORD_RULES take on arbitrary input. */
const MAX_LABEL_LENGTH = 80;
const MAX_CACHED_LABELS = 1000;

/** Lowercases `label`, strips its accents and replaces its punctuation with single spaces. */
const normalizeLabel = (label) =>
  label
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^a-z\d]+/g, ' ')
    .trim();

const STYLE_IDS_BY_NAME = new Map(STYLES.map(({ id, name }) => [normalizeLabel(name), id]));

function searchStyleId(label) {
  const text = normalizeLabel(label);

  return (
    STYLE_IDS_BY_NAME.get(text) ?? KEYWORD_RULES.find(([keywords]) => keywords.test(text))?.[1]
  );
}

const styleIdsByLabel = new Map();

/** Returns the id for `label`, or null. Cached, since a playlist repeats a few labels many times. */
function matchStyleId(label = '') {
  if (styleIdsByLabel.size >= MAX_CACHED_LABELS) styleIdsByLabel.clear();
  const key = label.slice(0, MAX_LABEL_LENGTH);
  return getOrCreate(styleIdsByLabel, key, () => searchStyleId(key) ?? null);
}

function classifyMeter(timeSig) {
  const { upper, isCompound } = meterOf(timeSig);
  if (isCompound) return 'compound';
  if (upper % 3 === 0) return 'triple';
  return upper === 5 ? 'quintuple' : 'duple';
}

/**
 * Finds the style for an imported song from its `playbackStyle`, or else its printed `label`.
 * @returns {import('./styles/defineGenre.js').Style} Its `tempo` is the default for `timeSig`.
 */
export function findNearestStyle({ playbackStyle, label, timeSig }) {
  const matchedId = matchStyleId(playbackStyle) ?? matchStyleId(label) ?? DEFAULT_STYLE_ID;
  const matched = STYLES_BY_ID.get(matchedId);
  const meterClass = classifyMeter(timeSig);
  const replacements =
    meterClass === classifyMeter(matched.timeSig) ? {} : METER_REPLACEMENTS[meterClass];
  const style = STYLES_BY_ID.get(
    replacements[matchedId] ?? replacements[matched.genre] ?? matchedId
  );
  // In 2/4, the quarter note is the half note of a style that is felt in two.
  return timeSig === '2/4' && style.feel.isInTwo ? { ...style, tempo: style.tempo / 2 } : style;
}
