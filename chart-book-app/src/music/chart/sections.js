/**
 * The labelled sections of a song. Each runs up to the next label, the coda or the end.
 * @returns {{label: string, span: {startMeasure: number, endMeasure: number}}[]}
 */
export function labelledSections({ measures }) {
  const landing = measures.findLastIndex((measure) => measure.coda);
  const sections = [];
  let span = null;
  measures.forEach(({ sectionLabel }, index) => {
    if (index === landing) span = null;
    if (sectionLabel) {
      span = { startMeasure: index };
      sections.push({ label: sectionLabel, span });
    }
    if (span) span.endMeasure = index;
  });
  return sections;
}
