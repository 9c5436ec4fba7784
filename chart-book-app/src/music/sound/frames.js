export const SAMPLE_RATE = 44100;

/** Sound is mixed in blocks on a fixed grid, so a frame never depends on the span asked for. */
export const BLOCK_FRAMES = 512;

/** Gains are whole numbers with this many bits after the point: interpreters mix those fastest. */
export const GAIN_BITS = 12;

/**
 * Two consecutive mono frames are packed in one double, as `first + second * PAIR_SCALE`. `second` is
 * an integer. Addition, and multiplication by an integer, then process both at once.
 * `pair | 0` unpacks the first frame and
 * `pair / PAIR_SCALE` the second. Rounding affects only the first frame's fractional (GAIN_BITS) bits.
 */
export const PAIR_SCALE = 2 ** 32;

export const roundUpFrames = (frames, multiple) => Math.ceil(frames / multiple) * multiple;

export const toFrames = (seconds) => Math.round(seconds * SAMPLE_RATE);
