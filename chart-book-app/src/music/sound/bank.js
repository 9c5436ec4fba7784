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
  const indexesBySound = new Map();

  function buildIndex(soundId) {
    const clips = filesOf(soundId).flatMap((name) => {
      if (!files.has(name)) throw new Error(`The sound ${soundId} has not been loaded`);
      return files.get(name);
    });
    // Reversed, so that the first file's clip overwrites a later one of the same name.
    const namedClips = clips.filter((clip) => clip.name).reverse();
    return {
      clipsByName: new Map(namedClips.map((clip) => [clip.name, clip])),
      pitchedClips: clips.filter((clip) => !clip.name),
    };
  }

  function getIndex(soundId) {
    if (!indexesBySound.has(soundId)) indexesBySound.set(soundId, buildIndex(soundId));
    return indexesBySound.get(soundId);
  }

  return {
    add: (name, clips) => files.set(name, clips),
    getNamedClip: (soundId, name) => getIndex(soundId).clipsByName.get(name),
    findNearestClip: (soundId, pitch) =>
      getIndex(soundId).pitchedClips.reduce((best, clip) =>
        Math.abs(clip.pitch - pitch) < Math.abs(best.pitch - pitch) ? clip : best
      ),
  };
}
