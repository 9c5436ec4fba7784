import { SAMPLE_RATE } from '../../music/sound/renderer.js';
import { framesIn } from '../playback/chunkQueue.js';

// The audio thread must hear of a start or a cut before it gets there.
const START_LEAD_SECONDS = 0.01;
const REPLACE_LEAD_SECONDS = 0.08;
const FADE_SECONDS = 0.04;

function toBuffer(pcm) {
  const length = framesIn(pcm);
  const buffer = new AudioBuffer({ length, numberOfChannels: 2, sampleRate: SAMPLE_RATE });
  const [left, right] = [buffer.getChannelData(0), buffer.getChannelData(1)];
  for (let i = 0; i < length; i++) {
    left[i] = pcm[2 * i] / 32768;
    right[i] = pcm[2 * i + 1] / 32768;
  }
  return buffer;
}

/** A Line made of buffers scheduled end to end on the context's clock. */
export function openBufferLine(context, fromFrame, { onProgress, onDry, onInterrupted }) {
  const output = new GainNode(context);
  output.connect(context.destination);
  /** The chunks not yet played, each `{node, start, end}`. */
  let chunks = [];
  let queuedUntil = fromFrame;
  let heard = fromFrame;
  /** The context's frame at this line's frame 0. It moves on if the queue runs dry. */
  let offset = null;

  const clockFrame = (lead) =>
    Math.ceil((context.currentTime + context.baseLatency + lead) * SAMPLE_RATE);
  const timeOf = (frame) => (offset + frame) / SAMPLE_RATE;

  function cutAt(frame) {
    for (const chunk of chunks.filter(({ end }) => end > frame)) {
      chunk.end = frame;
      chunk.node.stop(chunk.start < frame ? timeOf(frame) : 0);
    }
    chunks = chunks.filter(({ start }) => start < frame);
  }

  function handleEnded({ target }) {
    target.disconnect();
    if (!chunks.some(({ node }) => node === target)) return;
    chunks = chunks.filter(({ node }) => node !== target);
    if (chunks.length) onProgress();
    else onDry();
  }

  function handleState() {
    if (context.state !== 'running' && heard > fromFrame) onInterrupted();
  }
  context.addEventListener('statechange', handleState);

  return {
    write(start, pcm) {
      const node = new AudioBufferSourceNode(context, { buffer: toBuffer(pcm) });
      node.onended = handleEnded;
      node.connect(output);
      const isStarting =
        offset === null || (start === queuedUntil && offset + start < clockFrame(0));
      if (isStarting) offset = clockFrame(START_LEAD_SECONDS) - start;
      node.start(timeOf(start));
      cutAt(start);
      queuedUntil = start + framesIn(pcm);
      chunks.push({ node, start, end: queuedUntil });
      if (isStarting) setTimeout(() => chunks.length && onProgress());
    },

    position() {
      const { contextTime, performanceTime } = context.getOutputTimestamp();
      if (offset === null || !performanceTime) return heard;
      const audible = contextTime + (performance.now() - performanceTime) / 1000;
      const frame = Math.round(Math.min(audible, context.currentTime) * SAMPLE_RATE) - offset;
      heard = Math.max(heard, Math.min(frame, queuedUntil));
      return heard;
    },

    replaceableFrom: () =>
      offset === null
        ? fromFrame
        : Math.min(queuedUntil, clockFrame(REPLACE_LEAD_SECONDS) - offset),

    close() {
      context.removeEventListener('statechange', handleState);
      output.gain.setTargetAtTime(0, context.currentTime, FADE_SECONDS / 6);
      for (const { node } of chunks) node.stop(context.currentTime + FADE_SECONDS);
      chunks = [];
    },
  };
}
