import { control, openTab } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

test('a reload keeps the tab', async ({ page }) => {
  await page.goto('/');
  await openTab(page, 'Settings');
  await page.reload();
  await expect(control(page, 'tab', 'Settings')).toHaveAttribute('aria-selected', 'true');
});
