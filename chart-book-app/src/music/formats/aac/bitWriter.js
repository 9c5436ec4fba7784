export function createBitWriter(capacity) {
  const bytes = new Uint8Array(capacity);
  let length = 0;
  let pending = 0;
  let pendingBits = 0;

  /** Appends up to 23 bits, highest first. */
  function put(value, bits) {
    const all = (pending << bits) | value;
    let count = pendingBits + bits;
    while (count >= 8) {
      count -= 8;
      bytes[length++] = all >> count;
    }
    pending = all & 0x7f;
    pendingBits = count;
  }

  return {
    put,
    /** Pads to a whole byte, hands over what was written and starts afresh. */
    finish() {
      if (pendingBits) put(0, 8 - pendingBits);
      const written = bytes.slice(0, length);
      length = 0;
      return written;
    },
  };
}
