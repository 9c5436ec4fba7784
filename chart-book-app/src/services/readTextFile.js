/** @typedef {{text: string} | {failure: 'tooLarge'|'unreadable'}} TextInput */

/**
 * Checks the size first, so that a file over `maxBytes` is never loaded into memory.
 * @param {{size: number, text: () => Promise<string>}} file A browser or expo-file-system File.
 * @returns {Promise<TextInput>}
 */
export async function readTextFile(file, maxBytes) {
  try {
    return file.size > maxBytes ? { failure: 'tooLarge' } : { text: await file.text() };
  } catch {
    return { failure: 'unreadable' };
  }
}
