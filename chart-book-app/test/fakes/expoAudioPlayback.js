import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { readWavChunks } from '../../src/music/formats/wav.js';
import { SAMPLE_RATE, toFrames } from '../../src/music/sound/frames.js';

// A fake of expo-audio's playlist and audio mode, modelled on AudioPlaylist and AudioModule in its
// Swift and Kotlin source. Playback advances on timers.

const TICK_MS = 20;
const LOADING_MS = 60;
const ANDROID_READ_AHEAD_FRAMES = toFrames(0.75);
const isIos = Platform.OS === 'ios';

const DEFAULT_MODE = {
  playsInSilentMode: !isIos,
  interruptionMode: 'mixWithOthers',
  allowsRecording: false,
  shouldPlayInBackground: false,
};

const createInitialState = () => ({
  mode: DEFAULT_MODE,
  /** The interleaved stereo PCM that reached the output, in order. */
  outputChunks: [],
  /** A description of each call that would cause an audible glitch on a device. */
  glitches: [],
  /** Playlists before `destroy`. The module pauses and resumes only these. */
  registeredPlaylists: new Set(),
  /** Playlists before `release`. */
  allocatedPlaylists: new Set(),
  isInCall: false,
  hasHeadphones: false,
  /** Events are delayed until this `Date.now()`, as when the JavaScript thread is blocked. */
  eventsBlockedUntil: 0,
});

function pauseAllPlaylists() {
  for (const playlist of audioDevice.registeredPlaylists) playlist.pause();
}

export const audioDevice = {
  ...createInitialState(),
  reset: () => Object.assign(audioDevice, createInitialState()),

  /** Android requests no audio focus in `mixWithOthers` mode, so it gets no focus loss. */
  startCall() {
    audioDevice.isInCall = true;
    if (!isIos && audioDevice.mode.interruptionMode === 'mixWithOthers') return;
    for (const playlist of audioDevice.registeredPlaylists) {
      playlist.wasInterrupted = playlist.isPlaying;
      if (playlist.wasInterrupted) playlist.pause();
    }
  },

  endCall() {
    audioDevice.isInCall = false;
    for (const playlist of audioDevice.registeredPlaylists) {
      if (playlist.wasInterrupted) playlist.play();
    }
  },

  plugInHeadphones() {
    audioDevice.hasHeadphones = true;
  },

  /** The module observes route changes only on iOS. */
  unplugHeadphones() {
    audioDevice.hasHeadphones = false;
    if (isIos) pauseAllPlaylists();
  },

  enterBackground() {
    if (!audioDevice.mode.shouldPlayInBackground) pauseAllPlaylists();
  },
};

export async function setAudioModeAsync(mode) {
  audioDevice.mode = { ...DEFAULT_MODE, ...mode };
}

function loadItem({ uri }) {
  const file = new File(uri);
  return { file, pcm: new Int16Array(readWavChunks(file.bytesSync()).get('data').slice().buffer) };
}

class FakePlaylist {
  listeners = new Set();
  currentIndex = 0;
  currentFrame = 0;
  playWhenReady = false;
  remainingLoadMs = LOADING_MS;

  constructor({ sources = [], updateInterval = 500 }) {
    this.items = sources.map(loadItem);
    this.timers = [
      setInterval(() => this.advancePlayback(), TICK_MS),
      setInterval(() => this.isPlaying && this.sendStatus(), updateInterval),
    ];
    audioDevice.registeredPlaylists.add(this);
    audioDevice.allocatedPlaylists.add(this);
    // The Android constructor calls prepare(), which takes an empty ExoPlayer to STATE_ENDED.
    this.sendStatus({ didJustFinish: !isIos && sources.length === 0 });
  }

  get isPlaying() {
    return this.playWhenReady && this.remainingLoadMs <= 0 && this.currentIndex < this.items.length;
  }

  /** Events cross from the native thread, so delivery is asynchronous. */
  sendStatus(fields) {
    const isLoading = this.remainingLoadMs > 0;
    const hasNoCurrentItem = isIos && this.currentIndex >= this.items.length;
    const status = {
      currentIndex: Math.max(0, Math.min(this.currentIndex, this.items.length - 1)),
      trackCount: this.items.length,
      currentTime: this.currentFrame / SAMPLE_RATE,
      playing: this.isPlaying,
      isBuffering: isLoading || hasNoCurrentItem,
      isLoaded: !isLoading && !hasNoCurrentItem,
      didJustFinish: false,
      ...fields,
    };
    const delayMs = Math.max(1, audioDevice.eventsBlockedUntil - Date.now());
    setTimeout(() => this.listeners.forEach((listener) => listener(status)), delayMs);
  }

  advancePlayback() {
    if (this.items.length && this.remainingLoadMs > 0) {
      this.remainingLoadMs -= TICK_MS;
      if (this.remainingLoadMs <= 0) this.sendStatus();
      return;
    }
    let remainingFrames = toFrames(TICK_MS / 1000);
    while (remainingFrames > 0 && this.isPlaying) {
      const { file, pcm } = this.items[this.currentIndex];
      if (!file.exists) audioDevice.glitches.push(`${file.uri} was deleted before its end`);
      const chunk = pcm.subarray(2 * this.currentFrame, 2 * (this.currentFrame + remainingFrames));
      audioDevice.outputChunks.push(chunk);
      this.currentFrame += chunk.length / 2;
      remainingFrames -= chunk.length / 2;
      if (2 * this.currentFrame === pcm.length) this.advanceItem();
    }
  }

  advanceItem() {
    this.currentIndex++;
    this.currentFrame = 0;
    const isFinished = this.currentIndex === this.items.length;
    if (isIos || !isFinished) this.sendStatus();
    if (isFinished) this.sendStatus({ didJustFinish: true });
  }

  assertAllocated() {
    if (!audioDevice.allocatedPlaylists.has(this)) throw new Error('Shared object was released');
  }

  addListener(eventName, listener) {
    if (eventName === 'playlistStatusUpdate') this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  add(source) {
    this.assertAllocated();
    // An AVQueuePlayer that has played its last item stays paused.
    if (isIos && this.currentIndex === this.items.length) this.playWhenReady = false;
    this.items.push(loadItem(source));
    this.sendStatus();
  }

  remove(index) {
    this.assertAllocated();
    const framesUntilItem = this.items
      .slice(this.currentIndex, index)
      .reduce((frameCount, { pcm }) => frameCount + pcm.length / 2, -this.currentFrame);
    if (framesUntilItem <= (isIos ? 0 : ANDROID_READ_AHEAD_FRAMES)) {
      audioDevice.glitches.push(`Item ${index} was removed ${framesUntilItem} frames ahead`);
    }
    this.items.splice(index, 1);
    this.sendStatus();
  }

  play() {
    this.assertAllocated();
    if (isIos && audioDevice.isInCall) throw new Error('Session activation failed');
    this.playWhenReady = true;
    this.sendStatus();
  }

  pause() {
    this.assertAllocated();
    this.playWhenReady = false;
    this.sendStatus();
  }

  destroy() {
    this.assertAllocated();
    audioDevice.registeredPlaylists.delete(this);
  }

  release() {
    this.timers.forEach(clearInterval);
    audioDevice.allocatedPlaylists.delete(this);
  }
}

export const createAudioPlaylist = (options = {}) => new FakePlaylist(options);
