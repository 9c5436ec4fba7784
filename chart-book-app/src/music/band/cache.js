/** Returns the value of `key` in `map`, storing the result of `createValue` on the first call. */
export function getOrCreate(map, key, createValue) {
  let value = map.get(key);
  if (value === undefined) {
    value = createValue();
    map.set(key, value);
  }
  return value;
}
