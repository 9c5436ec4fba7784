import { createMailService } from '../../src/services/phone/MailService.js';
import { resetDisk } from '../fakes/expoFileSystem.js';
import { mailDevice } from '../fakes/expoMailComposer.js';
import { sharedFiles } from '../fakes/expoSharing.js';

jest.mock('expo-mail-composer', () => jest.requireActual('../fakes/expoMailComposer.js'));
jest.mock('expo-sharing', () => jest.requireActual('../fakes/expoSharing.js'));

const composeMessage = (link) =>
  createMailService().composeMessage({
    subject: 'Tune',
    body: 'A chart',
    link,
    attachment: { name: 'Tune', extension: 'txt', mimeType: 'text/plain', chunks: ['| C |'] },
  });

beforeEach(() => {
  resetDisk();
  Object.assign(mailDevice, { hasAccount: true, drafts: [] });
});

test('a draft has the link in its body and the chart as an attachment', async () => {
  await composeMessage('shedbook://link');
  const [{ body, files }] = mailDevice.drafts;
  expect(body).toBe('A chart\n\nshedbook://link\n');
  expect(await files[0].text()).toBe('| C |');
});

test('a long link is left out of the body', async () => {
  await composeMessage('x'.repeat(500000));
  expect(mailDevice.drafts[0].body).toBe('A chart');
});

test('without a mail account the attachment goes to the share sheet', async () => {
  mailDevice.hasAccount = false;
  await composeMessage('shedbook://link');
  expect(sharedFiles.map(({ file }) => file.name)).toEqual(['Tune.txt']);
});
