import AsyncStorage from '@react-native-async-storage/async-storage';

// iOS keeps values of up to 1,024 characters in one manifest and longer ones in files of their own,
// and can lose a value that moves from one to the other. Padding keeps every value in a file. The
// small key that changes with each write makes it save the manifest too, and report if it cannot.
const SHORTEST_VALUE = 1025;
const WRITE_MARK = 'last-write';

export function createKeyValueService() {
  let writes = 0;

  return {
    async getMany(keys) {
      const pairs = keys.length ? await AsyncStorage.multiGet(keys) : [];
      return pairs.map(([, value]) => value);
    },
    setMany: (pairs) =>
      AsyncStorage.multiSet([
        ...pairs.map(([key, value]) => [key, value.padEnd(SHORTEST_VALUE)]),
        [WRITE_MARK, `${Date.now()}-${writes++}`],
      ]),
    // A phone runs one copy of the app, so there is nobody to lock out or to tell.
    exclusively: (work) => work(),
    announce() {},
    onAnnounce() {},
  };
}
