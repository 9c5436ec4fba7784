/** A key-value service over a Map. Set `failure` to an error to make writes fail with it. */
export function createMemoryKeyValue(values = new Map()) {
  return {
    values,
    failure: null,
    getMany: async (keys) => keys.map((key) => values.get(key)),
    async setMany(pairs) {
      if (this.failure) throw this.failure;
      for (const [key, value] of pairs) values.set(key, value);
    },
    exclusively: (work) => work(),
    announce() {},
    onAnnounce() {},
  };
}
