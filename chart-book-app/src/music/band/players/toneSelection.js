// Each exported function selects the notes of a Harmony that a keyboard plays. It returns one or
// more alternative sets of semitones above the root. Added notes come only from `harmony.scale`.

const NINTHS = [1, 2, 3];

const removeDuplicates = (tones) => [...new Set(tones.filter((tone) => tone !== undefined))];

/** Returns all defining tones, padded to `size` with `optionalTones` in the order given. */
function padDefiningTones({ definingTones }, optionalTones, size) {
  const tones = removeDuplicates([...definingTones, ...optionalTones]);
  return tones.slice(0, Math.max(size, definingTones.length));
}

function findNinth({ tones, third, fifth, scale, isDominant }) {
  const written = NINTHS.find((tone) => tone !== third && tones.includes(tone));
  const isDiminished = third === 3 && fifth === 6;
  if (written !== undefined || isDiminished) return written;
  if (scale.includes(2)) return 2;
  return isDominant && scale.includes(1) ? 1 : undefined;
}

/** Returns the thirteenth of a dominant chord's scale, or else the fifth. */
function findThirteenth({ fifth, third, scale, isDominant }) {
  if (!isDominant || fifth !== 7) return fifth;
  if (scale.includes(9)) return 9;
  return third === 4 && scale.includes(8) ? 8 : fifth;
}

export function selectWrittenTones(harmony) {
  const { tones, fifth } = harmony;
  const optionalTones = tones.length > 4 ? [fifth, 0] : tones;
  return [padDefiningTones(harmony, optionalTones, Math.min(4, tones.length))];
}

/** Adds a ninth to a triad, and replaces the root of a seventh chord with one. */
export function selectAddNineTones(harmony) {
  const { third, fifth, scale, isSlash } = harmony;
  const takesNinth = third > 2 && fifth === 7 && scale.includes(2) && !isSlash;
  return takesNinth ? [padDefiningTones(harmony, [2, fifth, 0], 4)] : selectWrittenTones(harmony);
}

/** Offers major triads both with and without a ninth. */
export function selectPopTones(harmony) {
  const written = selectWrittenTones(harmony);
  const isMajorTriad = harmony.third === 4 && harmony.tones.length === 3;
  return isMajorTriad ? [...written, ...selectAddNineTones(harmony)] : written;
}

/** Omits the root, which the bass plays, in favor of a ninth and a thirteenth. */
export function selectRootlessTones(harmony) {
  const { tones, third, fifth, seventh, scale, definingTones } = harmony;
  if (harmony.isSlash || third === undefined) return selectWrittenTones(harmony);
  const ninth = findNinth(harmony);
  if (seventh === undefined) {
    const takesSixth = tones.length === 3 && third === 4 && fifth === 7 && scale.includes(9);
    return [padDefiningTones(harmony, [fifth, ninth, takesSixth ? 9 : undefined, 0], 4)];
  }
  const hasAlteredFifth = definingTones.includes(6) || definingTones.includes(8);
  if (hasAlteredFifth) return [padDefiningTones(harmony, [ninth, 0, fifth], 4)];
  return removeDuplicates([findThirteenth(harmony), fifth]).map((upperTone) =>
    padDefiningTones(harmony, [ninth, upperTone, fifth, 0], 4)
  );
}

/** Like `selectRootlessTones`, but a minor seventh chord takes its eleventh for its fifth. */
export function selectEleventhTones(harmony) {
  const { third, fifth, seventh, isSlash } = harmony;
  if (isSlash || third !== 3 || fifth !== 7 || seventh !== 10) return selectRootlessTones(harmony);
  return [padDefiningTones(harmony, [findNinth(harmony), 5, fifth], 4)];
}

/** Third and seventh, with at most one more note unless the symbol names more. */
export function selectShellTones(harmony) {
  if (harmony.isSlash || harmony.seventh === undefined) return selectWrittenTones(harmony);
  const addedTones = [findNinth(harmony) ?? 0, findThirteenth(harmony)];
  return [harmony.definingTones, ...addedTones.map((tone) => padDefiningTones(harmony, [tone], 3))];
}
