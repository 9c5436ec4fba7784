import { hasChords } from '../../music/chart/song.js';
import { createCapture } from '../../services/takes/capture.js';
import { stampAfter } from '../../utils/timestamps.js';

const IDLE = { phase: 'idle', recordedSeconds: 0, inputPeak: 0 };
// The level falls by at most this factor for each input buffer, so short peaks stay readable.
const PEAK_DECAY = 0.75;

const isPlaying = ({ status, ownerId }, songId) =>
  ownerId === songId && (status === 'playing' || status === 'loading');

/** Whatever ends a take first gives the reason. */
function createEnding() {
  const ending = { hasCome: false };
  ending.reason = new Promise((resolve) => {
    ending.bring = (reason) => {
      ending.hasCome = true;
      resolve(reason);
    };
  });
  return ending;
}

/** One take at a time: from the microphone's permission to the take's place in the book. */
export function recordingSlice(services, { notices, player }, set, get) {
  const { microphone, takeFiles } = services;
  const { show, showFailure } = notices.getState();
  let ending;
  let hasLeftChart = false;

  player.subscribe(({ status }) => {
    if (status === 'loading') get().dismissSavedTake();
  });

  function startBand({ open, fromMeasure }) {
    if (!isPlaying(player.getState(), open.id)) player.getState().playOpen(open, fromMeasure);
  }

  /** Only the first obstacle counts, and none does once the musician has left. */
  function playDespite(obstacle, request) {
    if (ending.hasCome) return;
    ending.bring('obstacle');
    set({ obstacle });
    startBand(request);
  }

  /** The take ends when the band stops. The function that this returns stops the band. */
  function followBand(request, capture) {
    startBand(request);
    const stopHearing = player.getState().onHeard(capture.addBar);
    const stopWatching = player.subscribe((state) => {
      if (!isPlaying(state, request.open.id)) ending.bring('stopped');
    });
    return () => {
      if (isPlaying(player.getState(), request.open.id)) player.getState().stop();
      stopHearing();
      stopWatching();
    };
  }

  async function captureUntilEnd(input, draft, request) {
    let leaveBand;
    const capture = createCapture(input, draft, {
      onEnd: ending.bring,
      // The band waits for the first sound, so that the take holds all that it plays.
      onProgress({ seconds, peak }) {
        if (ending.hasCome) return;
        leaveBand ??= followBand(request, capture);
        const inputPeak = Math.max(peak, PEAK_DECAY * get().inputPeak);
        set({ phase: 'recording', recordedSeconds: Math.floor(seconds), inputPeak });
      },
    });
    await capture.start().catch(() => playDespite('unavailable', request));
    await ending.reason;
    set({ phase: 'saving' });
    leaveBand?.();
    return capture;
  }

  /** A normal stop is reported on the chart through `savedTakeId`. All else is a notice. */
  function reportResult({ id, name, isSaved, reason }) {
    if (reason === 'obstacle') return;
    const showNotice = reason === 'stopped' ? show : showFailure;
    if (!isSaved) showNotice('takes.ended.tooShort');
    else if (reason === 'stopped' && !hasLeftChart) set({ savedTakeId: id });
    else showNotice(`takes.ended.${reason}`, { name });
  }

  async function recordFrom(input, id, request) {
    const { open, name } = request;
    const { recorderFile } = input;
    const draft = await takeFiles.drafts
      .begin(id, { songId: open.id, name, createdAt: stampAfter(), recorderFile })
      .catch(() => playDespite('noRoom', request));
    const capture = draft && (await captureUntilEnd(input, draft, request));
    // What was captured is kept even if the microphone will not close.
    await Promise.allSettled([input.close()]);
    await capture?.flush();

    const isSaved = Boolean(await get().keepDraft(id));
    reportResult({ id, name, isSaved, reason: await ending.reason });
  }

  async function makeTake(request) {
    const input = await microphone.open().catch(() => playDespite('unavailable', request));
    if (!input) return playDespite('denied', request);
    if (ending.hasCome) return input.close();
    const id = services.newId();
    await takeFiles.drafts.unlessBusy(id, () => recordFrom(input, id, request));
  }

  return {
    /** `phase` goes from idle through starting, recording and saving. */
    ...IDLE,
    /** @type {null|'denied'|'unavailable'|'noRoom'} Why the band is playing with no take. */
    obstacle: null,
    /** The id of the take that was just saved, until the band starts or the chart is left. */
    savedTakeId: null,

    /** @param {{open: object, fromMeasure?: number, name: string}} request */
    async record(request) {
      if (get().phase !== 'idle') return;
      if (!hasChords(request.open.song)) return show('player.noChords');
      services.speaker.wake();
      ending = createEnding();
      hasLeftChart = false;
      set({ phase: 'starting', obstacle: null, savedTakeId: null });
      await makeTake(request).catch(() => showFailure('takes.ended.waitingForRoom'));
      set(IDLE);
    },

    stopRecording: () => ending?.bring('stopped'),

    leaveChart() {
      hasLeftChart = true;
      get().stopRecording();
      set({ obstacle: null, savedTakeId: null });
    },

    dismissSavedTake: () => set({ savedTakeId: null }),
    dismissObstacle: () => set({ obstacle: null }),
  };
}
