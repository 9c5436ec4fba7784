/**
 * @typedef {object} Shelf A platform's folder of takes.
 * @property {() => Promise<string[]>} names
 * @property {(name: string) => Promise<boolean>} has
 * @property {(name: string) => Promise<import('../../music/formats/takeFile.js').Bytes|null>} open
 * @property {(name: string, offset: number, bytes: Uint8Array) => Promise} write At the end of the
 *   file, or over the whole of an earlier write. Once resolved, it outlives the app.
 * @property {(name: string) => Promise} remove
 * @property {(recorderFile: string, name: string) => Promise} [collect] Moves in a file that the
 *   system's recorder wrote.
 * @property {(id: string, work: Function) => Promise} unlessBusy Does nothing while other work
 *   under this id is going on, in any tab.
 */

// An id can come from a restored backup, so it is never trusted to be a plain name.
export const takeFileName = (id) => `${encodeURIComponent(id)}.wav`;
