// File systems allow 255 bytes, and a character can take four.
const LONGEST_NAME = 60;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/** A title as the name of one visible file, on any system that it may be sent to. */
export function safeFileName(title, extension) {
  const plain = title
    .replace(/[/\\|]/g, '-')
    // Android cannot open a file whose address holds a square bracket or a caret.
    .replace(/[<[]/g, '(')
    .replace(/[>\]]/g, ')')
    .replace(/"/g, "'")
    .replace(/[\s:*?^\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]+/gu, ' ')
    .replace(/^[. ]+/, '');
  const name = Array.from(plain)
    .slice(0, LONGEST_NAME)
    .join('')
    .replace(/[. ]+$/, '')
    .replace(WINDOWS_DEVICE, '$1_');
  return `${name || 'Shedbook'}.${extension}`;
}
