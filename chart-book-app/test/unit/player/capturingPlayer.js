import { afterEach } from 'node:test';
import { setTimeout as delay } from 'node:timers/promises';
import { loadRenderer } from '../../../scripts/loadRenderer.js';
import { soundsFor } from '../../../src/music/band/styles.js';
import { settingsFor } from '../../../src/music/chart/songSettings.js';
import { CHANGE_BATCH_MS } from '../../../src/services/playback/stream.js';
import { createTestPlayer, joinPcm } from '../../fakes/player.js';
import { plainSong } from '../../fakes/songs.js';
import { createFakeSpeaker } from '../../fakes/speaker.js';

/** Each bar lasts one second. */
export const SONG = plainSong('C^7|A-7|D-7|G7|E-7|A7|D-7|G7', { tempo: 240, repeats: 2 });
export const { mixer: DEFAULT_MIXER, practice: DEFAULT_PRACTICE } = settingsFor(SONG);

export const renderer = await loadRenderer(
  ['medium-swing', 'bossa-nova'].flatMap((styleId) => Object.values(soundsFor({ styleId })))
);

// The band gets a fixed seed. With a frozen clock the stream never yields, whatever the CPU's speed.
Math.random = () => 0.25;
Date.now = () => 0;

// A playing store has a pending timer, which would keep the process alive.
const activePlayers = [];
afterEach(() => {
  for (const player of activePlayers.splice(0)) {
    player.getState().stop();
    player.getState().stopPreview();
  }
});

/** The first frame at which two stereo buffers differ, or -1. */
export const findFirstDifference = (actualPcm, expectedPcm) =>
  Math.floor(actualPcm.findIndex((sample, i) => sample !== expectedPcm[i]) / 2);

/** A test player with the real band and renderer, whose output is captured. */
export function createCapturingPlayer({ load = async () => renderer, ...preferences } = {}) {
  const outputChunks = [];
  const speaker = createFakeSpeaker((pcm) => outputChunks.push(pcm));
  const player = createTestPlayer({ speaker, samples: { load } }, preferences);
  activePlayers.push(player);

  return {
    ...player,
    speaker,
    getOutput: () => joinPcm(outputChunks),

    /** Lets pending changes take effect, and then plays `seconds` of audio. */
    async advanceSeconds(seconds) {
      // The batch timer starts in a microtask, and must be older than this one to fire first.
      await delay(0);
      await delay(CHANGE_BATCH_MS);
      await speaker.advanceClock(seconds);
    },

    /**
     * Stops playback and compares the output with one render of all the reported notes.
     * @returns {number} The first frame that differs, or -1.
     */
    findFirstGlitch() {
      player.getState().stop();
      const output = joinPcm(outputChunks);
      const expected = renderer.render(player.log.notes, 0, output.length / 2, DEFAULT_MIXER);
      return findFirstDifference(output, expected);
    },
  };
}

/** A capturing player after `seconds` of SONG with `settings`. */
export async function playForSeconds(seconds, settings) {
  const player = createCapturingPlayer();
  player.playSong(SONG, settings);
  await player.advanceSeconds(seconds);
  return player;
}
