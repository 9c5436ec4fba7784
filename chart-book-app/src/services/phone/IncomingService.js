import { Directory, File, Paths } from 'expo-file-system';
import { Linking } from 'react-native';
import { SHEDBOOK_LINK_PREFIX } from '../../music/formats/shedbookLink.js';
import { LIMITS } from '../../music/limits.js';
import { readTextFile } from '../readTextFile.js';

const CHART_URL = new RegExp(`^(irealb://|irealbook://|${SHEDBOOK_LINK_PREFIX})`, 'i');
const FILE_URL = /^(file|content):/i;

async function readIncomingFile(url) {
  const file = new File(url);
  const input = await readTextFile(file, LIMITS.importBytes);
  // iOS copies an opened attachment to Documents/Inbox and leaves its removal to the app.
  const isInboxCopy = file.uri.startsWith(new Directory(Paths.document, 'Inbox').uri);
  if (isInboxCopy && file.exists) file.delete();
  return input;
}

export function createIncomingService() {
  let isInitialUrlHandled = false;
  return {
    supportsDrop: false,

    /**
     * Calls `listener` with a TextInput for each chart link or file that another app opens here,
     * including the one that launched the app. Returns the function that unsubscribes.
     */
    subscribe(listener) {
      async function handleUrl(url) {
        if (CHART_URL.test(url)) {
          listener({ text: url });
        } else if (FILE_URL.test(url)) {
          listener(await readIncomingFile(url).catch(() => ({ failure: 'unreadable' })));
        }
      }

      // getInitialURL returns the same URL for the lifetime of the process.
      if (!isInitialUrlHandled) Linking.getInitialURL().then((url) => url && handleUrl(url));
      isInitialUrlHandled = true;
      const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
      return () => subscription.remove();
    },
  };
}
