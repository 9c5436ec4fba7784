import { getStringAsync, setStringAsync } from 'expo-clipboard';

export function createClipboardService() {
  return {
    /** Rejects if the platform does not accept `text`. */
    async copy(text) {
      if (!(await setStringAsync(text))) throw new Error('setStringAsync returned false');
    },

    /** Resolves to `''` when permission is denied: iOS returns that, and browsers throw. */
    readText: () => getStringAsync().catch(() => ''),
  };
}
