import { clientOf } from '../backend/test/support/client.js';
import { openWithSession, readStoredBook, submitCredentials } from './support/backup.js';
import { FAILED_REQUEST, SAMPLE_BOOK, test } from './support/backupFixtures.js';
import { seedBook } from './support/book.js';
import { button, press, pressEach, shownText, typeInto } from './support/controls.js';
import { expect } from './support/fixtures.js';

test.use({ expectedConsole: FAILED_REQUEST });

const getSignInStatus = async (server, credentials) =>
  (await clientOf(server).post('/auth/signin', credentials)).status;

test('a rejected sign-in shows the message and stores no token', async ({ page, credentials }) => {
  await page.goto('/account');
  await submitCredentials(page, 'Sign in', credentials);
  await expect(shownText(page, 'The e-mail or password is wrong.')).toBeVisible();
  expect(await page.evaluate(() => sessionStorage.getItem('shedbook.session'))).toBeNull();
});

test('sign-in times out after 15 seconds and offers "Try again"', async ({ page, account }) => {
  await page.clock.install();
  await page.goto('/settings');
  await press(page, 'Sign in');
  await page.route('**/auth/signin', () => {}, { times: 1 });
  const stalledRequest = page.waitForRequest('**/auth/signin');
  await submitCredentials(page, 'Sign in', account);
  await stalledRequest;
  await page.clock.fastForward(15000);
  await expect(shownText(page, 'The server took too long to answer.')).toBeVisible();

  await press(page, 'Try again');
  await expect(button(page, 'Account')).toContainText(account.email);
});

test('the recovery code resets a forgotten password', async ({ page, server, account }) => {
  const password = 'a new password';
  await page.goto('/account');
  await press(page, 'Forgot password?');
  await typeInto(page, 'Server', account.address);
  await typeInto(page, 'E-mail', account.email);
  await typeInto(page, 'Recovery code', account.recoveryCode);
  await typeInto(page, 'New password', password);
  await press(page, 'Reset password');
  await expect(page.getByText(/^(\w{4}-){4}\w{4}$/)).not.toHaveText(account.recoveryCode);
  expect(await getSignInStatus(server, { ...account, password })).toBe(200);
});

test('signing out revokes the token', async ({ page, server, session }) => {
  await seedBook(page, {});
  await openWithSession(page, session, '/account');
  await press(page, 'Sign out');
  const client = clientOf(server, session.token);
  await expect.poll(async () => (await client.get('/backup/songs')).status).toBe(401);
});

test('deleting the account keeps the book on the device', async ({ page, server, account }) => {
  await seedBook(page, SAMPLE_BOOK);
  const expectedBook = await readStoredBook(page);
  await openWithSession(page, account, '/settings');
  await pressEach(page, 'Account', 'Delete account');
  await typeInto(page, 'Password', account.password);
  await press(page, 'Delete');
  await expect(shownText(page, 'Account deleted')).toBeVisible();
  expect(await getSignInStatus(server, account)).toBe(401);
  expect(await readStoredBook(page)).toEqual(expectedBook);
});

test('Settings links to each legal page, in the app and on the web', async ({ context, page }) => {
  await page.goto('/settings');
  for (const title of ['Privacy policy', 'Terms of use', 'Deleting your account']) {
    const popup = context.waitForEvent('page');
    await press(page, title);
    await page.getByRole('link', { name: 'Open as a web page' }).click();
    const webPage = await popup;
    await expect(webPage.getByRole('heading', { level: 1 })).toHaveText(title);
    await webPage.close();
    await page.keyboard.press('Escape');
  }
});
