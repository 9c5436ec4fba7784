import { settingsFor } from '../../src/music/chart/songSettings.js';
import { createMicrophoneService } from '../../src/services/phone/MicrophoneService.js';
import { createSpeakerService } from '../../src/services/phone/SpeakerService.js';
import { createTakeFileService } from '../../src/services/phone/TakeFileService.js';
import { createPlayerStore } from '../../src/stores/playerStore.js';
import { createTakeStore } from '../../src/stores/takeStore.js';
import { openTestBook } from './book.js';
import { plainSong } from './songs.js';
import { impulseRenderer } from './takes.js';

export const SONG_ID = 'song-id';

// Each bar lasts one second.
const SONG = plainSong('C|F|G7|C', { tempo: 240, repeats: 1 });
const OPEN_SONG = { id: SONG_ID, song: SONG, settings: settingsFor(SONG), soundingKey: 'C' };

export const advanceSeconds = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

/**
 * Starts the player and take stores on the phone's audio and file services. The caller mocks
 * expo-audio and enables fake timers. Pass an earlier app's `keyValue` to simulate a relaunch.
 */
export async function launchRecordingApp(keyValue) {
  const book = await openTestBook({
    keyValue,
    haptics: { beat() {} },
    keepAwake: { hold: () => () => {} },
    microphone: createMicrophoneService(),
    samples: { load: async () => impulseRenderer },
    speaker: createSpeakerService(),
    takeFiles: createTakeFileService(),
  });
  const { services, stores } = book;
  stores.player = createPlayerStore(services, stores);
  stores.takes = createTakeStore(services, stores);
  // The take store was created after the first `openBook`, and recovers drafts on the next one.
  await stores.startup.getState().openBook();
  if (!keyValue) await stores.songs.getState().saveSong(SONG, { id: SONG_ID });

  return {
    ...book,
    getTakeState: () => stores.takes.getState(),
    getPlayerState: () => stores.player.getState(),
    getNoticeKey: () => stores.notices.getState().notice?.textKey,
    listTakes: () => stores.songs.getState().takesOf([SONG_ID]),
    startBand: () => stores.player.getState().playOpen(OPEN_SONG),
    async recordSeconds(seconds) {
      stores.takes.getState().record({ open: OPEN_SONG, name: 'Take 1' });
      await advanceSeconds(seconds);
    },
    async stopBand() {
      stores.player.getState().stop();
      await advanceSeconds(1);
    },
  };
}
