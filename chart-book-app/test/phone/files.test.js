import { createFileService } from '../../src/services/phone/FileService.js';
import { allFiles, limitDisk, resetDisk } from '../fakes/expoFileSystem.js';
import { sharedFiles } from '../fakes/expoSharing.js';

jest.mock('expo-sharing', () => jest.requireActual('../fakes/expoSharing.js'));

const deliver = (fields) =>
  createFileService().deliver({
    name: 'Tune',
    extension: 'txt',
    mimeType: 'text/plain',
    ...fields,
  });

beforeEach(() => {
  resetDisk();
  sharedFiles.length = 0;
});

test('text and bytes are shared as one file, named after the title', async () => {
  await deliver({ name: 'A/B <script> & "Co" #1 100%', chunks: ['Olé ', Uint8Array.of(65, 66)] });
  const [{ file, mimeType }] = sharedFiles;
  expect(file.name).toBe("A-B (script) & 'Co' #1 100%.txt");
  expect(await file.text()).toBe('Olé AB');
  expect(mimeType).toBe('text/plain');
});

test('cancelling stops the writer and leaves no file', async () => {
  const cancelling = new AbortController();
  function* endless() {
    for (let count = 0; ; count++) {
      if (count === 3) cancelling.abort();
      yield 'more';
    }
  }
  await expect(deliver({ chunks: endless(), signal: cancelling.signal })).rejects.toMatchObject({
    name: 'AbortError',
  });
  expect(allFiles()).toEqual([]);
  expect(sharedFiles).toEqual([]);
});

test('a full disk leaves no file', async () => {
  limitDisk(10);
  await expect(deliver({ chunks: [new Uint8Array(20)] })).rejects.toThrow('No space');
  expect(allFiles()).toEqual([]);
});

test('a shared file stays for the app that received it, and goes after a day', async () => {
  await deliver({ name: 'First', chunks: ['1'] });
  await deliver({ name: 'Second', chunks: ['2'] });
  expect(allFiles()).toHaveLength(2);
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 25 * 60 * 60 * 1000);
  await deliver({ name: 'Third', chunks: ['3'] });
  clock.mockRestore();
  expect(allFiles().map(({ name }) => name)).toEqual(['Third.txt']);
});
