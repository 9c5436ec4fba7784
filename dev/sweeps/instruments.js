// Usage: node dev/sweeps/instruments.js
// Measures tuning, evenness, onset and clicks for every pitch of every pitched instrument.
import { loadRenderer } from '../../chart-book-app/scripts/loadRenderer.js';
import {
  PITCHED_SOUND_IDS,
  hasClick,
  listPitches,
  measureNote,
} from '../../chart-book-app/test/fakes/noteMetrics.js';

const MAX_TUNING_CENTS = 5;
const MAX_SPREAD_LU = 2;

const renderer = await loadRenderer(PITCHED_SOUND_IDS);

function measureInstrument(soundId) {
  const pitches = listPitches(soundId);
  const notes = pitches.map((pitch) => measureNote(renderer, soundId, pitch));
  const levels = notes.map(({ attackLufs }) => attackLufs);
  return {
    tuningCents: Math.max(...notes.map(({ tuningCents }) => Math.abs(tuningCents))),
    spreadLu: Math.max(...levels) - Math.min(...levels),
    onsetMs: Math.max(...notes.map(({ onsetMs }) => onsetMs)),
    clickCount: pitches.filter((pitch) => hasClick(renderer, soundId, pitch)).length,
  };
}

for (const soundId of PITCHED_SOUND_IDS) {
  const { tuningCents, spreadLu, onsetMs, clickCount } = measureInstrument(soundId);
  const hasPassed = tuningCents < MAX_TUNING_CENTS && spreadLu < MAX_SPREAD_LU && clickCount === 0;
  if (!hasPassed) process.exitCode = 1;
  console.log(
    `${hasPassed ? 'ok  ' : 'FAIL'} ${soundId}: tuning ${tuningCents.toFixed(1)} cents, ` +
      `spread ${spreadLu.toFixed(1)} LU, onset ${onsetMs.toFixed(0)} ms, ${clickCount} clicks`
  );
}
