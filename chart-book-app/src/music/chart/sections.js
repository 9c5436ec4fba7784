/**
 * The labelled sections of a song. Each runs up to the next label, the coda or the end.
 * @returns {{label: string, startMeasure: number, endMeasure: number}[]}
 */
export function labelledSections({ measures }) {
  const landing = measures.findLastIndex((measure) => measure.coda);
  const sections = [];
  let current = null;
  measures.forEach(({ sectionLabel }, index) => {
    if (sectionLabel) sections.push((current = { label: sectionLabel, startMeasure: index }));
    else if (index === landing) current = null;
    if (current) current.endMeasure = index;
  });
  return sections;
}
