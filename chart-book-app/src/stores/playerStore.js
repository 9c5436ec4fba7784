import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { createPreviewSong } from '../music/band/stylePreview.js';
import { hasChords } from '../music/chart/song.js';
import { settingsFor } from '../music/chart/songSettings.js';
import { createAudition } from '../services/playback/audition.js';
import { changeCourse } from '../services/playback/course.js';
import { startRun, warmUp } from '../services/playback/run.js';

const STOPPED = { status: 'stopped', ownerId: null, bar: null, beat: 0 };

const newSeed = () => Math.floor(Math.random() * 2 ** 31);
const startAt = (measure, countIn) => ({
  from: { pass: 0, measure: measure ?? undefined },
  countIn,
});
const wantedOf = ({ song, settings, soundingKey }) => ({ song, settings, key: soundingKey });

export function createPlayerStore(services, { notices, preferences }) {
  const heardListeners = new Set();
  const countsIn = () => preferences.getState().countIn;
  const showFailure = () => notices.getState().showFailure('player.failed');
  // The next run's seed is drawn ahead, so that the notes warmed up are the notes played.
  let seed = newSeed();
  let run, preview, releaseScreen;
  // The latest `{song, settings, key}`, and where a pause would go on from.
  let wanted, heardBar, resumeMeasure;
  let isPausedByPreview = false;
  /** The last `{request, band}` that `preload` prepared. */
  let preloaded = null;

  function takePreloadedBand(request) {
    const band = shallow(preloaded?.request, request) ? preloaded.band : undefined;
    preloaded = null;
    return band;
  }

  return createStore((set, get) => {
    function silence() {
      run?.stop();
      releaseScreen?.();
      run = releaseScreen = null;
    }

    function handleBeat(playedBar, beat) {
      const { notes, course, ...bar } = playedBar;
      const isNewBar = playedBar !== heardBar;
      heardBar = playedBar;
      if (bar.isCountIn) services.haptics.beat({ isAccent: beat === 0 });
      set(isNewBar ? { status: 'playing', bar, beat } : { beat });
    }

    function handleEnd(reason) {
      if (reason === 'failed') showFailure();
      if (reason === 'finished') get().stop();
      else get().pause();
    }

    function begin(course, start) {
      get().stopPreview();
      isPausedByPreview = false;
      releaseScreen = services.keepAwake.hold('player');
      run = startRun(services, course, start, {
        onBeat: handleBeat,
        onHeard: (heard) => heardListeners.forEach((listener) => listener(heard)),
        onEnd: handleEnd,
      });
    }

    return {
      /** `status` is stopped, loading, playing or paused; `bar` is the PlayedBar being heard. */
      ...STOPPED,
      previewStyleId: null,

      play({ ownerId, song, settings, key, fromMeasure, countIn }) {
        if (!hasChords(song)) return notices.getState().show('player.noChords');
        silence();
        wanted = { song, settings, key };
        heardBar = null;
        const band = takePreloadedBand({ ...wanted, seed, fromMeasure, countIn });
        begin({ ...wanted, seed }, { ...startAt(fromMeasure, countIn), band });
        seed = newSeed();
        set({ ...STOPPED, status: 'loading', ownerId });
      },

      playOpen: (open, fromMeasure) =>
        get().play({ ownerId: open.id, ...wantedOf(open), fromMeasure, countIn: countsIn() }),

      /** Gets ready to play `open`. If that fails, so will Play, which then says so. */
      async preload(open, fromMeasure, signal) {
        services.speaker.wake();
        const course = { ...wantedOf(open), seed };
        const countIn = countsIn();
        const start = startAt(fromMeasure, countIn);
        const band = await warmUp(services, course, start, signal).catch(() => null);
        if (band) preloaded = { request: { ...course, fromMeasure, countIn }, band };
      },

      /** Follows a new `song`, `settings` or `key` without a stop. */
      update(changes) {
        wanted = { ...wanted, ...changes };
        run?.change(wanted);
      },

      jumpTo(measure) {
        if (get().status !== 'paused') return run?.change(wanted, measure);
        resumeMeasure = measure;
        set({ bar: { ...get().bar, measure } });
      },

      pause() {
        if (!run) return;
        if (!heardBar || heardBar.isEnding) return get().stop();
        silence();
        resumeMeasure = undefined;
        set({ status: 'paused' });
      },

      /** Goes on from the top of the paused bar, which is where a player can come back in. */
      resume() {
        if (get().status !== 'paused') return;
        const { course, from } = changeCourse(heardBar, wanted, resumeMeasure);
        begin(course, { from, countIn: countsIn() });
        set({ status: 'loading' });
      },

      stop() {
        silence();
        set(STOPPED);
      },

      /** Plays, pauses or resumes `open`, for a key or a pedal. */
      toggle(open, fromMeasure) {
        const { ownerId, status, playOpen, pause, resume } = get();
        if (ownerId !== open.id) playOpen(open, fromMeasure);
        else if (status === 'paused') resume();
        else pause();
      },

      /** Tells `listener` of the notes that were really heard, as a run's `onHeard` does. */
      onHeard(listener) {
        heardListeners.add(listener);
        return () => heardListeners.delete(listener);
      },

      /** Plays a few bars in `style`, locked or not. A playing song pauses until `endPreviews`. */
      previewStyle(style) {
        if (run) isPausedByPreview = true;
        get().pause();
        get().stopPreview();
        const song = createPreviewSong(style);
        const course = { song, settings: settingsFor(song), key: song.key, seed: newSeed() };
        preview = startRun(services, course, startAt(), {
          onEnd(reason) {
            if (reason === 'failed') showFailure();
            get().stopPreview();
          },
        });
        set({ previewStyleId: style.id });
      },

      stopPreview() {
        if (!preview) return;
        preview.stop();
        preview = null;
        set({ previewStyleId: null });
      },

      /** Stops the preview, and resumes the song if a preview paused it. */
      endPreviews() {
        get().stopPreview();
        if (isPausedByPreview) get().resume();
      },

      audition: createAudition(services, showFailure),
    };
  });
}
