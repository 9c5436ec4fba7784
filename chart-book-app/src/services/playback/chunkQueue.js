const BLEND_FRAMES = 256;

export const framesIn = (pcm) => pcm.length / 2;

/** Fades from the sound being replaced into `pcm`, so that a change makes no click. */
function blend(replaced, pcm) {
  const frames = Math.min(BLEND_FRAMES, framesIn(replaced), framesIn(pcm));
  for (let i = 0; i < frames * 2; i++) {
    pcm[i] = replaced[i] + ((pcm[i] - replaced[i]) * (i >> 1)) / frames;
  }
}

/** Writes to a Line and remembers what is still to be heard on it. */
export function createChunkQueue(line) {
  let chunks = [];

  return {
    /** A replacement that comes late loses its beginning. False if it would lose most of itself. */
    write(wantedStart, whole) {
      const start = Math.max(wantedStart, line.replaceableFrom());
      const pcm = whole.subarray((start - wantedStart) * 2);
      if (pcm.length < whole.length / 2) return false;

      const replaced = chunks.findLast((chunk) => chunk.start <= start);
      if (replaced) blend(replaced.pcm.subarray((start - replaced.start) * 2), pcm);
      const heard = line.position();
      chunks = chunks.filter((chunk) => chunk.end > heard && chunk.start < start);
      chunks.push({ start, end: start + framesIn(pcm), pcm });
      line.write(start, pcm);
      return true;
    },
  };
}
