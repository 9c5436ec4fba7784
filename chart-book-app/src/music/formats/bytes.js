export const utf8 = (text) => new TextEncoder().encode(text);

/** The bytes behind a typed array. They are little-endian on every platform that we run on. */
export const bytesOf = (array) => new Uint8Array(array.buffer, array.byteOffset, array.byteLength);

/** @param {(Uint8Array|number[])[]} parts */
export function joinBytes(parts) {
  const joined = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let at = 0;
  for (const part of parts) {
    joined.set(part, at);
    at += part.length;
  }
  return joined;
}
