import { STYLES } from '../chart-book-app/src/music/band/styles.js';

/** Throws if any of `styleIds` from a command line is not the id of a style. */
export function assertStyleIds(styleIds) {
  const unknownId = styleIds.find((id) => !STYLES.some((style) => style.id === id));
  if (unknownId) throw new Error(`Unknown style id: ${unknownId}`);
}
