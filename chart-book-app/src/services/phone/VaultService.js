import {
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

const KEY = 'shedbook.session';

/** One secret, in the keychain or the keystore. */
export const createVaultService = () => ({
  read: () => getItemAsync(KEY),
  write: (secret) =>
    setItemAsync(KEY, secret, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY }),
  clear: () => deleteItemAsync(KEY),
});
