const PHRASE_BARS = 8;
const BLUES_BARS = 12;
const MIN_SECTION_BARS = 4;
const MAIN_SECTION_LABELS = ['A', 'i', 'v'];

/**
 * @typedef {object} FormPosition
 * @property {number} phraseIndex
 * @property {number} barInPhrase From 0.
 * @property {boolean} isPhraseEnd
 * @property {boolean} [isBridge] In a contrasting section. Undefined if the form is one phrase.
 */

/** A section starts at a label, or at a backward jump once it has MIN_SECTION_BARS. */
function splitIntoSections(measures, order) {
  const sections = [];
  order.forEach((measure, step) => {
    const current = sections.at(-1);
    const label = measures[measure].sectionLabel;
    const isBackwardJump = measure <= order[step - 1];
    const isStart = !current || (isBackwardJump ? current.barCount >= MIN_SECTION_BARS : label);
    if (isStart) sections.push({ label: label ?? current?.label, barCount: 1 });
    else current.barCount++;
  });
  return sections;
}

/** The last phrase of a section takes the remaining bars. */
function splitIntoPhrases({ label, barCount }) {
  const isBlues = barCount % BLUES_BARS === 0 && barCount % PHRASE_BARS !== 0;
  const phraseBars = isBlues ? BLUES_BARS : PHRASE_BARS;
  const phraseCount = Math.max(1, Math.floor(barCount / phraseBars));
  return Array.from({ length: phraseCount }, (_, index) => ({
    label,
    barCount: index < phraseCount - 1 ? phraseBars : barCount - phraseBars * index,
  }));
}

const isContrasting = ({ label }) => Boolean(label) && !MAIN_SECTION_LABELS.includes(label);

function listPositions(phrases) {
  // Without a contrasting label, the bridge is assumed to start halfway, as in AABA.
  const assumedBridgeIndex = phrases.some(isContrasting) ? -1 : Math.floor(phrases.length / 2);
  return phrases.flatMap((phrase, phraseIndex) => {
    const isBridge = isContrasting(phrase) || phraseIndex === assumedBridgeIndex;
    return Array.from({ length: phrase.barCount }, (_, barInPhrase) => ({
      phraseIndex,
      barInPhrase,
      isPhraseEnd: barInPhrase === phrase.barCount - 1,
      isBridge: phrases.length > 1 ? isBridge : undefined,
    }));
  });
}

/**
 * Divides one pass, given as the measure indexes in `order`, into phrases. Several passes of a
 * short loop form one chorus, so that the loop does not get a fill every second bar.
 * @returns {{passesPerChorus: number, positions: FormPosition[]}} One position a bar of a chorus.
 */
export function analyzeForm({ measures }, order) {
  const passesPerChorus = Math.ceil(PHRASE_BARS / order.length);
  const phrases =
    passesPerChorus > 1
      ? [{ barCount: passesPerChorus * order.length }]
      : splitIntoSections(measures, order).flatMap(splitIntoPhrases);
  return { passesPerChorus, positions: listPositions(phrases) };
}
