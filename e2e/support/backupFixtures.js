import { randomUUID } from 'node:crypto';
import { clientOf } from '../../backend/test/support/client.js';
import { createDeployment } from '../../backend/test/support/deployment.js';
import { BLUES_IN_F, plainSong } from '../../chart-book-app/test/fakes/songs.js';
import { openIsolatedPage } from './chromium.js';
import { test as base } from './fixtures.js';

/** Chromium logs every request that fails or has an error status. */
export const FAILED_REQUEST = /^Failed to load resource/;

/** For `seedBook`. */
export const SAMPLE_BOOK = {
  songs: [
    plainSong(BLUES_IN_F, {
      title: 'Café Blues 🎷',
      key: 'F',
      settings: {
        chosenKey: 'G',
        tempo: 200,
        mixer: { bass: { volume: 40, muted: false } },
        practice: { tempoStep: 5, tempoEvery: 2, tempoMax: 240, keyMode: 'fourth', keyEvery: 4 },
        loop: { startMeasure: 4, endMeasure: 7 },
        repeats: 99,
      },
    }),
    plainSong('G|C|D7|G', { title: 'Porch Tune', key: 'G', settings: { capo: 2 } }),
  ],
  playlists: [{ name: 'Friday trio', songs: [1, 0] }],
  preferences: { globalTranspose: 'Bb', headphonesAdvised: true },
};

/** Adds the real server, on a scratch database, to the browser fixtures. */
export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter.
    async ({}, run) => {
      const deployment = await createDeployment();
      const { address } = await deployment.startServer();
      await run({ ...deployment, address });
      await deployment.remove();
    },
    { scope: 'worker' },
  ],

  /** Credentials that have no account yet. */
  credentials: ({ server: { address } }, run) =>
    run({ address, email: `${randomUUID()}@example.com`, password: 'two five one' }),

  /** The credentials, token and recovery code of a new account. */
  async account({ server, credentials }, run) {
    const { body } = await clientOf(server).post('/auth/signup', credentials);
    await run({ ...credentials, ...body });
  },

  /** The session of a new account that has no password, and so costs no scrypt hash. */
  async session({ server }, run) {
    const token = await server.addAccount();
    await run({ address: server.address, email: 'ella@example.com', token });
  },

  /** A page in a second browser profile, with empty storage. */
  async secondPage({ browser }, run) {
    const page = await openIsolatedPage(browser);
    await run(page);
    await page.close();
  },
});
