import { soundsIn, takeSource } from '../../music/formats/takeMix.js';
import { SAMPLE_RATE, toFrames } from '../../music/sound/frames.js';
import { startStream } from '../../services/playback/stream.js';

const NOTHING_CHOSEN = { chosenId: null, mix: null, isListening: false, restingSeconds: 0 };

const mixOf = ({ withBand, balance, offsetMs, boost }) => ({ withBand, balance, offsetMs, boost });

/** Plays back one chosen take with its band. */
export function listeningSlice(services, { notices, player }, set, get) {
  const { keepAwake, samples, speaker, takeFiles } = services;
  let source, stream, latestStart, releaseScreen;

  function halt() {
    stream?.stop();
    releaseScreen?.();
    stream = latestStart = releaseScreen = null;
  }

  function handleEnd(reason) {
    get().pauseListening();
    if (reason === 'finished') set({ restingSeconds: 0 });
    if (reason === 'failed') notices.getState().showFailure('takes.unplayable.damaged');
  }

  return {
    /** `mix` is the chosen take's as it sounds now, which runs ahead of what is stored. */
    ...NOTHING_CHOSEN,

    /** Resolves to a take's mix as a PcmSource, or says why it cannot and resolves to null. */
    async sourceOf(take, currentMix) {
      const opened = await takeFiles.open(take.id).catch(() => ({ failure: 'damaged' }));
      const renderer = opened.bars && (await samples.load(soundsIn(opened.bars)).catch(() => null));
      if (renderer) return takeSource(opened, renderer, currentMix);
      notices.getState().showFailure(`takes.unplayable.${opened.failure ?? 'noSounds'}`);
      return null;
    },

    choose(take) {
      if (get().chosenId === take.id) return;
      get().stopListening();
      set({ chosenId: take.id, mix: mixOf(take) });
    },

    async listen(take) {
      get().choose(take);
      halt();
      speaker.wake();
      player.getState().stop();
      set({ isListening: true });
      const start = (latestStart = Symbol());
      const loaded = source ?? (await get().sourceOf(take, () => get().mix ?? take));
      if (start !== latestStart) return;
      if (!loaded) return get().pauseListening();
      source = loaded;
      const frame = toFrames(get().restingSeconds);
      const fromFrame = frame < source.frameCount ? frame : 0;
      stream = startStream(speaker, source, { fromFrame, onEnd: handleEnd });
      releaseScreen = keepAwake.hold('take');
    },

    /** It is asked for, so that the passing of time redraws only what shows it. */
    heardSeconds: () => (stream ? stream.position() / SAMPLE_RATE : get().restingSeconds),

    pauseListening() {
      const restingSeconds = get().heardSeconds();
      halt();
      set({ isListening: false, restingSeconds });
    },

    seek(take, seconds) {
      get().choose(take);
      const goesOn = get().isListening && seconds < take.durationSec;
      halt();
      set({ isListening: goesOn, restingSeconds: seconds });
      if (goesOn) get().listen(take);
    },

    tryMix(values) {
      set({ mix: { ...get().mix, ...values } });
      // The source asks for the mix at each read, so reading again is the whole change.
      stream?.revise(() => {});
    },

    stopListening() {
      halt();
      source = null;
      set(NOTHING_CHOSEN);
    },
  };
}
