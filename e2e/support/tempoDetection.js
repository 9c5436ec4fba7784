import { toFrames } from '../../chart-book-app/src/music/sound/frames.js';

const CANDIDATE_TEMPOS = Array.from({ length: 51 }, (_, index) => 80 + index);
const WINDOW_FRAMES = toFrames(0.008);

/** The amplitude of the first difference, which favours drum attacks over sustained low notes. */
function measureAmplitude(pcm, startFrame) {
  let energy = 0;
  for (let i = startFrame; i < startFrame + WINDOW_FRAMES; i++)
    energy += (pcm[i + 1] - pcm[i]) ** 2;
  return Math.sqrt(energy);
}

function measureOnsetStrength(pcm, seconds) {
  const frame = toFrames(seconds);
  return measureAmplitude(pcm, frame) - measureAmplitude(pcm, frame - WINDOW_FRAMES);
}

function scoreBeatGrid(pcm, { startSeconds, beatCount, tempo }) {
  let score = 0;
  for (let beat = 1; beat <= beatCount; beat++) {
    score += measureOnsetStrength(pcm, startSeconds + (beat * 60) / tempo);
  }
  return score;
}

/**
 * For each pass, the tempo from 80 to 130 BPM whose beats best match the onsets in `pcm`.
 * @param {Int16Array} pcm Mono audio that starts on the first beat.
 */
export function detectTempos(pcm, { passCount, beatsPerPass }) {
  const tempos = [];
  let startSeconds = 0;
  while (tempos.length < passCount) {
    const scores = CANDIDATE_TEMPOS.map((tempo) =>
      scoreBeatGrid(pcm, { startSeconds, beatCount: beatsPerPass, tempo })
    );
    const bestTempo = CANDIDATE_TEMPOS[scores.indexOf(Math.max(...scores))];
    tempos.push(bestTempo);
    startSeconds += (beatsPerPass * 60) / bestTempo;
  }
  return tempos;
}
