import { clientOf } from '../backend/test/support/client.js';
import { openWithSession, readStoredBook } from './support/backup.js';
import { FAILED_REQUEST, SAMPLE_BOOK, test } from './support/backupFixtures.js';
import { seedBook } from './support/book.js';
import { button, control, press, shownText } from './support/controls.js';
import { expect } from './support/fixtures.js';

test.use({ expectedConsole: FAILED_REQUEST });
test.beforeEach(async ({ page }) => {
  await seedBook(page, SAMPLE_BOOK);
});

test('acceptance 11: offline and signed in, Backup is disabled with the offline message', async ({
  context,
  page,
  session,
}) => {
  await openWithSession(page, session, '/settings');
  await expect(shownText(page, session.email)).toBeVisible();

  await context.setOffline(true);
  await expect(button(page, 'Backup now')).toBeDisabled();
  await expect(shownText(page, 'Backup needs a connection')).toBeVisible();

  await context.setOffline(false);
  await expect(button(page, 'Backup now')).toBeEnabled();
});

test('Backup is disabled until an unreachable server responds again', async ({ page, session }) => {
  await page.route('**/health', (route) => route.abort('connectionrefused'));
  await openWithSession(page, session);
  await expect(button(page, 'Backup now')).toBeDisabled();
  await expect(shownText(page, 'Backup needs a connection')).toBeVisible();

  await page.unrouteAll();
  await expect(button(page, 'Backup now')).toBeEnabled();
});

test('a 401 returns to the sign-in form', async ({ page, server, session }) => {
  await openWithSession(page, session);
  await clientOf(server, session.token).post('/auth/signout');
  await press(page, 'Backup now');
  await expect(control(page, 'textbox', 'Password')).toBeVisible();
  await expect(page.getByText('You have been signed out.')).toBeVisible();
});

test('a 5xx leaves the book untouched and offers a retry', async ({ page, session }) => {
  await openWithSession(page, session);
  const expectedBook = await readStoredBook(page);
  await page.route('**/backup/songs', (route) => route.fulfill({ status: 502 }), { times: 1 });
  await press(page, 'Backup now');
  await expect(page.getByText('The server has a problem.')).toBeVisible();
  expect(await readStoredBook(page)).toEqual(expectedBook);

  await press(page, 'Try again');
  await expect(shownText(page, 'Backup complete')).toBeVisible();
});

test('a slow backup shows progress and can be cancelled', async ({ page, session }) => {
  await openWithSession(page, session);
  await page.route('**/backup/songs', async (route) => {
    if (route.request().method() !== 'PUT') await route.continue();
  });
  await press(page, 'Backup now');
  await expect(control(page, 'progressbar', 'Sending songs…')).toBeVisible();

  await press(page, 'Cancel');
  await expect(shownText(page, 'Cancelled. Nothing was lost.')).toBeVisible();
  await expect(page.getByText(/^Last backup/)).toBeHidden();
});
