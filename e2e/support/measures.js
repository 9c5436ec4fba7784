import { expect } from './fixtures.js';

export const getMeasures = (page) => page.getByTestId(/^bar-\d+$/).filter({ visible: true });

/** `measureNumber` is one-based. */
export const getMeasure = (page, measureNumber) =>
  page.getByTestId(`bar-${measureNumber}`).filter({ visible: true });

/** Asserts the screen reader text of a measure, such as "D minor seven, G seven". */
export const expectMeasure = (page, measureNumber, spokenText) =>
  expect(getMeasure(page, measureNumber)).toHaveAccessibleName(
    `Bar ${measureNumber}: ${spokenText}`
  );
