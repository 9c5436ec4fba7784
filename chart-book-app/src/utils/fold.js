/** Lower case with no accents or punctuation, so that `oleo` finds `Óleo` and `dont` finds `Don’t`. */
export const fold = (text) =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[øłđßæœı]/g, (letter) => PLAIN_LETTERS[letter])
    .replace(/[^\p{L}\p{N} ]/gu, '');

// Letters that Unicode does not take apart into a base and an accent.
const PLAIN_LETTERS = { ø: 'o', ł: 'l', đ: 'd', ß: 'ss', æ: 'ae', œ: 'oe', ı: 'i' };
