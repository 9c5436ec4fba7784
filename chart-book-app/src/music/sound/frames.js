export const SAMPLE_RATE = 44100;

/** Sound is mixed in blocks on a fixed grid, so a frame never depends on the span asked for. */
export const BLOCK_FRAMES = 512;

/** Gains are whole numbers with this many bits after the point: interpreters mix those fastest. */
export const GAIN_BITS = 12;

export const toFrames = (seconds) => Math.round(seconds * SAMPLE_RATE);
