import { BLOCK_FRAMES, GAIN_BITS, PAIR_SCALE } from './frames.js';
import { REVERB_FRACTION_BITS } from './reverb.js';

/** The soft clipper is linear up to -4 dBFS and approaches -1.5 dBFS. */
const CLIP_KNEE = 20600;
const CLIP_RANGE = 27500 - CLIP_KNEE;

function applySoftClip(sample) {
  const excess = Math.abs(sample) - CLIP_KNEE;
  return Math.sign(sample) * (CLIP_KNEE + (((excess * CLIP_RANGE) / (excess + CLIP_RANGE)) | 0));
}

/** The mixer's arrays are fixed for its lifetime, which lets a JIT treat them as constants. */
export function createStereoMixer(buses, reverb) {
  const [centreSamples, farLeftSamples, leftSamples, rightSamples, farRightSamples] = buses;
  const { input: sendSamples, left: wetLeftSamples, right: wetRightSamples } = reverb;
  const packedFrames = new Int32Array(BLOCK_FRAMES);

  /**
   * Pans one block of `buses`, adds the output of `reverb` and fills its next input.
   * @returns {Int32Array} One element a frame: left in the low 16 bits, right in the high.
   */
  return function mixToStereo() {
    // An interpreter reads locals faster than closure or module bindings.
    const centreBus = centreSamples;
    const farLeftBus = farLeftSamples;
    const leftBus = leftSamples;
    const rightBus = rightSamples;
    const farRightBus = farRightSamples;
    const reverbInput = sendSamples;
    const reverbLeft = wetLeftSamples;
    const reverbRight = wetRightSamples;
    const output = packedFrames;
    const gainBits = GAIN_BITS;
    const inversePairScale = 1 / PAIR_SCALE;
    const maxLinear = CLIP_KNEE;
    const minLinear = -CLIP_KNEE;

    // The reverb has one sample for every four frames, and is interpolated at the buses' scale.
    const wetShift = gainBits - REVERB_FRACTION_BITS;
    let wetLeft = reverbLeft[0] << wetShift;
    let wetRight = reverbRight[0] << wetShift;
    for (let group = 1, i = 0, end = output.length; i < end; group++) {
      const slopeLeft = ((reverbLeft[group] << wetShift) - wetLeft) >> 2;
      const slopeRight = ((reverbRight[group] << wetShift) - wetRight) >> 2;
      for (const groupEnd = i + 4; i < groupEnd; i += 2) {
        const pairIndex = i >> 1;
        const farLeft = farLeftBus[pairIndex];
        const nearLeft = leftBus[pairIndex];
        const nearRight = rightBus[pairIndex];
        const farRight = farRightBus[pairIndex];
        const sendPair = farLeft + nearLeft + nearRight + farRight;
        const midPair = sendPair + centreBus[pairIndex];
        // In eighths. The far buses are 7 dB louder on their own side, and the near buses 2 dB.
        const sidePair = (farLeft - farRight) * 3 + nearLeft - nearRight;
        reverbInput[i] = sendPair >> gainBits;
        reverbInput[i + 1] = (sendPair * inversePairScale) >> gainBits;

        // The two frames are written out, because a call or a loop here slows the whole renderer.
        let mid = midPair | 0;
        let side = sidePair >> 3;
        let left = (mid + side + wetLeft) >> gainBits;
        let right = (mid - side + wetRight) >> gainBits;
        if (left > maxLinear || left < minLinear) left = applySoftClip(left);
        if (right > maxLinear || right < minLinear) right = applySoftClip(right);
        output[i] = (right << 16) | (left & 0xffff);
        wetLeft += slopeLeft;
        wetRight += slopeRight;

        mid = (midPair * inversePairScale) | 0;
        side = (sidePair * inversePairScale) >> 3;
        left = (mid + side + wetLeft) >> gainBits;
        right = (mid - side + wetRight) >> gainBits;
        if (left > maxLinear || left < minLinear) left = applySoftClip(left);
        if (right > maxLinear || right < minLinear) right = applySoftClip(right);
        output[i + 1] = (right << 16) | (left & 0xffff);
        wetLeft += slopeLeft;
        wetRight += slopeRight;
      }
    }
    return output;
  };
}
