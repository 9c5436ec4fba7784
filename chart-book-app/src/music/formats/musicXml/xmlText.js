import { escapeUTF8 } from 'entities';

// XML cannot hold these, even escaped.
const FORBIDDEN = /[^\t\n\r\x20-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

/** Text that is safe inside an element or an attribute. */
export const xmlText = (text) => escapeUTF8(text.replace(FORBIDDEN, ''));
