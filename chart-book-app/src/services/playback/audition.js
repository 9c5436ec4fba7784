import { toFrames } from '../../music/sound/frames.js';
import { FADE_OUT_SECONDS } from './liveBand.js';
import { startStream } from './stream.js';

const HOLD_SECONDS = 1.6;
const STRUM_GAP_SECONDS = 0.03;
const MIXER = { comp: { volume: 100, muted: false } };

function chordSource(renderer, pitches, { sound, strum }) {
  const gap = strum ? STRUM_GAP_SECONDS : 0;
  const notes = pitches.map((pitch, index) => ({
    role: 'comp',
    sound,
    pitch,
    velocity: 84,
    time: index * gap,
    duration: HOLD_SECONDS - index * gap,
  }));
  return {
    frameCount: toFrames(HOLD_SECONDS + FADE_OUT_SECONDS),
    read: (start, length) => renderer.render(notes, start, length, MIXER),
  };
}

/** Sounds one chord at a time, beside anything else that is playing. */
export function createAudition({ samples, speaker }, onFailure) {
  let latest = null;
  let stream = null;

  return async function audition(pitches, { sound = 'grand-piano', strum } = {}) {
    const chord = { sound, strum };
    latest = chord;
    speaker.wake();
    const renderer = await samples.load([sound]).catch(() => null);
    if (latest !== chord) return;
    if (!renderer) return onFailure();
    stream?.stop();
    stream = startStream(speaker, chordSource(renderer, pitches, chord), {
      onEnd: (reason) => reason === 'failed' && onFailure(),
    });
  };
}
