// Letters that Unicode does not take apart into a base and an accent.
const PLAIN_LETTERS = { ø: 'o', ł: 'l', đ: 'd', ß: 'ss', æ: 'ae', œ: 'oe', ı: 'i' };

/** Lower case with no accents or punctuation, so that `dont` finds `Don’t` and `agua` finds `Água`. */
export const fold = (text) =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[øłđßæœı]/g, (letter) => PLAIN_LETTERS[letter])
    .replace(/[^\p{L}\p{N}\s]/gu, '')
    .trim();
