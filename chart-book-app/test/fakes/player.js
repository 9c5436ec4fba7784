import { createStore } from 'zustand/vanilla';
import { settingsFor } from '../../src/music/chart/songSettings.js';
import { bytesOf, joinBytes } from '../../src/music/formats/bytes.js';
import { createNoticeStore } from '../../src/stores/noticeStore.js';
import { createPlayerStore } from '../../src/stores/playerStore.js';

/** The real player store over `services.speaker` and `services.samples`, with a log of its effects. */
export function createTestPlayer(services, { countIn = false } = {}) {
  const log = { bars: [], notes: [], hapticAccents: [], wakeLockCount: 0 };
  const notices = createNoticeStore();
  const store = createPlayerStore(
    {
      haptics: { beat: ({ isAccent }) => log.hapticAccents.push(isAccent) },
      keepAwake: {
        hold() {
          log.wakeLockCount++;
          return () => log.wakeLockCount--;
        },
      },
      ...services,
    },
    { notices, preferences: createStore(() => ({ countIn })) }
  );
  store.subscribe(({ bar }, previous) => {
    if (bar && bar !== previous.bar) log.bars.push(bar);
  });
  store.getState().onHeard(({ notes }) => log.notes.push(...notes));

  let settings;
  return {
    log,
    getState: store.getState,
    getNoticeKey: () => notices.getState().notice?.textKey,
    /** The value of `field` in each bar played so far. */
    getBarValues: (field) => log.bars.map((bar) => bar[field]),

    playSong(song, changedSettings, fromMeasure) {
      settings = settingsFor(song, changedSettings);
      store.getState().playOpen({ id: 'song', song, settings, soundingKey: song.key }, fromMeasure);
    },

    changeSettings(changes) {
      settings = { ...settings, ...changes };
      store.getState().update({ settings });
    },
  };
}

export const joinPcm = (chunks) => new Int16Array(joinBytes(chunks.map(bytesOf)).buffer);
