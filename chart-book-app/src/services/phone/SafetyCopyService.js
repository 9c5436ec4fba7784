import { Directory, File, Paths } from 'expo-file-system';
import { AppState } from 'react-native';
import { writeToCache } from './FileService.js';

const DELAY_MS = 10000;

// A copy is named `KIND-TIME-ITEMS.json`. The `recent` one is replaced as the book changes. One that
// holds what storage has `lost` is never replaced, however much is written before it is restored.
function copiesFolder() {
  const folder = new Directory(Paths.document, 'safety-copies');
  folder.create({ idempotent: true });
  return folder;
}

const copiesOf = (kind) =>
  copiesFolder()
    .list()
    .filter(({ name }) => name.startsWith(kind));

const itemCountOf = ({ name }) => parseInt(name.split('-')[2], 10);

async function replaceRecent(makeCopy) {
  const { itemCount, chunks } = makeCopy();
  const file = await writeToCache({ name: 'book', extension: 'json', chunks });
  const draftFolder = file.parentDirectory;
  const name = `recent-${Date.now()}-${itemCount}.json`;
  await file.move(new File(copiesFolder(), name));
  draftFolder.delete();
  for (const older of copiesOf('recent')) if (older.name !== name) older.delete();
}

/** A copy of the book in a file, which outlives a database that the system finds broken and erases. */
export function createSafetyCopyService() {
  let waiting = null;
  let writing = Promise.resolve();

  function writeWaiting() {
    if (!waiting) return;
    const { makeCopy, timer } = waiting;
    clearTimeout(timer);
    waiting = null;
    // With no room for a new copy the old one stays, and the next change tries again.
    writing = writing.then(() => replaceRecent(makeCopy)).catch(() => {});
  }

  AppState.addEventListener('change', writeWaiting);

  return {
    /** Soon, or as the app is left, writes the `{itemCount, chunks}` that `makeCopy` then gives. */
    update(makeCopy) {
      waiting ??= { makeCopy, timer: setTimeout(writeWaiting, DELAY_MS) };
    },

    /** Sets aside a copy with more items than storage has. Resolves to the texts of all set aside. */
    async findLost(storedCount) {
      for (const copy of copiesOf('recent')) {
        if (itemCountOf(copy) > storedCount) copy.rename(copy.name.replace('recent', 'lost'));
      }
      return Promise.all(copiesOf('lost').map((copy) => copy.text()));
    },

    forgetLost() {
      for (const copy of copiesOf('lost')) copy.delete();
    },
  };
}
