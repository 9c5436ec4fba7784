import AsyncStorage from '@react-native-async-storage/async-storage';
import { createKeyValueService } from '../../src/services/phone/KeyValueService.js';
import { openTestBook } from '../fakes/book.js';
import { plainSong } from '../fakes/songs.js';

const open = () => openTestBook({ keyValue: createKeyValueService() });

beforeEach(() => AsyncStorage.clear());

test('a saved song is there when the app starts again', async () => {
  const first = await open();
  const id = await first.stores.songs.getState().saveSong(plainSong('C|G7'));
  const second = await open();
  expect(second.stores.songs.getState().entries.get(id).record).toContain('Test Tune');
});

test('values stay out of the iOS manifest, and each write changes the manifest', async () => {
  const { stores } = await open();
  AsyncStorage.multiSet.mockClear();
  await stores.preferences.getState().change({ countIn: false });
  await stores.preferences.getState().change({ countIn: true });
  const [[first], [second]] = AsyncStorage.multiSet.mock.calls;
  expect(first.map(([, value]) => value.length > 1024)).toEqual([true, false]);
  expect(second[1]).not.toEqual(first[1]);
});

test('storage that cannot be read is not taken for an empty book', async () => {
  AsyncStorage.multiGet.mockRejectedValueOnce([new Error('Database Error')]);
  const { stores } = await open();
  expect(stores.startup.getState().status).toBe('unreadable');
});
