import { createAudioPlaylist } from 'expo-audio';
import { SAMPLE_RATE } from '../../music/sound/renderer.js';
import { framesIn } from '../playback/chunkQueue.js';
import { createHeadphoneMonitor } from './headphoneMonitor.js';

const STATUS_MS = 100;
// Android has read up to 750 ms ahead, and removing what it has read forces a seek.
const REPLACE_LEAD_FRAMES = SAMPLE_RATE;

function discard(chunks) {
  for (const { file } of chunks) if (file.exists) file.delete();
}

/**
 * A Line made of files in an expo-audio playlist. On iOS only adding and removing a future item
 * leave the sound unbroken, so a played item keeps its entry and loses only its file.
 */
export function openPlaylistLine(saveChunk, fromFrame, listeners) {
  const pollHeadphones = createHeadphoneMonitor(listeners.onInterrupted);
  let playlist = null;
  let subscription = null;
  /** The chunks not yet played, each `{file, index, start, end}`, with its index in the playlist. */
  let chunks = [];
  let trackCount = 0;
  let queuedUntil = fromFrame;
  let heard = fromFrame;
  let hasPlayed = false;
  /** The last `{frame, at}` reported while sounding. Asking the playlist would block on Android. */
  let report = null;

  function position() {
    if (!report) return heard;
    const frame = report.frame + ((performance.now() - report.at) / 1000) * SAMPLE_RATE;
    heard = Math.max(heard, Math.min(Math.round(frame), queuedUntil));
    return heard;
  }

  function appendChunk(chunk) {
    chunk.index = trackCount++;
    playlist.add({ uri: chunk.file.uri });
  }

  /** `sources` is never empty, since Android reports an empty playlist as finished. */
  function startPlaylist() {
    const sources = chunks.map(({ file }) => ({ uri: file.uri }));
    playlist = createAudioPlaylist({ sources, updateInterval: STATUS_MS });
    subscription = playlist.addListener('playlistStatusUpdate', handleStatus);
    chunks = chunks.map((chunk, index) => ({ ...chunk, index }));
    trackCount = chunks.length;
    hasPlayed = false;
    playlist.play();
  }

  function releasePlaylist() {
    if (!playlist) return;
    position();
    subscription.remove();
    playlist.pause();
    // `destroy` only unregisters it, which stops the system from resuming it after a call.
    playlist.destroy();
    playlist.release();
    playlist = report = null;
  }

  function discardBefore(index) {
    discard(chunks.filter((chunk) => chunk.index < index));
    chunks = chunks.filter((chunk) => chunk.index >= index);
  }

  /** The platforms differ on an item added after the end, so a new playlist takes over. */
  function handleFinish(status) {
    releasePlaylist();
    discardBefore(status.trackCount);
    heard = chunks[0]?.start ?? queuedUntil;
    if (!chunks.length) return listeners.onDry();
    try {
      startPlaylist();
    } catch {
      listeners.onFailure();
    }
  }

  function handleProgress({ currentIndex, currentTime }) {
    discardBefore(currentIndex);
    if (chunks[0]?.index !== currentIndex) return;
    hasPlayed = true;
    report = { frame: chunks[0].start + currentTime * SAMPLE_RATE, at: performance.now() };
    pollHeadphones();
    listeners.onProgress();
  }

  function handleStatus(status) {
    if (status.error) listeners.onFailure();
    else if (status.didJustFinish) handleFinish(status);
    else if (status.isBuffering || !status.isLoaded) report = null;
    else if (status.playing) handleProgress(status);
    else if (hasPlayed) listeners.onInterrupted();
  }

  return {
    write(start, pcm) {
      const chunk = { file: saveChunk(pcm), start, end: start + framesIn(pcm) };
      while (chunks.at(-1)?.start >= start) {
        playlist.remove(--trackCount);
        discard([chunks.pop()]);
      }
      chunks.push(chunk);
      queuedUntil = chunk.end;
      if (playlist) appendChunk(chunk);
      else startPlaylist();
    },

    position,

    replaceableFrom() {
      const earliest = position() + REPLACE_LEAD_FRAMES;
      return chunks.find(({ start }) => start >= earliest)?.start ?? queuedUntil;
    },

    close() {
      releasePlaylist();
      discard(chunks.splice(0));
    },
  };
}
