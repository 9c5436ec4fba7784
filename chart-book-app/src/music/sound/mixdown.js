import { BLOCK_FRAMES, GAIN_BITS } from './frames.js';
import { ECHO_BITS } from './room.js';

/** Peaks above -5 dBFS are bent so that they never reach -1.5 dBFS. */
const KNEE = 18400;
const SPAN = 27500 - KNEE;

function bend(sample) {
  const excess = Math.abs(sample) - KNEE;
  return Math.sign(sample) * (KNEE + (((excess * SPAN) / (excess + SPAN)) | 0));
}

/** Seats one block of the buses in the room, and writes it to `output` as stereo from `at`. */
export function mixDown([centre, farLeft, left, right, farRight], room, block, output, at) {
  const { left: leftEchoes, right: rightEchoes } = room.echoesAt(block);
  const heard = room.inputAt(block);
  for (let i = 0; i < BLOCK_FRAMES; i++) {
    const a = farLeft[i];
    const b = left[i];
    const c = right[i];
    const d = farRight[i];
    const seated = (a + b + c + d) >> GAIN_BITS;
    heard[i] = seated;
    const middle = seated + (centre[i] >> GAIN_BITS);
    // The far seats are 7 dB louder on their own side, and the near seats 2 dB.
    const side = (((a - d) >> 3) * 3 + ((b - c) >> 3)) >> GAIN_BITS;
    const before = i >> 1;
    const after = i - before;
    const l = middle + side + ((leftEchoes[before] + leftEchoes[after]) >> (ECHO_BITS + 1));
    const r = middle - side + ((rightEchoes[before] + rightEchoes[after]) >> (ECHO_BITS + 1));
    output[at++] = l > KNEE || l < -KNEE ? bend(l) : l;
    output[at++] = r > KNEE || r < -KNEE ? bend(r) : r;
  }
}
