import { perform, performanceSeconds } from '../band/perform.js';
import { SAMPLE_RATE, toFrames } from './frames.js';
import { RING_SECONDS } from './renderer.js';

/**
 * A whole performance with its last ring. It is composed as it is read, so memory stays flat.
 * @returns {import('../formats/audioFile.js').PcmSource}
 */
export function bandSource(renderer, song, options) {
  const bars = perform(song, options);
  let bar = bars.next();
  let notes = [];

  return {
    frameCount: toFrames(performanceSeconds(song, options) + RING_SECONDS),
    read(startFrame, frameCount) {
      const earliest = startFrame / SAMPLE_RATE - RING_SECONDS;
      for (; !bar.done && toFrames(bar.value.time) < startFrame + frameCount; bar = bars.next()) {
        notes = notes.filter(({ time, duration }) => time + duration > earliest);
        notes.push(...bar.value.notes);
      }
      return renderer.render(notes, startFrame, frameCount, options.mixer);
    },
  };
}
