import { SAMPLE_RATE } from '../../music/sound/renderer.js';
import { openBufferLine } from './bufferLine.js';

// A running context starts a sound at once but keeps the audio hardware awake.
const IDLE_MS = 2 * 60 * 1000;

export function createSpeakerService() {
  let context = null;
  let openLines = 0;
  let idling;

  function restWhenIdle() {
    clearTimeout(idling);
    idling = setTimeout(() => openLines || context.suspend(), IDLE_MS);
  }

  function startContext() {
    // At the band's own rate, buffers join sample for sample.
    context ??= new AudioContext({ sampleRate: SAMPLE_RATE });
    if (context.state !== 'running') context.resume();
    restWhenIdle();
  }

  return {
    /** Browsers allow sound only after a tap, and Safari only if this is called during one. */
    wake() {
      if (navigator.userActivation?.hasBeenActive !== false) startContext();
    },

    /** @returns {import('../playback/stream.js').Line} */
    open(fromFrame, listeners) {
      startContext();
      openLines++;
      const line = openBufferLine(context, fromFrame, listeners);
      return {
        ...line,
        close() {
          line.close();
          openLines--;
          restWhenIdle();
        },
      };
    },
  };
}
