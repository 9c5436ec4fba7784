import { SOUNDS } from '../band/sounds.js';

const KITS_WITHOUT_SHELLS = ['percussion', 'string-chop'];

/** The bank files that a sound draws on. A stroke comes from the first that has it. */
export function filesOf(soundId) {
  if (SOUNDS[soundId].family !== 'kit') return [soundId];
  return [KITS_WITHOUT_SHELLS.includes(soundId) ? 'jazz-kit' : soundId, 'cymbals', 'hand-drums'];
}

/** Holds the clips of the files loaded so far, and finds the one for a note. */
export function createBank() {
  const files = new Map();

  const clipsOf = (soundId) =>
    filesOf(soundId).flatMap((name) => {
      if (!files.has(name)) throw new Error(`The sound ${soundId} has not been loaded`);
      return files.get(name);
    });

  return {
    add: (name, clips) => files.set(name, clips),
    stroke: (soundId, name) => clipsOf(soundId).find((clip) => clip.name === name),
    nearestNote: (soundId, pitch) =>
      clipsOf(soundId)
        .filter((clip) => !clip.name)
        .reduce((best, clip) =>
          Math.abs(clip.pitch - pitch) < Math.abs(best.pitch - pitch) ? clip : best
        ),
  };
}
