const KEY = 'shedbook.session';

/** A browser has no keychain, so the secret is kept only as long as its tab. */
export const createVaultService = () => ({
  read: async () => sessionStorage.getItem(KEY),
  write: async (secret) => sessionStorage.setItem(KEY, secret),
  clear: async () => sessionStorage.removeItem(KEY),
});
