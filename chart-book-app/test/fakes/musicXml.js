// A minimal MusicXML reader. It supports only elements that do not nest inside themselves.

export const findElements = (xml, name) =>
  xml.match(new RegExp(`<${name}(?: [^>]*)?(?<!/)>.*?</${name}>|<${name}(?: [^>]*)?/>`, 'gs')) ??
  [];

/** Returns the text content of the first `name` element, or undefined if there is none. */
export const getText = (xml, name) => findElements(xml, name)[0]?.replace(/<[^>]*>/g, '');

export const getNumber = (xml, name) => Number(getText(xml, name));

/** Returns each measure's `actual` note total and its meter's `expected` total, in quarter notes. */
export function getMeasureDurations(xml) {
  const divisions = getNumber(xml, 'divisions');
  let expected;
  return findElements(xml, 'measure').map((measure) => {
    if (getText(measure, 'time')) {
      expected = (4 * getNumber(measure, 'beats')) / getNumber(measure, 'beat-type');
    }
    const durations = findElements(measure, 'note').map((note) => getNumber(note, 'duration'));
    return { expected, actual: durations.reduce((sum, duration) => sum + duration, 0) / divisions };
  });
}
