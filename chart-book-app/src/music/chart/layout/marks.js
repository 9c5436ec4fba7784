/**
 * @typedef {object} Mark Something drawn, with the box that its ink stays in. One with no
 *   `lettering` is that box, filled.
 * @property {number} x
 * @property {number} y
 * @property {number} width
 * @property {number} height
 * @property {'ink'|'faintInk'|'note'|'section'|'onSection'} ink
 * @property {number} [radius]
 * @property {import('./lettering.js').Lettering} [lettering]
 */

// Text is set at this size and scaled, since platforms round or refuse very small font sizes.
const EM = 100;

export const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** @returns {Mark} */
export const block = (x, y, width, height, ink = 'ink', radius = 0) => ({
  x,
  y,
  width,
  height,
  ink,
  radius,
});

/** @returns {Mark} A lettering `size` high to the em, at `squeeze` of its natural width. */
export const write = (lettering, { x, baseline, size, squeeze = 1, ink = 'ink' }) => ({
  x,
  y: baseline + lettering.top * size,
  width: lettering.width * size * squeeze,
  height: (lettering.bottom - lettering.top) * size,
  ink,
  lettering,
});

/** The baseline that centres a lettering's ink on `y`. */
export const baselineAround = (y, { top, bottom }, size) => y - ((top + bottom) / 2) * size;

const rounded = (number) => Math.round(number * 1000) / 1000;

function textElement({ x, y, width, height, lettering }, fill) {
  const size = height / (lettering.bottom - lettering.top);
  const matrix = [width / lettering.width / EM, 0, 0, size / EM, x, y - lettering.top * size];
  return {
    tag: 'text',
    attributes: {
      fill,
      ...(lettering.strokeWidth && { stroke: fill, strokeWidth: lettering.strokeWidth * EM }),
      fontFamily: `${lettering.runs[0].font}, sans-serif`,
      // react-native-svg takes a matrix as it is, but runs a parser over a transform string.
      transform: matrix.map(rounded),
    },
    children: lettering.runs.map((run) => ({
      tag: 'tspan',
      attributes: {
        x: rounded(run.x * EM),
        y: rounded(run.y * EM),
        fontSize: rounded(run.size * EM),
      },
      text: run.text,
    })),
  };
}

const outline = ({ x, y, width, height }) =>
  `M${rounded(x)} ${rounded(y)}h${rounded(width)}v${rounded(height)}h${rounded(-width)}z`;

/**
 * Marks as SVG elements, for the screen and the print page alike. The plain lines of each ink make
 * one path, since on a phone every element is a native view.
 * @returns {{tag: string, attributes: object, children?: object[], text?: string}[]}
 */
export function svgElements(marks, inks) {
  const paths = new Map();
  const elements = [];
  for (const mark of marks) {
    const { x, y, width, height, radius } = mark;
    const fill = inks[mark.ink];
    if (mark.lettering) elements.push(textElement(mark, fill));
    else if (radius)
      elements.push({ tag: 'rect', attributes: { x, y, width, height, rx: radius, fill } });
    else paths.set(fill, (paths.get(fill) ?? '') + outline(mark));
  }
  return [
    ...[...paths].map(([fill, d]) => ({ tag: 'path', attributes: { d, fill } })),
    ...elements,
  ];
}
