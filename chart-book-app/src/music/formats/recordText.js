// Text that would not survive as it stands is written as a JSON string.

// Besides what JSON escapes: characters that mail drops, and what would be taken for a chart's link.
const FRAGILE = /[\u007f-\u00a0\u2028\u2029\ufeff]|(?<=(?:irealb|book):)\//gi;
const NEEDS_QUOTES = /^[\s"]|\s$|[\0-\x1f\u007f-\u00a0\u2028\u2029\ufeff\ud800-\udfff]|:\/\//u;

const escapeUnit = (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;

export const quote = (text) => JSON.stringify(text).replace(FRAGILE, escapeUnit);

export const quoteIfNeeded = (text) => (NEEDS_QUOTES.test(text) ? quote(text) : text);

/** The text of a JSON string. Anything else, such as `"Round" Midnight`, gives `asTyped`. */
export function unquote(written, asTyped = written) {
  if (written[0] !== '"') return asTyped;
  try {
    return JSON.parse(written);
  } catch {
    return asTyped;
  }
}
