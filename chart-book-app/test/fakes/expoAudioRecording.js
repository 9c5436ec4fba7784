import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { bytesOf } from '../../src/music/formats/bytes.js';
import { riffChunk, wavHeader } from '../../src/music/formats/wav.js';
import { audioDevice } from './expoAudioPlayback.js';

// A fake of expo-audio's recording classes, modelled on AudioRecorder.swift and AudioStream.kt.
// Capture advances on timers.

const TICK_MS = 20;
const ANDROID_BUFFER_MS = 100;
const SILENCE_DB = -160;
// AVAudioRecorder pads a WAV header so that the samples start at byte 4,096.
const IOS_PADDING_CHUNK = riffChunk('FLLR', new Uint8Array(4044));

const createInitialState = () => ({
  isPermissionGranted: true,
  isUsedByAnotherApp: false,
  /** Returns the next `frameCount` samples of the input signal. */
  readSamples: (frameCount) => new Int16Array(frameCount).fill(8000),
  /** Recorders and streams before `release`. */
  allocatedInputs: new Set(),
});

export const microphoneDevice = {
  ...createInitialState(),
  reset: () => Object.assign(microphoneDevice, createInitialState()),
};

export const AudioQuality = { MAX: 127 };
export const IOSOutputFormat = { LINEARPCM: 'lpcm' };

export const requestRecordingPermissionsAsync = async () => ({
  granted: microphoneDevice.isPermissionGranted,
});

class FakeInput {
  constructor(options) {
    this.options = options;
    microphoneDevice.allocatedInputs.add(this);
  }

  startTimer(onSamples) {
    const frameCount = (this.options.sampleRate * TICK_MS) / 1000;
    this.timer = setInterval(() => onSamples(microphoneDevice.readSamples(frameCount)), TICK_MS);
  }

  release() {
    clearInterval(this.timer);
    microphoneDevice.allocatedInputs.delete(this);
  }
}

let recordingCount = 0;

class AudioRecorder extends FakeInput {
  /** As RecordingState in the Swift source: idle, prepared, recording, paused, stopped or error. */
  state = 'idle';
  frameCount = 0;
  averagePowerDb = SILENCE_DB;
  file = new File(
    Paths[this.options.directory ?? 'cache'],
    `ExpoAudio/recording-${++recordingCount}${this.options.extension}`
  );
  uri = this.file.uri;

  get isRecording() {
    return this.state === 'recording';
  }

  get currentTime() {
    return this.isRecording ? this.frameCount / this.options.sampleRate : 0;
  }

  writeHeader() {
    const { numberOfChannels: channels, sampleRate } = this.options;
    const { frameCount } = this;
    const handle = this.file.open();
    handle.writeBytes(wavHeader({ channels, sampleRate, frameCount, chunks: [IOS_PADDING_CHUNK] }));
    handle.close();
  }

  appendSamples(samples) {
    if (this.isRecording && audioDevice.isInCall) this.state = 'paused';
    if (this.isRecording && !audioDevice.mode.allowsRecording) this.state = 'stopped';
    if (!this.isRecording) return;
    try {
      this.file.write(bytesOf(samples), { append: true });
      this.frameCount += samples.length;
      this.averagePowerDb = Math.max(SILENCE_DB, 20 * Math.log10(Math.abs(samples[0]) / 32768));
    } catch {
      this.state = 'error';
    }
  }

  async prepareToRecordAsync() {
    if (Platform.OS !== 'ios' || this.options.outputFormat !== 'lpcm') {
      throw new Error('AudioRecorder writes PCM only on iOS with outputFormat "lpcm"');
    }
    if (microphoneDevice.isUsedByAnotherApp) throw new Error('Failed to configure audio session');
    this.file.create({ intermediates: true });
    this.writeHeader();
    this.state = 'prepared';
  }

  record() {
    if (!audioDevice.mode.allowsRecording) throw new Error('Recording not allowed on iOS');
    if (this.state !== 'prepared') return;
    this.state = 'recording';
    this.startTimer((samples) => this.appendSamples(samples));
  }

  getStatus() {
    const { isRecording, averagePowerDb: metering } = this;
    return this.options.isMeteringEnabled ? { isRecording, metering } : { isRecording };
  }

  /** Only `stop` writes the data size, so after a crash or an error the header still states 0. */
  async stop() {
    if (this.state !== 'recording' && this.state !== 'paused') return;
    this.writeHeader();
    this.state = 'stopped';
  }
}

class AudioStream extends FakeInput {
  listeners = new Set();

  addListener(eventName, listener) {
    if (eventName === 'audioStreamBuffer') this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  async start() {
    if (Platform.OS === 'ios') throw new Error('On iOS, AudioStream would disable playback');
    if (microphoneDevice.isUsedByAnotherApp) throw new Error('Failed to start the audio stream');
    const bufferLength = (this.options.sampleRate * ANDROID_BUFFER_MS) / 1000;
    const pendingSamples = [];
    this.startTimer((samples) => {
      pendingSamples.push(...samples);
      if (pendingSamples.length < bufferLength) return;
      const data = Int16Array.from(pendingSamples.splice(0)).buffer;
      for (const listener of this.listeners) listener({ data });
    });
  }

  stop() {
    clearInterval(this.timer);
  }
}

export const AudioModule = { AudioRecorder, AudioStream };
