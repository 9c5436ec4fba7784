const STORAGE_VERSION = 1;

// Each collection and its number of buckets, in the order they are written: where a write stops
// half way, songs are there before any playlist that names them.
const BUCKET_COUNTS = { songs: 256, playlists: 32, preferences: 1, drafts: 1 };
const COLLECTIONS = Object.keys(BUCKET_COUNTS);

export class NewerFormatError extends Error {}

function bucketOf(collection, id) {
  let hash = 0;
  for (let i = 0; i < id.length; i++) hash = (hash * 31 + id.charCodeAt(i)) % 65521;
  return `${collection}/${hash % BUCKET_COUNTS[collection]}`;
}

const collectionOf = (bucket) => bucket.split('/')[0];

const ALL_BUCKETS = COLLECTIONS.flatMap((collection) =>
  Array.from({ length: BUCKET_COUNTS[collection] }, (_, index) => `${collection}/${index}`)
);

/** The items in a stored value, or null if it is damaged. */
function unpack(value) {
  if (value === null || value === undefined) return [];
  let stored;
  try {
    stored = JSON.parse(value);
  } catch {
    return null;
  }
  if (stored?.version > STORAGE_VERSION) throw new NewerFormatError();
  const isWhole = Array.isArray(stored?.items) && stored.items.every((item) => item?.id);
  return isWhole ? stored.items : null;
}

/**
 * The book on this device: collections of items, each with an `id`.
 *
 * @param {object} keyValue The platform's store: `getMany(keys)`, `setMany(pairs)`,
 *   `exclusively(work)`, and `announce(names)` with `onAnnounce(listener)` to reach other tabs.
 */
export function createStorageService(keyValue) {
  const listeners = [];
  let queue = Promise.resolve();

  function inTurn(work) {
    const result = queue.then(() => keyValue.exclusively(work));
    queue = result.catch(() => {});
    return result;
  }

  // A damaged value is never written over: its bucket carries on under the same key with a `+`.
  async function readBuckets(names, keys = names) {
    const values = await keyValue.getMany(keys);
    return Promise.all(
      names.map(async (name, i) => {
        const items = unpack(values[i]);
        if (items) return { name, key: keys[i], items };
        return (await readBuckets([name], [`${keys[i]}+`]))[0];
      })
    );
  }

  function publish(buckets) {
    for (const { collection, listener } of listeners) {
      const items = buckets
        .filter(({ name }) => collectionOf(name) === collection)
        .flatMap((bucket) => bucket.items);
      if (items.length) listener(items);
    }
  }

  const refresh = (names) =>
    inTurn(async () => {
      const buckets = await readBuckets(names);
      publish(buckets);
      return { damagedKeys: buckets.filter(({ name, key }) => key !== name).map(({ key }) => key) };
    });

  function groupByBucket(changes) {
    const groups = new Map();
    for (const collection of COLLECTIONS) {
      for (const pair of changes[collection] ?? []) {
        const name = bucketOf(collection, pair[0]);
        if (!groups.has(name)) groups.set(name, []);
        groups.get(name).push(pair);
      }
    }
    return groups;
  }

  function applyChanges({ name, key, items }, pairs) {
    const all = new Map(items.map((item) => [item.id, item]));
    const changed = [];
    for (const [id, update] of pairs) {
      const item = update(all.get(id));
      if (!item || item === all.get(id)) continue;
      all.set(id, item);
      changed.push(item);
    }
    return { name, key, items: changed, all };
  }

  const pack = ({ all }) => JSON.stringify({ version: STORAGE_VERSION, items: [...all.values()] });

  keyValue.onAnnounce(refresh);

  return {
    /** Reads everything and hands it to the subscribers. Rejects if storage cannot be read. */
    load: () => refresh(ALL_BUCKETS),

    /** `listener` gets the items that were loaded or changed, here or in another tab. */
    subscribe(collection, listener) {
      listeners.push({ collection, listener });
    },

    /**
     * Makes changes in one write, and resolves when it is stored.
     *
     * @param {Object<string, [string, Function][]>} changes By collection, pairs of an id and a
     *   function from the item as stored now (or undefined) to the new item. Returning the same
     *   item, or nothing, leaves it as it is.
     */
    change: (changes) =>
      inTurn(async () => {
        const groups = groupByBucket(changes);
        const buckets = (await readBuckets([...groups.keys()]))
          .map((bucket) => applyChanges(bucket, groups.get(bucket.name)))
          .filter((bucket) => bucket.items.length);
        if (!buckets.length) return;
        await keyValue.setMany(buckets.map((bucket) => [bucket.key, pack(bucket)]));
        publish(buckets);
        keyValue.announce(buckets.map((bucket) => bucket.name));
      }),
  };
}
