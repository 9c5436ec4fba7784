import { SAMPLE_RATE } from '../../chart-book-app/src/music/sound/frames.js';

// Runs on the audio thread. It posts the left channel as 16-bit PCM, in blocks of 1,024 frames.
const PROCESSOR_SOURCE = `registerProcessor('output-capture', class extends AudioWorkletProcessor {
  block = new Int16Array(1024);
  length = 0;
  process([[samples = new Float32Array(128)]]) {
    if (this.length === 0) this.startFrame = currentFrame;
    for (const sample of samples) {
      this.block[this.length++] = Math.max(-32768, Math.min(32767, Math.round(sample * 32768)));
    }
    if (this.length === this.block.length) {
      this.port.postMessage({ startFrame: this.startFrame, pcm: this.block });
      this.length = 0;
    }
    return true;
  }
});`;

/** Runs in the page. It taps the `destination` of the first AudioContext, which is the speaker's. */
function patchAudioContext({ processorSource, keepsSamples }) {
  // A run of zeros this long separates two sound ranges.
  const MIN_SILENCE_FRAMES = 64;
  const processorUrl = URL.createObjectURL(
    new Blob([processorSource], { type: 'text/javascript' })
  );
  const capture = { context: null, blocks: [], soundRanges: [], frameCount: 0, silentFrames: 0 };
  window.audioCapture = capture;

  /** Converts a `performance.now()` time to the context time that is at the output then. */
  capture.toOutputSeconds = (timeMs) => {
    const { contextTime, performanceTime } = capture.context.getOutputTimestamp();
    return contextTime + (timeMs - performanceTime) / 1000;
  };

  function handleBlock({ data: { startFrame, pcm } }) {
    pcm.forEach((sample, i) => {
      if (sample === 0) return capture.silentFrames++;
      if (!capture.soundRanges.length || capture.silentFrames >= MIN_SILENCE_FRAMES) {
        capture.soundRanges.push({ startFrame: startFrame + i });
      }
      capture.soundRanges.at(-1).endFrame = startFrame + i + 1;
      capture.silentFrames = 0;
    });
    if (!capture.soundRanges.length) return;
    capture.frameCount += pcm.length;
    if (keepsSamples) capture.blocks.push(pcm);
  }

  window.AudioContext = class extends AudioContext {
    #output = null;
    #processorReady = Promise.resolve();

    constructor(options) {
      super(options);
      if (capture.context) return;
      capture.context = this;
      this.#output = new GainNode(this);
      this.#output.connect(super.destination);
      this.#processorReady = this.#connectProcessor();
    }

    /** The context stays suspended while the processor loads, so no output is missed. */
    async #connectProcessor() {
      await super.suspend();
      await this.audioWorklet.addModule(processorUrl);
      const processor = new AudioWorkletNode(this, 'output-capture');
      processor.port.onmessage = handleBlock;
      this.#output.connect(processor).connect(super.destination);
      await super.resume();
    }

    get destination() {
      return this.#output ?? super.destination;
    }

    resume() {
      return this.#processorReady.then(() => super.resume());
    }
  };
}

/**
 * Captures what the app sends to the audio output. Call it before `page.goto`. With `keepsSamples`
 * false only the sound ranges are stored, so memory stays constant.
 */
export const installAudioCapture = (page, { keepsSamples = true } = {}) =>
  page.addInitScript(patchAudioContext, { processorSource: PROCESSOR_SOURCE, keepsSamples });

/** Discards the capture so far. It starts again at the next non-zero sample. */
export const resetAudioCapture = (page) =>
  page.evaluate(() => {
    Object.assign(window.audioCapture, { blocks: [], soundRanges: [], frameCount: 0 });
  });

/** Waits until `seconds` of output have followed the first non-zero sample. */
export const waitForSound = (page, seconds = 0.1) =>
  page.waitForFunction(
    (frameCount) => window.audioCapture.frameCount >= frameCount,
    seconds * SAMPLE_RATE,
    { polling: 50 }
  );

/** Waits until the last `seconds` of output are all zeros. */
export const waitForSilence = (page, seconds = 0.5) =>
  page.waitForFunction(
    (frameCount) => window.audioCapture.silentFrames >= frameCount,
    seconds * SAMPLE_RATE,
    { polling: 50 }
  );

/**
 * The spans of non-silent output, on the AudioContext's clock. Gapless playback gives exactly one.
 * @returns {Promise<{startFrame: number, endFrame: number}[]>}
 */
export const getSoundRanges = (page) => page.evaluate(() => window.audioCapture.soundRanges);

/** @returns {Promise<Int16Array>} The left channel at SAMPLE_RATE, from the first non-zero sample. */
export async function readCapturedPcm(page) {
  const encodedBlocks = await page.evaluate(() =>
    window.audioCapture.blocks.map(({ buffer }) =>
      btoa(String.fromCharCode(...new Uint8Array(buffer)))
    )
  );
  const bytes = Buffer.concat(encodedBlocks.map((block) => Buffer.from(block, 'base64')));
  const pcm = new Int16Array(new Uint8Array(bytes).buffer);
  return pcm.subarray(pcm.findIndex((sample) => sample !== 0));
}

/** The RMS level of `pcm` in dBFS. */
export function measureLevel(pcm) {
  const meanSquare = pcm.reduce((sum, sample) => sum + sample ** 2, 0) / pcm.length;
  return 10 * Math.log10(meanSquare / 32768 ** 2);
}
