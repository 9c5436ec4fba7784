import { SAMPLE_RATE } from '../../music/sound/frames.js';

// What makes speech clear on a call would swallow held notes and pump with the band.
const UNTREATED = { echoCancellation: false, noiseSuppression: false, autoGainControl: false };

const MONO_SINK = { numberOfOutputs: 0, channelCount: 1, channelCountMode: 'explicit' };

// This runs on the audio thread, which loads only whole scripts. As text it needs no network.
const TAP_SCRIPT = `registerProcessor('microphone-tap', class extends AudioWorkletProcessor {
  block = new Int16Array(2048);
  filled = 0;
  process([[samples = new Float32Array(128)]]) {
    for (const sample of samples) this.block[this.filled++] = 32767 * Math.max(-1, Math.min(1, sample));
    if (this.filled === this.block.length) {
      this.port.postMessage(this.block);
      this.filled = 0;
    }
    return true;
  }
});`;

async function createTap(context) {
  const address = URL.createObjectURL(new Blob([TAP_SCRIPT], { type: 'text/javascript' }));
  await context.audioWorklet.addModule(address).finally(() => URL.revokeObjectURL(address));
  return new AudioWorkletNode(context, 'microphone-tap', MONO_SINK);
}

/** @returns {import('../takes/capture.js').Input} */
function inputOf(stream) {
  const [track] = stream.getAudioTracks();
  const context = new AudioContext({ sampleRate: SAMPLE_RATE });
  let tap;

  return {
    latency: track.getSettings().latency,

    async start({ onSamples, onInterrupted }) {
      tap = await createTap(context);
      tap.port.onmessage = ({ data }) => onSamples(data);
      context.createMediaStreamSource(stream).connect(tap);
      await context.resume();
      track.onended = track.onmute = onInterrupted;
      context.onstatechange = () => context.state !== 'running' && onInterrupted();
    },

    async close() {
      context.onstatechange = null;
      track.stop();
      await context.close();
      if (tap) tap.port.onmessage = null;
    },
  };
}

export function createMicrophoneService() {
  return {
    /** Resolves to an Input, or to null if permission is refused. */
    async open() {
      try {
        return inputOf(await navigator.mediaDevices.getUserMedia({ audio: UNTREATED }));
      } catch (error) {
        if (error.name === 'NotAllowedError') return null;
        throw error;
      }
    },
    /** Resolves to whether it could. No page may open the browser's settings. */
    openSettings: async () => false,
  };
}
