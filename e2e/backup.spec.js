import { backUp, clientOf } from '../backend/test/support/client.js';
import {
  hashTakeFiles,
  openWithSession,
  readStoredBook,
  submitCredentials,
} from './support/backup.js';
import { SAMPLE_BOOK, test } from './support/backupFixtures.js';
import { seedBook } from './support/book.js';
import { control, press, pressEach, shownText } from './support/controls.js';
import { expect } from './support/fixtures.js';
import { recordTake } from './support/takes.js';

test.use({ permissions: ['microphone'] });

test(
  'a backup restores the same songs, playlists, settings and takes on an empty profile',
  { tag: '@smoke' },
  async ({ page, secondPage, credentials }) => {
    const { songIds } = await seedBook(page, SAMPLE_BOOK);
    await page.goto(`/song/${songIds[0]}`);
    await recordTake(page);
    await page.goto('/backup');
    await pressEach(page, 'Sign in', 'Create an account');
    await submitCredentials(page, 'Create account', credentials);
    await press(page, 'I have saved it');
    await control(page, 'switch', 'Back up recordings').click();
    await press(page, 'Backup now');
    await expect(shownText(page, '2 songs 1 playlist 1 recording sent')).toBeVisible();

    await secondPage.goto('/settings');
    await press(secondPage, 'Sign in');
    await submitCredentials(secondPage, 'Sign in', credentials);
    await press(secondPage, 'Restore');
    await expect(
      shownText(secondPage, '2 songs added 1 playlist added Settings updated 1 recording fetched')
    ).toBeVisible();

    const expectedBook = await readStoredBook(page);
    expect(expectedBook.songs.flatMap(({ takes = [] }) => takes)).toHaveLength(1);
    expect(await readStoredBook(secondPage)).toEqual(expectedBook);
    expect(await hashTakeFiles(secondPage)).toEqual(await hashTakeFiles(page));
  }
);

test('the time of the last backup is shown, also after a reload', async ({ page, session }) => {
  await seedBook(page, SAMPLE_BOOK);
  await openWithSession(page, session, '/settings');
  await press(page, 'Backup now');
  await expect(shownText(page, 'Backup complete')).toBeVisible();
  await page.reload();
  await expect(page.getByText(/^Last backup: .*\d:\d\d/)).toBeVisible();
});

test('a reload during a restore keeps the songs, and the next restore fetches the rest', async ({
  page,
  secondPage,
  server,
  session,
}) => {
  await seedBook(secondPage, SAMPLE_BOOK);
  const book = await readStoredBook(secondPage);
  const [{ createdAt, updatedAt }] = book.songs;
  book.songs[0].takes = [{ id: 'take-1', name: 'Take 1', durationSec: 2, createdAt, updatedAt }];
  const client = clientOf(server, session.token);
  await backUp(client, book);
  await client.put('/backup/recordings/take-1', Buffer.alloc(5000));

  await seedBook(page, {});
  await openWithSession(page, session);
  await page.route('**/backup/recordings/take-1', () => {}, { times: 1 });
  const stalledRequest = page.waitForRequest('**/backup/recordings/take-1');
  await press(page, 'Restore');
  await stalledRequest;
  await page.reload();
  expect(await readStoredBook(page)).toEqual(book);

  await press(page, 'Restore');
  await expect(shownText(page, '1 recording fetched')).toBeVisible();
  expect(await hashTakeFiles(page)).toMatchObject({ byteCount: 5000 });
});
