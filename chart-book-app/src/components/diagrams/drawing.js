/** Many dots as one path, since every SVG element is a view of its own on a phone. */
export const dotsPath = (dots, radius) =>
  dots
    .map(({ x, y }) => {
      const half = `a${radius} ${radius} 0 1 0`;
      return `M${x - radius} ${y}${half} ${2 * radius} 0${half} ${-2 * radius} 0`;
    })
    .join('');

/** The whole numbers from `first` to `last`. */
export const countUp = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, step) => first + step);
