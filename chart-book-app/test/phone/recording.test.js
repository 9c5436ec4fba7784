import { Paths } from 'expo-file-system';
import { AppState, Linking } from 'react-native';
import { SAMPLE_RATE } from '../../src/music/sound/frames.js';
import { audioDevice } from '../fakes/expoAudioPlayback.js';
import { microphoneDevice } from '../fakes/expoAudioRecording.js';
import { allFiles, limitDisk, resetDisk } from '../fakes/expoFileSystem.js';
import { SONG_ID, advanceSeconds, launchRecordingApp } from '../fakes/recordingApp.js';
import { findNonSilentFrames } from '../fakes/takes.js';

jest.mock('expo-audio', () => ({
  ...jest.requireActual('../fakes/expoAudioPlayback.js'),
  ...jest.requireActual('../fakes/expoAudioRecording.js'),
}));

let app;

beforeEach(async () => {
  jest.useFakeTimers();
  resetDisk();
  audioDevice.reset();
  microphoneDevice.reset();
  app = await launchRecordingApp();
});

afterEach(() => jest.clearAllTimers());

const listDocumentNames = () =>
  allFiles()
    .filter(({ uri }) => uri.startsWith(Paths.document.uri))
    .map(({ name }) => name);

/** Asserts that exactly one take is stored, and that no draft file remains. */
function expectOneTake({ minSeconds, maxSeconds }) {
  expect(app.listTakes()).toHaveLength(1);
  const [take] = app.listTakes();
  expect(take.durationSec).toBeGreaterThanOrEqual(minSeconds);
  expect(take.durationSec).toBeLessThanOrEqual(maxSeconds);
  expect(listDocumentNames()).toEqual([`${take.id}.wav`]);
}

function expectNoTake() {
  expect(app.listTakes()).toEqual([]);
  expect(listDocumentNames()).toEqual([]);
}

async function recordTake(seconds) {
  await app.recordSeconds(seconds);
  await app.stopBand();
  return app.listTakes().at(-1);
}

/** Feeds the speaker's left channel to the microphone with no latency. */
function connectLoopback() {
  microphoneDevice.readSamples = (frameCount) => {
    const stereo = audioDevice.outputChunks.splice(0).flatMap((chunk) => [...chunk]);
    return Int16Array.from({ length: frameCount }, (_, frame) => stereo[2 * frame] ?? 0);
  };
}

async function findFirstOnsetSeconds(take, mix) {
  const source = await app.getTakeState().sourceOf(take, () => ({ ...take, ...mix }));
  return findNonSilentFrames(await source.read(0, 2 * SAMPLE_RATE))[0] / SAMPLE_RATE;
}

describe('recording', () => {
  test('Record starts the band', async () => {
    await app.recordSeconds(1);
    expect([app.getTakeState().phase, app.getPlayerState().status]).toEqual([
      'recording',
      'playing',
    ]);
  });

  test('the input level is reported', async () => {
    await app.recordSeconds(1);
    expect(app.getTakeState().inputPeak).toBeGreaterThan(0.2);
  });

  test('the take ends when the song does', async () => {
    await app.recordSeconds(15);
    expectOneTake({ minSeconds: 5, maxSeconds: 14 });
  });

  test('stopping the take stops the band', async () => {
    await app.recordSeconds(2);
    app.getTakeState().stopRecording();
    await advanceSeconds(0.1);
    expect(app.getPlayerState().status).toBe('stopped');
  });

  test('the microphone and the recording mode are released after a take', async () => {
    await recordTake(2);
    expect(microphoneDevice.allocatedInputs.size).toBe(0);
    expect(audioDevice.mode.allowsRecording).toBe(false);
  });

  test('a loopback of the band is aligned with the logged notes to one timer tick', async () => {
    connectLoopback();
    const take = await recordTake(4);
    const bandOnset = await findFirstOnsetSeconds(take, { balance: 0 });
    const microphoneOnset = await findFirstOnsetSeconds(take, { withBand: false });
    expect(Math.abs(bandOnset - microphoneOnset)).toBeLessThan(0.025);
  });

  test('repeated Record requests make one take', async () => {
    for (const delaySeconds of [0, 0.01, 0.02, 0.07, 2]) await app.recordSeconds(delaySeconds);
    await app.stopBand();
    expectOneTake({ minSeconds: 1.9, maxSeconds: 2.2 });
  });

  test('less than a second is discarded with a notice', async () => {
    await recordTake(0.5);
    expect(app.getNoticeKey()).toBe('takes.ended.tooShort');
    expectNoTake();
  });

  test('the saved take is offered until the band starts again', async () => {
    const take = await recordTake(2);
    expect(app.getTakeState().savedTakeId).toBe(take.id);
    app.startBand();
    await advanceSeconds(0.1);
    expect(app.getTakeState().savedTakeId).toBeNull();
  });

  test('a new take starts from the last timing offset', async () => {
    const firstTake = await recordTake(2);
    await app.getTakeState().changeTake(SONG_ID, firstTake.id, { offsetMs: 85 });
    const secondTake = await recordTake(2);
    expect(secondTake.id).not.toBe(firstTake.id);
    expect(secondTake.offsetMs).toBe(85);
  });
});

describe('when recording cannot start', () => {
  describe.each([
    ['denied', () => (microphoneDevice.isPermissionGranted = false)],
    ['unavailable', () => (microphoneDevice.isUsedByAnotherApp = true)],
  ])('microphone %s', (obstacle, blockMicrophone) => {
    beforeEach(async () => {
      blockMicrophone();
      await app.recordSeconds(1);
    });

    test('the cause is reported and no file remains', () => {
      expect(app.getTakeState()).toMatchObject({ phase: 'idle', obstacle });
      expectNoTake();
    });

    test('the band plays in playback mode', () => {
      expect(app.getPlayerState().status).toBe('playing');
      expect(audioDevice.mode.allowsRecording).toBe(false);
    });
  });

  test('a full disk is reported and no file remains', async () => {
    limitDisk(1000);
    await app.recordSeconds(1);
    expect(app.getTakeState()).toMatchObject({ phase: 'idle', obstacle: 'noRoom' });
    expectNoTake();
  });

  test('openSettings opens the system settings', async () => {
    Linking.openSettings.mockResolvedValueOnce();
    expect(await app.services.microphone.openSettings()).toBe(true);
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('the captured audio is kept', () => {
  test('after a phone call', async () => {
    await app.recordSeconds(3);
    audioDevice.startCall();
    await advanceSeconds(3);
    expectOneTake({ minSeconds: 2.8, maxSeconds: 5 });
  });

  test('when the app enters the background', async () => {
    AppState.addEventListener.mockClear();
    await app.recordSeconds(2);
    for (const [, listener] of AppState.addEventListener.mock.calls) listener('background');
    await advanceSeconds(1);
    expect(app.getNoticeKey()).toBe('takes.ended.interrupted');
    expectOneTake({ minSeconds: 1.8, maxSeconds: 2 });
  });

  test('when the user leaves the chart', async () => {
    await app.recordSeconds(2);
    app.getTakeState().leaveChart();
    await advanceSeconds(1);
    expect(app.getNoticeKey()).toBe('takes.ended.stopped');
    expectOneTake({ minSeconds: 1.8, maxSeconds: 2 });
  });

  test('when the disk fills', async () => {
    await app.recordSeconds(2.1);
    limitDisk(1001);
    // Blocking status events stops the speaker from deleting played chunks and freeing space.
    audioDevice.eventsBlockedUntil = Date.now() + 1500;
    await advanceSeconds(3);
    // iOS reports only that its recorder has stopped.
    expect(app.getNoticeKey()).toMatch(/^takes\.ended\.(full|interrupted)$/);
    expectOneTake({ minSeconds: 1.9, maxSeconds: 3.2 });
  });

  test('until the book can be written again', async () => {
    await app.recordSeconds(2);
    app.keyValue.failure = new Error('No space left on device');
    await app.stopBand();
    expect(app.getNoticeKey()).toBe('takes.ended.waitingForRoom');

    app.keyValue.failure = null;
    await app.getTakeState().recoverDrafts();
    expectOneTake({ minSeconds: 1.8, maxSeconds: 2 });
  });

  test('with its band notes after the app is killed', async () => {
    await app.recordSeconds(3.5);
    jest.clearAllTimers();

    app = await launchRecordingApp(app.keyValue);
    await advanceSeconds(1);
    expect(app.getNoticeKey()).toBe('takes.recovered');
    expectOneTake({ minSeconds: 2.5, maxSeconds: 3.5 });
    const { bars } = await app.services.takeFiles.open(app.listTakes()[0].id);
    expect(bars).toHaveLength(3);
  });

  test('when draft recovery runs during the take', async () => {
    await app.recordSeconds(2);
    await app.getTakeState().recoverDrafts();
    await advanceSeconds(1);
    await app.stopBand();
    expectOneTake({ minSeconds: 2.8, maxSeconds: 3 });
  });
});

describe('a stored take', () => {
  test('plays from the seek position', async () => {
    const take = await recordTake(4);
    app.getTakeState().seek(take, 2);
    app.getTakeState().listen(take);
    await advanceSeconds(1);
    expect(app.getTakeState().heardSeconds()).toBeCloseTo(3, 0);
  });

  test('stops playing and loses its file when it is deleted', async () => {
    const take = await recordTake(2);
    await app.getTakeState().listen(take);
    await app.getTakeState().deleteTake(SONG_ID, take.id);
    expect(app.getTakeState().isListening).toBe(false);
    expectNoTake();
  });

  test('is deleted with its song', async () => {
    await recordTake(2);
    await app.stores.songs.getState().deleteSongs([SONG_ID]);
    expectNoTake();
  });
});
