import assert from 'node:assert/strict';
import { test } from 'node:test';
import { settingsFor } from '../../../src/music/chart/songSettings.js';
import { exportMidi } from '../../../src/services/exporting/audioExport.js';
import { BLUES_IN_F, plainSong } from '../../fakes/songs.js';

test('cancelling a MIDI export halfway delivers no file', async (context) => {
  const song = plainSong(BLUES_IN_F, { key: 'F' });
  const files = { deliver: context.mock.fn() };
  const controller = new AbortController();
  const job = {
    title: song.title,
    items: [{ song, settings: settingsFor(song), soundingKey: song.key }],
    signal: controller.signal,
    onProgress: (fraction) => fraction > 0.5 && controller.abort(),
  };
  await assert.rejects(exportMidi({ files }, job), { name: 'AbortError' });
  assert.equal(files.deliver.mock.callCount(), 0);
});
