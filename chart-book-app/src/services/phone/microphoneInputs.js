/* eslint-disable import/namespace -- AudioModule is a native object, which the rule cannot see into. */
import { AudioModule, AudioQuality, IOSOutputFormat } from 'expo-audio';
import { SAMPLE_RATE } from '../../music/sound/frames.js';

const POLL_MS = 80;

const LINEAR_PCM = {
  directory: 'document',
  extension: '.wav',
  sampleRate: SAMPLE_RATE,
  numberOfChannels: 1,
  bitRate: 16 * SAMPLE_RATE,
  linearPCMBitDepth: 16,
  linearPCMIsBigEndian: false,
  linearPCMIsFloat: false,
  isMeteringEnabled: true,
};

/**
 * iOS: the system's recorder writes the file. Its stream of samples would silence the band.
 * @returns {import('../takes/capture.js').Input}
 */
export function recorderInput() {
  const recorder = new AudioModule.AudioRecorder({
    ...LINEAR_PCM,
    outputFormat: IOSOutputFormat.LINEARPCM,
    audioQuality: AudioQuality.MAX,
  });
  let polling;

  return {
    // From the documents folder down, since that folder moves when the app is updated.
    recorderFile: recorder.uri.split('/').slice(-2).join('/'),

    async start({ onProgress, onInterrupted }) {
      await recorder.prepareToRecordAsync();
      recorder.record();
      // A call or a full disk halts the recorder, and only asking shows it.
      polling = setInterval(() => {
        const { isRecording, metering } = recorder.getStatus();
        if (!isRecording || !recorder.isRecording) return onInterrupted();
        const seconds = recorder.currentTime;
        // It meters average power in decibels, which music peaks well above.
        if (seconds > 0) onProgress({ seconds, peak: Math.min(1, 2 * 10 ** (metering / 20)) });
      }, POLL_MS);
    },

    async close() {
      clearInterval(polling);
      await recorder.stop().finally(() => recorder.release());
    },
  };
}

/**
 * Android: a stream of samples. Its recorder writes only compressed files.
 * @returns {import('../takes/capture.js').Input}
 */
export function streamInput() {
  const stream = new AudioModule.AudioStream({
    sampleRate: SAMPLE_RATE,
    channels: 1,
    encoding: 'int16',
  });
  let subscription;

  return {
    start({ onSamples }) {
      subscription = stream.addListener('audioStreamBuffer', ({ data }) =>
        onSamples(new Int16Array(data))
      );
      return stream.start();
    },

    async close() {
      subscription?.remove();
      stream.stop();
      stream.release();
    },
  };
}
