export const SAMPLE_RATE = 44100;

/** Audio is mixed in blocks on a fixed grid, so a frame never depends on the requested span. */
export const BLOCK_FRAMES = 1024;
export const BLOCK_PAIRS = BLOCK_FRAMES / 2;

/** The fractional bits of a voice's integer gain, and therefore of the samples on a bus. */
export const GAIN_BITS = 12;

/**
 * Two consecutive mono frames are packed in one double, as `first + second * PAIR_SCALE`, where
 * `second` is an integer. Addition, and multiplication by an integer, then process both at once.
 * `pair | 0` unpacks the first frame, and `(pair / PAIR_SCALE) | 0` the second. Rounding affects
 * only the fractional (GAIN_BITS) bits of the first frame.
 */
export const PAIR_SCALE = 2 ** 32;

export const roundUpFrames = (frames, multiple) => Math.ceil(frames / multiple) * multiple;

export const toFrames = (seconds) => Math.round(seconds * SAMPLE_RATE);
