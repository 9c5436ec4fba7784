import { File, Paths } from 'expo-file-system';
import { createTakeFileService } from '../../src/services/phone/TakeFileService.js';
import { allFiles, resetDisk } from '../fakes/expoFileSystem.js';
import { encodeTake } from '../fakes/takes.js';

const takeFiles = createTakeFileService();

async function adoptTake(id, samples) {
  const download = new File(Paths.cache, 'download');
  download.write(await encodeTake(Int16Array.from(samples), []));
  await takeFiles.adopt(id, download);
}

async function readSamples(id) {
  const take = await takeFiles.open(id);
  return [...(await take.readSound(0, take.frameCount))];
}

beforeEach(resetDisk);

test('an adopted file opens as a take', async () => {
  await adoptTake('take-id', [1, 2, 3]);
  expect(await readSamples('take-id')).toEqual([1, 2, 3]);
});

test('adopting replaces the stored file of the same id', async () => {
  await adoptTake('take-id', [1, 2, 3]);
  await adoptTake('take-id', [4]);
  expect(await readSamples('take-id')).toEqual([4]);
  expect(allFiles()).toHaveLength(1);
});

test('takes are stored in the document directory, which the system does not purge', async () => {
  await adoptTake('take-id', [1]);
  const file = await takeFiles.fileOf('take-id');
  expect([file.uri, file.exists]).toEqual([`${Paths.document.uri}takes/take-id.wav`, true]);
});

test('a removed take is missing', async () => {
  await adoptTake('take-id', [1]);
  await takeFiles.remove('take-id');
  expect(await takeFiles.has('take-id')).toBe(false);
  expect(await takeFiles.open('take-id')).toEqual({ failure: 'missing' });
});

test('removing a take that has no file is not an error', async () => {
  await expect(takeFiles.remove('take-id')).resolves.toBeUndefined();
});
