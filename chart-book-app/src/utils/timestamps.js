/** Now in ISO 8601, or just after `previous` if the clock has gone back. */
export const stampAfter = (previous) =>
  new Date(Math.max(Date.now(), previous ? Date.parse(previous) + 1 : 0)).toISOString();

/** A stored item with `changes` made and its `updatedAt` moved on. */
export const edited = (item, changes) => ({
  ...item,
  ...changes,
  updatedAt: stampAfter(item.updatedAt),
});
