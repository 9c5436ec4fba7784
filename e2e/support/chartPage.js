import { getMeasure } from './measures.js';

const DRAG_STEP_COUNT = 12;

/** Returns the locator of the engraved chords or labels whose whole text is `text`. */
export const getEngravedText = (page, text) =>
  page.getByTestId('chart').getByText(text, { exact: true });

export async function getBarCenter(page, barNumber) {
  const { x, y, width, height } = await getMeasure(page, barNumber).boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

export async function dragWithMouse(page, start, end) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: DRAG_STEP_COUNT });
  await page.mouse.up();
}

/** Playwright's touchscreen can only tap, so this sends the touches over the DevTools protocol. */
export async function dragWithTouch(page, start, end) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await dispatchTouch('touchStart', [start]);
  for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
    const progress = step / DRAG_STEP_COUNT;
    const x = start.x + (end.x - start.x) * progress;
    const y = start.y + (end.y - start.y) * progress;
    await dispatchTouch('touchMove', [{ x, y }]);
  }
  await dispatchTouch('touchEnd', []);
}

/** Starts recording each bar that is highlighted. Resolves to a function that reads the numbers. */
export async function recordHighlightedBars(page) {
  const barNumbers = await page.getByTestId('chart').evaluateHandle((chart) => {
    const numbers = [];
    new MutationObserver(() => {
      const bar = chart.querySelector('[aria-current="true"]');
      if (bar) numbers.push(Number(bar.dataset.testid.replace('bar-', '')));
    }).observe(chart, { subtree: true, attributeFilter: ['aria-current'] });
    return numbers;
  });
  return () => barNumbers.jsonValue();
}
