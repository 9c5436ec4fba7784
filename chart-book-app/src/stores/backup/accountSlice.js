import { parseOrNull } from '../../services/server/failures.js';
import { isSame } from './mergeItems.js';

export function createAccountSlice(
  { accounts, backups, vault },
  { notices, preferences },
  set,
  get
) {
  const enterBy = (method) => async (fields) => {
    const { token, recoveryCode = null } = await accounts[method](fields);
    const account = { address: fields.address, email: fields.email };
    const session = { ...account, token };
    // If the vault fails, the session lasts until the app closes, and the code is still shown.
    await vault.write(JSON.stringify(session)).catch(() => {});
    const { backupAccount, change } = preferences.getState();
    if (!isSame(account, backupAccount))
      await change({ backupAccount: account, lastBackupAt: null });
    set({ session, recoveryCode, wasSignedOut: false });
  };

  async function forgetSession(wasSignedOut = false) {
    get().cancel();
    await vault.clear().catch(() => {});
    set({ session: null, recoveryCode: null, wasSignedOut });
  }

  /** Runs `request(session)`, and ends the session if the server rejects its token. */
  async function callWithSession(request) {
    try {
      return await request(get().session);
    } catch (failure) {
      await get().noticeRefusal(failure);
      throw failure;
    }
  }

  vault
    .read()
    .then(parseOrNull, () => null)
    .then((session) => set({ session }));

  return {
    /** Undefined until the vault has been read, and null when nobody is signed in. */
    session: undefined,
    /** The server ended the session, and not the user. */
    wasSignedOut: false,
    /** Held, in memory only, until the user says that it is written down. */
    recoveryCode: null,

    signIn: enterBy('signIn'),
    signUp: enterBy('signUp'),
    recover: enterBy('recover'),
    forgetRecoveryCode: () => set({ recoveryCode: null }),

    /** Works with no connection too: the only copy of the token is forgotten first. */
    async signOut() {
      const { session } = get();
      await forgetSession();
      notices.getState().show('backup.account.signedOut');
      await accounts.signOut(session).catch(({ code }) => {
        if (code !== 'signedOut') notices.getState().show('backup.account.signedOutHere');
      });
    },

    fetchUsage: (signal) => callWithSession((session) => backups.fetchUsage(session, signal)),

    async deleteAccount(password) {
      await callWithSession((session) => accounts.deleteAccount(session, password));
      await preferences.getState().change({ backupAccount: null, lastBackupAt: null });
      await forgetSession();
      notices.getState().show('backup.account.deleted');
    },

    /** Ends the session if `failure` says that the server no longer knows it. */
    noticeRefusal: (failure) => failure.code === 'signedOut' && forgetSession(true),
  };
}
