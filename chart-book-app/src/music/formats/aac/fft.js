/** The cosines and sines of `count` angles. */
export const rotations = (count, angleOf) =>
  [Math.cos, Math.sin].map((wave) =>
    Float64Array.from({ length: count }, (_, i) => wave(angleOf(i)))
  );

/** Where each input of a transform must be put: at its index with the bits reversed. */
export function inputOrder(size) {
  const order = new Uint16Array(size);
  for (let i = 1; i < size; i++) order[i] = (order[i >> 1] >> 1) | (i & 1 ? size >> 1 : 0);
  return order;
}

function joinPairs(values) {
  for (let i = 0; i < values.length; i += 2) {
    const first = values[i];
    const second = values[i + 1];
    values[i] = first + second;
    values[i + 1] = first - second;
  }
}

/** Joins each four neighbouring transforms of `span` points into one. */
function joinFours(re, im, span, [cosines, sines]) {
  const size = re.length;
  const stride = (size / (4 * span)) | 0;
  for (let k = 0; k < span; k++) {
    const turn = k * stride;
    const cos1 = cosines[turn];
    const sin1 = sines[turn];
    const cos2 = cosines[2 * turn];
    const sin2 = sines[2 * turn];
    const cos3 = cosines[3 * turn];
    const sin3 = sines[3 * turn];
    for (let a = k; a < size; a += 4 * span) {
      const b = a + span;
      const c = b + span;
      const d = c + span;
      let bRe = re[b];
      let bIm = im[b];
      let cRe = re[c];
      let cIm = im[c];
      let dRe = re[d];
      let dIm = im[d];
      if (k > 0) {
        const bTurned = bRe * cos2 - bIm * sin2;
        const cTurned = cRe * cos1 - cIm * sin1;
        const dTurned = dRe * cos3 - dIm * sin3;
        bIm = bRe * sin2 + bIm * cos2;
        cIm = cRe * sin1 + cIm * cos1;
        dIm = dRe * sin3 + dIm * cos3;
        bRe = bTurned;
        cRe = cTurned;
        dRe = dTurned;
      }
      const aRe = re[a];
      const aIm = im[a];
      const evenSumRe = aRe + bRe;
      const evenSumIm = aIm + bIm;
      const evenGapRe = aRe - bRe;
      const evenGapIm = aIm - bIm;
      const oddSumRe = cRe + dRe;
      const oddSumIm = cIm + dIm;
      const oddGapRe = cRe - dRe;
      const oddGapIm = cIm - dIm;
      re[a] = evenSumRe + oddSumRe;
      im[a] = evenSumIm + oddSumIm;
      re[b] = evenGapRe + oddGapIm;
      im[b] = evenGapIm - oddGapRe;
      re[c] = evenSumRe - oddSumRe;
      im[c] = evenSumIm - oddSumIm;
      re[d] = evenGapRe - oddGapIm;
      im[d] = evenGapIm + oddGapRe;
    }
  }
}

/** A complex Fourier transform, in place, of `size` points (a power of two) in `inputOrder`. */
export function createFft(size) {
  const turns = rotations(size, (i) => (-2 * Math.PI * i) / size);
  const isPowerOfFour = Math.clz32(size) % 2 === 1;
  return function transform(re, im) {
    if (!isPowerOfFour) [re, im].forEach(joinPairs);
    for (let span = isPowerOfFour ? 1 : 2; span < size; span *= 4) joinFours(re, im, span, turns);
  };
}
