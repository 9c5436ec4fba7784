import { Directory, File, Paths } from 'expo-file-system';
import { bytesOf, joinBytes } from '../../music/formats/bytes.js';
import { wavHeader } from '../../music/formats/wav.js';
import { SAMPLE_RATE } from '../../music/sound/renderer.js';
import { framesIn } from '../playback/chunkQueue.js';
import { setAudioMode } from './audioMode.js';
import { openPlaylistLine } from './playlistLine.js';

const toWav = (pcm) =>
  joinBytes([
    wavHeader({ channels: 2, sampleRate: SAMPLE_RATE, frameCount: framesIn(pcm) }),
    bytesOf(pcm),
  ]);

/** The folder is emptied of whatever was queued when the app was last closed. */
function emptyFolder() {
  const folder = new Directory(Paths.cache, 'speaker');
  if (folder.exists) folder.delete();
  return folder;
}

// expo-audio takes no PCM, so each chunk is a short WAV file in the cache.
export function createSpeakerService() {
  let settingMode = null;
  let folder = null;
  let fileCount = 0;

  function saveChunk(pcm) {
    folder ??= emptyFolder();
    // The system may clear the cache at any time.
    folder.create({ idempotent: true });
    const file = new File(folder, `${fileCount++}.wav`);
    try {
      file.write(toWav(pcm));
    } catch (error) {
      if (file.exists) file.delete();
      throw error;
    }
    return file;
  }

  return {
    /** iOS refuses the mode during a call, and is then asked again the next time. */
    wake() {
      settingMode ??= setAudioMode({ allowsRecording: false }).catch(() => (settingMode = null));
      return settingMode;
    },

    /** @returns {import('../playback/stream.js').Line} */
    open: (fromFrame, listeners) => openPlaylistLine(saveChunk, fromFrame, listeners),
  };
}
