import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { LIMITS as APP_LIMITS } from '../../chart-book-app/src/music/limits.js';
import { PASSWORD_LENGTH } from '../../chart-book-app/src/stores/backup/credentials.js';
import { LIMITS, MEGABYTE } from '../src/limits.js';
import { createDeployment } from './support/deployment.js';
import { signedInDevice } from './support/devices.js';

const deployment = await createDeployment();
after(deployment.remove);
const server = await deployment.startServer({ QUOTA_MB: '1' });

/** Three devices of one account. The first two hold the same song, and the third is empty. */
async function household() {
  const token = await deployment.addAccount();
  const [phone, tablet, fresh] = await Promise.all(
    [1, 2, 3].map(() => signedInDevice(server, token))
  );
  const id = await phone.write('C|G7');
  await phone.backup().backUp();
  await tablet.backup().restore();
  return { phone, tablet, fresh, id };
}

const storedRecordings = ({ services, backup }) =>
  services.backups.listRecordings(backup().session);

test('the app and the server agree on their limits', () => {
  assert.equal(APP_LIMITS.songBackupBytes, LIMITS.songBackupBytes);
  assert.equal(APP_LIMITS.recordingUploadBytes, LIMITS.recordingUploadBytes);
  assert.deepEqual(PASSWORD_LENGTH, { min: LIMITS.shortestPassword, max: LIMITS.longestPassword });
});

test('an edit survives a later fader move and take on an older copy, even in a race', async () => {
  const { phone, tablet, fresh, id } = await household();
  await phone.write('C|Db7', id);
  await sleep(2);
  await tablet.songs.changeSettings(id, { mixer: { bass: { volume: 10, muted: false } } });
  const take = await tablet.record(id, 'a good chorus');

  // The phone's whole backup happens between the tablet's reading and its sending.
  const { backups } = tablet.services;
  const { sendBook } = backups;
  backups.sendBook = async (...call) => {
    backups.sendBook = sendBook;
    await phone.backup().backUp();
    return sendBook(...call);
  };
  await tablet.backup().backUp();

  await Promise.all([phone, tablet, fresh].map((device) => device.backup().restore()));
  const { record, settings } = fresh.book().songs[id];
  assert.match(record, /Db7/);
  assert.deepEqual([settings.mixer.bass.volume, fresh.sounds.get(take)], [10, 'a good chorus']);
  assert.deepEqual([phone.book(), tablet.book()], [fresh.book(), fresh.book()]);
});

test('a new device that backs up before it restores erases no song, preference or recording', async () => {
  const { phone, fresh, id } = await household();
  await phone.preferences().change({ globalTranspose: 'Eb' });
  await phone.record(id, 'kept');
  await phone.backup().backUp();
  await fresh.preferences().change({ countIn: false });
  await fresh.backup().backUp();

  const { counts } = await fresh.backup().restore();
  assert.deepEqual(counts, { songsAdded: 1, settings: 1, recordingsFetched: 1, unreadable: 0 });
  const { globalTranspose, countIn } = fresh.preferences();
  assert.deepEqual([globalTranspose, countIn], ['Eb', false]);
});

test('recordings go only when asked for, and only once', async () => {
  const { phone, id } = await household();
  await phone.record(id, 'sound');
  await phone.preferences().change({ backUpRecordings: false });
  assert.equal((await phone.backup().backUp()).counts.recordingsLeftOut, 1);
  assert.deepEqual(await storedRecordings(phone), []);
  await phone.preferences().change({ backUpRecordings: true });
  assert.equal((await phone.backup().backUp()).counts.recordingsSent, 1);
  assert.equal((await phone.backup().backUp()).counts.recordingsSent, 0);
});

test("deleted takes, and a deleted song's, leave the server and do not come back", async () => {
  const { phone, tablet, id } = await household();
  const doomed = await phone.write('F|Bb7');
  const [kept, fluffed] = [await phone.record(id, 'kept'), await phone.record(id, 'fluffed')];
  await phone.record(doomed, 'doomed');
  await phone.backup().backUp();
  await tablet.backup().restore();

  await phone.deleteTake(id, fluffed);
  await phone.songs.deleteSongs([doomed]);
  await phone.backup().backUp();
  await tablet.backup().backUp();
  assert.deepEqual(await storedRecordings(phone), [kept]);
  await tablet.backup().restore();
  assert.deepEqual([...tablet.sounds.keys()], [kept]);
});

test('the recordings of a song that this version cannot read are left alone', async () => {
  const { phone, fresh, id } = await household();
  const take = await phone.record(id, 'sound');
  await phone.backup().backUp();
  const upgrade = "UPDATE book_items SET json = replace(json, 'Shedbook 1', 'Shedbook 9')";
  await deployment.query(`${upgrade} WHERE id = $1`, [id]);
  await fresh.backup().backUp();
  assert.deepEqual(await storedRecordings(fresh), [take]);
  assert.equal((await fresh.backup().restore()).counts.unreadable, 1);
});

test('a recording that does not fit holds back neither the songs nor the next recording', async () => {
  const { phone, fresh, id } = await household();
  await phone.record(id, 'x'.repeat(MEGABYTE + 1));
  const small = await phone.record(id, 'short');
  const { counts, failure } = await phone.backup().backUp();
  assert.deepEqual([counts.recordingsSent, failure.code], [1, 'quotaFull']);
  await fresh.backup().restore();
  assert.deepEqual(fresh.book(), phone.book());
  assert.deepEqual([...fresh.sounds.keys()], [small]);
});
