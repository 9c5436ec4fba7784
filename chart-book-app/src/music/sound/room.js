import { BLOCK_FRAMES, SAMPLE_RATE } from './frames.js';

/**
 * A small room with no feedback. Each stage takes two signals, delays one, and passes on their sum
 * and their difference, so eight stages give each ear 256 echoes of its own with no ringing pitch.
 * Its memory is finite, which lets a render start anywhere. It runs at half the sample rate.
 */
const DELAYS = [23, 53, 113, 239, 479, 941, 1811, 3517];
const REVERB_SECONDS = 0.55;
const WETNESS = 0.23;

const STEPS = BLOCK_FRAMES / 2;
const LINE_MASK = 4095;
/** The steps that the dulling filter needs to fill. */
const SEND_LEAD = 3;

/** How long the room remembers, in whole blocks. */
export const ROOM_FRAMES =
  (Math.ceil(DELAYS.reduce((sum, delay) => sum + delay, SEND_LEAD + 1) / STEPS) + 1) * BLOCK_FRAMES;

const ECHO_GAINS = DELAYS.map((delay) => 0.001 ** ((2 * delay) / SAMPLE_RATE / REVERB_SECONDS));
const GROWTH = Math.sqrt(ECHO_GAINS.reduce((power, gain) => power * (1 + gain * gain), 1));
const SEND_GAIN = Math.round((WETNESS / GROWTH) * (1 << 12));

/** Spare bits in what the room returns. */
export const ECHO_BITS = 3;

export function createRoom() {
  const heard = new Int32Array(4 * BLOCK_FRAMES);
  const lines = [...DELAYS, 0].map(() => new Int32Array(LINE_MASK + 1));
  const gains = ECHO_GAINS.map((gain) => Math.round(gain * (1 << 8)));
  const left = new Int32Array(STEPS + 1);
  const right = new Int32Array(STEPS + 1);

  /** Takes in the block before this one at half its rate, dulled as by soft walls. */
  function send(step) {
    const [line] = lines;
    const mask = heard.length - 1;
    let [carried, previous, earlier] = [0, 0, 0];
    for (let i = -SEND_LEAD; i <= STEPS; i++) {
      const at = (2 * (step + i - STEPS - 1)) & mask;
      const even = heard[at];
      const odd = heard[at + 1];
      const halved = carried + 3 * even + odd;
      const dulled = ((earlier + 2 * previous + halved) * SEND_GAIN) >> 14;
      if (i >= 0) left[i] = line[(step + i) & LINE_MASK] = dulled;
      carried = even + 3 * odd;
      earlier = previous;
      previous = halved;
    }
  }

  function scatter(step, stage) {
    const line = lines[stage];
    const next = lines[stage + 1];
    const gain = gains[stage];
    const past = step - DELAYS[stage];
    for (let i = 0; i <= STEPS; i++) {
      const direct = left[i];
      const echo = (line[(past + i) & LINE_MASK] * gain) >> 8;
      left[i] = direct + echo;
      next[(step + i) & LINE_MASK] = direct - echo;
    }
  }

  return {
    /** Where to write what the room hears during the block that starts at this frame. */
    inputAt(block) {
      const at = block & (heard.length - 1);
      return heard.subarray(at, at + BLOCK_FRAMES);
    },

    /** The echoes at every other frame of a block, and at the first frame of the next. */
    echoesAt(block) {
      const step = (block / 2) & LINE_MASK;
      send(step);
      for (let stage = 0; stage < DELAYS.length; stage++) scatter(step, stage);
      const last = lines[DELAYS.length];
      right.set(last.subarray(step, step + STEPS));
      right[STEPS] = last[(step + STEPS) & LINE_MASK];
      return { left, right };
    },

    empty() {
      for (const line of [heard, ...lines]) line.fill(0);
    },
  };
}
