import { AppState } from 'react-native';
import { createSafetyCopyService } from '../../src/services/phone/SafetyCopyService.js';
import { openDevice } from '../fakes/backupDevice.js';
import { allFiles, liftDiskLimit, limitDisk, resetDisk } from '../fakes/expoFileSystem.js';
import { createMemoryKeyValue } from '../fakes/memoryKeyValue.js';

const waitForCopy = () => jest.advanceTimersByTimeAsync(11000);
const flushPromises = () => jest.advanceTimersByTimeAsync(1);

/** Without `keyValue`, the app starts on an erased database. */
async function launchApp(keyValue) {
  const device = await openDevice({ keyValue, safetyCopy: createSafetyCopyService() });
  await flushPromises();
  return device;
}

async function createCopiedBook() {
  const device = await launchApp();
  const songIds = [await device.write('C|G7'), await device.write('F|C7')];
  await device.playlists.create('Friday', songIds);
  await waitForCopy();
  return { ...device, songIds };
}

const countOfferedSongs = (device) => device.backup().lostBook?.book.songs.length ?? 0;

beforeEach(() => {
  jest.useFakeTimers();
  resetDisk();
});
afterEach(() => jest.clearAllTimers());

test('the copy restores the whole book after the database is erased', async () => {
  const original = await createCopiedBook();
  const relaunched = await launchApp();
  await relaunched.backup().restoreLostBook();
  expect(relaunched.book()).toEqual(original.book());
});

test('nothing is offered while storage is intact', async () => {
  const { keyValue } = await createCopiedBook();
  expect(countOfferedSongs(await launchApp(keyValue))).toBe(0);
});

test('songs that the user deleted are not offered', async () => {
  const { keyValue, songs, songIds } = await createCopiedBook();
  await songs.deleteSongs(songIds);
  expect(countOfferedSongs(await launchApp(keyValue))).toBe(0);
});

test('the copy restores the songs of one corrupt stored value', async () => {
  const original = await createCopiedBook();
  const { values } = original.keyValue;
  const songKey = [...values.keys()].find((key) => key.startsWith('songs/'));
  values.set(songKey, '{"version":1,"ite');
  const relaunched = await launchApp(original.keyValue);
  await relaunched.backup().restoreLostBook();
  expect(relaunched.book()).toEqual(original.book());
});

test('the copy can be saved to a file when storage cannot be read', async () => {
  await createCopiedBook();
  const getMany = () => Promise.reject(new Error('Database is corrupt'));
  const { backup, savedFiles } = await launchApp({ ...createMemoryKeyValue(), getMany });
  await backup().saveLostBook('Backup');
  expect(JSON.parse(savedFiles[0]).songs).toHaveLength(2);
});

test('work done after a loss does not overwrite the copy', async () => {
  await createCopiedBook();
  const erased = await launchApp();
  for (const bars of ['D|A7', 'E|B7', 'G|D7']) await erased.write(bars);
  await waitForCopy();
  const relaunched = await launchApp(erased.keyValue);
  await relaunched.backup().restoreLostBook();
  expect(Object.keys(relaunched.book().songs)).toHaveLength(5);
});

test('a discarded copy is not offered again', async () => {
  await createCopiedBook();
  (await launchApp()).backup().discardLostBook();
  expect(countOfferedSongs(await launchApp())).toBe(0);
});

test('a pending copy is written as soon as the app goes to the background', async () => {
  const device = await launchApp();
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
  await device.write('C|G7');
  handleAppStateChange('background');
  await flushPromises();
  expect(countOfferedSongs(await launchApp())).toBe(1);
});

test('a new copy replaces the previous file', async () => {
  const device = await createCopiedBook();
  await device.write('D|A7');
  await waitForCopy();
  const copies = await Promise.all(allFiles().map((file) => file.json()));
  expect(copies.map(({ songs }) => songs.length)).toEqual([3]);
});

test('a full disk keeps the previous copy', async () => {
  const device = await createCopiedBook();
  limitDisk(100);
  await device.write('D|A7');
  await waitForCopy();
  liftDiskLimit();
  expect(countOfferedSongs(await launchApp())).toBe(2);
});
