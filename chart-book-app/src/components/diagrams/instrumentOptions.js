import { DIAGRAM_INSTRUMENTS } from '../../music/theory/shapes.js';

/** The three instruments as the options of a ChipGroup. */
export const instrumentOptions = (t) =>
  DIAGRAM_INSTRUMENTS.map((value) => ({ value, label: t(`learn.instruments.${value}`) }));
