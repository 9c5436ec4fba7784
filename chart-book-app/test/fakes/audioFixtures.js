import { loadRenderer } from '../../scripts/loadRenderer.js';
import { DRUM_KEYS } from '../../src/music/band/drumKeys.js';
import { SOUNDS } from '../../src/music/band/sounds.js';
import { soundsFor, styleById } from '../../src/music/band/styles.js';
import { ROLES, settingsFor } from '../../src/music/chart/songSettings.js';
import { bandSource } from '../../src/music/sound/bandSource.js';
import { plainSong } from './songs.js';

export const EIGHT_BARS = 'F^7|D-7|G-7|C7|A-7 D7|G-7 C7|F6 Bb7|F6';
const BRIDGE_BARS = 'C-7|F7|Bb^7|Bb-6|A-7|Abo7|G-7|C7b9';
export const ABA_BARS = [EIGHT_BARS, BRIDGE_BARS, EIGHT_BARS].join('|');
const AABA_BARS = [EIGHT_BARS, EIGHT_BARS, BRIDGE_BARS, EIGHT_BARS].join('|');

const ROLE_BY_FAMILY = { keys: 'comp', guitar: 'comp', bass: 'bass', kit: 'drums' };

export const createNote = (sound, pitch, overrides) => ({
  role: ROLE_BY_FAMILY[SOUNDS[sound].family],
  sound,
  pitch,
  velocity: 90,
  time: 0,
  duration: 1,
  ...overrides,
});

/** A note in the bass role, which is centred and has no reverb. */
export const createDryNote = (sound, pitch, overrides) =>
  createNote(sound, pitch, { role: 'bass', ...overrides });

export const createDrumNote = (drumName, overrides) =>
  createNote('studio-kit', DRUM_KEYS[drumName], overrides);

export const FULL_VOLUME_MIXER = Object.fromEntries(ROLES.map((role) => [role, { volume: 100 }]));

/** A song in F, in the style's own meter and tempo, and the options for `perform`. */
export function createPerformance(styleId, { bars = AABA_BARS, repeats = 1, ...settings } = {}) {
  const { tempo, timeSig } = styleById(styleId);
  const song = plainSong(bars, { key: 'F', styleId, tempo, timeSig, repeats });
  return { song, options: settingsFor(song, { key: song.key, seed: 1, ...settings }) };
}

/** A renderer with an empty note cache and the sounds that the performance uses. */
export const loadPerformanceRenderer = ({ options }) =>
  loadRenderer(Object.values(soundsFor(options)));

/** Renders the whole performance in one call. */
export function renderPerformance(renderer, { song, options }) {
  const source = bandSource(renderer, song, options);
  return source.read(0, source.frameCount);
}

/** @returns {import('../../src/music/formats/audioFile.js').PcmSource} */
export const createPcmSource = (pcm) => ({
  frameCount: pcm.length / 2,
  read: (startFrame, frameCount) => pcm.subarray(2 * startFrame, 2 * (startFrame + frameCount)),
});
