import { BLOCK_FRAMES, GAIN_BITS, PAIR_SCALE } from './frames.js';

/** The soft clipper is linear up to -4 dBFS and approaches -1.5 dBFS. */
const CLIP_KNEE = 20600;
const CLIP_RANGE = 27500 - CLIP_KNEE;

// V8 folds a module's own constants into the loop, but not imported ones.
const BUS_FRACTION_BITS = GAIN_BITS;
const INVERSE_PAIR_SCALE = 1 / PAIR_SCALE;

function applySoftClip(sample) {
  const excess = Math.max(0, Math.abs(sample) - CLIP_KNEE);
  return (sample - (Math.sign(sample) * excess * excess) / (excess + CLIP_RANGE)) | 0;
}

/** `buses` and `reverb` keep their arrays for life, which lets a JIT treat them as constants. */
export function createStereoMixer(buses, reverb) {
  const packedFrames = new Int32Array(BLOCK_FRAMES);

  /**
   * Pans one block of `buses`, adds the output of `reverb` and fills its `send`.
   * @returns {Int32Array} One element a frame: left in the low 16 bits, right in the high.
   */
  return function mixToStereo() {
    // An interpreter reads locals faster than closure or module bindings.
    const { dry, center, left, right } = buses;
    const { send, wetLeft, wetRight } = reverb;
    const output = packedFrames;
    const gainBits = BUS_FRACTION_BITS;
    const inversePairScale = INVERSE_PAIR_SCALE;

    for (let i = 0, frame = 0, end = send.length; i < end; i++, frame += 2) {
      // A side bus is added to both channels, and once more to its own: see SIDE_BUS_GAIN.
      let leftPair = left[i];
      let rightPair = right[i];
      let midPair = leftPair + (rightPair + center[i]);
      send[i] = midPair;
      midPair += dry[i];
      leftPair += midPair + wetLeft[i];
      rightPair += midPair + wetRight[i];

      let left0 = leftPair >> gainBits;
      let right0 = rightPair >> gainBits;
      let left1 = (leftPair * inversePairScale) >> gainBits;
      let right1 = (rightPair * inversePairScale) >> gainBits;
      // Non-zero if any of the four is outside ±0x4000 (-6 dBFS), which is below CLIP_KNEE.
      if (((left0 + 0x4000) | (right0 + 0x4000) | (left1 + 0x4000) | (right1 + 0x4000)) >> 15) {
        left0 = applySoftClip(left0);
        right0 = applySoftClip(right0);
        left1 = applySoftClip(left1);
        right1 = applySoftClip(right1);
      }
      output[frame] = (right0 << 16) | (left0 & 0xffff);
      output[frame + 1] = (right1 << 16) | (left1 & 0xffff);
    }
    return output;
  };
}
