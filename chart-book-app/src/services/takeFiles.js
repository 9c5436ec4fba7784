/**
 * @typedef {object} Shelf A platform's folder of takes.
 * @property {() => Promise<string[]>} names
 * @property {(name: string) => Promise<import('../music/formats/takeFile.js').Bytes|null>} open
 * @property {(name: string, offset: number, bytes: Uint8Array) => Promise} write At the end of the
 *   file, or over the whole of an earlier write. Once resolved, it outlives the app.
 * @property {(name: string) => Promise} remove
 * @property {(id: string, work: Function) => Promise} unlessBusy Does nothing while other work
 *   under this id is going on, in any tab.
 */

export const takeFileName = (id) => `${encodeURIComponent(id)}.wav`;

/** @param {Shelf} shelf */
export const createTakeFiles = (shelf) => ({
  has: async (id) => Boolean(await shelf.open(takeFileName(id))),
  remove: (id) => shelf.remove(takeFileName(id)),
});
