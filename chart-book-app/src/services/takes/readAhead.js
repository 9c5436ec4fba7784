// About 6 seconds of a take.
const READ_AHEAD_BYTES = 512 * 1024;

/**
 * Wraps `file` so that small consecutive reads share one platform read. In a browser each platform
 * read is a round trip to another process, and on a phone it opens the file.
 * @param {import('../../music/formats/takeFile.js').Bytes} file
 * @returns {import('../../music/formats/takeFile.js').Bytes}
 */
export function addReadAhead(file) {
  let cache = { offset: 0, bytes: new Uint8Array() };

  return {
    size: file.size,
    async read(offset, length) {
      const end = Math.min(offset + length, file.size);
      if (offset < cache.offset || end > cache.offset + cache.bytes.length) {
        cache = { offset, bytes: await file.read(offset, Math.max(length, READ_AHEAD_BYTES)) };
      }
      return cache.bytes.subarray(offset - cache.offset, end - cache.offset);
    },
  };
}
