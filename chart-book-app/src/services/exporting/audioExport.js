import { performanceSeconds } from '../../music/band/perform.js';
import { soundsFor } from '../../music/band/styles.js';
import { writeM4a, writeWav } from '../../music/formats/audioFile.js';
import { encodeMidi } from '../../music/formats/midi.js';
import { bandSource } from '../../music/sound/bandSource.js';
import { SAMPLE_RATE } from '../../music/sound/frames.js';
import { createTimeSlicer } from '../../utils/slices.js';

export const AUDIO_FORMATS = {
  aac: { extension: 'm4a', mimeType: 'audio/mp4', bytesPerSecond: 192000 / 8, write: writeM4a },
  wav: {
    extension: 'wav',
    mimeType: 'audio/wav',
    bytesPerSecond: 4 * SAMPLE_RATE,
    write: writeWav,
  },
};

/** The seed is fixed, so a song's WAV, AAC and MIDI files hold the same performance. */
export const performanceOf = ({ settings, soundingKey }) => ({
  ...settings,
  key: soundingKey,
  seed: 1,
});

export function deliverAudio({ files }, source, { format, title, signal, onProgress }) {
  const { extension, mimeType, write } = AUDIO_FORMATS[format];
  const chunks = write(source, { title, onProgress });
  return files.deliver({ name: title, extension, mimeType, chunks, signal });
}

export async function exportBand(services, job) {
  const [item] = job.items;
  const renderer = await services.samples.load(Object.values(soundsFor(item.settings)));
  await deliverAudio(services, bandSource(renderer, item.song, performanceOf(item)), job);
}

async function encodeMidiInSlices(item, { signal, onProgress }) {
  const options = performanceOf(item);
  const totalSeconds = performanceSeconds(item.song, options);
  const yieldToEventLoop = createTimeSlicer(signal);
  const encoder = encodeMidi(item.song, options);
  let step = encoder.next();
  while (!step.done) {
    onProgress(step.value / totalSeconds);
    await yieldToEventLoop();
    step = encoder.next();
  }
  return step.value;
}

export async function exportMidi({ files }, { title, items: [item], signal, onProgress }) {
  const chunks = [await encodeMidiInSlices(item, { signal, onProgress })];
  return files.deliver({ name: title, extension: 'mid', mimeType: 'audio/midi', chunks, signal });
}
