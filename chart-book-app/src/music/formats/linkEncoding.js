const escapeCharacter = (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`;

/** `encodeURIComponent`, and also the ASCII punctuation that matches the global `extraPattern`. */
export const percentEncode = (text, extraPattern) =>
  encodeURIComponent(text).replace(extraPattern, escapeCharacter);
