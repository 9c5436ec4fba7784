import { Platform } from 'react-native';
import { toFrames } from '../../src/music/sound/frames.js';
import { createSpeakerService } from '../../src/services/phone/SpeakerService.js';
import { startStream } from '../../src/services/playback/stream.js';
import * as slices from '../../src/utils/slices.js';
import { audioDevice } from '../fakes/expoAudioPlayback.js';
import { allFiles, limitDisk, resetDisk } from '../fakes/expoFileSystem.js';
import { createTestPlayer, joinPcm } from '../fakes/player.js';
import { plainSong } from '../fakes/songs.js';

jest.mock('expo-audio', () => require('../fakes/expoAudioPlayback.js'));

/** Each bar lasts one second. */
const SONG = plainSong('C^7|A-7|D-7|G7', { tempo: 240, repeats: 20 });

/** The left channel holds the frame index, so a gap or a repeat is detectable. */
function createIndexedPcm(startFrame, frameCount, rightSample = 0) {
  const pcm = new Int16Array(2 * frameCount).fill(rightSample);
  for (let i = 0; i < frameCount; i++) pcm[2 * i] = startFrame + i;
  return pcm;
}

const renderer = {
  prepare() {},
  render: (_notes, startFrame, frameCount, mixer) =>
    createIndexedPcm(startFrame, frameCount, mixer.bass.volume),
};

const advanceSeconds = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

const countOutputFrames = () =>
  audioDevice.outputChunks.reduce((sum, { length }) => sum + length / 2, 0);

function startPlayback() {
  const player = createTestPlayer({
    speaker: createSpeakerService(),
    samples: { load: async () => renderer },
  });
  player.playSong(SONG);
  return player;
}

function expectContiguousOutput({ minSeconds, fromFrame = 0 }) {
  const leftChannel = joinPcm(audioDevice.outputChunks).filter((_, i) => i % 2 === 0);
  const isOutOfOrder = (sample, i) => (sample - fromFrame - i) % 2 ** 16 !== 0;
  expect(leftChannel.length).toBeGreaterThanOrEqual(toFrames(minSeconds));
  expect(leftChannel.findIndex(isOutOfOrder)).toBe(-1);
  expect(audioDevice.glitches).toEqual([]);
}

function expectResourcesReleased() {
  expect(audioDevice.registeredPlaylists.size).toBe(0);
  expect(audioDevice.allocatedPlaylists.size).toBe(0);
  expect(allFiles()).toEqual([]);
}

beforeEach(() => {
  jest.useFakeTimers();
  audioDevice.reset();
  resetDisk();
});

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

test('playback is contiguous from a bounded number of files', async () => {
  startPlayback();
  await advanceSeconds(12);
  expectContiguousOutput({ minSeconds: 11.9 });
  expect(allFiles().length).toBeLessThanOrEqual(10);
});

test('the audio mode ignores the silent switch and disallows recording', async () => {
  startPlayback();
  await advanceSeconds(0.1);
  expect(audioDevice.mode).toMatchObject({ playsInSilentMode: true, allowsRecording: false });
});

test('Stop releases the playlist and deletes its files', async () => {
  const player = startPlayback();
  await advanceSeconds(1.5);
  player.getState().stop();
  expectResourcesReleased();
});

test('the current bar changes within 50 ms of its audio', async () => {
  const player = startPlayback();
  const offsetsInFrames = [];
  while (offsetsInFrames.length < 4) {
    const previousBar = player.getState().bar;
    await advanceSeconds(0.01);
    const { bar } = player.getState();
    if (bar !== previousBar) offsetsInFrames.push(countOutputFrames() - toFrames(bar.time));
  }
  expect(Math.max(...offsetsInFrames.map(Math.abs))).toBeLessThan(toFrames(0.05));
});

test('mixer changes replace only the items that the native player has not buffered', async () => {
  const player = startPlayback();
  for (let volume = 1; volume <= 10; volume++) {
    await advanceSeconds(0.27);
    player.changeSettings({ mixer: { bass: { volume } } });
  }
  await advanceSeconds(2.2);
  expect(audioDevice.outputChunks.at(-1).at(-1)).toBe(10);
  expectContiguousOutput({ minSeconds: 4.8 });
});

test('a call pauses playback, and its end does not resume it', async () => {
  const player = startPlayback();
  await advanceSeconds(2.5);
  audioDevice.startCall();
  const frameCountAtCall = countOutputFrames();
  await advanceSeconds(1);
  audioDevice.endCall();
  await advanceSeconds(1);
  expect(player.getState().status).toBe('paused');
  expect(countOutputFrames()).toBe(frameCountAtCall);
  expectResourcesReleased();
});

test('Resume after a call continues from the interrupted bar', async () => {
  const player = startPlayback();
  await advanceSeconds(2.5);
  audioDevice.startCall();
  await advanceSeconds(1);
  audioDevice.endCall();
  player.getState().resume();
  await advanceSeconds(0.5);
  expect(player.getState()).toMatchObject({ status: 'playing', bar: { measure: 2 } });
});

test('Play during a call fails with a notice on iOS, and plays on Android', async () => {
  audioDevice.startCall();
  const player = startPlayback();
  await advanceSeconds(0.5);
  expect([player.getState().status, player.getNoticeKey()]).toEqual(
    Platform.select({ ios: ['stopped', 'player.failed'], android: ['playing', undefined] })
  );
});

test('unplugging headphones pauses playback within 150 ms', async () => {
  audioDevice.plugInHeadphones();
  const player = startPlayback();
  await advanceSeconds(1.5);
  audioDevice.unplugHeadphones();
  await advanceSeconds(0.15);
  expect(player.getState()).toMatchObject({ status: 'paused', bar: { measure: 1 } });
});

test('Resume after unplugging headphones keeps playing', async () => {
  audioDevice.plugInHeadphones();
  const player = startPlayback();
  await advanceSeconds(1.5);
  audioDevice.unplugHeadphones();
  await advanceSeconds(0.15);
  player.getState().resume();
  await advanceSeconds(1.5);
  expect(player.getState().status).toBe('playing');
});

test('plugging in headphones does not pause playback', async () => {
  const player = startPlayback();
  await advanceSeconds(0.5);
  audioDevice.plugInHeadphones();
  await advanceSeconds(1);
  expect(player.getState().status).toBe('playing');
});

test('playback continues from the same frame after a queue underrun', async () => {
  const player = startPlayback();
  await advanceSeconds(0.5);
  audioDevice.eventsBlockedUntil = Date.now() + 10000;
  await advanceSeconds(14);
  expect(player.getState().status).toBe('playing');
  expectContiguousOutput({ minSeconds: 11 });
});

test('status events refill the queue in the background, where Android stops timers', async () => {
  jest.spyOn(slices, 'createTimeSlicer').mockReturnValue(() => new Promise(() => {}));
  startPlayback();
  await advanceSeconds(0.5);
  audioDevice.enterBackground();
  await advanceSeconds(11.5);
  expectContiguousOutput({ minSeconds: 11.9 });
});

test('a full disk pauses playback with a notice', async () => {
  const player = startPlayback();
  await advanceSeconds(0.5);
  limitDisk(-1e6);
  await advanceSeconds(2);
  expect([player.getState().status, player.getNoticeKey()]).toEqual(['paused', 'player.failed']);
  expectResourcesReleased();
});

test('a finite source plays from fromFrame to its last frame', async () => {
  const source = { frameCount: toFrames(3), read: createIndexedPcm };
  const onEnd = jest.fn();
  startStream(createSpeakerService(), source, { fromFrame: toFrames(1), onEnd });
  await advanceSeconds(3);
  expectContiguousOutput({ minSeconds: 2, fromFrame: toFrames(1) });
  expect(onEnd.mock.calls).toEqual([['finished']]);
  expectResourcesReleased();
});
